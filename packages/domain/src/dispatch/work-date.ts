import { dateIn, type Instant, type LocalDate } from '../company-time';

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
