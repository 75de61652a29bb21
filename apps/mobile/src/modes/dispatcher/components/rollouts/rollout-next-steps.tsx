import type { Rollout } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/kit';
import { useAppNavigation } from '@/navigation';

/** Auto-plan while work waits for a technician, and Deploy once some has one. */
export function RolloutNextSteps({ rollout }: { rollout: Rollout }): ReactNode {
  const { t } = useTranslation('rollouts');
  const navigation = useAppNavigation();
  const { id: rolloutId, from, to, unassigned, progress } = rollout;
  const pencilled = progress.planned - unassigned;

  return (
    <>
      {unassigned > 0 && (
        <Button
          variant={pencilled > 0 ? 'secondary' : 'primary'}
          icon="auto-fix-high"
          label={t('rollout.autoPlan', { total: unassigned })}
          onPress={() => navigation.navigate('AutoPlan', { rolloutId, from, to })}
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
