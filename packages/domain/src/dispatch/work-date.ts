import { dateIn, minutesBetween, type Instant, type LocalDate } from '../company-time';

interface DatedWork {
  scheduledDate: LocalDate | null;
  plannedStart: Instant;
  plannedEnd: Instant;
}

function earliestWorkDate(plannedStart: Instant, now: Instant, timeZone: string): LocalDate {
  return dateIn(plannedStart > now ? plannedStart : now, timeZone);
}

/** When nobody chooses a day: the one it is on, unless that is over, or else the first left in its window. */
export function defaultWorkDate(
  { scheduledDate, plannedStart }: DatedWork,
  now: Instant,
  timeZone: string,
): LocalDate {
  return scheduledDate && scheduledDate >= dateIn(now, timeZone)
    ? scheduledDate
    : earliestWorkDate(plannedStart, now, timeZone);
}

/** Work keeps its day while that day is still to come and within its window. */
export function workDateAfterRescheduling(
  { scheduledDate, plannedStart, plannedEnd }: DatedWork,
  now: Instant,
  timeZone: string,
): LocalDate {
  const earliest = earliestWorkDate(plannedStart, now, timeZone);
  return scheduledDate && scheduledDate >= earliest && scheduledDate <= dateIn(plannedEnd, timeZone)
    ? scheduledDate
    : earliest;
}

/** Work set out for this near its scheduled start is on schedule, even if midnight falls in between. */
const SAME_ROUND_MIN = 6 * 60;

/** The day whose round work belongs to, once its technician has set out. */
export function workDateOnceBegun(
  { scheduledDate, scheduledStart }: { scheduledDate: LocalDate; scheduledStart: Instant },
  travellingAt: Instant,
  timeZone: string,
): LocalDate {
  const onSchedule = Math.abs(minutesBetween(travellingAt, scheduledStart)) <= SAME_ROUND_MIN;
  return onSchedule ? scheduledDate : dateIn(travellingAt, timeZone);
}
