import type { TimeOfDay } from '../../company-time';
import { readCellNumber } from './cell-number';
import { plainLetters, withoutThousands } from './cell-text';

const DAY_MIN = 24 * 60;
const CLOCK = /^(\d{1,2})(?: ?[:h.] ?([0-5]\d)(?::[0-5]\d(?:[.,]\d+)?)?| ?h)? ?(?:([ap])\.?m\.?)?$/;
const FOUR_DIGITS = /^(\d{2})([0-5]\d)$/;
const RANGE_SEPARATOR = / ?[-–—/] ?| (?:to|a) /;
const HOURS_AND_MINUTES =
  /^(\d{1,2}) ?(?:h|hrs?|hours?|heures?|:) ?([0-5]?\d)(?::00| ?(?:m|mn|mins?|minutes?))?$/;
const WITH_UNIT = /^(.+?) ?(?:(h|hrs?|hours?|heures?)|(m|mn|mins?|minutes?))?\.?$/;

function clockTime(minutes: number): TimeOfDay {
  const kept = Math.min(minutes, DAY_MIN - 1);
  return [Math.floor(kept / 60), kept % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Spreadsheets hold a time as a fraction of the day. */
export function timeOfFraction(fraction: number): TimeOfDay {
  return clockTime(Math.round(fraction * DAY_MIN));
}

/** "08:30", "8h30", "8.30", "0830", "2 pm" or a spreadsheet's 0.354167. */
export function readCellTime(cell: string): TimeOfDay | null {
  const text = plainLetters(cell);
  if (/^0[.,]\d+$/.test(text)) return timeOfFraction(Number(text.replace(',', '.')));

  const [, hourText, minuteText = '0', half] = CLOCK.exec(text) ?? FOUR_DIGITS.exec(text) ?? [];
  if (!hourText) return null;
  const hour = Number(hourText);
  if (half && (hour < 1 || hour > 12)) return null;
  const minutes = (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + Number(minuteText);
  return minutes <= DAY_MIN ? clockTime(minutes) : null;
}

/** One time, or a slot such as "8h-12h". */
export function readCellSlot(cell: string): { start: TimeOfDay; end?: TimeOfDay } | null {
  const [start, end, ...more] = plainLetters(cell).split(RANGE_SEPARATOR).map(readCellTime);
  return start === null || end === null || more.length > 0 ? null : { start, end };
}

/** Whole minutes, from "90", "90 min", "1h30", "1:30" or "1,5 h". A bare number is in `unit`. */
export function readCellDuration(cell: string, unit: 'minutes' | 'hours'): number | null {
  const text = plainLetters(cell);
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(text) ?? [];
  if (hours) return Number(hours) * 60 + Number(minutes);

  const [, digits = '', saysHours, saysMinutes] = WITH_UNIT.exec(text) ?? [];
  const amount = readCellNumber(digits);
  if (amount === null) return null;
  if (saysHours || (unit === 'hours' && !saysMinutes)) return Math.round(amount * 60);
  const wholeMinutes = readCellNumber(withoutThousands(digits));
  return Number.isInteger(wholeMinutes) ? wholeMinutes : null;
}
