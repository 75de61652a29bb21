import type { BoardStop } from '@roundbook/contract';
import { dateIn, daysBetween, timeIn, type Instant, type LocalDate, type TimeOfDay } from '@roundbook/domain';

export const DAY_MIN = 24 * 60;
/** Anything shorter is drawn this long, to stay readable. */
export const SHORTEST_BLOCK_MIN = 22;
const SNAP_MIN = 15;

type Timed = Pick<BoardStop, 'scheduledStart' | 'scheduledEnd'>;

interface Block<Stop> {
  stop: Stop;
  start: number;
  end: number;
  /** Blocks that overlap share the column's width between their `tracks`. */
  track: number;
  tracks: number;
}

export function minuteOf(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function clockTime(minute: number): TimeOfDay {
  return [Math.floor(minute / 60) % 24, minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** By the wall clock, so that blocks meet the gutter's hours on the days when the clocks change. */
export function minuteOn(date: LocalDate, instant: Instant, timeZone: string): number {
  return daysBetween(date, dateIn(instant, timeZone)) * DAY_MIN + minuteOf(timeIn(instant, timeZone));
}

export function hoursUntil(lastMinute: number): number[] {
  return Array.from({ length: lastMinute / 60 - 1 }, (_, hour) => (hour + 1) * 60);
}

export function snapToQuarter(minute: number): number {
  return Math.max(0, Math.min(DAY_MIN - SNAP_MIN, Math.round(minute / SNAP_MIN) * SNAP_MIN));
}

/** Work that starts before the grid or ends after it is cut short at its edge. */
export function layOutBlocks<Stop extends Timed>(
  stops: readonly Stop[],
  date: LocalDate,
  timeZone: string,
  lastMinute: number,
): Block<Stop>[] {
  const blocks = stops
    .map((stop) => {
      const start = Math.max(
        0,
        Math.min(minuteOn(date, stop.scheduledStart, timeZone), lastMinute - SHORTEST_BLOCK_MIN),
      );
      const end = Math.max(
        Math.min(minuteOn(date, stop.scheduledEnd, timeZone), lastMinute),
        start + SHORTEST_BLOCK_MIN,
      );
      return { stop, start, end, track: 0, tracks: 1 };
    })
    .sort((a, b) => a.start - b.start);

  let cluster: Block<Stop>[] = [];
  for (const block of blocks) {
    const overlapping = cluster.filter(({ end }) => end > block.start);
    if (overlapping.length === 0) cluster = [];
    while (overlapping.some(({ track }) => track === block.track)) block.track += 1;
    cluster.push(block);
    const tracks = Math.max(...cluster.map(({ track }) => track)) + 1;
    for (const member of cluster) member.tracks = tracks;
  }
  return blocks;
}
