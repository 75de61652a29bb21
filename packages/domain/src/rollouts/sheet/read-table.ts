import type { LocalDate } from '../../company-time';
import { LIMITS } from '../../limits';
import { provenDateOrder, readCellDate, type DateOrder } from '../cells/cell-date';
import { cellLine, shortened } from '../cells/cell-text';
import type { ColumnMatch } from './import-fields';
import type { ImportNote } from './import-notes';
import { RowReader } from './row-reader';
import type { SheetTable } from './sheet-table';
import { readSiteCells, type SiteCells } from './site-cells';
import { readWorkCells, type WorkCells } from './work-cells';

export interface ReadRow {
  row: number;
  site: SiteCells;
  work: WorkCells;
  notes: ImportNote[];
}

/** Present when the sheet's dates depend on whether the day or the month comes first. */
interface DateQuestion extends Record<DateOrder, LocalDate | null> {
  /** Null when the sheet does not settle it and nobody has answered. */
  answer: DateOrder | null;
  row: number;
  text: string;
}

export function askDateOrder(
  { rows }: SheetTable,
  match: ColumnMatch,
  answer: DateOrder | undefined,
): DateQuestion | null {
  const columns = [match.indexOf('date'), match.indexOf('endDate')].filter((column) => column >= 0);
  const doubtful = rows.flatMap(({ row, cells }) =>
    columns.flatMap((column) => {
      const text = cellLine(cells[column] ?? '');
      const date = readCellDate(text, 'UTC');
      if (!date || date.dayFirst === date.monthFirst) return [];
      return { row, text, dayFirst: date.dayFirst, monthFirst: date.monthFirst };
    }),
  );
  const example = doubtful.find(({ dayFirst, monthFirst }) => dayFirst && monthFirst) ?? doubtful[0];
  return example ? { ...example, answer: answer ?? provenDateOrder(doubtful) } : null;
}

export function readTable(
  table: SheetTable,
  match: ColumnMatch,
  calendar: { timeZone: string; dateOrder: DateOrder | null },
): ReadRow[] {
  const isListOfAddresses = !match.includes('label');
  return table.rows.map(({ row, cells }) => {
    const reader = new RowReader(cells, match);
    const site = readSiteCells(reader);
    if (isListOfAddresses) site.defaultLabel = site.address && shortened(site.address, LIMITS.nameLength);
    return { row, site, work: readWorkCells(reader, calendar), notes: reader.notes };
  });
}
