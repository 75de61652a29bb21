import type { ReactNode } from 'react';

export interface Point {
  x: number;
  y: number;
}

/** A finger must rest this long to lift something, since a quicker one is scrolling. */
export const HOLD_TO_DRAG_MS = 300;

/** Points are in the window. */
export interface DraggableProps {
  disabled?: boolean;
  /** `grip` is where it was taken hold of, from its own top left corner. */
  onLift(point: Point, grip: Point): void;
  onMove(point: Point): void;
  onDrop(point: Point): void;
  onCancel(): void;
  children: ReactNode;
}
