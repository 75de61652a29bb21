import type { ReactNode } from 'react';
import { PlanForm } from '../../components/recurring-plans/plan-form';
import { useRecurringPlan } from '../../hooks/use-recurring-plans';
import { QueryView, Screen } from '@/components/kit';
import { useParams } from '@/navigation';

export function RecurringPlanScreen(): ReactNode {
  const { id, contractId } = useParams<'RecurringPlanEditor'>();
  const query = useRecurringPlan(id);
  if (!id || query.data) return <PlanForm key={id} plan={query.data} contractId={contractId} />;
  return (
    <Screen>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
