/*
 * Each of these tables has a mandatory foreign key that includes its company. Checking the company again made
 * every concurrent write take a shared lock on the same row.
 */
const TABLES = [
  'attachments',
  'files',
  'finding_revisions',
  'interventions',
  'operation_results',
  'reports',
  'sites',
  'status_events',
  'time_entries',
  'user_syncs',
  'visits',
];

export const impliedCompanyKeys = TABLES.map(
  (table) => `alter table ${table} drop constraint ${table}_company_id_fkey;`,
).join('\n');
