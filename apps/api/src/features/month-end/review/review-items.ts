import type { Page, PageQuery, ReviewItem, ReviewView, VisitReview } from '@roundbook/contract';
import type { Context } from '../../../platform/context';
import { reportsOfVisits } from '../../field/reports/queries';
import { asVisited } from '../../field/visits/as-visited';
import { IN_REVIEW } from '../entries/stored-entry';
import { fetchSqlPage } from '../sql-page';
import { FORGOTTEN_VISITS, RUNNING_TOO_LONG } from './running-too-long';

export type VisitFacts = Omit<VisitReview, 'version' | 'overlaps' | 'monthClosed' | 'entry' | 'decisions'> & {
  reference: string;
};

const INTERVENTION = 'join interventions i on i.company_id = v.company_id and i.id = v.intervention_id';

/** Time entries in review, then visits that have none yet but are overdue for a Finish or have a report. */
const QUEUE = `
  select e.id, e.travelling_at as since, e.report_status = 'submitted' and not e.flagged as ready
  from time_entries e where e.company_id = :companyId and ${IN_REVIEW}
  union all
  select v.id, coalesce(v.travelling_at, v.assigned_at), not ${RUNNING_TOO_LONG} from visits v ${INTERVENTION}
  where v.company_id = :companyId and v.id in (
    select v.id from ${FORGOTTEN_VISITS}
    union (
      select visit_id from reports where company_id = :companyId and status = 'submitted'
      except select e.id from time_entries e where e.company_id = :companyId and ${IN_REVIEW}))`;

const VIEWS: Record<ReviewView, string> = { all: 'true', ready: 'ready', attention: 'not ready' };

/** In the order of `visitIds`. */
export async function visitFacts(context: Context, visitIds: string[]): Promise<VisitFacts[]> {
  const visits = await context.db.rows<Omit<VisitFacts, 'report'>>(
    `select v.id as visit_id, v.intervention_id, v.outcome, v.failure_reason, v.failure_note,
       v.travelling_at, v.onsite_at, v.working_at, v.ended_at, i.number, i.reference, i.sla_due_at, i.estimated_duration_min,
       cl.name as client_name, co.name as contract_name, se.name as service_name, u.display_name as technician_name,
       si.label as site_label, si.address as site_address, origin.label as from_site_label, e.billable,
       (select id from attachments a where a.company_id = v.company_id and a.visit_id = v.id
         and a.kind = 'failurePhoto' limit 1) as failure_photo_id,
       array_remove(array[
         case when e.report_missing then 'missingReport' end,
         case when ${RUNNING_TOO_LONG} then 'forgottenFinish' end
       ], null) || e.flags as flags
     from visits v ${INTERVENTION}
     left join time_entries e on e.company_id = v.company_id and e.id = v.id
     join contracts co on co.company_id = v.company_id and co.id = ${asVisited('contract_id')}
     join clients cl on cl.company_id = v.company_id and cl.id = co.client_id
     join services se on se.company_id = v.company_id and se.id = ${asVisited('service_id')}
     join sites si on si.company_id = v.company_id and si.id = ${asVisited('site_id')}
     join users u on u.company_id = v.company_id and u.id = v.technician_id
     left join sites origin on origin.company_id = v.company_id and origin.id = e.from_site_id
     where v.company_id = :companyId and v.id = any(:visitIds) order by array_position(:visitIds, v.id)`,
    { visitIds, now: context.now },
  );
  const reports = new Map(
    (await reportsOfVisits(context, visitIds)).map(
      ({ visitId, status, revision, returnComment, pendingPhotos }) => [
        visitId,
        { status, revision, pendingPhotos, sentBack: returnComment !== null },
      ],
    ),
  );
  return visits.map((visit) => ({ ...visit, report: reports.get(visit.visitId) ?? null }));
}

export async function reviewQueue(
  context: Context,
  query: PageQuery & { view: ReviewView },
): Promise<Page<ReviewItem> & { counts: Record<ReviewView, number> }> {
  const bindings = { now: context.now };
  const page = await fetchSqlPage<{ id: string }>(
    context.db,
    `select id from (${QUEUE}) queue where ${VIEWS[query.view]} order by since, id`,
    bindings,
    query,
  );
  const [{ ready, attention }] = await context.db.rows<{ ready: number; attention: number }>(
    `select count(*) filter (where ready) as ready, count(*) filter (where not ready) as attention from (${QUEUE}) queue`,
    bindings,
  );
  return {
    items: await visitFacts(
      context,
      page.items.map(({ id }) => id),
    ),
    nextOffset: page.nextOffset,
    counts: { all: ready + attention, ready, attention },
  };
}
