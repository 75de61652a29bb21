import type { InterventionDetail, TimelineEntry } from '@roundbook/contract';
import { indexById, type FailureReason, type Instant, type InterventionStatus } from '@roundbook/domain';
import type { CompanyDb } from '../../../platform/database/company-db';
import { HISTORY_TYPES, historyAction } from './history';

type VisitRow = InterventionDetail['visits'][number] & {
  failureReason: FailureReason | null;
  failureNote: string;
  failurePhotoIds: string[];
  submittedAt: Instant | null;
  validatedAt: Instant | null;
  validatorName: string | null;
};

interface EventRow {
  status: InterventionStatus | 'failed';
  at: Instant;
  byName: string | null;
  visitId: string | null;
}

function eventEntry({ status, at, byName }: EventRow, visit: VisitRow | undefined): TimelineEntry {
  if (status !== 'failed')
    return { type: 'status', at, byName, status, technicianName: visit?.technicianName ?? null };
  return {
    type: 'failed',
    at,
    byName,
    reason: visit?.failureReason ?? 'other',
    note: visit?.failureNote ?? '',
    photoIds: visit?.failurePhotoIds ?? [],
  };
}

function reportEntries({
  id: visitId,
  submittedAt,
  validatedAt,
  technicianName,
  validatorName,
}: VisitRow): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  if (submittedAt)
    entries.push({ type: 'reportSubmitted', at: submittedAt, byName: technicianName, visitId });
  if (validatedAt) entries.push({ type: 'reportValidated', at: validatedAt, byName: validatorName, visitId });
  return entries;
}

export async function readTimeline(
  db: CompanyDb,
  id: string,
): Promise<Pick<InterventionDetail, 'visits' | 'timeline'>> {
  const visits = await db.rows<VisitRow>(
    `select v.id, v.outcome, v.opened_at, v.failure_reason, v.failure_note, t.display_name as technician_name,
       r.status as report_status, r.submitted_at, r.validated_at, m.display_name as validator_name,
       v.travelling_at is not null as started,
       array(select id from attachments a join files using (company_id, id)
         where (a.company_id, a.visit_id) = (v.company_id, v.id) and a.kind = 'failurePhoto') as failure_photo_ids
     from visits v
     join users t on (t.company_id, t.id) = (v.company_id, v.technician_id)
     left join reports r on (r.company_id, r.visit_id) = (v.company_id, v.id)
     left join users m on (m.company_id, m.id) = (r.company_id, r.validated_by)
     where v.company_id = :companyId and v.intervention_id = :id order by v.assigned_at, v.ended_at`,
    { id },
  );
  const events = await db.rows<EventRow>(
    `select e.status, e.at, e.visit_id, u.display_name as by_name
     from status_events e left join users u on (u.company_id, u.id) = (e.company_id, e.by_user_id)
     where e.company_id = :companyId and e.intervention_id = :id order by e.sequence`,
    { id },
  );
  const notes = await db.rows<{ at: Instant; byName: string; details: TimelineEntry }>(
    `select a.at, a.details, u.display_name as by_name
     from audit_entries a join users u on (u.company_id, u.id) = (a.company_id, a.by_user_id)
     where a.company_id = :companyId and a.subject_id = :id and a.action = any(:actions) order by a.sequence`,
    { id, actions: HISTORY_TYPES.map(historyAction) },
  );

  const visitsById = indexById(visits);
  const timeline = [
    ...events.map((event) => eventEntry(event, visitsById.get(event.visitId ?? ''))),
    ...notes.map(({ at, byName, details }) => ({ ...details, at, byName })),
    ...visits.flatMap(reportEntries),
  ];
  return { visits, timeline: timeline.sort((a, b) => a.at.localeCompare(b.at)) };
}
