import type { BoardTechnician } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { unavailabilityOn } from '../availability';
import { Hatch } from '../hatch';
import { minuteOf } from './day-layout';
import type { PlaceMinutes } from './day-sizes';

interface TimeOffProps {
  technician: BoardTechnician;
  lastMinute: number;
  place: PlaceMinutes;
}

/** Hatches the hours around the shift, or the whole day of someone who is away. */
export function TimeOff({ technician, lastMinute, place }: TimeOffProps): ReactNode {
  const away = unavailabilityOn(technician.days[0], technician);
  if (away) return <Hatch strong={away === 'approved' || away === 'inactive'} />;
  const shiftStart = minuteOf(technician.shiftStart);
  return (
    <>
      <Hatch style={place(0, shiftStart)} />
      <Hatch style={place(Math.min(lastMinute, shiftStart + technician.capacityMin), lastMinute)} />
    </>
  );
}
