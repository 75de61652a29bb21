import { use, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { LayoutRectangle, View } from 'react-native';
import { DragContext } from '../board-context';
import type { DropZone } from './board-drag';
import type { Point } from '@/device/draggable-props';

/** Makes a view take drops. Points are from its top left corner, and `hover` gets none while outside it. */
export function useDropZone(
  targetAt: DropZone['targetAt'],
  hover?: (point: Point | undefined) => void,
): RefObject<View | null> {
  const { zones } = use(DragContext);
  const view = useRef<View>(null);
  const findTarget = useEffectEvent(targetAt);
  const onHover = useEffectEvent((point: Point | undefined) => hover?.(point));

  useEffect(() => {
    let box: LayoutRectangle = { x: 0, y: 0, width: 0, height: 0 };
    function inside(point: Point): Point | undefined {
      const [x, y] = [point.x - box.x, point.y - box.y];
      return x >= 0 && x < box.width && y >= 0 && y < box.height ? { x, y } : undefined;
    }
    const zone: DropZone = {
      measure: () => view.current?.measureInWindow((x, y, width, height) => (box = { x, y, width, height })),
      hover: (point) => onHover(inside(point)),
      targetAt(point, carried) {
        const local = inside(point);
        return local && findTarget(local, carried);
      },
    };
    zones.add(zone);
    return () => void zones.delete(zone);
  }, [zones]);

  return view;
}
