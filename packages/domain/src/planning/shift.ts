import { addDays, MINUTE_MS, weekdayOf, type Instant } from '../company-time';
import { absenceOver, type Assignee } from '../dispatch/assignment-checks';
import type { RoundDay } from '../dispatch/round-schedule';
import { capacityMin } from '../dispatch/workload';

/** A plan for today leaves this long to be looked over and applied. */
const REVIEW_MS = 5 * MINUTE_MS;

/** The part of a technician's day that a plan may fill. Times are milliseconds since the epoch. */
export interface PlannableShift {
  technician: Assignee & { id: string };
  away: 'absent' | 'dayOff' | null;
  dayStart: number;
  dayEnd: number;
  start: number;
  end: number;
}

export function plannableShift(
  technician: PlannableShift['technician'],
  day: RoundDay,
  now: Instant,
): PlannableShift {
  const { absences, workingWeekdays } = technician;
  const [dayStart, dayEnd, shiftStart] = [day.start, day.end, day.shiftStart].map(Date.parse);
  const shiftEnd = shiftStart + capacityMin(technician) * MINUTE_MS;
  const runsIntoAbsence = shiftEnd > dayEnd && absenceOver(absences, addDays(day.date, 1));
  const dayOff = workingWeekdays.includes(weekdayOf(day.date)) ? null : 'dayOff';
  return {
    technician,
    away: absenceOver(absences, day.date) ? 'absent' : dayOff,
    dayStart,
    dayEnd,
    start: Math.max(shiftStart, Date.parse(now) + REVIEW_MS),
    end: runsIntoAbsence ? dayEnd : shiftEnd,
  };
}
