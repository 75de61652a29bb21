import type { BoardTechnician } from '@roundbook/contract';
import { isOver, type LocalDate } from '@roundbook/domain';
import type { ReactNode } from 'react';
import type { Carried, Slot } from '../drag/board-drag';
import { TechnicianLanes, type Viewport } from '../technician-lanes';
import { DayColumn } from './day-column';
import { DAY_MIN, minuteOf, minuteOn, snapToQuarter } from './day-layout';
import { daySizes } from './day-sizes';
import { TimeGutter } from './time-gutter';
import type { Point } from '@/device/draggable-props';
import { useNow } from '@/hooks';
import { useIdentity } from '@/stores/session';

const LEAD_IN_MIN = 40;

interface DayGridProps {
  technicians: readonly BoardTechnician[];
  date: LocalDate;
  viewport: Viewport;
}

export function DayGrid({ technicians, date, viewport }: DayGridProps): ReactNode {
  const { timeZone } = useIdentity().company;
  const { textScale } = viewport;
  const { gutterWidth, headerHeight, minuteHeight, narrowestColumn } = daySizes(textScale);
  const columnWidth = Math.max(
    narrowestColumn,
    Math.floor((viewport.width - gutterWidth) / Math.max(1, technicians.length)),
  );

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
  const halfView = (viewport.height - headerHeight) / minuteHeight / 2;
  const followsNow = now !== undefined && stops.some(({ status }) => !isOver(status));
  const firstInView = Math.max(0, firstShift - LEAD_IN_MIN, followsNow ? now - halfView : 0);

  function slotAt(onPlane: Point, inView: Point, { from, grip }: Carried): Slot | undefined {
    const technician = technicians[Math.floor((onPlane.x - gutterWidth) / columnWidth)];
    if (!technician || inView.x < gutterWidth) return undefined;
    const top = onPlane.y - headerHeight - (from ? grip.y : 0);
    const minute = inView.y < headerHeight ? undefined : snapToQuarter(top / minuteHeight);
    const hasStayed = from?.technician.id === technician.id && minute === snapToQuarter(from.minute ?? 0);
    return hasStayed ? undefined : { technician, day: technician.days[0], minute };
  }

  const timeline = { textScale, lastMinute, now };
  return (
    <TechnicianLanes
      technicians={technicians}
      viewport={viewport}
      lanes={{
        axis: 'x',
        start: gutterWidth,
        size: columnWidth,
        length: headerHeight + lastMinute * minuteHeight,
      }}
      opening={{ key: date, offset: firstInView * minuteHeight }}
      slotAt={slotAt}
      renderLane={(technician) => <DayColumn technician={technician} {...timeline} />}
    >
      <TimeGutter {...timeline} />
    </TechnicianLanes>
  );
}
