import { referenceKey } from '../cells/cell-text';
import type { ReadRow } from '../sheet/read-table';

/** The first row with a reference keeps it; each later one is refused and points back to it. */
export function noteRepeatedReferences(
  rows: readonly ReadRow[],
  referenceOf: (row: ReadRow) => string | undefined,
): ReadRow[] {
  const firstRows = new Map<string, number>();
  return rows.map((read) => {
    const value = referenceOf(read);
    if (!value) return read;
    const otherRow = firstRows.get(referenceKey(value));
    if (otherRow) return { ...read, notes: [...read.notes, { code: 'repeatedReference', value, otherRow }] };
    firstRows.set(referenceKey(value), read.row);
    return read;
  });
}
