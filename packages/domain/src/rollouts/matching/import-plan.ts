import type { Instant } from '../../company-time';
import type { InterventionStatus, Position } from '../../vocabulary';
import { refusesRow, type ImportNote } from '../sheet/import-notes';
import type { SiteCells } from '../sheet/site-cells';

export const IMPORT_OUTCOMES = ['created', 'changed', 'unchanged', 'refused'] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

export const IMPORT_DIFFERENCE_FIELDS = [
  'siteReference',
  'label',
  'address',
  'position',
  'contactName',
  'contactPhone',
  'accessNotes',
  'reference',
  'site',
  'service',
  'plannedStart',
  'plannedEnd',
  'durationMin',
  'instructions',
] as const;

export interface ImportDifference {
  field: (typeof IMPORT_DIFFERENCE_FIELDS)[number];
  before: string;
  after: string;
}

export interface ImportedSite {
  /** For a site that the import creates, a stand-in that is unique within the plan. */
  id: string;
  reference: string;
  label: string;
  address: string;
  position: Position | null;
  contactName: string;
  contactPhone: string;
  accessNotes: string;
  archived: boolean;
  version: number;
}

export interface ImportedWork {
  reference: string;
  siteId: string;
  serviceId: string;
  plannedStart: Instant;
  plannedEnd: Instant;
  estimatedDurationMin: number;
  instructions: string;
}

export interface StoredImportWork extends ImportedWork {
  id: string;
  contractId: string;
  status: InterventionStatus;
}

/** What will become of one row. */
export interface PlannedRow {
  row: number;
  outcome: ImportOutcome;
  /** The site as it will be; for a refused row, as far as it could be read. */
  site: SiteCells | ImportedSite;
  work?: Partial<ImportedWork> & { id?: string; service?: string };
  differences: ImportDifference[];
  notes: ImportNote[];
}

export interface ImportPlan {
  rows: PlannedRow[];
  newSites: ImportedSite[];
  changedSites: ImportedSite[];
  newWork: ImportedWork[];
  changedWork: StoredImportWork[];
}

export type ShownValues = Partial<Record<ImportDifference['field'], string>>;

export function differencesBetween(before: ShownValues, after: ShownValues): ImportDifference[] {
  return IMPORT_DIFFERENCE_FIELDS.filter((field) => before[field] !== after[field]).map((field) => ({
    field,
    before: before[field] ?? '',
    after: after[field] ?? '',
  }));
}

export function refusedRow(
  { row, site, notes }: Pick<PlannedRow, 'row' | 'site' | 'notes'>,
  reason?: ImportNote,
): PlannedRow {
  const reasons = reason ? [reason] : notes.filter((note) => refusesRow([note]));
  return { row, outcome: 'refused', site, differences: [], notes: reasons };
}
