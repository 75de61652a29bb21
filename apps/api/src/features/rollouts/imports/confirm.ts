import type { importEndpoints, ImportResult, ValidRequestOf } from '@roundbook/contract';
import { AppError } from '../../../platform/app-error';
import { audit } from '../../../platform/audit';
import type { Context } from '../../../platform/context';
import { amendInBulk } from '../bulk-work/amend-in-bulk';
import { chosenContract } from '../bulk-work/choices';
import { insertInBulk } from '../bulk-work/insert-in-bulk';
import { insertRollout, rolloutNamed } from '../rollouts/queries';
import { amendmentsOf, prepareInterventionImport, prepareSiteImport, type PreparedImport } from './preview';
import { rememberColumns, type ColumnMemory } from './queries';
import { writeSites } from './write-sites';

/** One import at a time for a client, so that a sheet sent twice at once still creates nothing twice. */
async function accept(
  context: Context,
  memory: ColumnMemory,
  fingerprint: string | undefined,
  prepare: () => Promise<PreparedImport>,
): Promise<PreparedImport> {
  await context.db.lock(`import ${memory.clientId}`);
  const prepared = await prepare();
  const { dateQuestion, counts } = prepared.preview;
  if (dateQuestion && !dateQuestion.answer) throw new AppError('dateOrderNeeded', dateQuestion);
  if (fingerprint && fingerprint !== prepared.preview.fingerprint) throw new AppError('previewOutdated');
  await rememberColumns(context.db, memory, prepared.sheet.toRemember);
  await audit(context, [{ action: `${memory.kind}.imported`, subjectId: memory.clientId, details: counts }]);
  return prepared;
}

export async function importSites(
  context: Context,
  { file, query }: ValidRequestOf<typeof importEndpoints.importSites>,
): Promise<ImportResult> {
  const { writes, preview } = await accept(
    context,
    { clientId: query.clientId, kind: 'sites' },
    query.fingerprint,
    () => prepareSiteImport(context, file, query),
  );
  await writeSites(context, query.clientId, writes);
  return { counts: preview.counts, rolloutId: null, unmoved: [] };
}

export async function importInterventions(
  context: Context,
  { file, query }: ValidRequestOf<typeof importEndpoints.importInterventions>,
): Promise<ImportResult> {
  const { contractId, rolloutName, bookedAhead, fingerprint } = query;
  const contract = await chosenContract(context.db, contractId);
  const { writes, preview } = await accept(
    context,
    { clientId: contract.clientId, kind: 'interventions' },
    fingerprint,
    () => prepareInterventionImport(context, file, query, contract),
  );

  const newSiteIds = await writeSites(context, contract.clientId, writes);
  const unmoved = await amendInBulk(context, amendmentsOf(writes, newSiteIds));

  const rolloutId =
    (await rolloutNamed(context.db, contractId, rolloutName)) ??
    (writes.newWork.length > 0 ? await insertRollout(context, contract, rolloutName) : null);
  await insertInBulk(
    context,
    writes.newWork.map((work) => ({
      ...work,
      siteId: newSiteIds.get(work.siteId) ?? work.siteId,
      contractId,
      rolloutId,
      bookedAhead,
    })),
  );

  const { changed, unchanged } = preview.counts;
  const counts = {
    ...preview.counts,
    changed: changed - unmoved.length,
    unchanged: unchanged + unmoved.length,
  };
  return { counts, rolloutId, unmoved };
}
