import type { BillingFigures, BillingLine, PeriodFilter } from '@roundbook/contract';
import { sumBy, sumMoney } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatement } from '../../hooks/use-figures';
import { Ledger, type LedgerColumn } from './ledger';
import { withSubtotals } from './subtotals';
import { QueryView } from '@/components/kit';
import { useFormat } from '@/hooks';

const AMOUNTS = ['labour', 'overtimePremium', 'travel', 'billable'] as const;
type Figures = Pick<BillingFigures, 'visits' | (typeof AMOUNTS)[number]>;

function sum(lines: BillingLine[]): Figures {
  const [labour, overtimePremium, travel, billable] = AMOUNTS.map((amount) =>
    sumMoney(lines.map((line) => line[amount])),
  );
  return { visits: sumBy(lines, ({ visits }) => visits), labour, overtimePremium, travel, billable };
}

export function BillingStatement({ filter }: { filter: PeriodFilter }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const format = useFormat();
  const statement = useStatement('getBillingStatement', filter);
  const columns: LedgerColumn<Figures>[] = [
    { title: t('columns.visits'), text: ({ visits }) => format.number(visits) },
    ...AMOUNTS.map((amount) => ({
      title: t(`columns.${amount}`),
      text: (figures: Figures) => format.money(figures[amount]),
    })),
  ];

  return (
    <QueryView query={statement}>
      {({ lines, total }) => (
        <Ledger
          title={t('columns.clientAndContract')}
          columns={columns}
          total={total}
          lines={withSubtotals(lines, {
            groupOf: ({ clientId, clientName, billingRef }) => ({
              key: clientId,
              name: clientName,
              detail: billingRef && t('columns.billingRef', { reference: billingRef }),
            }),
            itemOf: ({ contractId, contractName }) => ({ key: contractId, name: contractName }),
            sum,
          })}
        />
      )}
    </QueryView>
  );
}
