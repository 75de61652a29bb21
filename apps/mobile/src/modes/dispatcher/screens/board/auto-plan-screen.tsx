import type { PlanRun } from '@roundbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanOptions } from '../../components/planning/plan-options';
import { PlanOutcomeView } from '../../components/planning/plan-outcome-view';
import { PlanProgress } from '../../components/planning/plan-progress';
import { ProposalView } from '../../components/planning/proposal-view';
import { isBeingWorkedOut, usePlanRun } from '../../hooks/use-planning';
import { Button, EmptyState, QueryView, Screen } from '@/components/kit';
import { ScreenHeader, useAppNavigation, useParams } from '@/navigation';

function StartedPlan({ id, onLeave }: { id: string; onLeave(run?: PlanRun): void }): ReactNode {
  const { t } = useTranslation('planning');
  const query = usePlanRun(id);
  const run = query.data;
  const startAgain = { label: t('startAgain'), onPress: () => onLeave(run) };
  if (!run) {
    return (
      <Screen footer={query.error && <Button variant="secondary" {...startAgain} />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (isBeingWorkedOut(run)) return <PlanProgress run={run} />;
  if (run.outcome)
    return <PlanOutcomeView run={run} outcome={run.outcome} onPlanAgain={startAgain.onPress} />;
  if (run.proposal) return <ProposalView run={run} proposal={run.proposal} onDiscard={startAgain.onPress} />;
  const ending = run.status === 'stopped' ? 'stopped' : 'failed';
  return (
    <Screen>
      <EmptyState
        icon={ending === 'stopped' ? 'block' : 'error-outline'}
        title={t(`${ending}.title`)}
        hint={t(`${ending}.hint`)}
        action={startAgain}
      />
    </Screen>
  );
}

export function AutoPlanScreen(): ReactNode {
  const { t } = useTranslation('planning');
  const navigation = useAppNavigation<'AutoPlan'>();
  const { planId, coverTechnicianId } = useParams<'AutoPlan'>();
  const [lastRequest, setLastRequest] = useState<PlanRun['request']>();

  function backToOptions(run?: PlanRun): void {
    setLastRequest(run?.request);
    navigation.setParams({ planId: undefined });
  }

  const previous = lastRequest?.coverTechnicianId === coverTechnicianId ? lastRequest : undefined;
  return (
    <>
      <ScreenHeader title={t(coverTechnicianId ? 'coverTitle' : 'title')} />
      {planId ? (
        <StartedPlan key={planId} id={planId} onLeave={backToOptions} />
      ) : (
        <PlanOptions key={coverTechnicianId} previous={previous} />
      )}
    </>
  );
}
