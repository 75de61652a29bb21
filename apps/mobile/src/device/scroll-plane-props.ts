import type { ReactNode, Ref } from 'react';
import type { Point } from './draggable-props';

export interface ScrollPlaneHandle {
  scrollTo(offset: Point): void;
}

/** A surface of a given size that scrolls both ways. */
export interface ScrollPlaneProps {
  ref: Ref<ScrollPlaneHandle>;
  label: string;
  width: number;
  height: number;
  initialOffset: Point;
  onScroll(offset: Partial<Point>): void;
  children: ReactNode;
}

/** Starts at this edge of the plane, and stays there while the rest scrolls under it. */
export interface StickyProps {
  edge: 'top' | 'left';
  children: ReactNode;
}
