import type { BoardTechnician } from '@roundbook/contract';
import type { Slot } from '../drag/board-drag';
import { snapToQuarter } from './day-layout';

/** Where work held at this minute, or over the technician's name, would land. Nowhere, if it has not moved. */
export function daySlot(
  technician: BoardTechnician,
  held: number | undefined,
  from?: Slot,
): Slot | undefined {
  const minute = held === undefined ? undefined : snapToQuarter(held);
  const hasStayed = from?.technician.id === technician.id && minute === snapToQuarter(from.minute ?? 0);
  return hasStayed ? undefined : { technician, day: technician.days[0], minute };
}
