import type { ReactNode } from 'react';
import { SetupNeeded } from '../../components/editor/setup-needed';
import { PlanForm } from '../../components/recurring-plans/plan-form';
import { useLacksSetup } from '../../hooks/use-editor-data';
import { useRecurringPlan } from '../../hooks/use-recurring-plans';
import { QueryView, Screen } from '@/components/kit';
import { useParams } from '@/navigation';

export function RecurringPlanScreen(): ReactNode {
  const { id, contractId } = useParams<'RecurringPlanEditor'>();
  const query = useRecurringPlan(id);
  if (useLacksSetup() && !id) return <SetupNeeded />;
  if (!id || query.data) return <PlanForm key={id} plan={query.data} contractId={contractId} />;
  return (
    <Screen>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
