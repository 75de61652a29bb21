import { daysBetween, type LocalDate } from '../../company-time';
import { shiftWindow, USUAL_WINDOW_HOURS, type LocalWindow } from '../local-window';

function earlier(a: string, b: string): string {
  return a < b ? a : b;
}

/**
 * A date alone is that working day, a date with one time is an appointment, and a deadline alone runs from
 * the import's first day. Null when neither the row nor the import gives a date.
 */
export function newRowWindow(
  cells: Partial<LocalWindow>,
  defaults: { from?: LocalDate; to?: LocalDate; today: LocalDate },
): LocalWindow | null {
  const from = cells.from ?? (cells.to ? earlier(defaults.from ?? defaults.today, cells.to) : defaults.from);
  if (!from) return null;
  const to = cells.to ?? cells.from ?? defaults.to ?? from;
  const endTime = cells.endTime ?? (from === to ? cells.startTime : undefined) ?? USUAL_WINDOW_HOURS.endTime;
  return { from, to, startTime: cells.startTime ?? earlier(USUAL_WINDOW_HOURS.startTime, endTime), endTime };
}

/** Blank cells keep what is stored: a new date alone moves the window, and an appointment stays one. */
export function updatedRowWindow(cells: Partial<LocalWindow>, stored: LocalWindow): LocalWindow {
  const moved = cells.from ? shiftWindow(stored, daysBetween(stored.from, cells.from)) : stored;
  const to = cells.to ?? moved.to;
  const startTime = cells.startTime ?? stored.startTime;
  const isAppointment =
    moved.from === to && (stored.startTime === stored.endTime || startTime > stored.endTime);
  return {
    from: cells.from ?? earlier(moved.from, to),
    to,
    startTime,
    endTime: cells.endTime ?? (isAppointment ? startTime : stored.endTime),
  };
}
