import { intervention } from '@roundbook/contract';
import { isOver } from '@roundbook/domain';
import { AppError, checkVersion, found } from '../../../platform/app-error';
import type { CompanyDb } from '../../../platform/database/company-db';
import { lockTechnicians } from '../../../platform/database/technician-locks';
import { readInterventions, type FullWork } from './queries';

async function techniciansOf(db: CompanyDb, ids: readonly string[], locking = ''): Promise<string[]> {
  const rows = await db.rows<{ technicianId: string | null }>(
    `select technician_id from interventions where company_id = :companyId and id = any(:ids) ${locking}`,
    { ids },
  );
  return rows.flatMap(({ technicianId }) => technicianId ?? []);
}

/** Locks the interventions, their technicians and any who are to receive them, then reads them. */
export async function lockInterventions(
  db: CompanyDb,
  ids: readonly string[],
  receivingIds: readonly string[] = [],
): Promise<FullWork[]> {
  const locked = new Set([...(await techniciansOf(db, ids)), ...receivingIds]);
  await lockTechnicians(db, [...locked]);
  const holders = await techniciansOf(db, ids, 'order by id for no key update');
  // Work may have changed hands while we waited.
  await lockTechnicians(
    db,
    holders.filter((id) => !locked.has(id)),
  );
  return readInterventions(db, ids);
}

/** Locks one intervention, provided that it is still as the dispatcher saw it, and not over. */
export async function lockAsSeen(
  db: CompanyDb,
  id: string,
  { version, technicianId }: { version: number; technicianId?: string | null },
): Promise<FullWork> {
  const [work] = await lockInterventions(db, [id], technicianId ? [technicianId] : []);
  checkVersion(intervention.parse(found(work)), version);
  if (isOver(work.status)) throw new AppError('interventionOver', { number: work.number });
  return work;
}
