import { atTime, dateIn, timeIn } from '../company-time';
import type { LocalWindow, PlannedWindow } from './local-window';

export interface WindowClock {
  toPlanned(window: LocalWindow): PlannedWindow;
  toLocal(window: PlannedWindow): LocalWindow;
}

export function windowClock(timeZone: string): WindowClock {
  return {
    toPlanned({ from, startTime, to, endTime }) {
      const [plannedStart, closes] = [atTime(from, startTime, timeZone), atTime(to, endTime, timeZone)];
      // A start that the clocks skip moves forward an hour, perhaps past the end.
      return { plannedStart, plannedEnd: closes < plannedStart ? plannedStart : closes };
    },
    toLocal: ({ plannedStart, plannedEnd }) => ({
      from: dateIn(plannedStart, timeZone),
      startTime: timeIn(plannedStart, timeZone),
      to: dateIn(plannedEnd, timeZone),
      endTime: timeIn(plannedEnd, timeZone),
    }),
  };
}
