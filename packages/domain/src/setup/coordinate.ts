type Axis = 'lat' | 'lng';

export interface Coordinate {
  degrees: number;
  /** Known only when the text says so, with a compass letter or a label. */
  axis: Axis | null;
}

const MAX_DEGREES: Record<Axis, number> = { lat: 90, lng: 180 };
/** About a centimetre. */
const DECIMALS = 7;

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
// O is the French "ouest".
const COMPASS = '([NSEWO])?';
const COORDINATE = new RegExp(
  `^(?:(LAT|LON|LNG)[A-Z]*\\.? ?[:=]? ?)?${COMPASS} ?([+-])?${NUMBER}` +
    `(?: ?°|(?: ?° ?| )${NUMBER}(?: ?'|(?: ?' ?| )${NUMBER}(?: ?")?)?)? ?${COMPASS}$`,
);

/** Word processors and keyboards each have their own degree, minute and minus signs. */
export function unifySigns(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/''|[″”“]/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}

function toDegrees(parts: string[]): number | null {
  const numbers = parts.map((part) => Number(part.replace(',', '.')));
  const [degrees, minutes = 0, seconds = 0] = numbers;
  const hasInnerFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  if (hasInnerFraction || minutes >= 60 || seconds >= 60) return null;
  return Number((degrees + minutes / 60 + seconds / 3600).toFixed(DECIMALS));
}

export function readCoordinate(text: string): Coordinate | null {
  const match = COORDINATE.exec(unifySigns(text));
  if (!match) return null;
  const [, label, before, sign, degrees, minutes, seconds, after] = match;
  const directions = [before, sign, after].filter(Boolean);
  const size = toDegrees([degrees, minutes, seconds].filter(Boolean));
  if (size === null || directions.length > 1) return null;
  const named = before ?? after ?? label;
  return {
    degrees: size > 0 && /[-SWO]/.test(directions.join('')) ? -size : size,
    axis: named ? (['N', 'S', 'LAT'].includes(named) ? 'lat' : 'lng') : null,
  };
}

export function fitsAxis(coordinate: Coordinate, axis: Axis): boolean {
  return (coordinate.axis ?? axis) === axis && Math.abs(coordinate.degrees) <= MAX_DEGREES[axis];
}

/** One latitude or longitude: "49,9456", "-0.12", "11°34'16.7"E" or "N 49° 56.737". */
export function parseCoordinate(text: string, axis: Axis): number | null {
  const coordinate = readCoordinate(text);
  return coordinate && fitsAxis(coordinate, axis) ? coordinate.degrees : null;
}
