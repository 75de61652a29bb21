import { randomUUID } from 'node:crypto';
import type { ImportPreview, InterventionImportQuery, SiteImportQuery } from '@roundbook/contract';
import { unique, type ImportKind, type InterventionImportTarget } from '@roundbook/domain';
import { AppError } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import type { Amendment } from '../../dispatch/interventions/amendment';
import { unmovableWork } from '../bulk-work/amend-in-bulk';
import { checkChosen, type ChosenContract } from '../bulk-work/choices';
import type { Sheet, SheetRequest } from '../sheets/read-sheet';
import type { readSheetOrRefuse } from '../worker-tasks';
import type { ImportWrites, planImport, PlanRequest } from './plan-import';
import { commonRolloutName, rememberedColumns, sitesOfClient, workToMatch } from './queries';

/** A sheet, read and held against what is stored. Confirming writes exactly this. */
export interface PreparedImport {
  sheet: Sheet;
  preview: ImportPreview;
  writes: ImportWrites;
}

async function read(
  { db, services, company }: Context,
  kind: ImportKind,
  file: Uint8Array,
  { clientId, ...choices }: SheetRequest['choices'] & { clientId?: string },
): Promise<Sheet> {
  const remembered = clientId ? await rememberedColumns(db, { clientId, kind }) : [];
  const request = { file, kind, remembered, choices, company };
  const sheet = await services.workers.run<typeof readSheetOrRefuse>('readSheetOrRefuse', request);
  if ('code' in sheet) throw new AppError(sheet.code, sheet.details, sheet.fields);
  return sheet;
}

async function prepare(
  { services, language }: Context,
  sheet: Sheet,
  target: PlanRequest['target'],
): Promise<PreparedImport> {
  const request = { rows: sheet.rows, columns: sheet.layout.columns, target, language };
  const { writes, ...planned } = await services.workers.run<typeof planImport>('planImport', request);
  return { sheet, writes, preview: { ...sheet.layout, ...planned, rolloutName: null } };
}

/** `newSiteIds` gives the real id of each new site, by its id in the plan. */
export function amendmentsOf(
  { changedWork }: ImportWrites,
  newSiteIds: ReadonlyMap<string, string>,
): Amendment[] {
  return changedWork.map(({ status: _, ...work }) => ({
    ...work,
    siteId: newSiteIds.get(work.siteId) ?? work.siteId,
  }));
}

/** Also refuses the rows whose changes dispatch would, such as moving deployed work into an absence. */
async function prepareWork(
  context: Context,
  sheet: Sheet,
  target: InterventionImportTarget,
): Promise<PreparedImport> {
  const prepared = await prepare(context, sheet, target);
  const standInIds = new Map(prepared.writes.newSites.map(({ id }) => [id, randomUUID()]));
  const unmovable = await unmovableWork(context, amendmentsOf(prepared.writes, standInIds));
  if (unmovable.length === 0) return prepared;
  const obstacles = new Map(unmovable.map(({ id, reason }) => [id, reason]));
  return prepare(context, sheet, { ...target, obstacles });
}

export async function prepareSiteImport(
  context: Context,
  file: Uint8Array,
  query: SiteImportQuery,
): Promise<PreparedImport> {
  const { clientId } = query;
  if (clientId) await checkChosen(context.db, 'client', clientId);
  const sheet = await read(context, 'sites', file, query);
  return prepare(context, sheet, { sites: clientId ? await sitesOfClient(context.db, clientId) : [] });
}

export async function prepareInterventionImport(
  context: Context,
  file: Uint8Array,
  query: InterventionImportQuery,
  contract: ChosenContract,
): Promise<PreparedImport> {
  const { db, now, company } = context;
  const { serviceId, from, to } = query;
  if (serviceId) await checkChosen(db, 'service', serviceId);
  const sheet = await read(context, 'interventions', file, { ...query, clientId: contract.clientId });

  const references = sheet.rows.flatMap(({ work }) => work.reference ?? []);
  const dates = unique(sheet.rows.flatMap(({ work }) => work.window.from ?? work.window.to ?? from ?? []));
  const prepared = await prepareWork(context, sheet, {
    contract,
    defaults: { serviceId, from, to },
    services: await db.table('services').select('id', 'name', 'defaultDurationMin', 'archived'),
    sites: await sitesOfClient(db, contract.clientId),
    work: await workToMatch(context, contract, references, dates),
    timeZone: company.timeZone,
    now,
  });
  const matchedIds = prepared.preview.rows.flatMap(({ intervention }) => intervention?.id ?? []);
  prepared.preview.rolloutName = await commonRolloutName(db, matchedIds);
  return prepared;
}
