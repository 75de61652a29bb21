import type { BoardTechnician } from '@roundbook/contract';
import {
  startTransition,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDragState } from './board-context';
import type { Carried, Slot } from './drag/board-drag';
import { useDropZone } from './drag/use-drop-zone';
import type { Point } from '@/device/draggable-props';
import { ScrollPlane } from '@/device/scroll-plane';
import type { ScrollPlaneHandle } from '@/device/scroll-plane-props';

const SPARE_LANES = 2;
const EDGE_PX = 36;
const EDGE_SCROLL_PX = 14;
// A drag that only crosses the edge on its way in does not scroll.
const EDGE_PAUSE_FRAMES = 18;

export interface Viewport {
  width: number;
  height: number;
  /** How much larger than usual the person's text is. */
  textScale: number;
}

interface TechnicianLanesProps {
  technicians: readonly BoardTechnician[];
  viewport: Viewport;
  /** Lanes of this `size` follow one another along `axis` from `start`, and run across it for `length`. */
  lanes: { axis: 'x' | 'y'; start: number; size: number; length: number };
  /** How far along the lanes to scroll, at first and whenever `key` changes. */
  opening: { key: string; offset: number };
  slotAt(onPlane: Point, inView: Point, carried: Carried): Slot | undefined;
  renderLane(technician: BoardTechnician): ReactNode;
  children: ReactNode;
}

function towardsEdge(position: number, length: number): number {
  return Number(position > length - EDGE_PX) - Number(position < EDGE_PX);
}

/** Draws only the technicians in view, and scrolls when work is held at its edge. */
export function TechnicianLanes({
  technicians,
  viewport,
  lanes,
  opening,
  slotAt,
  renderLane,
  children,
}: TechnicianLanesProps): ReactNode {
  const { t } = useTranslation('board');
  const { axis, start, size, length } = lanes;
  const areColumns = axis === 'x';
  const opened = areColumns ? { y: opening.offset } : { x: opening.offset };
  const plane = useRef<ScrollPlaneHandle>(null);
  const offset = useRef({ x: 0, y: 0 });
  const framesAtEdge = useRef(0);
  const [scrolledPast, setScrolledPast] = useState(0);
  // The first paint does not wait for the lanes outside the viewport.
  const spareLanes = useDeferredValue(SPARE_LANES, 0);
  const isDragging = useDragState(({ point }) => point !== undefined);
  // On a phone, a gesture ends with the view that it began on.
  const draggedFromId = useDragState(({ carried }) => carried?.from?.technician.id);

  const reopen = useEffectEvent(() => plane.current?.scrollTo({ ...offset.current, ...opened }));
  useEffect(() => void reopen(), [opening.key]);

  const zone = useDropZone(
    (point, carried) =>
      slotAt({ x: point.x + offset.current.x, y: point.y + offset.current.y }, point, carried),
    (point) => {
      const [dx, dy] = point
        ? [towardsEdge(point.x, viewport.width), towardsEdge(point.y, viewport.height)]
        : [0, 0];
      framesAtEdge.current = dx || dy ? framesAtEdge.current + 1 : 0;
      if (framesAtEdge.current < EDGE_PAUSE_FRAMES) return;
      plane.current?.scrollTo({
        x: offset.current.x + dx * EDGE_SCROLL_PX,
        y: offset.current.y + dy * EDGE_SCROLL_PX,
      });
    },
  );

  function onScroll(moved: Partial<Point>): void {
    offset.current = { ...offset.current, ...moved };
    const drawLanes = (): void => setScrolledPast(Math.floor(offset.current[axis] / size));
    // A transition draws in short slices, but each frame of a drag would start it again.
    if (isDragging) drawLanes();
    else startTransition(drawLanes);
  }

  const inView = Math.ceil((areColumns ? viewport.width : viewport.height) / size);
  const first = Math.min(scrolledPast, Math.max(0, technicians.length - inView));
  const breadth = start + size * technicians.length;
  return (
    <View ref={zone} collapsable={false} className="flex-1">
      <ScrollPlane
        ref={plane}
        label={t('board.schedule')}
        width={areColumns ? breadth : length}
        height={areColumns ? length : breadth}
        initialOffset={{ x: 0, y: 0, ...opened }}
        onScroll={onScroll}
      >
        {children}
        {technicians.flatMap((technician, index) => {
          const isNear = index >= first - spareLanes && index < first + inView + spareLanes;
          if (!isNear && technician.id !== draggedFromId) return [];
          const along = start + index * size;
          return (
            <View
              key={technician.id}
              role="group"
              aria-label={technician.displayName}
              className="absolute"
              style={
                areColumns
                  ? { top: 0, left: along, width: size, height: length }
                  : { left: 0, top: along, height: size, width: length }
              }
            >
              {renderLane(technician)}
            </View>
          );
        })}
      </ScrollPlane>
    </View>
  );
}
