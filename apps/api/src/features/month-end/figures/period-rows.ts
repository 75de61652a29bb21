import type { Page, PageQuery, PeriodFilter, PeriodRow, RowSelection } from '@roundbook/contract';
import type { CompanyContext } from '../../../platform/context';
import { fetchSqlPage } from '../sql-page';
import { ENDED_IN_PERIOD, OPEN_WORK, periodBindings } from './period-sql';
import { buildVisitTotalsSql } from './visit-totals-sql';

/** Under row-level security a join on `coalesce` cannot use an index, but one on `case` can. */
function either(column: string, otherwise: string): string {
  return `case when ${column} is null then ${otherwise} else ${column} end`;
}

/** A column of `interventions i`, or its value at closing if the row is from a closed month. */
function selectDetail(column: string): string {
  return either(`o.${column}`, either(`f.${column}`, `i.${column}`));
}

/** One `PeriodRow` for each intervention that meets `condition`. */
function buildPeriodRowsSql(condition: string): string {
  // Left joins throughout: an inner join on `case` makes the planner expect almost no rows, and choose nested loops.
  return `
    with worked as (${buildVisitTotalsSql(condition)}), unfinished as (select * from (${OPEN_WORK}) work where ${condition})
    select i.id as intervention_id, w.last_visit_id, i.number, ${selectDetail('reference')} as reference,
      cl.name as client_name, cl.billing_ref, co.name as contract_name, se.name as service_name,
      si.label as site_label, si.address as site_address, u.display_name as technician_name,
      case when w.done_at is null then coalesce(o.status, w.outcome) else 'done' end as status,
      ${selectDetail('planned_start')} as planned_start, ${selectDetail('sla_due_at')} as sla_due_at,
      w.done_at, w.sla_met, coalesce(o.overdue, false) as open_overdue,
      coalesce(w.visits, 0) as visits, coalesce(w.travel_min, 0) as travel_min, coalesce(w.work_min, 0) as work_min,
      w.onsite_min, coalesce(w.overtime_min, 0) as overtime_min, w.km,
      coalesce(w.labour, 0.00) as labour, coalesce(w.overtime_premium, 0.00) as overtime_premium,
      coalesce(w.travel, 0.00) as travel, coalesce(w.billable, 0.00) as billable,
      coalesce(w.subcontract_cost, 0.00) as subcontract_cost, coalesce(w.in_review, false) as in_review
    from worked w full join unfinished o using (intervention_id)
    cross join lateral (
      -- The offset keeps this a look-up: as a join, it reads every intervention there has ever been.
      select * from interventions
      where company_id = :companyId and id = ${either('w.intervention_id', 'o.intervention_id')} offset 0
    ) i
    left join lateral (
      select former_site_id, former_service_id from visits
      where company_id = :companyId and id = w.last_visit_id and w.outcome <> 'done' offset 0
    ) v on true
    left join frozen_open_work f on f.company_id = :companyId and f.date between :from and :to
      and (f.date, f.intervention_id) = (w.ended_date, w.intervention_id)
    left join contracts co on co.company_id = :companyId and co.id = ${either('w.contract_id', 'o.contract_id')}
    left join clients cl on cl.company_id = :companyId and cl.id = co.client_id
    left join services se on se.company_id = :companyId and se.id = ${either('v.former_service_id', selectDetail('service_id'))}
    left join sites si on si.company_id = :companyId and si.id = ${either('v.former_site_id', selectDetail('site_id'))}
    left join users u on u.company_id = :companyId and u.id = ${either('w.user_id', 'o.technician_id')}`;
}

/** Its moments are the company's wall clock, in a format that spreadsheets read. */
export type ExportRow = Omit<PeriodRow, 'interventionId' | 'lastVisitId' | 'inReview'>;

export function streamPeriodRows(context: CompanyContext, filter: PeriodFilter): AsyncIterable<ExportRow[]> {
  // Formatted after the sort, so that PostgreSQL does it while earlier batches are being sent.
  const moments = ['planned_start', 'sla_due_at', 'done_at'].map(
    (column) => `to_char(${column} at time zone :timeZone, :pattern) as ${column}`,
  );
  return context.db.streamBatches(
    `select number, reference, client_name, billing_ref, contract_name, service_name, site_label, site_address,
       technician_name, status, ${moments.join(', ')}, sla_met, open_overdue, visits, travel_min, work_min,
       onsite_min, overtime_min, km, labour, overtime_premium, travel, billable, subcontract_cost
     from (${buildPeriodRowsSql('true')} order by i.number) sorted order by number`,
    { ...periodBindings(context, filter), pattern: 'YYYY-MM-DD HH24:MI' },
  );
}

const NEWEST_FIRST = 'ended_date desc, ended_at desc, id';

/** Each intervention once, by its last visit that counts, so that a page needs no grouping of the period. */
function byVisit(counts: string): string {
  return `
    select intervention_id from (select * from time_entries e where ${ENDED_IN_PERIOD} and ${counts}) listed
    where not exists (
      select from time_entries e
      where ${ENDED_IN_PERIOD} and ${counts} and e.intervention_id = listed.intervention_id
        and (e.ended_at, e.id) > (listed.ended_at, listed.id))
    order by ${NEWEST_FIRST}`;
}

const DONE = `select intervention_id from time_entries e where ${ENDED_IN_PERIOD} and e.sla_met is not null`;

const SELECTIONS: Record<RowSelection, string> = {
  done: `${DONE} order by ${NEWEST_FIRST}`,
  slaMissed: `${DONE} and not e.sla_met order by ${NEWEST_FIRST}`,
  onsite: `${DONE} order by onsite_min desc, id`,
  overtime: byVisit('e.overtime_min > 0'),
  billable: byVisit('e.billable > 0'),
  subcontractCost: byVisit('e.subcontract_cost > 0'),
  openOverdue: `select intervention_id from (${OPEN_WORK}) work where overdue order by date, intervention_id`,
};

export async function listPeriodRows(
  context: CompanyContext,
  query: PeriodFilter & PageQuery & { select: RowSelection },
): Promise<Page<PeriodRow>> {
  const bindings = periodBindings(context, query);
  const selected = await fetchSqlPage<{ interventionId: string }>(
    context.db,
    SELECTIONS[query.select],
    bindings,
    query,
  );
  const items = await context.db.rows<PeriodRow>(
    `${buildPeriodRowsSql('intervention_id = any(:ids)')} order by array_position(:ids, i.id)`,
    { ...bindings, ids: selected.items.map(({ interventionId }) => interventionId) },
  );
  return { items, nextOffset: selected.nextOffset };
}
