import type { ImportField } from './import-fields';

/** Why a row is refused. */
const REFUSALS = [
  'extraCells',
  'tooLong',
  'roundedReference',
  'unreadablePosition',
  'unreadableDate',
  'ambiguousDate',
  'unreadableTime',
  'unreadableDuration',
  'repeatedReference',
  'repeatedRow',
  'severalMatches',
  'siteDiffers',
  'archivedSite',
  'missingSite',
  'missingService',
  'unknownService',
  'missingDate',
  'endsBeforeStart',
  'windowTooLong',
  'outsideContract',
  'otherContract',
  'cannotChange',
] as const;

/** Worth a look, but no reason to refuse the row. */
const REMARKS = ['halfPosition', 'siteDetailIgnored', 'inThePast', 'started', 'cancelled'] as const;

export const IMPORT_NOTE_CODES = [...REFUSALS, ...REMARKS] as const;
export type ImportNoteCode = (typeof IMPORT_NOTE_CODES)[number];

export interface ImportNote {
  code: ImportNoteCode;
  field?: ImportField;
  value?: string;
  /** Another row of the same sheet. */
  otherRow?: number;
  limit?: number;
}

export function refusesRow(notes: readonly ImportNote[]): boolean {
  return notes.some(({ code }) => (REFUSALS as readonly string[]).includes(code));
}
