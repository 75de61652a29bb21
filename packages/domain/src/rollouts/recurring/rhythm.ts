import { RRule, Weekday, type Options } from 'rrule';
import {
  addDays,
  addMonths,
  startOfMonth,
  startOfWeek,
  toInstant,
  weekdayOf,
  type LocalDate,
} from '../../company-time';

export const RHYTHM_FREQUENCIES = [
  'weekly',
  'fortnightly',
  'monthly',
  'quarterly',
  'halfYearly',
  'yearly',
] as const;
type RhythmFrequency = (typeof RHYTHM_FREQUENCIES)[number];

export const WEEKS_OF_MONTH = ['first', 'second', 'third', 'fourth', 'last'] as const;

/** Weekdays run from 1, Monday, to 7. */
interface WeeklyRhythm {
  frequency: 'weekly' | 'fortnightly';
  weekdays: number[];
}

export interface MonthlyRhythm {
  frequency: Exclude<RhythmFrequency, WeeklyRhythm['frequency']>;
  /** One of the months in which it falls, from 1 to 12. */
  month: number;
  on: { day: number } | { week: (typeof WEEKS_OF_MONTH)[number]; weekday: number };
}

export type Rhythm = WeeklyRhythm | MonthlyRhythm;

const MONTHS_APART = { monthly: 1, quarterly: 3, halfYearly: 6, yearly: 12 };
const SHORTEST_MONTH = 28;

export function rhythmMonths({ frequency, month }: Pick<MonthlyRhythm, 'frequency' | 'month'>): number[] {
  const apart = MONTHS_APART[frequency];
  return Array.from({ length: 12 / apart }, (_, index) => ((month - 1) % apart) + 1 + index * apart);
}

/** The rhythm that a new plan starts from: it first falls next month. */
export function firstMondayRhythm(frequency: MonthlyRhythm['frequency'], today: LocalDate): MonthlyRhythm {
  return { frequency, month: Number(addMonths(today, 1).slice(5, 7)), on: { week: 'first', weekday: 1 } };
}

/** Keeps whatever of the rhythm still applies. */
export function withFrequency(rhythm: Rhythm, frequency: RhythmFrequency, today: LocalDate): Rhythm {
  if (frequency === 'weekly' || frequency === 'fortnightly')
    return { frequency, weekdays: 'weekdays' in rhythm ? rhythm.weekdays : [1] };
  return 'on' in rhythm ? { ...rhythm, frequency } : firstMondayRhythm(frequency, today);
}

function weeklyRule({ frequency, weekdays }: WeeklyRhythm, startDate: LocalDate): Partial<Options> {
  // Fortnights count from the first visit, not from the week in which the plan starts.
  const daysToFirst = Math.min(...weekdays.map((weekday) => (weekday - weekdayOf(startDate) + 7) % 7));
  return {
    freq: RRule.WEEKLY,
    interval: frequency === 'weekly' ? 1 : 2,
    byweekday: weekdays.map((weekday) => weekday - 1),
    dtstart: new Date(addDays(startDate, daysToFirst)),
  };
}

function monthlyRule(rhythm: MonthlyRhythm, startDate: LocalDate): Partial<Options> {
  const { on } = rhythm;
  const months = { freq: RRule.MONTHLY, bymonth: rhythmMonths(rhythm), dtstart: new Date(startDate) };
  if ('week' in on) {
    const nth = on.week === 'last' ? -1 : WEEKS_OF_MONTH.indexOf(on.week) + 1;
    return { ...months, byweekday: new Weekday(on.weekday - 1, nth) };
  }
  // The earlier of that day and the month's last, so that a short month is not skipped.
  return on.day > SHORTEST_MONTH
    ? { ...months, bymonthday: [on.day, -1], bysetpos: 1 }
    : { ...months, bymonthday: on.day };
}

/** Days of the calendar, both ends included. rrule is given no time zone, so summer time cannot move them. */
export function rhythmDates(
  rhythm: Rhythm,
  startDate: LocalDate,
  from: LocalDate,
  to: LocalDate,
): LocalDate[] {
  const rule = 'weekdays' in rhythm ? weeklyRule(rhythm, startDate) : monthlyRule(rhythm, startDate);
  return new RRule(rule)
    .between(new Date(from), new Date(to), true)
    .map((date) => toInstant(date).slice(0, 10));
}

/** The first day of the week or month that a visit on this date serves. */
export function rhythmPeriod(rhythm: Rhythm, date: LocalDate): LocalDate {
  return 'weekdays' in rhythm ? startOfWeek(date) : startOfMonth(date);
}
