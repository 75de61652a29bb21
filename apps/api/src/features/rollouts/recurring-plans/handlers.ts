import type { recurringPlanEndpoints } from '@roundbook/contract';
import { fetchPage, whereMatches } from '../../../platform/database/listing';
import type { Handlers } from '../../../platform/http/handlers';
import { readPlan, selectPlans, withNextDates, type StoredPlan } from './queries';
import { createPlan, removePlan, updatePlan } from './save-plan';

export const recurringPlanHandlers: Handlers<typeof recurringPlanEndpoints> = {
  async listRecurringPlans(context, { query }) {
    const plans = selectPlans(context.db).orderByRaw('p.active desc, fold(p.name), p.id');
    if (query.contractId) plans.where('p.contractId', query.contractId);
    whereMatches(plans, `fold(concat_ws(' ', p.name, c.name, sv.name))`, query.search);
    const page = await fetchPage<StoredPlan>(plans, query);
    return { ...page, items: page.items.map((plan) => withNextDates(context, plan)) };
  },
  getRecurringPlan: (context, { params }) => readPlan(context, params.id),
  createRecurringPlan: (context, { body }) => createPlan(context, body),
  updateRecurringPlan: (context, { params, body }) => updatePlan(context, params.id, body),
  removeRecurringPlan: (context, { params }) => removePlan(context, params.id),
};
