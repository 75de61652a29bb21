import { atTime, endOfDay } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import { amendInBulk } from '../bulk-work/amend-in-bulk';
import { lockOpenVisits, withdrawStrayVisits } from './plan-visits';
import { selectPlans, type StoredPlan } from './queries';

/** Which plans `p` a record bears on. */
const CONCERNS = {
  client: 'p.client_id = ?',
  contract: 'p.contract_id = ?',
  service: 'p.service_id = ?',
  site: `exists (
    select from sites s
    left join recurring_plan_sites chosen on (chosen.company_id, chosen.plan_id, chosen.site_id) = (p.company_id, p.id, s.id)
    where (s.company_id, s.client_id) = (p.company_id, p.client_id) and s.id = ?
      and (p.all_sites or chosen.site_id is not null))`,
};

/** A window of several days may straddle the contract's new end. */
async function closeWindowsWithContract(
  context: Context,
  { id, contract, endTime }: StoredPlan,
): Promise<void> {
  if (!contract.endDate) return;
  const { timeZone } = context.company;
  const contractEnd = endOfDay(contract.endDate, timeZone);
  const plannedEnd = atTime(contract.endDate, endTime, timeZone);
  const straddling = await lockOpenVisits(context, id, (visits) =>
    visits.filter((visit) => visit.plannedStart <= plannedEnd && visit.plannedEnd >= contractEnd),
  );
  await amendInBulk(
    context,
    straddling.map((visit) => ({ id: visit.id, plannedEnd })),
  );
}

/** Once a record is archived or cut short. Left to the hourly job, its visits could still be deployed. */
export function withdrawRecurringVisitsOf(
  kind: keyof typeof CONCERNS,
): (context: Context, id: string) => Promise<void> {
  return async (context, id) => {
    const plans: StoredPlan[] = await selectPlans(context.db)
      .whereRaw(CONCERNS[kind], [id])
      .orderBy('p.id')
      .forNoKeyUpdate('p');
    for (const plan of plans) {
      await withdrawStrayVisits(context, plan);
      await closeWindowsWithContract(context, plan);
    }
    if (plans.length > 0) context.announce(['interventions']);
  };
}
