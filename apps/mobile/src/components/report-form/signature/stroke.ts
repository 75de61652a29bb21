import { LIMITS, SIGNATURE_BOX } from '@roundbook/domain';

export interface Point {
  x: number;
  y: number;
}

// Anything shorter is the tremor of a resting finger.
const SHORTEST_STEP = 3;

function within(value: number, most: number): number {
  return Math.min(Math.max(value, 0), most);
}

/** Adds a touch on a pad of any width to a stroke, which is held in the signature's own box. */
export function extendStroke(stroke: readonly Point[], touch: Point, padWidth: number): readonly Point[] {
  const { width, height } = SIGNATURE_BOX;
  const scale = width / padWidth;
  const point = { x: within(touch.x * scale, width), y: within(touch.y * scale, height) };
  const last = stroke.at(-1);
  return last && Math.hypot(point.x - last.x, point.y - last.y) < SHORTEST_STEP ? stroke : [...stroke, point];
}

function written({ x, y }: Point): string {
  return `${Math.round(x)} ${Math.round(y)}`;
}

/** Curves from each midpoint to the next, so that the line has no corners. One point makes a dot. */
export function strokePath(stroke: readonly Point[]): string {
  if (stroke.length === 0) return '';
  const curves = stroke.slice(1, -1).map((point, index) => {
    const next = stroke[index + 2];
    return `Q${written(point)} ${written({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
  });
  return `M${written(stroke[0])}${curves.join('')}L${written(stroke[stroke.length - 1])}`;
}

/** The ink runs out before the signature grows too long to submit. */
export function hasInkFor(path: string, stroke: readonly Point[]): boolean {
  return path.length + strokePath(stroke).length <= LIMITS.signaturePathLength;
}
