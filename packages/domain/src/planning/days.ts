import { addDays, type LocalDate } from '../company-time';
import { LIMITS } from '../limits';

interface Days {
  from: LocalDate;
  to: LocalDate;
}

/** As much of these days as one plan can cover. */
export function plannableDays(wanted: Days, today: LocalDate): Days {
  const from = Date.parse(wanted.from) > Date.parse(today) ? wanted.from : today;
  const [, to] = [from, wanted.to, addDays(from, LIMITS.planDays - 1)].sort();
  return { from, to };
}
