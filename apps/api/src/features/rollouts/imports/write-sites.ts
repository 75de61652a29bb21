import { randomUUID } from 'node:crypto';
import { indexById, type ImportedSite } from '@roundbook/domain';
import { AppError } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import { openRounds, recalculateTravel } from '../../setup/open-work/affected-travel';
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
  const { db } = context;
  const ids = sites.map(({ id }) => id);
  // Someone may have edited a site while the sheet was being matched.
  const stored = indexById<Pick<ImportedSite, 'id' | 'version'>>(
    await db
      .table('sites')
      .whereRaw('id = any(?)', [ids])
      .orderBy('id')
      .forNoKeyUpdate()
      .select('id', 'version'),
  );
  if (sites.some(({ id, version }) => stored.get(id)?.version !== version))
    throw new AppError('previewOutdated');

  await db.updateMany(
    'sites',
    sites.map((site) => ({ ...siteRow(site), version: site.version + 1 })),
  );
  await recalculateTravel(context, 'site', ids);
  const rounds = await openRounds(context, 'site', ids);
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
