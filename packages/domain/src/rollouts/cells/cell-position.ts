import { parseCoordinate, parsePosition } from '../../setup';
import type { Position } from '../../vocabulary';
import { readCellNumber } from './cell-number';

const DECIMAL = String.raw`[-−+]?\d+(?:[.,]\d+)?`;
const PAIR = new RegExp(String.raw`^(point ?)?[([]? ?(${DECIMAL})(?: ?[,;/] ?| )(${DECIMAL}) ?[)\]]?$`, 'i');

/** About ten centimetres, so that a spreadsheet's rounding never shows as a move. */
function rounded(degrees: number): number {
  return Number(degrees.toFixed(6)) + 0;
}

export function readCellCoordinate(cell: string, axis: 'lat' | 'lng'): number | null {
  const degrees = parseCoordinate(readCellNumber(cell)?.toFixed(6) ?? cell, axis);
  return degrees === null ? null : rounded(degrees);
}

/** Both coordinates in one cell. "POINT(x y)" always has the longitude first. */
export function readCellPosition(cell: string, longitudeFirst: boolean): Position | null {
  if (readCellNumber(cell) !== null) return null;
  const [, point, first, second] = PAIR.exec(cell) ?? [];
  const position = parsePosition(first && (point || longitudeFirst) ? `${second};${first}` : cell);
  return position && { lat: rounded(position.lat), lng: rounded(position.lng) };
}
