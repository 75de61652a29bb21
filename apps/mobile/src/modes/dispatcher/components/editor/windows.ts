import {
  addDays,
  atTime,
  dateIn,
  daysBetween,
  timeIn,
  type Instant,
  type LocalDate,
} from '@roundbook/domain';

export interface WorkWindow {
  plannedStart: Instant;
  plannedEnd: Instant;
}

export const DAY_PARTS = ['morning', 'afternoon', 'allDay'] as const;
type DayPart = (typeof DAY_PARTS)[number];

const HOURS: Record<DayPart, [string, string]> = {
  morning: ['08:00', '12:00'],
  afternoon: ['13:00', '17:00'],
  allDay: ['08:00', '17:00'],
};

export function partOfDay(part: DayPart, date: LocalDate, timeZone: string): WorkWindow {
  const [plannedStart, plannedEnd] = HOURS[part].map((time) => atTime(date, time, timeZone));
  return { plannedStart, plannedEnd };
}

/** The day asked for, or today. Once that working day is over, the next one to come. */
export function startingWindow(date: LocalDate | undefined, now: Instant, timeZone: string): WorkWindow {
  const today = dateIn(now, timeZone);
  const window = partOfDay('allDay', date && date > today ? date : today, timeZone);
  return window.plannedEnd > now ? window : partOfDay('allDay', addDays(today, 1), timeZone);
}

/** The same times of day and the same number of days, opening on `date`. */
export function movedToDay(window: WorkWindow, date: LocalDate, timeZone: string): WorkWindow {
  const days = daysBetween(dateIn(window.plannedStart, timeZone), date);
  const move = (instant: Instant): Instant =>
    atTime(addDays(dateIn(instant, timeZone), days), timeIn(instant, timeZone), timeZone);
  return { plannedStart: move(window.plannedStart), plannedEnd: move(window.plannedEnd) };
}
