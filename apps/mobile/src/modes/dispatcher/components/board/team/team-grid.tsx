import type { ReactNode } from 'react';
import { daySlot } from '../day/day-slot';
import { useDayTimeline, type DayGridProps } from '../day/use-day-timeline';
import type { Carried, Slot } from '../drag/board-drag';
import { TechnicianLanes } from '../technician-lanes';
import { TeamRow } from './team-row';
import { teamSizes } from './team-sizes';
import { TimeRuler } from './time-ruler';
import type { Point } from '@/device/draggable-props';

/** One day as a slim row for each technician, so that a large team fits on the screen. */
export function TeamGrid(props: DayGridProps): ReactNode {
  const { technicians, date, viewport } = props;
  const { widestName, rulerHeight, rowHeight, minuteWidth } = teamSizes(viewport.textScale);
  const nameWidth = Math.min(widestName, viewport.width / 2);
  const { timeline, firstInView } = useDayTimeline(props, (viewport.width - nameWidth) / minuteWidth);

  function slotAt(onPlane: Point, inView: Point, { from, grip }: Carried): Slot | undefined {
    const technician = technicians[Math.floor((onPlane.y - rulerHeight) / rowHeight)];
    if (!technician || inView.y < rulerHeight) return undefined;
    const left = onPlane.x - nameWidth - (from ? grip.x : 0);
    return daySlot(technician, inView.x < nameWidth ? undefined : left / minuteWidth, from);
  }

  return (
    <TechnicianLanes
      technicians={technicians}
      viewport={viewport}
      lanes={{
        axis: 'y',
        start: rulerHeight,
        size: rowHeight,
        length: nameWidth + timeline.lastMinute * minuteWidth,
      }}
      opening={{ key: date, offset: firstInView * minuteWidth }}
      slotAt={slotAt}
      renderLane={(technician) => <TeamRow technician={technician} nameWidth={nameWidth} {...timeline} />}
    >
      <TimeRuler nameWidth={nameWidth} {...timeline} />
    </TechnicianLanes>
  );
}
