import type { PlannedWindow } from '@roundbook/domain';
import { useFormat } from '@/hooks';

/** An appointment is one time, not a range from it to itself. */
export function useWindowText(): (window: PlannedWindow) => string {
  const format = useFormat();
  return ({ plannedStart, plannedEnd }) =>
    plannedStart === plannedEnd
      ? format.dateTime(plannedStart)
      : format.dateTimeRange(plannedStart, plannedEnd);
}
