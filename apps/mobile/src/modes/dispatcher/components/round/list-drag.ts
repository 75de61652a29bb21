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
