import type { TimeEntry, VisitReview } from '@roundbook/contract';
import { priceVisit, subtractMoney, type Money } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDecideBilling } from '../../hooks/use-review';
import { FigureRow } from './figure-row';
import { Button, Chip, SectionCard } from '@/components/kit';
import { useFormat } from '@/hooks';

export function AmountsCard({ visit, entry }: { visit: VisitReview; entry: TimeEntry }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const { money, duration, km } = useFormat();
  const decideBilling = useDecideBilling(visit);
  // A visit that is not billed shows what it would come to, which is what the decision is about.
  const bill = entry.billed ? entry : priceVisit({ ...entry, billed: true });
  const times = (quantity: string, rate: Money): string => `${quantity} × ${money(rate)}`;
  const decided = visit.outcome !== 'done' && entry.billed !== null;

  return (
    <SectionCard
      icon="payments"
      tone="success"
      title={t('visit.amounts')}
      action={!entry.billed && <Chip tone="neutral" label={t('visit.notBilled')} />}
    >
      <View className="gap-2.5">
        <FigureRow
          label={t('columns.labour')}
          detail={times(duration(entry.workMin), entry.hourlyRate)}
          value={money(bill.labour)}
        />
        {entry.overtimeMin > 0 && (
          <FigureRow
            label={t('columns.overtimePremium')}
            detail={times(duration(entry.overtimeMin), subtractMoney(entry.overtimeRate, entry.hourlyRate))}
            value={money(bill.overtimePremium)}
          />
        )}
        <FigureRow
          label={t('columns.travel')}
          detail={
            entry.km === null ? t('flags.missingDistance.label') : times(km(entry.km), entry.travelRatePerKm)
          }
          value={money(bill.travel)}
        />
        <FigureRow
          total
          label={t(entry.billed ? 'columns.billable' : 'visit.ifBilled')}
          value={money(bill.billable)}
        />
        {entry.employment === 'subcontractor' && entry.subcontractRate && (
          <FigureRow
            label={t('columns.subcontractCost')}
            detail={times(duration(entry.travelMin + entry.workMin), entry.subcontractRate)}
            value={money(entry.subcontractCost)}
          />
        )}
      </View>
      {decided && !visit.monthClosed && (
        <Button
          variant="neutral"
          label={t(entry.billed ? 'decide.doNotBill' : 'decide.bill')}
          onPress={() => decideBilling(!entry.billed)}
        />
      )}
    </SectionCard>
  );
}
