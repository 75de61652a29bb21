import { groupBy } from '../../collections';
import {
  addDays,
  addMonths,
  dateIn,
  timeIn,
  type Instant,
  type LocalDate,
  type TimeOfDay,
} from '../../company-time';
import type { ContractTerm, LocalWindow } from '../local-window';
import { rhythmDates, rhythmPeriod, type Rhythm } from './rhythm';

export const USUAL_LEAD_DAYS = 28;

/** When a recurring plan's visits fall. */
export interface Recurrence extends ContractTerm {
  rhythm: Rhythm;
  endTime: TimeOfDay;
  /** Over how many days each visit's window stays open. */
  windowDays: number;
  contract: ContractTerm;
}

interface Clock {
  now: Instant;
  timeZone: string;
}

function notAfterEnd({ endDate, contract }: Recurrence, date: LocalDate): LocalDate {
  return [date, endDate ?? date, contract.endDate ?? date].sort()[0];
}

/** Within the plan's own dates and its contract's. */
export function recurrenceDates(plan: Recurrence, from: LocalDate, to: LocalDate): LocalDate[] {
  const first = from > plan.contract.startDate ? from : plan.contract.startDate;
  return rhythmDates(plan.rhythm, plan.startDate, first, notAfterEnd(plan, to));
}

export function recurrenceWindow(plan: Recurrence & { startTime: TimeOfDay }, from: LocalDate): LocalWindow {
  const { startTime, endTime, windowDays, contract } = plan;
  const to = addDays(from, windowDays - 1);
  return { from, startTime, to: contract.endDate && contract.endDate < to ? contract.endDate : to, endTime };
}

/** Today counts only while its window is still open. */
function firstOpenDay(plan: Recurrence, { now, timeZone }: Clock): LocalDate {
  const today = dateIn(now, timeZone);
  return plan.windowDays === 1 && timeIn(now, timeZone) >= plan.endTime ? addDays(today, 1) : today;
}

export function nextRecurrenceDates(plan: Recurrence, clock: Clock, count: number): LocalDate[] {
  const from = [firstOpenDay(plan, clock), plan.startDate, plan.contract.startDate].sort()[2];
  return recurrenceDates(plan, from, addMonths(from, 12 * (count + 1))).slice(0, count);
}

export interface RecurringVisit {
  siteId: string;
  date: LocalDate;
}

/** Visits from this day on have a bearing on which ones are due. */
export function currentRecurrencePeriod({ rhythm }: Recurrence, { now, timeZone }: Clock): LocalDate {
  return rhythmPeriod(rhythm, dateIn(now, timeZone));
}

/**
 * The visits to create now. One that exists is never created again, even if it was cancelled. One left on
 * an earlier rhythm's date stands for that week's or month's visit, so a change of day doubles nothing.
 */
export function dueRecurringVisits(
  plan: Recurrence & { leadDays: number; siteIds: string[] },
  existing: readonly RecurringVisit[],
  clock: Clock,
): RecurringVisit[] {
  const from = firstOpenDay(plan, clock);
  const horizon = addDays(dateIn(clock.now, clock.timeZone), plan.leadDays);
  const dates = recurrenceDates(plan, currentRecurrencePeriod(plan, clock), addMonths(horizon, 1));
  const onRhythm = new Set(dates);
  const periods = new Map(
    [...new Set([...dates, ...existing.map(({ date }) => date)])].map((date) => [
      date,
      rhythmPeriod(plan.rhythm, date),
    ]),
  );
  const visitsBySite = groupBy(existing, ({ siteId }) => siteId);
  const upToHorizon = dates.filter((date) => date <= horizon);

  return plan.siteIds.flatMap((siteId) => {
    const taken = new Set(visitsBySite.get(siteId)?.map(({ date }) => date));
    const servedPeriods = [...taken].filter((date) => !onRhythm.has(date)).map((date) => periods.get(date));
    return upToHorizon.flatMap((date) => {
      if (taken.has(date)) return [];
      const served = servedPeriods.indexOf(periods.get(date));
      if (served >= 0) servedPeriods.splice(served, 1);
      return served < 0 && date >= from ? { siteId, date } : [];
    });
  });
}
