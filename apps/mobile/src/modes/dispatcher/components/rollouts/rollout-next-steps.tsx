import type { Rollout } from '@roundbook/contract';
import { addDays, LIMITS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/kit';
import { useToday } from '@/hooks';
import { useAppNavigation } from '@/navigation';

/** Auto-plan while work waits for a technician, and Deploy once some has one. */
export function RolloutNextSteps({ rollout }: { rollout: Rollout }): ReactNode {
  const { t } = useTranslation('rollouts');
  const navigation = useAppNavigation();
  const today = useToday();
  const { id: rolloutId, unassigned, progress } = rollout;
  const pencilled = progress.planned - unassigned;

  function autoPlan(): void {
    const from = rollout.from > today ? rollout.from : today;
    const [, to] = [from, rollout.to, addDays(from, LIMITS.planDays - 1)].sort();
    navigation.navigate('AutoPlan', { rolloutId, from, to });
  }

  return (
    <>
      {unassigned > 0 && (
        <Button
          variant={pencilled > 0 ? 'secondary' : 'primary'}
          icon="auto-awesome"
          label={t('rollout.autoPlan', { total: unassigned })}
          onPress={autoPlan}
        />
      )}
      {pencilled > 0 && (
        <Button
          icon="send"
          label={t('rollout.deploy', { total: pencilled })}
          onPress={() => navigation.navigate('Deploy', { rolloutId })}
        />
      )}
    </>
  );
}
