import type { Instant } from '@roundbook/domain';
import { useFormat, useToday } from '@/hooks';

/** A date and a time, with the year unless it is this one: history goes back a long way. */
export function useDatedTime(): (instant: Instant) => string {
  const format = useFormat();
  const thisYear = useToday().slice(0, 4);
  return (instant) =>
    instant.startsWith(thisYear)
      ? format.dateTime(instant)
      : `${format.date(instant)}, ${format.time(instant)}`;
}
