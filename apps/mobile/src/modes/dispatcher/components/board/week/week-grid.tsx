import type { BoardTechnician } from '@roundbook/contract';
import type { LocalDate } from '@roundbook/domain';
import type { ReactNode } from 'react';
import type { Carried, Slot } from '../drag/board-drag';
import { TechnicianLanes, type Viewport } from '../technician-lanes';
import { WeekHeader } from './week-header';
import { WeekRow } from './week-row';
import type { Point } from '@/device/draggable-props';
import { useIsDesk, useToday } from '@/hooks';

const SIZES = { name: 96, header: 44, aboveStops: 44 };
/** A pointer can pick from more, and smaller, stops than a thumb. */
const STOPS = {
  desk: { places: 4, height: 24, lines: 1, narrowest: 108 },
  touch: { places: 3, height: 42, lines: 2, narrowest: 140 },
};
const STOP_GAP = 2;
const MAX_NAME_WIDTH_RATIO = 0.44;

interface WeekGridProps {
  technicians: readonly BoardTechnician[];
  dates: readonly LocalDate[];
  viewport: Viewport;
}

export function WeekGrid({ technicians, dates, viewport }: WeekGridProps): ReactNode {
  const today = useToday();
  const { textScale } = viewport;
  const { places, height, lines, narrowest } = STOPS[useIsDesk() ? 'desk' : 'touch'];
  const nameWidth = Math.min(SIZES.name * textScale, viewport.width * MAX_NAME_WIDTH_RATIO);
  const availableWidth = viewport.width - nameWidth;
  const headerHeight = SIZES.header * textScale;
  const dayWidth = Math.max(
    Math.min(narrowest * textScale, availableWidth),
    Math.floor(availableWidth / dates.length),
  );
  const rowHeight = (SIZES.aboveStops + places * (height + STOP_GAP)) * textScale + 2 * STOP_GAP;

  function slotAt(onPlane: Point, inView: Point, { from }: Carried): Slot | undefined {
    const technician = technicians[Math.floor((onPlane.y - headerHeight) / rowHeight)];
    const day = technician?.days[Math.floor((onPlane.x - nameWidth) / dayWidth)];
    return day && day !== from?.day && inView.x > nameWidth && inView.y > headerHeight
      ? { technician, day }
      : undefined;
  }

  return (
    <TechnicianLanes
      technicians={technicians}
      viewport={viewport}
      lanes={{ axis: 'y', start: headerHeight, size: rowHeight, length: nameWidth + dayWidth * dates.length }}
      opening={{ key: dates[0], offset: Math.max(0, dates.indexOf(today)) * dayWidth }}
      slotAt={slotAt}
      renderLane={(technician) => (
        <WeekRow
          technician={technician}
          nameWidth={nameWidth}
          height={rowHeight}
          places={places}
          stopHeight={height * textScale}
          stopLines={lines}
        />
      )}
    >
      <WeekHeader dates={dates} today={today} nameWidth={nameWidth} height={headerHeight} />
    </TechnicianLanes>
  );
}
