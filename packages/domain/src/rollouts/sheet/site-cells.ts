import { LIMITS } from '../../limits';
import type { Position } from '../../vocabulary';
import { readCellCoordinate, readCellPosition } from '../cells/cell-position';
import { looseKey, withoutZeroFraction } from '../cells/cell-text';
import type { RowReader } from './row-reader';

/** What a row says of its site. */
export interface SiteCells {
  reference?: string;
  label?: string;
  /** What a new site is called when the sheet has no column of names. */
  defaultLabel?: string;
  address?: string;
  position?: Position;
  contactName?: string;
  contactPhone?: string;
  accessNotes?: string;
}

function joined(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function readAddress(reader: RowReader): string | undefined {
  const street = joined([reader.code('houseNumber'), reader.text('address')], ' ');
  const town = joined([reader.code('postcode'), reader.text('city')], ' ');
  // "Route de Nantes" in Nantes still needs its town; "1 Quai Baco, 44000 Nantes" does not.
  const ending = looseKey(street.slice(street.search(/,[^,]*$|\d{4}/)));
  const namesTown = town !== '' && ` ${ending}`.endsWith(` ${looseKey(town)}`);
  const address = joined([street, reader.text('addressExtra'), namesTown ? '' : town], ', ');
  return reader.limited('address', address, LIMITS.addressLength);
}

function readCoordinatePair(reader: RowReader): Position | undefined {
  const [lat, lng] = (['lat', 'lng'] as const).map((axis) =>
    reader.parsed(axis, (cell) => readCellCoordinate(cell, axis), 'unreadablePosition'),
  );
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat !== undefined && !reader.text('lng')) reader.note('halfPosition', 'lat');
  if (lng !== undefined && !reader.text('lat')) reader.note('halfPosition', 'lng');
}

function readPosition(reader: RowReader): Position | undefined {
  const position =
    readCoordinatePair(reader) ??
    reader.parsed('position', (cell) => readCellPosition(cell, false), 'unreadablePosition') ??
    reader.parsed('positionLngFirst', (cell) => readCellPosition(cell, true), 'unreadablePosition');
  // Exports write 0, 0 for "unknown"; it lies in the Atlantic.
  return position?.lat === 0 && position.lng === 0 ? undefined : position;
}

export function readSiteCells(reader: RowReader): SiteCells {
  const phone = reader.line('contactPhone');
  return {
    reference: reader.code('siteReference'),
    label: reader.line('label'),
    address: readAddress(reader),
    position: readPosition(reader),
    contactName: reader.line('contactName'),
    contactPhone: phone && withoutZeroFraction(phone),
    accessNotes: reader.paragraphs('accessNotes'),
  };
}
