import { LIMITS } from '@roundbook/domain';
import type { ScheduledJob } from '../../../platform/scheduler';
import { createVisits, dueVisits, withdrawStrayVisits } from './plan-visits';
import { selectPlans, type StoredPlan } from './queries';

/**
 * Hourly, so that each company's new day starts on time whatever its zone. The plans are locked against
 * edits and other servers; behind that, a unique index allows one visit for a plan, date and site.
 */
export const recurringVisits: ScheduledJob = {
  name: 'recurring visits',
  cron: '5 * * * *',
  async run(context) {
    const ids = await context.db
      .table('recurring_plans')
      .orderBy('id')
      .forNoKeyUpdate()
      .pluck<string[]>('id');
    const plans: StoredPlan[] = await selectPlans(context.db).whereRaw('p.id = any(?)', [ids]);
    for (const plan of plans) {
      const withdrawn = await withdrawStrayVisits(context, plan);
      // Whatever is past one batch is still due at the next run.
      const due = (await dueVisits(context, plan)).slice(0, LIMITS.importRows);
      await createVisits(context, plan, due);
      if (withdrawn + due.length > 0) context.announce(['interventions']);
    }
  },
};
