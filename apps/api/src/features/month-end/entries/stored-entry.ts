import { isDeepStrictEqual } from 'node:util';
import type {
  Instant,
  LocalDate,
  PriceableVisit,
  ReviewFlag,
  VisitOutcome,
  VisitPrice,
} from '@roundbook/domain';

export interface StoredEntry extends PriceableVisit, VisitPrice {
  id: string;
  interventionId: string;
  userId: string;
  clientId: string;
  contractId: string;
  outcome: VisitOutcome;
  travellingAt: Instant;
  endedAt: Instant;
  workDate: LocalDate;
  endedDate: LocalDate;
  slaMet: boolean | null;
  onsiteMin: number;
  kmEntered: boolean;
  fromSiteId: string | null;
  flags: ReviewFlag[];
  acceptedFlags: ReviewFlag[];
}

/** A `StoredEntry` from `time_entries e`. The columns that follow the report are the database's to keep. */
export const ENTRY_COLUMNS = `
  e.id, e.intervention_id, e.user_id, e.client_id, e.contract_id, e.outcome, e.travelling_at, e.ended_at,
  e.work_date, e.ended_date, e.sla_met, e.travel_min, e.work_min, e.onsite_min, e.overtime_min,
  e.km, e.km_entered, e.from_site_id, e.hourly_rate, e.overtime_rate, e.travel_rate_per_km,
  e.employment, e.firm, e.daily_hours, e.subcontract_rate, e.billed,
  e.labour, e.overtime_premium, e.travel, e.billable, e.subcontract_cost, e.flags, e.accepted_flags`;

/** The condition of the index `time_entries_in_review`, word for word. */
export const IN_REVIEW = `(e.flagged or e.report_missing or e.report_status = 'submitted')`;

export function haveSameFigures(a: StoredEntry, b: StoredEntry): boolean {
  return isDeepStrictEqual({ ...a, flags: [] }, { ...b, flags: [] });
}
