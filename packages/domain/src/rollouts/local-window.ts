import { addDays, type Instant, type LocalDate, type TimeOfDay } from '../company-time';

/** When work may start, as the company's clocks show it. */
export interface LocalWindow {
  from: LocalDate;
  startTime: TimeOfDay;
  to: LocalDate;
  endTime: TimeOfDay;
}

export interface PlannedWindow {
  plannedStart: Instant;
  plannedEnd: Instant;
}

export const USUAL_WINDOW_HOURS = { startTime: '08:00', endTime: '18:00' };

export function closesBeforeOpening({ from, startTime, to, endTime }: LocalWindow): boolean {
  return `${to} ${endTime}` < `${from} ${startTime}`;
}

/** The same hours on later days, whatever the clocks do in between. */
export function shiftWindow(window: LocalWindow, days: number): LocalWindow {
  return { ...window, from: addDays(window.from, days), to: addDays(window.to, days) };
}

export interface ContractTerm {
  startDate: LocalDate;
  endDate: LocalDate | null;
}

/** Some of the window must fall within the contract. */
export function fitsContractTerm(
  { from, to }: Pick<LocalWindow, 'from' | 'to'>,
  term: ContractTerm,
): boolean {
  return to >= term.startDate && from <= (term.endDate ?? from);
}
