import { dateIn, type InterventionStatus, type VisitProgress } from '@roundbook/domain';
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

export const VISIT_COLUMNS = `v.id, v.intervention_id, v.technician_id, v.status, v.outcome, v.failure_reason,
  v.failure_note, v.assigned_at, v.travelling_at, v.onsite_at, v.working_at, v.ended_at, v.clock_suspect`;

/** Holds the technician, the intervention and the visit, in the order that dispatch takes them. */
export async function lockVisit(
  { db }: CompanyContext,
  visitId: string,
  technicianId: string,
): Promise<Visit> {
  await lockTechnicians(db, [technicianId]);
  const [visit] = await db.rows<Visit>(
    `select ${VISIT_COLUMNS}
     from interventions i join visits v on (v.company_id, v.intervention_id) = (i.company_id, i.id)
     where v.company_id = :companyId and v.id = :visitId
     for no key update of i, v`,
    { visitId },
  );
  return found(visit?.technicianId === technicianId ? visit : null);
}

export function lockOwnVisit(context: Context, visitId: string): Promise<Visit> {
  return lockVisit(context, visitId, context.actor.id);
}

export async function saveVisit({ db, company }: CompanyContext, visit: Visit): Promise<void> {
  const { id, interventionId, technicianId, ...progress } = visit;
  const workDate = visit.travellingAt && dateIn(visit.travellingAt, company.timeZone);
  await db
    .table('visits')
    .where({ id })
    .update({ ...progress, workDate });
}

/** An intervention's status is that of its open visit. */
export async function followVisit({ db }: CompanyContext, visit: Visit): Promise<void> {
  const status: InterventionStatus = visit.status;
  await db
    .table('interventions')
    .where({ id: visit.interventionId })
    .update({ status, doneAt: visit.endedAt, version: db.raw('version + 1') });
}
