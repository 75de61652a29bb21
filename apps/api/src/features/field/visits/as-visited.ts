/**
 * SQL for a column of `interventions i` as it stood for `visits v`: an edit leaves ended visits alone.
 * Under row-level security a join on `case` can use an index, and one on `coalesce` cannot.
 */
export function asVisited(column: 'site_id' | 'contract_id' | 'service_id'): string {
  return `(case when v.former_${column} is null then i.${column} else v.former_${column} end)`;
}
