import { LIMITS } from '../limits';
import type { Position } from '../vocabulary';
import { fitsAxis, readCoordinate, unifySigns, type Coordinate } from './coordinate';
import { isMapLink, placesInLink } from './map-link';

function toPosition(lat: Coordinate, lng: Coordinate): Position | null {
  return fitsAxis(lat, 'lat') && fitsAxis(lng, 'lng') ? { lat: lat.degrees, lng: lng.degrees } : null;
}

function readHalves(left: string, right: string): Position | null {
  const [first, second] = [readCoordinate(left), readCoordinate(right)];
  if (!first || !second || Boolean(first.axis) !== Boolean(second.axis)) return null;
  return first.axis === 'lng' ? toPosition(second, first) : toPosition(first, second);
}

/** A comma or a space may also sit inside a coordinate, so every cut is tried and only one may make sense. */
function readPair(typed: string): Position | null {
  const text = unifySigns(typed.replace(/[()[\]]/g, ''));
  const isOneDecimal = /^[+-]?\d+,\d+$/.test(text);
  if (text.length > LIMITS.nameLength || isOneDecimal) return null;

  const readings = [...text.matchAll(/([ ,;/])|[NSEWO]/g)].flatMap(({ index, 1: separator }) => [
    readHalves(text.slice(0, separator ? index : index + 1), text.slice(index + 1)),
    separator ? null : readHalves(text.slice(0, index), text.slice(index)),
  ]);
  const [first, ...others] = readings.filter((reading) => reading !== null);
  return first && others.every((other) => isSamePosition(first, other)) ? first : null;
}

/**
 * A position as people write or paste it: decimals with points or commas, degrees and minutes, or a maps
 * link. Null when the text holds none, or could be read two ways.
 */
export function parsePosition(text: string): Position | null {
  return (isMapLink(text) ? placesInLink(text) : [text]).map(readPair).find(Boolean) ?? null;
}

/** Text that `parsePosition` reads back, to about ten centimetres. */
export function formatPosition({ lat, lng }: Position): string {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(', ');
}

export function positionOf({ lat, lng }: { lat: number | null; lng: number | null }): Position | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function isSamePosition(a: Position | null, b: Position | null): boolean {
  return a?.lat === b?.lat && a?.lng === b?.lng;
}
