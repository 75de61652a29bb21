import type { FieldJob, TemplatePin } from '@roundbook/contract';
import {
  addDays,
  LIMITS,
  startOfDay,
  type Instant,
  type LocalDate,
  type ReportContent,
  type ReportStatus,
  type TemplateScope,
} from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import { buildTagSql, ROW_WRITES_HASH } from '../../../platform/database/tag-sql';
import { ATTACHMENTS_JSON, type StoredAttachment } from '../files/attachments';
import { TEMPLATE_PIN_JSON } from '../reports/queries';
import { asVisited } from '../visits/as-visited';
import { FINDINGS_REVISION } from './findings';

export interface ReportRow extends Pick<ReportContent, 'values' | 'notes'> {
  status: ReportStatus;
  returnComment: string | null;
  template: TemplatePin | null;
  attachments: StoredAttachment[];
}

export interface JobRow
  extends Omit<FieldJob, 'scheduledDate' | 'briefTag' | 'mark' | 'template' | 'report'>, TemplateScope {
  scheduledDate: LocalDate | null;
  openedAt: Instant | null;
  openedTag: string | null;
  report: ReportRow | null;
}

// Beside what is unfinished: all that ended today, and for a week whatever its technician may still ask about.
const VISITS_ON_PHONE = `
  select id from visits where company_id = :companyId and technician_id = :userId and unfinished
  union
  select id from visits where company_id = :companyId and technician_id = :userId and ended_at >= :weekAgo
    and case when outcome in ('done', 'failed') then ended_at >= :dayStart or report_status = 'submitted'
      else travelling_at is not null or report_status is not null or (ended_at >= :dayStart and opened_at is not null)
    end
  union
  select v.id from reports r join visits v on (v.company_id, v.id) = (r.company_id, r.visit_id)
  where r.company_id = :companyId and r.return_comment is not null
    and v.technician_id = :userId and v.outcome = 'failed'`;

const JOBS = `
  select v.id as visit_id, v.intervention_id, v.status, v.outcome, v.failure_reason, v.assigned_at,
    v.travelling_at, v.onsite_at, v.working_at, v.ended_at, v.opened_at, v.opened_tag,
    i.number, i.reference, i.instructions, k.client_id, k.id as contract_id, k.name as contract_name,
    ${asVisited('service_id')} as service_id, i.created_at,
    i.round_order, i.sla_due_at, i.planned_start, i.planned_end, i.estimated_duration_min,
    -- Once a visit is cut short, the intervention's place in a round is someone else's.
    case when in_round then i.scheduled_date end as scheduled_date,
    case when in_round then i.scheduled_start else coalesce(v.travelling_at, v.ended_at) end as scheduled_start,
    case when in_round then i.travel_min_est else 0 end as travel_min_est,
    case when in_round then i.travel_km_est else 0 end as travel_km_est,
    (select name from clients where company_id = :companyId and id = k.client_id) as client_name,
    (select name from services where company_id = :companyId and id = ${asVisited('service_id')}) as service_name,
    array(select name from skills where company_id = :companyId and id = any(i.required_skill_ids)
      order by name) as skill_names,
    (select json_build_object('id', id, 'label', label, 'address', address, 'contactName', contact_name,
        'contactPhone', contact_phone, 'accessNotes', access_notes,
        'position', case when lat is not null then json_build_object('lat', lat, 'lng', lng) end)
      from sites where company_id = :companyId and id = ${asVisited('site_id')}) as site,
    (select json_build_object('status', r.status, 'values', r."values", 'notes', r.notes,
        'returnComment', r.return_comment, 'template', ${TEMPLATE_PIN_JSON}, 'attachments', ${ATTACHMENTS_JSON})
      from reports r where r.company_id = :companyId and r.visit_id = v.id) as report,
    ${FINDINGS_REVISION} as findings_revision
  from visits v
  join interventions i on (i.company_id, i.id) = (v.company_id, v.intervention_id),
    lateral (select * from contracts where company_id = :companyId and id = ${asVisited('contract_id')} limit 1) k,
    lateral (select coalesce(v.outcome, 'done') = 'done' as in_round) placement
  where v.company_id = :companyId and v.id = any(array(${VISITS_ON_PHONE}))
    and (v.outcome is not null or v.status <> 'assigned' or i.scheduled_date <= :lastDay)`;

// A job's template is resolved outside SQL, so any template edit must change its tag.
const TEMPLATE_WRITES = `(select ${ROW_WRITES_HASH} from report_templates where company_id = :companyId)`;

const TAGGED_JOBS = `
  with job as materialized (${JOBS})
  select job.visit_id as id, tag, changed.*
  from job
  cross join lateral (select ${buildTagSql('job', TEMPLATE_WRITES, 'cast(:viewer as text)')} as tag offset 0) tagged
  left join lateral (select job.* where tag <> all(:knownTags)) changed on true
  order by job.scheduled_start, job.round_order, job.number, job.visit_id`;

export interface TaggedJob {
  visitId: string;
  tag: string;
  /** Null when the tag is among `knownTags`. */
  row: JobRow | null;
}

/** The technician's jobs in order of scheduled start. Most polls change none, so PostgreSQL does the hashing. */
export async function readTaggedJobs(
  { db, actor, company }: Context,
  today: LocalDate,
  knownTags: readonly string[],
): Promise<TaggedJob[]> {
  const rows = await db.rows<JobRow & { id: string; tag: string }>(TAGGED_JOBS, {
    knownTags,
    viewer: `${actor.employment} ${company.timeZone}`,
    userId: actor.id,
    dayStart: startOfDay(today, company.timeZone),
    weekAgo: startOfDay(addDays(today, -LIMITS.daysBackOnPhone), company.timeZone),
    lastDay: addDays(today, LIMITS.daysAheadOnPhone),
  });
  return rows.map((row) => ({ visitId: row.id, tag: row.tag, row: row.visitId ? row : null }));
}
