import { sumBy } from '@roundbook/domain';

const SCROLL_ZONE_PX = 56;
const SCROLL_STEP_PX = 10;

export interface ListDrag {
  from: number;
  to: number;
  distance: number;
  /** Of the row being dragged. */
  height: number;
}

/** A dragged row takes a neighbour's place once it has covered half of it. */
export function placeAfterDrag(heights: readonly number[], from: number, distance: number): number {
  const step = Math.sign(distance);
  let place = from;
  for (let left = Math.abs(distance); left > (heights[place + step] ?? Infinity) / 2; left -= heights[place])
    place += step;
  return place;
}

/** How far a row is from its resting place: the dragged one follows the finger, and those it passed make room. */
export function shiftDuringDrag({ from, to, distance, height }: ListDrag, index: number): number {
  if (index === from) return distance;
  if (index > from && index <= to) return -height;
  return index < from && index >= to ? height : 0;
}

/** Keeps row `from` inside the list. Past its end, the row would extend a browser's scrollable area. */
export function clampDragDistance(heights: readonly number[], from: number, distance: number): number {
  const heightAbove = sumBy(heights.slice(0, from), (height) => height);
  const heightBelow = sumBy(heights.slice(from + 1), (height) => height);
  return Math.min(Math.max(distance, -heightAbove), heightBelow);
}

export interface VerticalBounds {
  top: number;
  bottom: number;
}

/** Pixels to scroll in one frame. Zero unless the pointer has moved from `startY` towards a nearby edge. */
export function getScrollStep(viewport: VerticalBounds, startY: number, pointerY: number): number {
  if (pointerY < Math.min(startY, viewport.top + SCROLL_ZONE_PX)) return -SCROLL_STEP_PX;
  if (pointerY > Math.max(startY, viewport.bottom - SCROLL_ZONE_PX)) return SCROLL_STEP_PX;
  return 0;
}
