import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { clampDragDistance, placeAfterDrag, type ListDrag } from './list-drag';
import type { AutoScroll } from './use-auto-scroll';
import type { DraggableProps } from '@/device/draggable-props';

interface ListDragOptions {
  rowIds: readonly string[];
  /** No row may be dropped before this index. */
  minIndex: number;
  autoScroll: AutoScroll;
  onReorder(from: number, to: number): void;
}

interface ListDragControls {
  drag: ListDrag | undefined;
  setRowHeight(rowId: string, height: number): void;
  getDragHandlers(index: number): Pick<DraggableProps, 'onLift' | 'onMove' | 'onDrop' | 'onCancel'>;
}

/** Reorders rows by drag, and scrolls while a row is held near an edge of the ScrollView. */
export function useListDrag({ rowIds, minIndex, autoScroll, onReorder }: ListDragOptions): ListDragControls {
  const heightById = useRef(new Map<string, number>());
  const pointerY = useRef(0);
  const [drag, setDrag] = useState<ListDrag>();
  const draggedIndex = drag?.from;

  function computeDrag(from: number, y: number): ListDrag {
    const heights = rowIds.map((id) => heightById.current.get(id) ?? 0);
    const distance = clampDragDistance(heights, from, autoScroll.getDragDistance(y));
    const to = Math.max(minIndex, placeAfterDrag(heights, from, distance));
    return { from, to, distance, height: heights[from] };
  }

  const followPointer = useEffectEvent((from: number) => {
    autoScroll.scrollNearEdge(pointerY.current);
    const next = computeDrag(from, pointerY.current);
    // A frame can run between the drop and the effect's cleanup, and must not restart the drag.
    setDrag((current) => (current && current.distance !== next.distance ? next : current));
  });

  useEffect(() => {
    if (draggedIndex === undefined) return;
    let frameId = requestAnimationFrame(function runFrame() {
      followPointer(draggedIndex);
      frameId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [draggedIndex]);

  return {
    drag,
    setRowHeight: (rowId, height) => heightById.current.set(rowId, height),
    getDragHandlers: (index) => ({
      onLift({ y }) {
        pointerY.current = y;
        autoScroll.startDrag(y);
        setDrag(computeDrag(index, y));
      },
      onMove({ y }) {
        pointerY.current = y;
      },
      onDrop({ y }) {
        setDrag(undefined);
        onReorder(index, computeDrag(index, y).to);
      },
      onCancel: () => setDrag(undefined),
    }),
  };
}
