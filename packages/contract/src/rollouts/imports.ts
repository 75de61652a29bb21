import {
  DATE_ORDERS,
  IMPORT_KINDS,
  importFieldsOf,
  LIMITS,
  OFFICE,
  unique,
  type ImportKind,
} from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, localDate, queryFlag, requiredText } from '../primitives';
import { ENDS_BEFORE_START } from '../setup/date-order';
import { says } from '../validation';
import { importCounts, importPreview } from './import-preview';
import { unmovedWork } from './unmoved-work';

function columnMatch(kind: ImportKind) {
  return z
    .string()
    .transform((fields) => fields.split(',').map((field) => field.trim() || null))
    .pipe(z.array(z.enum(importFieldsOf(kind)).nullable()).max(LIMITS.importColumns))
    .refine(
      (fields) => unique(fields.filter(Boolean)).length === fields.filter(Boolean).length,
      says({ en: 'Give each field to one column only', fr: 'Chaque champ ne va qu’à une seule colonne' }),
    )
    .optional()
    .describe('The field of each column in order, blank for one to leave out: label,,address,lng,lat');
}

const sheetChoices = z.object({
  tab: z.coerce.number<number>().int().min(1).optional().describe('A tab of the workbook, from 1'),
  headerRow: z.coerce.number<number>().int().min(0).optional().describe('0 when the sheet has no header'),
});

const siteImportQuery = sheetChoices.extend({
  clientId: id.optional().describe('Without it, every row is taken for a new site'),
  columns: columnMatch('sites'),
});
export type SiteImportQuery = z.output<typeof siteImportQuery>;

const interventionImportQuery = sheetChoices
  .extend({
    contractId: id,
    columns: columnMatch('interventions'),
    dateOrder: z.enum(DATE_ORDERS).optional(),
    serviceId: id.optional().describe('For new rows that name no service'),
    from: localDate.optional().describe('For new rows that have no date'),
    to: localDate.optional(),
  })
  .refine(({ from, to }) => !from || !to || to >= from, { ...ENDS_BEFORE_START, path: ['to'] });
export type InterventionImportQuery = z.output<typeof interventionImportQuery>;

export const importRollout = z.object({
  rolloutName: requiredText().describe(
    'New interventions join the contract’s rollout of this name, or start it',
  ),
  bookedAhead: queryFlag.default(true),
});

const fingerprint = requiredText().optional().describe('From the preview');

const importResult = z.object({
  counts: importCounts,
  rolloutId: id.nullable(),
  unmoved: z.array(unmovedWork),
});
export type ImportResult = z.output<typeof importResult>;

const sheetUpload = { method: 'POST', roles: OFFICE, upload: { maxBytes: LIMITS.importBytes } } as const;

export const importEndpoints = {
  previewSiteImport: endpoint({
    ...sheetUpload,
    path: '/imports/sites/preview',
    summary: 'Read a CSV or xlsx list of sites and say what importing it would do. Writes nothing',
    query: siteImportQuery,
    response: importPreview,
  }),
  downloadRefusedSites: endpoint({
    ...sheetUpload,
    path: '/imports/sites/refused',
    summary: 'The rows of a list of sites that would be refused, each with its reason',
    query: siteImportQuery,
    download: 'text/csv',
  }),
  importSites: endpoint({
    ...sheetUpload,
    path: '/imports/sites',
    summary: 'Create and update a client’s sites from a sheet, skipping the refused rows',
    query: siteImportQuery.extend({ clientId: id, fingerprint }),
    response: importResult,
    changes: ['sites'],
  }),
  previewInterventionImport: endpoint({
    ...sheetUpload,
    path: '/imports/interventions/preview',
    summary: 'Read a CSV or xlsx list of interventions and say what importing it would do. Writes nothing',
    query: interventionImportQuery,
    response: importPreview,
  }),
  downloadRefusedInterventions: endpoint({
    ...sheetUpload,
    path: '/imports/interventions/refused',
    summary: 'The rows of a list of interventions that would be refused, each with its reason',
    query: interventionImportQuery,
    download: 'text/csv',
  }),
  importInterventions: endpoint({
    ...sheetUpload,
    path: '/imports/interventions',
    summary: 'Create and update interventions and their sites from a sheet, skipping the refused rows',
    query: interventionImportQuery.safeExtend({
      ...importRollout.shape,
      fingerprint,
    }),
    response: importResult,
    changes: ['sites', 'interventions', 'rollouts'],
  }),
  downloadImportTemplate: endpoint({
    method: 'GET',
    path: '/imports/:kind/template',
    summary: 'A blank sheet to fill in, with headers in the caller’s language',
    roles: OFFICE,
    params: z.object({ kind: z.enum(IMPORT_KINDS) }),
    download: 'text/csv',
  }),
};
