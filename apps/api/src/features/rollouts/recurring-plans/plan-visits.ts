import {
  currentRecurrencePeriod,
  dateIn,
  dueRecurringVisits,
  recurrenceDates,
  recurrenceWindow,
  windowClock,
  type Instant,
  type RecurringVisit,
} from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { cancelInterventions } from '../../dispatch/interventions/cancel';
import { lockInterventions } from '../../dispatch/interventions/lock';
import { insertInBulk } from '../bulk-work/insert-in-bulk';
import { currentSiteIds, type StoredPlan } from './queries';

interface OpenVisit extends RecurringVisit {
  id: string;
  plannedStart: Instant;
  plannedEnd: Instant;
}

/** Visits still ahead that no technician has been given or has attempted. Only these follow their plan. */
function openVisits({ db, now, company }: CompanyContext, planId: string): Promise<OpenVisit[]> {
  return db.rows(
    `select id, site_id, planned_start, planned_end, occurrence_date as date from interventions
     where company_id = :companyId and recurring_plan_id = :planId and occurrence_date >= :today
       and status = 'planned' and return_reason is null and planned_end > :now
     order by occurrence_date`,
    { planId, now, today: dateIn(now, company.timeZone) },
  );
}

/** Locks the open visits that `concerns` picks, and leaves out any that was deployed in the meantime. */
export async function lockOpenVisits(
  context: CompanyContext,
  planId: string,
  concerns: (visits: OpenVisit[]) => OpenVisit[] = (visits) => visits,
): Promise<OpenVisit[]> {
  const visits = concerns(await openVisits(context, planId));
  if (visits.length === 0) return [];
  const locked = await lockInterventions(
    context.db,
    visits.map(({ id }) => id),
  );
  const stillPlanned = new Set(locked.filter(({ status }) => status === 'planned').map(({ id }) => id));
  return visits.filter(({ id }) => stillPlanned.has(id));
}

function visitedSiteIds({ db }: CompanyContext, plan: StoredPlan): Promise<string[]> | string[] {
  return plan.active && !plan.archived ? currentSiteIds(db, plan.id) : [];
}

/** Cancels the open visits that the plan no longer calls for. Unlike a dispatcher's cancellation, it frees their dates. */
export async function withdrawStrayVisits(context: CompanyContext, plan: StoredPlan): Promise<number> {
  const siteIds = new Set(await visitedSiteIds(context, plan));
  const strays = await lockOpenVisits(context, plan.id, (visits) => {
    if (visits.length === 0) return [];
    const dates = new Set(recurrenceDates(plan, visits[0].date, visits[visits.length - 1].date));
    return visits.filter(({ siteId, date }) => !siteIds.has(siteId) || !dates.has(date));
  });
  if (strays.length === 0) return 0;

  const ids = strays.map(({ id }) => id);
  // No reason is stored: the intervention's page gives it in each reader's language.
  await cancelInterventions(context, ids, '');
  await context.db.table('interventions').whereRaw('id = any(?)', [ids]).update({ occurrenceDate: null });
  return ids.length;
}

export async function dueVisits(context: CompanyContext, plan: StoredPlan): Promise<RecurringVisit[]> {
  const siteIds = await visitedSiteIds(context, plan);
  if (siteIds.length === 0) return [];
  const clock = { now: context.now, timeZone: context.company.timeZone };
  const existing: RecurringVisit[] = await context.db
    .table('interventions')
    .where({ recurringPlanId: plan.id })
    .where('occurrenceDate', '>=', currentRecurrencePeriod(plan, clock))
    .select('siteId', 'occurrenceDate as date');
  return dueRecurringVisits({ ...plan, siteIds }, existing, clock);
}

export async function createVisits(
  context: CompanyContext,
  plan: StoredPlan,
  visits: RecurringVisit[],
): Promise<void> {
  const { id: recurringPlanId, contractId, serviceId, instructions, bookedAhead } = plan;
  const clock = windowClock(context.company.timeZone);
  await insertInBulk(
    context,
    visits.map(({ siteId, date }) => ({
      recurringPlanId,
      contractId,
      serviceId,
      instructions,
      bookedAhead,
      ...clock.toPlanned(recurrenceWindow(plan, date)),
      siteId,
      occurrenceDate: date,
    })),
  );
}
