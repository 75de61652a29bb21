import { atTime, dateIn, timeIn } from '../company-time';
import type { LocalWindow, PlannedWindow } from './local-window';

export interface WindowClock {
  toPlanned(window: LocalWindow): PlannedWindow;
  toLocal(window: PlannedWindow): LocalWindow;
}

function remembering<Value>(compute: (key: string) => Value): (key: string) => Value {
  const values = new Map<string, Value>();
  return (key) => {
    const value = values.get(key) ?? compute(key);
    values.set(key, value);
    return value;
  };
}

/** Converts windows in bulk: zone arithmetic is slow, and thousands of rows share a few dates. */
export function windowClock(timeZone: string): WindowClock {
  const instantAt = remembering((dateAndTime) =>
    atTime(dateAndTime.slice(0, 10), dateAndTime.slice(10), timeZone),
  );
  const dateOf = remembering((instant) => dateIn(instant, timeZone));
  const timeOf = remembering((instant) => timeIn(instant, timeZone));
  return {
    toPlanned({ from, startTime, to, endTime }) {
      const [plannedStart, closes] = [instantAt(from + startTime), instantAt(to + endTime)];
      // A start that the clocks skip moves forward an hour, perhaps past the end.
      return { plannedStart, plannedEnd: closes < plannedStart ? plannedStart : closes };
    },
    toLocal: ({ plannedStart, plannedEnd }) => ({
      from: dateOf(plannedStart),
      startTime: timeOf(plannedStart),
      to: dateOf(plannedEnd),
      endTime: timeOf(plannedEnd),
    }),
  };
}
