import { Temporal } from 'temporal-polyfill';
import { remembered } from './collections';

/** A moment in UTC, as `Date#toISOString` writes it, so that two of them compare as text. */
export type Instant = string;
/** A calendar day, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time, `HH:MM`. */
export type TimeOfDay = string;

export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export function toInstant(moment: number | string | Date): Instant {
  return new Date(moment).toISOString();
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return toInstant(Date.parse(instant) + minutes * MINUTE_MS);
}

/** Elapsed time, to the nearest whole minute. */
export function minutesBetween(from: Instant, to: Instant): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / MINUTE_MS);
}

// Clocks only ever change on a quarter of an hour.
const QUARTER_MS = 15 * MINUTE_MS;

const GMT_OFFSET = /GMT(?:([+-])(\d+)(?::(\d+))?(?::(\d+))?)?/;

const getOffsetFormat = remembered(
  (timeZone: string) => new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
);

// Temporal's polyfill reads offsets with `formatToParts` and the ISO calendar's era, which is empty in
// CLDR 48. Hermes on iOS types parts by position, so an empty one shifts the others.
const getQuarterOffsetMs = remembered((quarter: number, timeZone: string) => {
  const text = getOffsetFormat(timeZone).format(quarter * QUARTER_MS);
  const match = GMT_OFFSET.exec(text);
  if (!match) throw new RangeError(`No GMT offset in "${text}" for timeZone ${timeZone}`);
  const [hours, minutes, seconds] = match.slice(2).map((digits = '0') => Number(digits));
  return (match[1] === '-' ? -1000 : 1000) * (hours * 3600 + minutes * 60 + seconds);
});

function getOffsetMs(epochMs: number, timeZone: string): number {
  return getQuarterOffsetMs(Math.floor(epochMs / QUARTER_MS), timeZone);
}

function wallClock(instant: Instant, timeZone: string): string {
  const ms = Date.parse(instant);
  return toInstant(ms + getOffsetMs(ms, timeZone));
}

export function dateIn(instant: Instant, timeZone: string): LocalDate {
  return wallClock(instant, timeZone).slice(0, 10);
}

export function timeIn(instant: Instant, timeZone: string): TimeOfDay {
  return wallClock(instant, timeZone).slice(11, 16);
}

/** A time that the clocks skip moves forward; one that they repeat means its first passing. */
export const atTime = remembered((date: LocalDate, time: TimeOfDay, timeZone: string): Instant => {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const offsetBefore = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfter = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getOffsetMs(wallClockMs - offset, timeZone) === offset,
  );
  return toInstant(wallClockMs - (validOffset ?? offsetBefore));
});

export function startOfDay(date: LocalDate, timeZone: string): Instant {
  return atTime(date, '00:00', timeZone);
}

/** The first moment that no longer belongs to the day. */
export function endOfDay(date: LocalDate, timeZone: string): Instant {
  return startOfDay(addDays(date, 1), timeZone);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return toInstant(Date.parse(date) + days * DAY_MS).slice(0, 10);
}

/** The 31st becomes a shorter month's last day. */
export const addMonths = remembered((date: LocalDate, months: number): LocalDate =>
  Temporal.PlainDate.from(date).add({ months }).toString(),
);

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Both ends included. */
export function datesBetween(from: LocalDate, to: LocalDate): LocalDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function startOfWeek(date: LocalDate): LocalDate {
  return addDays(date, 1 - weekdayOf(date));
}

export function startOfMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function endOfMonth(date: LocalDate): LocalDate {
  return addDays(addMonths(startOfMonth(date), 1), -1);
}

/**
 * The zone's IANA spelling, or null. An offset is no zone, since it knows nothing of summer time, and
 * neither is an abbreviation such as CET, which PostgreSQL reads as an offset.
 */
export function canonicalTimeZone(name: string): string | null {
  if (!/^([a-z]+\/|utc$)/i.test(name)) return null;
  try {
    return Temporal.Now.zonedDateTimeISO(name).timeZoneId;
  } catch {
    return null;
  }
}
