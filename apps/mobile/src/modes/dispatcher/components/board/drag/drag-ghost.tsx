import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDragState } from '../board-context';
import { useDropZone } from './use-drop-zone';
import { Text } from '@/components/kit';
import type { Point } from '@/device/draggable-props';
import { useFormat } from '@/hooks';

/** The card that follows the pointer, until a day's column shows where the work would land. */
export function DragGhost(): ReactNode {
  const format = useFormat();
  const [at, setAt] = useState<Point>();
  const layer = useDropZone(() => undefined, setAt);
  const work = useDragState(({ carried, point, target }) =>
    point && (typeof target !== 'object' || target.minute === undefined) ? carried?.work : undefined,
  );
  if (at && !work) setAt(undefined);
  return (
    <View
      ref={layer}
      collapsable={false}
      aria-hidden
      className="pointer-events-none absolute inset-0 overflow-hidden"
    >
      {at && work && (
        <View
          className="w-44 rounded-input bg-night px-3 py-2 shadow-floating"
          style={{ transform: [{ translateX: at.x - 88 }, { translateY: at.y + 14 }] }}
        >
          <Text variant="label" numberOfLines={1} className="text-white">
            {work.siteLabel}
          </Text>
          <Text variant="caption" numberOfLines={1} className="text-night-text">
            {format.duration(work.estimatedDurationMin)} · {work.serviceName}
          </Text>
        </View>
      )}
    </View>
  );
}
