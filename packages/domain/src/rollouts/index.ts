export { DATE_ORDERS, type DateOrder } from './cells/cell-date';
export * from './local-window';
export {
  IMPORT_DIFFERENCE_FIELDS,
  IMPORT_OUTCOMES,
  type ImportDifference,
  type ImportedSite,
  type ImportOutcome,
  type ImportPlan,
  type PlannedRow,
  type StoredImportWork,
} from './matching/import-plan';
export * from './matching/plan-interventions';
export * from './matching/plan-sites';
export * from './recurring/recurrence';
export {
  firstMondayRhythm,
  RHYTHM_FREQUENCIES,
  rhythmMonths,
  WEEKS_OF_MONTH,
  withFrequency,
  type Rhythm,
  type MonthlyRhythm,
} from './recurring/rhythm';
export * from './sheet/column-match';
export * from './sheet/import-fields';
export { IMPORT_NOTE_CODES, type ImportNoteCode } from './sheet/import-notes';
export * from './sheet/read-table';
export * from './sheet/sheet-table';
export { windowClock } from './window-clock';
export { plainLetters } from './cells/cell-text';
