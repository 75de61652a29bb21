import type { PeriodRow, RowSelection } from '@roundbook/contract';
import { minutesBetween } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, StatusChip, Text, type Column } from '@/components/kit';
import { useFormat } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';

const SHOWN = {
  done: ['status', 'doneAt', 'billable'],
  slaMissed: ['slaDueAt', 'doneAt', 'lateBy'],
  openOverdue: ['status', 'slaDueAt'],
  onsite: ['doneAt', 'work', 'onsite'],
  overtime: ['doneAt', 'overtime', 'overtimePremium'],
  billable: ['labour', 'overtimePremium', 'travel', 'billable'],
  subcontractCost: ['doneAt', 'billable', 'subcontractCost'],
} as const satisfies Record<RowSelection, readonly string[]>;

type Cell = Omit<Column<PeriodRow>, 'title'>;

function RowStatus({ row: { status, slaMet } }: { row: PeriodRow }): ReactNode {
  const { t } = useTranslation(['monthEnd', 'common']);
  if (slaMet !== null)
    return (
      <Chip tone={slaMet ? 'success' : 'danger'} label={t(slaMet ? 'visit.slaMet' : 'visit.slaMissed')} />
    );
  if (status === 'failed' || status === 'reassigned')
    return <Chip tone="amber" label={t(`common:visitOutcomes.${status}`)} />;
  return <StatusChip status={status} />;
}

function RowName({ row }: { row: PeriodRow }): ReactNode {
  return (
    <View>
      <Text variant="strong">
        {formatInterventionNumber(row.number)} {row.clientName}
      </Text>
      <Text variant="secondary">
        {row.serviceName} · {row.siteLabel}
      </Text>
    </View>
  );
}

/** The columns that explain one KPI. */
export function useRowColumns(select: RowSelection): Column<PeriodRow>[] {
  const { t } = useTranslation('monthEnd');
  const { dateTime, duration, money } = useFormat();
  const figure = (text: (row: PeriodRow) => string | null): Cell => ({
    align: 'right',
    render: (row) => (
      <Text variant="label" tabular>
        {text(row)}
      </Text>
    ),
  });
  const cells = {
    intervention: { flex: 2.6, render: (row) => <RowName row={row} /> },
    technician: { flex: 1.2, render: (row) => row.technicianName },
    status: { render: (row) => <RowStatus row={row} /> },
    slaDueAt: { flex: 1.2, render: (row) => dateTime(row.slaDueAt) },
    doneAt: { flex: 1.2, render: (row) => row.doneAt && dateTime(row.doneAt) },
    lateBy: figure((row) => row.doneAt && duration(minutesBetween(row.slaDueAt, row.doneAt))),
    work: figure((row) => duration(row.workMin)),
    onsite: figure((row) => duration(row.onsiteMin ?? 0)),
    overtime: figure((row) => duration(row.overtimeMin)),
    labour: figure((row) => money(row.labour)),
    overtimePremium: figure((row) => money(row.overtimePremium)),
    travel: figure((row) => money(row.travel)),
    billable: figure((row) => money(row.billable)),
    subcontractCost: figure((row) => money(row.subcontractCost)),
  } satisfies Record<string, Cell>;
  return (['intervention', 'technician', ...SHOWN[select]] as const).map((name) => ({
    ...cells[name],
    title: t(`columns.${name}`),
  }));
}
