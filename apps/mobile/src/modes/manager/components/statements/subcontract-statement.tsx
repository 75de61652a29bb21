import type { PeriodFilter, SubcontractFigures, SubcontractLine } from '@roundbook/contract';
import { sumBy, sumMoney } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatement } from '../../hooks/use-figures';
import { Ledger, type LedgerColumn } from './ledger';
import { withSubtotals } from './subtotals';
import { useTimeColumns } from './use-time-columns';
import { QueryView } from '@/components/kit';
import { useFormat } from '@/hooks';

function sum(lines: SubcontractLine[]): SubcontractFigures {
  return {
    visits: sumBy(lines, ({ visits }) => visits),
    travelMin: sumBy(lines, ({ travelMin }) => travelMin),
    workMin: sumBy(lines, ({ workMin }) => workMin),
    subcontractCost: sumMoney(lines.map(({ subcontractCost }) => subcontractCost)),
  };
}

export function SubcontractStatement({ filter }: { filter: PeriodFilter }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const format = useFormat();
  const statement = useStatement('getSubcontractStatement', filter);
  const columns: LedgerColumn<SubcontractFigures>[] = [
    ...useTimeColumns(),
    { title: t('columns.cost'), text: ({ subcontractCost }) => format.money(subcontractCost) },
  ];

  return (
    <QueryView query={statement}>
      {({ lines, total }) => (
        <Ledger
          title={t('columns.firmAndSubcontractor')}
          columns={columns}
          total={total}
          lines={withSubtotals(lines, {
            groupOf: ({ firm }) => ({ key: `firm ${firm}`, name: firm || t('columns.independent') }),
            itemOf: ({ firm, technicianId, technicianName, subcontractRate }) => ({
              key: [technicianId, subcontractRate, firm].join(),
              name: technicianName,
              detail: t('columns.perHour', { rate: format.money(subcontractRate) }),
            }),
            sum,
          })}
        />
      )}
    </QueryView>
  );
}
