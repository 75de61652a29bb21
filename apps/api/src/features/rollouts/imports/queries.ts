import {
  addDays,
  endOfDay,
  LIMITS,
  startOfDay,
  type ImportedSite,
  type ImportKind,
  type LocalDate,
  type RememberedColumns,
  type StoredImportWork,
} from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';

export interface ColumnMemory {
  clientId: string;
  kind: ImportKind;
}

export async function rememberedColumns(db: CompanyDb, memory: ColumnMemory): Promise<RememberedColumns> {
  const rows: { header: string; field: RememberedColumns[number][1] }[] = await db
    .table('import_columns')
    .where(memory);
  return rows.map(({ header, field }) => [header, field]);
}

export function rememberColumns(
  db: CompanyDb,
  memory: ColumnMemory,
  columns: RememberedColumns,
): Promise<void> {
  return db.insertMany(
    'import_columns',
    columns.map(([header, field]) => ({ ...memory, header, field })),
    'on conflict (company_id, client_id, kind, header) do update set field = excluded.field',
  );
}

export function sitesOfClient(db: CompanyDb, clientId: string): Promise<ImportedSite[]> {
  return db.rows(
    `select id, reference, label, address, contact_name, contact_phone, access_notes, archived, version,
       case when lat is not null then json_build_object('lat', lat, 'lng', lng) end as position
     from sites where company_id = :companyId and client_id = :clientId`,
    { clientId },
  );
}

/** The interventions that a sheet could mean: by one of its references, or by falling on its dates. */
export async function workToMatch(
  { db, company }: CompanyContext,
  contract: { id: string; clientId: string },
  references: string[],
  dates: LocalDate[],
): Promise<StoredImportWork[]> {
  const [first, last] = [dates.toSorted().at(0), dates.toSorted().at(-1)];
  // Folded apart, as a constant list is looked up by hash even where stale statistics pick the wrong index.
  const folded = await db.rows<{ key: string }>('select fold(unnest(cast(:references as text[]))) as key', {
    references,
  });
  const work = `
    select id, contract_id, status, reference, site_id, service_id,
      planned_start, planned_end, estimated_duration_min, instructions
    from interventions where company_id = :companyId`;
  return db.rows(
    `${work} and reference_head = any(:keys) and client_id = :clientId
     union
     ${work} and contract_id = :contractId
       and planned_start >= :longBefore and planned_start < :end and planned_end >= :start`,
    {
      keys: folded.map(({ key }) => key),
      clientId: contract.clientId,
      contractId: contract.id,
      longBefore: first ? startOfDay(addDays(first, -LIMITS.windowDays), company.timeZone) : null,
      start: first ? startOfDay(first, company.timeZone) : null,
      end: last ? endOfDay(last, company.timeZone) : null,
    },
  );
}

/** The rollout that holds most of these interventions. */
export async function commonRolloutName(db: CompanyDb, interventionIds: string[]): Promise<string | null> {
  const [rollout] = await db.rows<{ name: string }>(
    `select name from rollouts where company_id = :companyId and id = (
       select mode() within group (order by rollout_id) from interventions
       where company_id = :companyId and id = any(:interventionIds))`,
    { interventionIds },
  );
  return rollout?.name ?? null;
}
