import {
  groupBy,
  type BillingRates,
  type EndedVisitMoments,
  type Instant,
  type LocalDate,
  type Position,
  type RateHistory,
  type ReportStatus,
  type VisitOutcome,
  type WorkingTerms,
} from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import { asVisited } from '../../field/visits/as-visited';
import { ENTRY_COLUMNS, type StoredEntry } from './stored-entry';

export interface EndedVisit extends EndedVisitMoments {
  id: string;
  interventionId: string;
  technicianId: string;
  outcome: VisitOutcome;
  workDate: LocalDate;
  clockSuspect: boolean;
  reportStatus: ReportStatus;
  clientId: string;
  contractId: string;
  siteId: string;
  slaDueAt: Instant;
  estimatedDurationMin: number;
  site: Position | null;
  base: Position | null;
  /** False for a visit that is here only because it might overlap one that is. */
  affected: boolean;
}

function positionJson(lat: string, lng: string): string {
  return `case when ${lat} is not null then json_build_object('lat', ${lat}, 'lng', ${lng}) end`;
}

/** Every ended visit of the days that these visits touch, or touched before their times changed. */
export function visitsAround(
  { db, company }: CompanyContext,
  visitIds: readonly string[],
): Promise<EndedVisit[]> {
  return db.rows(
    `with changed as (
       select v.technician_id as owner_id, min(least(v.work_date, e.work_date)) as own_first_day,
         max(greatest(v.work_date, date(v.ended_at at time zone :timeZone), e.ended_date)) as last_day
       from visits v left join time_entries e using (company_id, id)
       where v.company_id = :companyId and v.id = any(:visitIds)
         and v.ended_at is not null and v.travelling_at is not null
       group by v.technician_id
     ), days as materialized (
       select owner_id, first_day, last_day, cast(first_day as timestamp) at time zone :timeZone as since
       from changed cross join lateral (
         select least(own_first_day, min(work_date)) as first_day from time_entries
         where company_id = :companyId and user_id = owner_id and ended_date >= own_first_day
       ) overnight
     )
     select v.id, v.intervention_id, v.technician_id, v.outcome, v.work_date, v.clock_suspect,
       v.travelling_at, v.onsite_at, v.working_at, v.ended_at, coalesce(v.report_status, 'draft') as report_status,
       s.client_id, s.id as site_id, ${asVisited('contract_id')} as contract_id,
       i.sla_due_at, i.estimated_duration_min,
       ${positionJson('s.lat', 's.lng')} as site, ${positionJson('u.base_lat', 'u.base_lng')} as base,
       v.work_date between first_day and last_day as affected
     from days cross join lateral (
       -- Each offset keeps a look-up from becoming a join, which reads a whole history or every site.
       select * from visits
       where company_id = :companyId and technician_id = owner_id and ended_at >= since and travelling_at is not null
       offset 0
     ) v
     cross join lateral (select * from interventions where company_id = :companyId and id = v.intervention_id offset 0) i
     cross join lateral (select * from sites where company_id = :companyId and id = ${asVisited('site_id')} offset 0) s
     cross join lateral (select * from users where company_id = :companyId and id = owner_id offset 0) u`,
    { visitIds, timeZone: company.timeZone },
  );
}

/** `condition` is SQL on `time_entries e`. */
export function entriesWhere(
  db: CompanyDb,
  condition: string,
  bindings: Record<string, unknown>,
): Promise<StoredEntry[]> {
  return db.rows(
    `select ${ENTRY_COLUMNS} from time_entries e where e.company_id = :companyId and ${condition}`,
    bindings,
  );
}

export function entriesOf(db: CompanyDb, visitIds: readonly string[]): Promise<StoredEntry[]> {
  return entriesWhere(db, 'e.id = any(:visitIds)', { visitIds });
}

async function historiesIn<Rates>(
  db: CompanyDb,
  table: string,
  owner: string,
  ids: string[],
): Promise<Map<string, RateHistory<Rates>>> {
  const rows = await db.rows<Rates & { ownerId: string; effectiveFrom: Instant }>(
    `select *, ${owner} as owner_id from ${table} where company_id = :companyId and ${owner} = any(:ids)`,
    { ids },
  );
  return groupBy(rows, ({ ownerId }) => ownerId);
}

export function contractHistories(
  db: CompanyDb,
  ids: string[],
): Promise<Map<string, RateHistory<BillingRates>>> {
  return historiesIn(db, 'contract_rates', 'contract_id', ids);
}

export function technicianHistories(
  db: CompanyDb,
  ids: string[],
): Promise<Map<string, RateHistory<WorkingTerms>>> {
  return historiesIn(db, 'technician_rates', 'user_id', ids);
}
