import { unique } from '../collections';
import {
  addDays,
  addMonths,
  datesBetween,
  daysBetween,
  endOfMonth,
  startOfMonth,
  startOfWeek,
  type LocalDate,
} from '../company-time';

/** Whole company days, both ends included. */
export interface ReportPeriod {
  from: LocalDate;
  to: LocalDate;
}

export const PERIOD_PRESETS = [
  'today',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'thisYear',
  'lastYear',
] as const;
type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function wholeMonths(from: LocalDate, count: number): ReportPeriod {
  return { from, to: addDays(addMonths(from, count), -1) };
}

export function monthPeriod(date: LocalDate): ReportPeriod {
  return wholeMonths(startOfMonth(date), 1);
}

/** Whole months follow as many whole months; any other period follows as many days. */
function periodBefore({ from, to }: ReportPeriod): ReportPeriod {
  if (from === startOfMonth(from) && to === endOfMonth(to)) {
    const months = unique(datesBetween(from, to).map(startOfMonth)).length;
    return wholeMonths(addMonths(from, -months), months);
  }
  return { from: addDays(from, -daysBetween(from, to) - 1), to: addDays(from, -1) };
}

export function presetPeriod(preset: PeriodPreset, today: LocalDate): ReportPeriod {
  const monthsIntoYear = Number(today.slice(5, 7)) - 1;
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'thisWeek':
      return { from: startOfWeek(today), to: addDays(startOfWeek(today), 6) };
    case 'thisMonth':
      return monthPeriod(today);
    case 'thisQuarter':
      return wholeMonths(addMonths(startOfMonth(today), -(monthsIntoYear % 3)), 3);
    case 'thisYear':
      return wholeMonths(addMonths(startOfMonth(today), -monthsIntoYear), 12);
    case 'lastWeek':
      return periodBefore(presetPeriod('thisWeek', today));
    case 'lastMonth':
      return periodBefore(presetPeriod('thisMonth', today));
    case 'lastQuarter':
      return periodBefore(presetPeriod('thisQuarter', today));
    case 'lastYear':
      return periodBefore(presetPeriod('thisYear', today));
  }
}

/** The period before. One still running is compared with as many days of it as have passed. */
export function comparisonPeriod(period: ReportPeriod, today: LocalDate): ReportPeriod {
  const before = periodBefore(period);
  if (today < period.from || today >= period.to) return before;
  const sameDay = addDays(before.from, daysBetween(period.from, today));
  return { from: before.from, to: sameDay < before.to ? sameDay : before.to };
}

export const SERIES_STEPS = ['day', 'week', 'month'] as const;
export type SeriesStep = (typeof SERIES_STEPS)[number];

/** The finest step that keeps a chart to about thirty bars. */
export function seriesStepOf({ from, to }: ReportPeriod): SeriesStep {
  const days = daysBetween(from, to) + 1;
  if (days <= 31) return 'day';
  return days <= 26 * 7 ? 'week' : 'month';
}

/** The period cut at each step. The first and last slices may be short. */
export function slicePeriod({ from, to }: ReportPeriod, step: SeriesStep): ReportPeriod[] {
  const startOfStep = { day: (date: LocalDate) => date, week: startOfWeek, month: startOfMonth }[step];
  const starts = datesBetween(from, to).filter((date) => date === from || date === startOfStep(date));
  return starts.map((start, index) => ({
    from: start,
    to: index + 1 < starts.length ? addDays(starts[index + 1], -1) : to,
  }));
}
