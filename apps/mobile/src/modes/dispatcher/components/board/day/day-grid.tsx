import type { ReactNode } from 'react';
import type { Carried, Slot } from '../drag/board-drag';
import { TechnicianLanes } from '../technician-lanes';
import { DayColumn } from './day-column';
import { daySizes } from './day-sizes';
import { daySlot } from './day-slot';
import { TimeGutter } from './time-gutter';
import { useDayTimeline, type DayGridProps } from './use-day-timeline';
import type { Point } from '@/device/draggable-props';

export function DayGrid(props: DayGridProps): ReactNode {
  const { technicians, date, viewport } = props;
  const { gutterWidth, headerHeight, minuteHeight, narrowestColumn } = daySizes(viewport.textScale);
  const { timeline, firstInView } = useDayTimeline(props, (viewport.height - headerHeight) / minuteHeight);
  const availableWidth = viewport.width - gutterWidth;
  const columnWidth = Math.max(
    Math.min(narrowestColumn, availableWidth),
    Math.floor(availableWidth / Math.max(1, technicians.length)),
  );

  function slotAt(onPlane: Point, inView: Point, { from, grip }: Carried): Slot | undefined {
    const technician = technicians[Math.floor((onPlane.x - gutterWidth) / columnWidth)];
    if (!technician || inView.x < gutterWidth) return undefined;
    const top = onPlane.y - headerHeight - (from ? grip.y : 0);
    return daySlot(technician, inView.y < headerHeight ? undefined : top / minuteHeight, from);
  }

  return (
    <TechnicianLanes
      technicians={technicians}
      viewport={viewport}
      lanes={{
        axis: 'x',
        start: gutterWidth,
        size: columnWidth,
        length: headerHeight + timeline.lastMinute * minuteHeight,
      }}
      opening={{ key: date, offset: firstInView * minuteHeight }}
      slotAt={slotAt}
      renderLane={(technician) => <DayColumn technician={technician} {...timeline} />}
    >
      <TimeGutter {...timeline} />
    </TechnicianLanes>
  );
}
