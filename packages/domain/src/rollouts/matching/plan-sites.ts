import { refusesRow } from '../sheet/import-notes';
import type { ReadRow } from '../sheet/read-table';
import { refusedRow, type ImportedSite, type ImportPlan, type PlannedRow } from './import-plan';
import { noteRepeatedReferences } from './repeated-references';
import { SiteLedger } from './site-ledger';

function planRow(read: ReadRow, ledger: SiteLedger): PlannedRow {
  const { row, notes } = read;
  const proposal = ledger.propose(row, read.site);
  if ('code' in proposal) return refusedRow(read, proposal);
  const { site, isNew, differences, firstRow } = proposal;
  if (firstRow) return refusedRow(read, { code: 'repeatedRow', otherRow: firstRow });

  ledger.accept(row, proposal);
  if (isNew) return { row, outcome: 'created', site, differences, notes };
  return { row, outcome: differences.length > 0 ? 'changed' : 'unchanged', site, differences, notes };
}

export function planSiteImport(read: readonly ReadRow[], stored: readonly ImportedSite[]): ImportPlan {
  const ledger = new SiteLedger(stored);
  const rows = noteRepeatedReferences(read, ({ site }) => site.reference).map((row) =>
    refusesRow(row.notes) ? refusedRow(row) : planRow(row, ledger),
  );
  return { rows, ...ledger.writes(), newWork: [], changedWork: [] };
}
