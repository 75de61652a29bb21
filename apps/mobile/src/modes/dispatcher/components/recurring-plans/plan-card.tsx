import type { RecurringPlanSummary } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NextDates } from './next-dates';
import { useRhythmWords } from './use-rhythm-words';
import { Card, Chip, Text } from '@/components/kit';

const TONES = { running: 'success', paused: 'warning', ended: 'neutral' } as const;

function stateOf({ nextDates, active }: RecurringPlanSummary): keyof typeof TONES {
  if (nextDates.length === 0) return 'ended';
  return active ? 'running' : 'paused';
}

export function PlanCard({ plan, onPress }: { plan: RecurringPlanSummary; onPress(): void }): ReactNode {
  const { t } = useTranslation('rollouts');
  const words = useRhythmWords();
  const state = stateOf(plan);

  return (
    <Card onPress={onPress} className="gap-3 tablet:flex-row tablet:items-center tablet:gap-6">
      <View className="gap-1 tablet:flex-1">
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Text variant="heading" className="shrink">
            {plan.name}
          </Text>
          <Chip label={t(`plans.states.${state}`)} tone={TONES[state]} />
        </View>
        <Text className="font-medium">{words.sentence(plan.rhythm)}</Text>
        <Text variant="secondary">
          {[
            plan.clientName,
            plan.contractName,
            plan.serviceName,
            t('siteCount', { count: plan.siteCount }),
          ].join(' · ')}
        </Text>
      </View>
      {state === 'running' && <NextDates dates={plan.nextDates} />}
    </Card>
  );
}
