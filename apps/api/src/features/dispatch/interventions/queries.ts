import type { Intervention, InterventionSummary, TravelProblem } from '@roundbook/contract';
import type { CheckableStop, Instant, LocalDate, Position } from '@roundbook/domain';
import { found } from '../../../platform/app-error';
import type { CompanyDb } from '../../../platform/database/company-db';

/** An intervention with what scheduling it takes, the progress of its current visit included. */
export type Work = InterventionSummary &
  CheckableStop & {
    clientId: string;
    siteId: string;
    position: Position | null;
    roundOrder: number | null;
    pinned: boolean;
    travelKmEst: number;
    travelProblem: TravelProblem | null;
    openedAt: Instant | null;
  };

export type FullWork = Work &
  Intervention & {
    recurringPlanName: string | null;
    /** Null once its plan has withdrawn it. */
    occurrenceDate: LocalDate | null;
  };

export type Place = Pick<Work, 'siteId' | 'clientName' | 'siteLabel' | 'address' | 'position'>;

const PLACE_COLUMNS = `
  s.id as site_id, c.name as client_name, s.label as site_label, s.address,
  case when s.lat is not null then json_build_object('lat', s.lat, 'lng', s.lng) end as position`;

const WORK_COLUMNS = `
  i.id, i.number, i.version, i.status, i.reference, i.client_id, i.technician_id,
  i.planned_start, i.planned_end, i.sla_due_at, i.estimated_duration_min, i.subcontracted,
  i.required_skill_ids, i.overridden_skill_ids, i.scheduled_date, i.scheduled_start, i.not_before,
  i.round_order, i.pinned, i.travel_min_est, i.travel_km_est, i.travel_problem,
  i.return_reason, i.return_note, i.done_at,
  ${PLACE_COLUMNS}, sv.name as service_name,
  u.display_name as technician_name, v.opened_at, v.travelling_at, v.onsite_at, v.working_at`;

const WORK_TABLES = `
  interventions i
  join clients c on (c.company_id, c.id) = (i.company_id, i.client_id)
  join sites s on (s.company_id, s.id) = (i.company_id, i.site_id)
  join services sv on (sv.company_id, sv.id) = (i.company_id, i.service_id)
  left join users u on (u.company_id, u.id) = (i.company_id, i.technician_id)
  left join visits v on (v.company_id, v.intervention_id) = (i.company_id, i.id)
    and (v.outcome is null or v.outcome = 'done')`;

/** Joins the SQL conditions that apply. */
export function allOf(...conditions: (string | undefined)[]): string {
  return conditions.filter(Boolean).join(' and ');
}

/** `clauses` is SQL on `interventions i`: a condition, then any order and limit. */
export function selectWork(
  db: CompanyDb,
  clauses: string,
  bindings: Record<string, unknown>,
): Promise<Work[]> {
  return db.rows(
    `select ${WORK_COLUMNS} from ${WORK_TABLES} where i.company_id = :companyId and ${clauses}`,
    bindings,
  );
}

export async function readInterventions(db: CompanyDb, ids: readonly string[]): Promise<FullWork[]> {
  const rows = await db.rows<Omit<FullWork, 'firstWindow'> & { firstStart: Instant; firstEnd: Instant }>(
    `select ${WORK_COLUMNS}, i.contract_id, i.service_id, i.instructions, i.booked_ahead, i.created_at,
       i.cancel_reason, k.name as contract_name, s.contact_name, s.contact_phone, s.access_notes,
       i.occurrence_date, p.name as recurring_plan_name,
       coalesce(i.first_planned_start, i.planned_start) as first_start,
       coalesce(i.first_planned_end, i.planned_end) as first_end
     from ${WORK_TABLES}
     join contracts k on (k.company_id, k.id) = (i.company_id, i.contract_id)
     left join recurring_plans p on (p.company_id, p.id) = (i.company_id, i.recurring_plan_id)
     where i.company_id = :companyId and i.id = any(:ids)
     order by i.number`,
    { ids },
  );
  return rows.map((row) => ({
    ...row,
    firstWindow: { plannedStart: row.firstStart, plannedEnd: row.firstEnd },
  }));
}

export async function readIntervention(db: CompanyDb, id: string): Promise<FullWork> {
  const [work] = await readInterventions(db, [id]);
  return found(work);
}

export async function readPlaces(db: CompanyDb, siteIds: readonly string[]): Promise<Map<string, Place>> {
  const places = await db.rows<Place>(
    `select ${PLACE_COLUMNS} from sites s join clients c on (c.company_id, c.id) = (s.company_id, s.client_id)
     where s.company_id = :companyId and s.id = any(:siteIds)`,
    { siteIds },
  );
  return new Map(places.map((place) => [place.siteId, place]));
}

export async function readSkillNames(db: CompanyDb): Promise<Map<string, string>> {
  const skills: { id: string; name: string }[] = await db.table('skills').select('id', 'name');
  return new Map(skills.map(({ id, name }) => [id, name]));
}
