import { LIMITS } from '../../limits';
import type { Position } from '../../vocabulary';
import { readCellDate } from '../cells/cell-date';
import { readCellCoordinate, readCellPosition } from '../cells/cell-position';
import { cellLine, looseKey, shortened } from '../cells/cell-text';
import { readCellSlot } from '../cells/cell-time';
import { headerMatches } from './header-matches';
import {
  importFieldsOf,
  type ColumnMatch,
  type ImportField,
  type ImportKind,
  type RememberedColumns,
} from './import-fields';
import type { SheetTable } from './sheet-table';

const SAMPLE_SIZE = 50;
const NEAR_DEGREES = 10;
const POSITION_FIELDS: readonly ImportField[] = ['lat', 'lng', 'position', 'positionLngFirst'];

const READERS: Partial<Record<ImportField, (cell: string) => unknown>> = {
  lat: (cell) => readCellCoordinate(cell, 'lat'),
  lng: (cell) => readCellCoordinate(cell, 'lng'),
  position: (cell) => readCellPosition(cell, false),
  positionLngFirst: (cell) => readCellPosition(cell, true),
  date: (cell) => readCellDate(cell, 'UTC'),
  endDate: (cell) => readCellDate(cell, 'UTC'),
  startTime: readCellSlot,
  endTime: readCellSlot,
};

/** The first filled cells of a column. */
export function columnSample({ rows }: SheetTable, column: number, size: number): string[] {
  const sample: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[column] && cellLine(cells[column]);
    if (cell && sample.push(shortened(cell, LIMITS.noteLength)) === size) break;
  }
  return sample;
}

/** The share of a sample that reads as the field, for the fields that are more than text. */
function fit(field: ImportField, sample: string[]): number {
  const read = READERS[field];
  return read && sample.length > 0 ? sample.filter((cell) => read(cell) !== null).length / sample.length : 0;
}

/** Headers lie: a column headed "X (WGS84)" may hold metres. */
function lacksDegrees(field: ImportField, sample: string[]): boolean {
  return POSITION_FIELDS.includes(field) && sample.length > 0 && fit(field, sample) === 0;
}

/** When that order reads far more cells, or alone puts them in the company's part of the world. */
function hasLongitudeFirst(sample: string[], depot: Position | null): boolean {
  const isNear = ({ lat, lng }: Position): boolean =>
    depot !== null && Math.hypot(lat - depot.lat, lng - depot.lng) < NEAR_DEGREES;
  const [usual, reversed] = [false, true].map((order) =>
    sample.flatMap((cell) => readCellPosition(cell, order) ?? []),
  );
  return reversed.length > 2 * usual.length || (reversed.some(isNear) && !usual.some(isNear));
}

interface Candidate {
  column: number;
  field: ImportField;
  score: number;
}

function candidatesFor(
  table: SheetTable,
  column: number,
  kind: ImportKind,
  depot: Position | null,
): Candidate[] {
  const sample = columnSample(table, column, SAMPLE_SIZE);
  return headerMatches(table.headers[column]).flatMap(({ field: named, score }) => {
    let field = named;
    if (named === 'reference' && kind === 'sites') field = 'siteReference';
    if (named === 'position' && hasLongitudeFirst(sample, depot)) field = 'positionLngFirst';

    if (lacksDegrees(field, sample) || !importFieldsOf(kind).includes(field)) return [];
    return { column, field, score: score + fit(field, sample) / 2 };
  });
}

/** Told apart by their order where a sheet repeats a header, or has none. */
function headerKeys(headers: string[]): string[] {
  const keys = headers.map(looseKey);
  return keys.map((key, column) => `${key}#${keys.slice(0, column).filter((other) => other === key).length}`);
}

/** What was confirmed for a header before comes first; then each field goes to its likeliest column. */
export function matchColumns(
  table: SheetTable,
  kind: ImportKind,
  remembered: RememberedColumns,
  depot: Position | null = null,
): ColumnMatch {
  const confirmed = new Map(remembered);
  const candidates = headerKeys(table.headers).flatMap((key, column) => {
    const field = confirmed.get(key);
    if (field === undefined) return candidatesFor(table, column, kind, depot);
    return field ? [{ column, field, score: Number.MAX_SAFE_INTEGER }] : [];
  });

  const match: ColumnMatch = table.headers.map(() => null);
  for (const { column, field } of candidates.sort((a, b) => b.score - a.score))
    if (!match[column] && !match.includes(field)) match[column] = field;
  return match;
}

/** A column whose header promises a position that its cells do not hold, when no other column has one. */
export function unusablePositionHeaders(table: SheetTable, match: ColumnMatch): string[] {
  const has = (field: ImportField): boolean => match.includes(field);
  if (has('position') || has('positionLngFirst') || (has('lat') && has('lng'))) return [];
  return table.headers.filter((header, column) => {
    const sample = columnSample(table, column, SAMPLE_SIZE);
    return !match[column] && headerMatches(header).some(({ field }) => lacksDegrees(field, sample));
  });
}

/** A column that was left out is remembered only if it would otherwise have been used. */
export function columnsToRemember(
  headers: string[],
  chosen: ColumnMatch,
  guessed: ColumnMatch,
): RememberedColumns {
  return headerKeys(headers)
    .map((key, column): RememberedColumns[number] => [key, chosen[column]])
    .filter((_, column) => chosen[column] ?? guessed[column]);
}
