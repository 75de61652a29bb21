import type { PeriodFilter } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKpis } from '../../hooks/use-figures';
import { NoFigures } from './figure-notices';
import { KpiCharts } from './kpi-charts';
import { KpiTile } from './kpi-tile';
import { MEASURES, type MeasureName } from './measures';
import { Columns, QueryView, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useAppNavigation } from '@/navigation';

const TILE_ROWS: MeasureName[][] = [
  ['done', 'slaCompliance', 'openOverdue', 'averageOnsiteMin'],
  ['overtimeMin', 'subcontractCost', 'billable'],
];

export function Overview({ filter }: { filter: PeriodFilter }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const format = useFormat();
  const navigation = useAppNavigation<'Reports'>();
  const openRows = (name: MeasureName): void =>
    navigation.navigate('PeriodInterventions', { ...filter, select: MEASURES[name].rows });

  return (
    <QueryView query={useKpis(filter)}>
      {(kpis) =>
        kpis.hasData ? (
          <>
            {TILE_ROWS.map((names) => (
              <Columns key={names[0]}>
                {names.map((name) => (
                  <KpiTile key={name} name={name} kpis={kpis} onPress={() => openRows(name)} />
                ))}
              </Columns>
            ))}
            <Text variant="caption" className="-mt-2 text-right">
              {t('reports.comparedWith', { period: format.dateRange(kpis.previous.from, kpis.previous.to) })}
            </Text>
            {kpis.current.visits > 0 && (
              <KpiCharts kpis={kpis} onPickClient={(clientId) => navigation.setParams({ clientId })} />
            )}
          </>
        ) : (
          <NoFigures />
        )
      }
    </QueryView>
  );
}
