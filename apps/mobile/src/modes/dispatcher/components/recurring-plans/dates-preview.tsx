import { localDate } from '@roundbook/contract';
import { nextRecurrenceDates, type Recurrence } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContractSites } from '../../hooks/use-contract-sites';
import { NextDates } from './next-dates';
import { useRhythmWords } from './use-rhythm-words';
import { Text } from '@/components/kit';
import { useFormat, useNow } from '@/hooks';
import { useIdentity } from '@/stores/session';

const SHOWN = 6;

export function DatesPreview({
  plan,
  contractId,
}: {
  plan: Omit<Recurrence, 'contract' | 'startTime'>;
  contractId: string | undefined;
}): ReactNode {
  const { t } = useTranslation('rollouts');
  const format = useFormat();
  const words = useRhythmWords();
  const clock = { now: useNow(), timeZone: useIdentity().company.timeZone };
  const { contract } = useContractSites(contractId);
  const lacksDays = 'weekdays' in plan.rhythm && plan.rhythm.weekdays.length === 0;
  if (lacksDays || !localDate.safeParse(plan.startDate).success) return null;

  const endDate = localDate.safeParse(plan.endDate).data ?? null;
  const dates = nextRecurrenceDates(
    { ...plan, endDate, contract: contract ?? { startDate: plan.startDate, endDate } },
    clock,
    SHOWN,
  );
  return (
    <View className="gap-3 rounded-card bg-muted p-3">
      <Text variant="strong" aria-live="polite">
        {words.sentence(plan.rhythm)}
      </Text>
      {dates.length > 0 ? <NextDates dates={dates} /> : <Text variant="secondary">{t('plan.noDates')}</Text>}
      {contract?.endDate ? (
        <Text variant="secondary">{t('plan.contractEnds', { date: format.date(contract.endDate) })}</Text>
      ) : null}
    </View>
  );
}
