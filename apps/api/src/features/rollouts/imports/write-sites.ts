import { randomUUID } from 'node:crypto';
import { dateIn, type ImportedSite, type LocalDate } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import { refreshRounds } from '../../dispatch/rounds/refresh-rounds';
import type { ImportWrites } from './plan-import';

function siteRow({
  position,
  archived: _,
  ...details
}: ImportedSite): Record<string, unknown> & { id: string } {
  return { ...details, lat: position?.lat ?? null, lng: position?.lng ?? null };
}

async function updateSites(context: Context, sites: ImportedSite[]): Promise<void> {
  if (sites.length === 0) return;
  const { db, now, company } = context;
  const ids = sites.map(({ id }) => id);
  await db.updateMany(
    'sites',
    sites.map((site) => ({ ...siteRow(site), version: site.version + 1 })),
  );
  const rounds = await db.rows<{ technicianId: string; date: LocalDate }>(
    `select distinct technician_id, scheduled_date as date from interventions
     where company_id = :companyId and site_id = any(:ids)
       and status not in ('done', 'cancelled') and scheduled_date >= :today`,
    { ids, today: dateIn(now, company.timeZone) },
  );
  await refreshRounds(context, rounds);
  context.announce(
    ['interventions'],
    rounds.map(({ technicianId }) => technicianId),
  );
}

/** Returns the real id of each new site, by its id in the plan. */
export async function writeSites(
  context: Context,
  clientId: string,
  { newSites, changedSites }: ImportWrites,
): Promise<Map<string, string>> {
  const ids = new Map(newSites.map(({ id }) => [id, randomUUID()]));
  await context.db.insertMany(
    'sites',
    newSites.map((site) => ({ ...siteRow(site), id: ids.get(site.id), clientId })),
  );
  await updateSites(context, changedSites);
  return ids;
}
