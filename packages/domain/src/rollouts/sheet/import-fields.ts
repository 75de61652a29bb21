export const IMPORT_KINDS = ['sites', 'interventions'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const SITE_FIELDS = [
  'siteReference',
  'label',
  'houseNumber',
  'address',
  'addressExtra',
  'postcode',
  'city',
  'lat',
  'lng',
  'position',
  'positionLngFirst',
  'contactName',
  'contactPhone',
  'accessNotes',
] as const;

const WORK_FIELDS = [
  'reference',
  'service',
  'date',
  'startTime',
  'endDate',
  'endTime',
  'durationMin',
  'durationHours',
  'instructions',
] as const;

/** What a column of a sheet can hold. */
export const IMPORT_FIELDS = [...WORK_FIELDS, ...SITE_FIELDS] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export function importFieldsOf(kind: ImportKind): readonly ImportField[] {
  return kind === 'sites' ? SITE_FIELDS : IMPORT_FIELDS;
}

/** The field of each column in order, or null for a column that is left out. */
export type ColumnMatch = (ImportField | null)[];

/** The columns of a client's earlier sheets, by header. */
export type RememberedColumns = [header: string, field: ImportField | null][];
