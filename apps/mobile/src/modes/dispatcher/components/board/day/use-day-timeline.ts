import type { BoardTechnician } from '@roundbook/contract';
import { isOver, type LocalDate } from '@roundbook/domain';
import type { Viewport } from '../technician-lanes';
import { DAY_MIN, minuteOf, minuteOn } from './day-layout';
import type { Timeline } from './day-sizes';
import { useNow } from '@/hooks';
import { useIdentity } from '@/stores/session';

const LEAD_IN_MIN = 40;

export interface DayGridProps {
  technicians: readonly BoardTechnician[];
  date: LocalDate;
  viewport: Viewport;
}

/** How far the day runs, and the minute to open it at: around now while work remains, else the first shift. */
export function useDayTimeline(
  { technicians, date, viewport }: DayGridProps,
  minutesInView: number,
): { timeline: Timeline; firstInView: number } {
  const { timeZone } = useIdentity().company;
  const clock = minuteOn(date, useNow(), timeZone);
  const now = clock >= 0 && clock < DAY_MIN ? clock : undefined;
  const stops = technicians.flatMap(({ days }) => days[0].stops);
  const lastEnd = stops.reduce(
    (latest, { scheduledEnd }) => (scheduledEnd > latest ? scheduledEnd : latest),
    '',
  );
  const overrun = lastEnd ? Math.ceil(minuteOn(date, lastEnd, timeZone) / 60) * 60 : 0;
  const lastMinute = Math.min(2 * DAY_MIN, Math.max(DAY_MIN, overrun));

  const firstShift = Math.min(DAY_MIN / 2, ...technicians.map(({ shiftStart }) => minuteOf(shiftStart)));
  const followsNow = now !== undefined && stops.some(({ status }) => !isOver(status));
  return {
    timeline: { textScale: viewport.textScale, lastMinute, now },
    firstInView: Math.max(0, firstShift - LEAD_IN_MIN, followsNow ? now - minutesInView / 2 : 0),
  };
}
