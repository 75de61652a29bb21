import { clampDragDistance, getScrollStep, placeAfterDrag, shiftDuringDrag } from '../list-drag';

const HEIGHTS = [100, 200, 100];

it.each([
  [0, 0, 0],
  [0, 99, 0],
  [0, 101, 1],
  [0, 251, 2],
  [0, 9000, 2],
  [0, -500, 0],
  [2, -101, 1],
  [2, -251, 0],
])('takes row %i, dragged by %i, to place %i', (from, distance, place) =>
  expect(placeAfterDrag(HEIGHTS, from, distance)).toBe(place),
);

it('moves aside only the rows that were passed', () => {
  const shifts = (drag) => HEIGHTS.map((_, index) => shiftDuringDrag({ height: 100, ...drag }, index));
  expect(shifts({ from: 0, to: 1, distance: 120 })).toEqual([120, -100, 0]);
  expect(shifts({ from: 2, to: 1, distance: -120 })).toEqual([0, 100, -120]);
});

it.each([
  [0, 9000, 300],
  [2, -9000, -300],
  [1, 40, 40],
])('clamps row %i, dragged by %i, to a distance of %i', (from, distance, expected) =>
  expect(clampDragDistance(HEIGHTS, from, distance)).toBe(expected),
);

it.each([
  ['scrolls up near the top edge', 400, 120, -1],
  ['scrolls down past the bottom edge', 400, 750, 1],
  ['does not scroll between the edges', 200, 500, 0],
  ['does not scroll while leaving the edge where it began', 690, 680, 0],
])('a drag %s', (_, startY, pointerY, expectedDirection) =>
  expect(Math.sign(getScrollStep({ top: 100, bottom: 700 }, startY, pointerY))).toBe(expectedDirection),
);
