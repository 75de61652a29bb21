import { atTime, timeIn } from '../../company-time';
import type { Assignee, CheckableStop } from '../assignment-checks';
import { roundDay } from '../round-schedule';

export const PARIS = 'Europe/Paris';
export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';
export const monday = roundDay(MONDAY, '08:00', PARIS);

export const at = (time: string, date = MONDAY) => atTime(date, time, PARIS);
export const clock = (instant: string) => timeIn(instant, PARIS);
export const THE_DAY_BEFORE = at('12:00', '2027-01-10');

/** An hour's work that may start all day, 30 min from the stop before. */
export function stop(number: number, details: Partial<CheckableStop> = {}): CheckableStop {
  return {
    id: `stop-${number}`,
    number,
    status: 'assigned',
    plannedStart: at('08:00'),
    plannedEnd: at('18:00'),
    slaDueAt: at('12:00', '2027-02-01'),
    estimatedDurationMin: 60,
    travelMinEst: 30,
    subcontracted: false,
    requiredSkillIds: [],
    overriddenSkillIds: [],
    ...details,
  };
}

export const between = (from: string, to: string) => ({ plannedStart: at(from), plannedEnd: at(to) });

export function technician(details: Partial<Assignee> = {}): Assignee {
  return {
    active: true,
    employment: 'employee',
    skillIds: [],
    dailyHours: 8,
    workingWeekdays: [1, 2, 3, 4, 5],
    absences: [],
    ...details,
  };
}
