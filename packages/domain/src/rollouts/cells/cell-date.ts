import { addDays, dateIn, timeIn, toInstant, type LocalDate, type TimeOfDay } from '../../company-time';
import { LIMITS } from '../../limits';
import { readCellNumber } from './cell-number';
import { plainLetters } from './cell-text';
import { readCellTime, timeOfFraction } from './cell-time';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a cell means under each order. They are equal when its spelling leaves no doubt. */
interface CellDate extends Record<DateOrder, LocalDate | null> {
  time?: TimeOfDay;
}

const MONTH_NAMES = [
  ['january', 'janvier'],
  ['february', 'fevrier'],
  ['march', 'mars'],
  ['april', 'avril'],
  ['may', 'mai'],
  ['june', 'juin'],
  ['july', 'juillet'],
  ['august', 'aout'],
  ['september', 'septembre'],
  ['october', 'octobre'],
  ['november', 'novembre'],
  ['december', 'decembre'],
];

const SPREADSHEET_EPOCH = '1899-12-30';
const WITH_OFFSET = /^(\d{4})-(\d{2})-(\d{2})[t ]\d{2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?:z|[+-]\d{2}:?\d{2})$/;
const TRAILING_TIME = /^(.+?\d)(?:t|,? (?:at |a )?)(\d{1,2} ?(?:[:h]|[ap]\.?m).*)$/;
// "mar" is March as well as mardi, so it is a weekday only before a complete date.
const WEEKDAY =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun|lun|mard|mer|jeu|ven|sam|dim)[a-z]*|mar(?=\.? \d+(?:er)?(?: [a-z]|\/)))\.?,? /;
const YEAR_FIRST = /^(\d{4})(?:[-/. ](\d{1,2}|[a-z]+)[-/. ](\d{1,2})|(\d{2})(\d{2}))$/;
const YEAR_LAST = /^(\d{1,2}|[a-z]+)[-/., ]+(\d{1,2}|[a-z]+)[-/., ]+(\d{4}|\d{2})$/;

function monthNumber(word: string): number {
  if (/^\d/.test(word)) return Number(word);
  const months = MONTH_NAMES.filter((names) => names.some((name) => name.startsWith(word)));
  return word.length >= 3 && months.length === 1 ? MONTH_NAMES.indexOf(months[0]) + 1 : NaN;
}

function calendarDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
  const year = Number(yearText.padStart(4, '20'));
  const month = monthNumber(monthText) - 1;
  const date = new Date(Date.UTC(year, month, Number(dayText)));
  const exists = date.getUTCMonth() === month && date.getUTCDate() === Number(dayText);
  const isSupported = year >= LIMITS.earliestYear && year <= LIMITS.latestYear;
  return exists && isSupported ? toInstant(date).slice(0, 10) : null;
}

function eitherWay(dayFirst: LocalDate | null, monthFirst = dayFirst): CellDate | null {
  return dayFirst || monthFirst ? { dayFirst, monthFirst } : null;
}

function readDay(text: string): CellDate | null {
  const bare = text.replace(WEEKDAY, '').replace(/(\d)(?:st|nd|rd|th|er)\b(?: of)?/, '$1');
  const iso = YEAR_FIRST.exec(bare);
  if (iso) return eitherWay(calendarDate(iso[1], iso[2] ?? iso[4], iso[3] ?? iso[5]));

  const [, first, second, year] = YEAR_LAST.exec(bare) ?? [];
  if (!year) return null;
  const [dayFirst, monthFirst] = [calendarDate(year, second, first), calendarDate(year, first, second)];
  return /[a-z]/.test(bare) ? eitherWay(dayFirst ?? monthFirst) : eitherWay(dayFirst, monthFirst);
}

/** Exports write midnight after a plain date, so it counts as no time. */
function withTime(day: CellDate | null, time: TimeOfDay | null): CellDate | null {
  if (!day || !time) return null;
  return time === '00:00' ? day : { ...day, time };
}

/** A date in figures, in English or French words, or as a spreadsheet's day number; a time may follow. */
export function readCellDate(cell: string, timeZone: string): CellDate | null {
  if (cell.length > LIMITS.nameLength) return null;
  const text = plainLetters(cell);

  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) {
    const serial = Number(readCellNumber(text));
    return withTime(readDay(addDays(SPREADSHEET_EPOCH, Math.floor(serial))), timeOfFraction(serial % 1));
  }

  const [, year, month, day] = WITH_OFFSET.exec(text) ?? [];
  if (year) {
    const moment = Date.parse(text.toUpperCase().replace(' ', 'T'));
    if (!calendarDate(year, month, day) || Number.isNaN(moment)) return null;
    return withTime(readDay(dateIn(toInstant(moment), timeZone)), timeIn(toInstant(moment), timeZone));
  }

  const [, dayText, timeText] = TRAILING_TIME.exec(text) ?? [];
  return dayText ? withTime(readDay(dayText), readCellTime(timeText)) : readDay(text);
}

/** The order that a sheet's own dates prove, as 25/03 does. Null when they prove neither, or both. */
export function provenDateOrder(dates: readonly CellDate[]): DateOrder | null {
  const possible = DATE_ORDERS.filter((order) => dates.every((date) => date[order]));
  return possible.length === 1 ? possible[0] : null;
}
