import type { KpiReport } from '@roundbook/contract';
import type { KpiFigures, LocalDate } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnChart, type Column } from './column-chart';
import { formatFigure, MEASURES } from './measures';
import { RankingChart } from './ranking-chart';
import type { Bar } from './use-chart-scale';
import { Button, FilterChip, ScrollingChipRow, SectionCard } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useIdentity } from '@/stores/session';
import { colors } from '@/theme';

const CHARTED = [
  'done',
  'slaCompliance',
  'averageOnsiteMin',
  'overtimeMin',
  'billable',
  'subcontractCost',
] as const;
const CLIENTS_AT_FIRST = 8;

export function KpiCharts({
  kpis,
  onPickClient,
}: {
  kpis: KpiReport;
  onPickClient(id: string): void;
}): ReactNode {
  const { t } = useTranslation('monthEnd');
  const format = useFormat();
  const { currency } = useIdentity().company;
  const [name, setName] = useState<(typeof CHARTED)[number]>('done');
  const [clientCount, setClientCount] = useState(CLIENTS_AT_FIRST);
  const { unit, tone } = MEASURES[name];
  const look = { unit, color: colors[tone].edge };
  const measure = t(`kpis.${name}`) + (unit === 'money' ? ` (${currency})` : '');
  const overTime = t(`charts.per.${kpis.step}`, { measure });
  const byClient = t('charts.byClient', { measure });

  function barOf(key: string, label: string, figures: KpiFigures): Bar {
    const value = figures[name];
    return {
      key,
      label,
      value: value === null || figures.visits === 0 ? null : Number(value),
      text: formatFigure(format, unit, value),
    };
  }

  function tickOf(date: LocalDate): Column['tick'] {
    if (kpis.step === 'month') return [format.date(date, 'shortMonth'), date.slice(0, 4)];
    return [
      String(Number(date.slice(8))),
      format.date(date, kpis.step === 'day' ? 'shortWeekday' : 'shortMonth'),
    ];
  }

  const columns = kpis.series.map((slice) => ({
    ...barOf(slice.from, format.dateRange(slice.from, slice.to), slice),
    tick: tickOf(slice.from),
  }));
  const clients = kpis.byClient
    .map((client) => barOf(client.clientId, client.clientName, client))
    .sort((a, b) => (b.value ?? -1) - (a.value ?? -1));

  return (
    <>
      <ScrollingChipRow label={t('charts.measure')}>
        {CHARTED.map((option) => (
          <FilterChip
            key={option}
            label={t(`kpis.${option}`)}
            selected={option === name}
            onPress={() => setName(option)}
          />
        ))}
      </ScrollingChipRow>
      <SectionCard icon="bar-chart" tone={tone} title={overTime}>
        <ColumnChart {...look} title={overTime} bars={columns} />
      </SectionCard>
      <SectionCard icon="business" tone={tone} title={byClient}>
        <RankingChart
          {...look}
          title={byClient}
          bars={clients.slice(0, clientCount)}
          onPress={onPickClient}
        />
        {clients.length > clientCount && (
          <Button
            variant="link"
            label={t('charts.allClients', { total: clients.length })}
            onPress={() => setClientCount(Infinity)}
          />
        )}
      </SectionCard>
    </>
  );
}
