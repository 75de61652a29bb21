import type { CompanyContext } from '../../../platform/context';
import { withdrawStrayVisits } from './plan-visits';
import { selectPlans, type StoredPlan } from './queries';

/** Which plans `p` a record bears on. */
const CONCERNS = {
  client: 'p.client_id = ?',
  contract: 'p.contract_id = ?',
  service: 'p.service_id = ?',
  site: 'p.client_id = (select client_id from sites where company_id = p.company_id and id = ?)',
};

/** Once a record is archived or cut short. Left to the hourly job, its visits could still be deployed. */
export function withdrawRecurringVisitsOf(
  kind: keyof typeof CONCERNS,
): (context: CompanyContext, id: string) => Promise<void> {
  return async (context, id) => {
    const plans: StoredPlan[] = await selectPlans(context.db)
      .whereRaw(CONCERNS[kind], [id])
      .orderBy('p.id')
      .forNoKeyUpdate('p');
    for (const plan of plans)
      if ((await withdrawStrayVisits(context, plan)) > 0) context.announce(['interventions']);
  };
}
