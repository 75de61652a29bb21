import type { BoardDay, BoardTechnician } from '@roundbook/contract';
import { weekdayOf } from '@roundbook/domain';

export type Unavailability = 'inactive' | 'approved' | 'requested' | 'off';

export function unavailabilityOn(
  day: BoardDay,
  { active, workingWeekdays }: BoardTechnician,
): Unavailability | null {
  if (!active) return 'inactive';
  return day.absence ?? (workingWeekdays.includes(weekdayOf(day.date)) ? null : 'off');
}
