import type { RecurringPlan, RecurringPlanSummary } from '@roundbook/contract';
import { nextRecurrenceDates, type ContractTerm } from '@roundbook/domain';
import type { Knex } from 'knex';
import { found } from '../../../platform/app-error';
import type { CompanyContext } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';

const NEXT_DATES = 3;

export type StoredPlan = Omit<RecurringPlanSummary, 'nextDates'> & {
  contract: ContractTerm;
  /** Its client, contract or service is. */
  archived: boolean;
};

/** The current sites of the plan `p`. */
const PLAN_SITES = `(
  select s.id, s.sort_key from sites s
  where p.all_sites and (s.company_id, s.client_id) = (p.company_id, p.client_id) and not s.archived
  union all
  select s.id, s.sort_key from recurring_plan_sites chosen
  join sites s on (s.company_id, s.id) = (chosen.company_id, chosen.site_id)
  where (chosen.company_id, chosen.plan_id) = (p.company_id, p.id) and not s.archived
) plan_sites`;

export function selectPlans(db: CompanyDb): Knex.QueryBuilder {
  return db
    .table('recurring_plans as p')
    .join('clients as c', { 'c.companyId': 'p.companyId', 'c.id': 'p.clientId' })
    .join('contracts as k', { 'k.companyId': 'p.companyId', 'k.id': 'p.contractId' })
    .join('services as sv', { 'sv.companyId': 'p.companyId', 'sv.id': 'p.serviceId' })
    .where('p.removed', false)
    .select(
      'p.*',
      'c.name as clientName',
      'k.name as contractName',
      'sv.name as serviceName',
      db.raw(`json_build_object('startDate', k.start_date, 'endDate', k.end_date) as contract`),
      db.raw('c.archived or k.archived or sv.archived as archived'),
      db.raw(`(select cast(count(*) as integer) from ${PLAN_SITES}) as site_count`),
    );
}

export function withNextDates<Plan extends StoredPlan>(
  { now, company }: CompanyContext,
  plan: Plan,
): Plan & { nextDates: string[] } {
  const nextDates = plan.archived
    ? []
    : nextRecurrenceDates(plan, { now, timeZone: company.timeZone }, NEXT_DATES);
  return { ...plan, nextDates };
}

export async function readPlan(context: CompanyContext, id: string): Promise<RecurringPlan & StoredPlan> {
  const { db } = context;
  const plan = found<StoredPlan>(await selectPlans(db).where('p.id', id).first());
  const sites: { siteId: string }[] = await db
    .table('recurring_plan_sites')
    .where({ planId: id })
    .select('siteId');
  return withNextDates(context, { ...plan, siteIds: sites.map(({ siteId }) => siteId) });
}

export async function currentSiteIds(db: CompanyDb, planId: string): Promise<string[]> {
  const sites = await db.rows<{ id: string }>(
    `select plan_sites.id from recurring_plans p, lateral ${PLAN_SITES}
     where p.company_id = :companyId and p.id = :planId order by sort_key, plan_sites.id`,
    { planId },
  );
  return sites.map(({ id }) => id);
}
