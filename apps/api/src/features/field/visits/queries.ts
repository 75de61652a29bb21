import { dateIn, type Instant, type LocalDate, type VisitProgress } from '@roundbook/domain';
import { found } from '../../../platform/app-error';
import type { CompanyContext, Context } from '../../../platform/context';
import { lockTechnicians } from '../../../platform/database/technician-locks';

export interface VisitLink {
  id: string;
  interventionId: string;
  technicianId: string;
}

export interface Visit extends VisitLink, VisitProgress {
  failureNote: string;
  clockSuspect: boolean;
}

/** With its intervention's place in the round, which means nothing once the visit is withdrawn. */
export interface LockedVisit extends Visit {
  scheduledDate: LocalDate;
  scheduledStart: Instant;
  estimatedDurationMin: number;
  roundHasPendingStops: boolean;
}

export const VISIT_COLUMNS = `v.id, v.intervention_id, v.technician_id, v.status, v.outcome, v.failure_reason,
  v.failure_note, v.assigned_at, v.travelling_at, v.onsite_at, v.working_at, v.ended_at, v.clock_suspect`;

/** Holds the technician, the intervention and the visit, in the order that dispatch takes them. */
export async function lockVisit(
  { db }: CompanyContext,
  visitId: string,
  technicianId: string,
): Promise<LockedVisit> {
  const [, [visit]] = await Promise.all([
    lockTechnicians(db, [technicianId]),
    db.rows<LockedVisit>(
      `select ${VISIT_COLUMNS}, i.scheduled_date, i.scheduled_start, i.estimated_duration_min, exists (
         select from interventions where company_id = :companyId and scheduled_date = i.scheduled_date
           and technician_id = i.technician_id and id <> i.id and status in ('planned', 'assigned')
       ) as round_has_pending_stops
       from interventions i join visits v on (v.company_id, v.intervention_id) = (i.company_id, i.id)
       where v.company_id = :companyId and v.id = :visitId
       for no key update of i, v`,
      { visitId },
    ),
  ]);
  return found(visit?.technicianId === technicianId ? visit : null);
}

export function lockOwnVisit(context: Context, visitId: string): Promise<LockedVisit> {
  return lockVisit(context, visitId, context.actor.id);
}

/** The intervention takes the visit's status, unless the visit failed or was withdrawn. */
export function saveVisit({ db, company }: CompanyContext, visit: Visit): void {
  db.write(
    `with saved as (
       update visits set status = :status, outcome = :outcome, failure_reason = :failureReason,
         failure_note = :failureNote, travelling_at = :travellingAt, onsite_at = :onsiteAt, working_at = :workingAt,
         ended_at = :endedAt, work_date = :workDate, clock_suspect = :clockSuspect
       where company_id = :companyId and id = :id)
     update interventions set status = :status, done_at = :endedAt, version = version + 1
     where company_id = :companyId and id = :interventionId and coalesce(:outcome, 'done') = 'done'`,
    { ...visit, workDate: visit.travellingAt && dateIn(visit.travellingAt, company.timeZone) },
  );
}
