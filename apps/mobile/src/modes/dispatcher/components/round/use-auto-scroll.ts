import { useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { getScrollStep, type VerticalBounds } from './list-drag';

export interface AutoScroll {
  /** Records where a drag begins. `pointerY` is in window coordinates, here and below. */
  startDrag(pointerY: number): void;
  /** The pointer's movement since `startDrag`, plus the distance scrolled since. */
  getDragDistance(pointerY: number): number;
  /** Scrolls by one frame's step if `pointerY` is near an edge of the ScrollView. */
  scrollNearEdge(pointerY: number): void;
}

interface AutoScrollBinding {
  scrollRef: RefObject<ScrollView | null>;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  autoScroll: AutoScroll;
}

/** Pass `scrollRef` and `onScroll` to a ScrollView, and `autoScroll` to the draggable list inside it. */
export function useAutoScroll(): AutoScrollBinding {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const viewport = useRef<VerticalBounds>({ top: 0, bottom: Infinity });
  const dragStart = useRef({ pointerY: 0, scrollOffset: 0 });

  return {
    scrollRef,
    onScroll({ nativeEvent }) {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
    autoScroll: {
      startDrag(pointerY) {
        dragStart.current = { pointerY, scrollOffset: scrollOffset.current };
        scrollRef.current?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
          viewport.current = { top, bottom: top + height };
        });
      },
      getDragDistance(pointerY) {
        const scrolled = scrollOffset.current - dragStart.current.scrollOffset;
        return pointerY - dragStart.current.pointerY + scrolled;
      },
      scrollNearEdge(pointerY) {
        const step = getScrollStep(viewport.current, dragStart.current.pointerY, pointerY);
        if (step !== 0) scrollRef.current?.scrollTo({ y: scrollOffset.current + step, animated: false });
      },
    },
  };
}
