import { LIMITS } from '../../limits';
import { cellLine, looseKey, shortened } from '../cells/cell-text';
import { isKnownHeader } from './header-matches';

export interface SheetRow {
  /** As a spreadsheet numbers it, from 1. */
  row: number;
  cells: string[];
}

export interface SheetTable {
  /** 0 when the sheet has no header. */
  headerRow: number;
  headers: string[];
  rows: SheetRow[];
}

/** How many filled rows of titles and export details may come before the header. */
export const HEADER_SEARCH_ROWS = 30;

const UNIT = /^(?:\(.*\)|\[.*\]|-|°|deg(?:rees|rés)?|min(?:utes)?|h|hh:mm|[jdmya/.-]{8,10})$/i;

function filledCells({ cells }: Pick<SheetRow, 'cells'>): string[] {
  return cells.filter((cell) => cell.trim());
}

export function knownHeaderCount(row: Pick<SheetRow, 'cells'>): number {
  return new Set(filledCells(row).filter(isKnownHeader)).size;
}

/** The row with the most known headers. Without two of those, the first that is wider than a title. */
function findHeaderRow(rows: SheetRow[]): number {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const known = top.map(knownHeaderCount);
  const mostKnown = Math.max(...known);
  if (mostKnown >= 2) return top[known.indexOf(mostKnown)].row;
  const widest = Math.max(...top.map((row) => filledCells(row).length));
  return top.find((row) => filledCells(row).length > widest / 2)?.row ?? 0;
}

/** Only figures follow the word, which tells a total from a petrol station of that name. */
function isTotal(row: SheetRow): boolean {
  return /^(?:grand total|total general|totals?|totaux|sum|somme)[\d ]*$/.test(looseKey(row.cells.join(' ')));
}

/** The table inside a sheet: no titles above, no units, empty rows or repeated headers, no total below. */
export function findTable(sheet: SheetRow[], chosenHeaderRow?: number): SheetTable {
  const filled = sheet.filter(({ cells }) => cells.some((cell) => cell && looseKey(cell)));
  const headerRow = chosenHeaderRow ?? findHeaderRow(filled);
  const header = filled.find(({ row }) => row === headerRow);
  const rows = filled.filter(
    ({ row, cells }) => row > headerRow && !header?.cells.every((cell, index) => cell === cells[index]),
  );
  if (rows.length > 1 && filledCells(rows[0]).every((cell) => UNIT.test(cell.trim()))) rows.shift();
  if (rows.length > 1 && isTotal(rows[rows.length - 1])) rows.pop();

  const widest = rows.reduce((width, { cells }) => Math.max(width, cells.length), 0);
  return {
    headerRow,
    headers:
      header?.cells.map((cell) => shortened(cellLine(cell), LIMITS.nameLength)) ??
      Array<string>(widest).fill(''),
    rows,
  };
}
