import type { BoardDay } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDragState } from '../board-context';
import { clockTime, SHORTEST_BLOCK_MIN } from '../day/day-layout';
import type { PlaceMinutes } from '../day/day-sizes';
import { Text } from '@/components/kit';
import { colors } from '@/theme';

// Apart from DropPreview, which mounts in every cell, because `useTranslation` is slow to mount.
function AbsentLabel(): ReactNode {
  const { t } = useTranslation('board');
  return t('day.approved');
}

/** Marks where the carried work would land on this day: at a time, or else anywhere in it. */
export function DropPreview({ day, place }: { day: BoardDay; place?: PlaceMinutes }): ReactNode {
  const slot = useDragState(({ target }) =>
    typeof target === 'object' && target.day === day ? target : undefined,
  );
  const work = useDragState(({ carried }) => slot && carried?.work);
  if (!slot || !work) return null;

  const isAway = day.absence === 'approved';
  const color = colors[isAway ? 'danger' : 'primary'].DEFAULT;
  if (!place || slot.minute === undefined) {
    return (
      <View
        className="pointer-events-none absolute inset-0 z-20 rounded-tag border-2 bg-primary/5"
        style={{ borderColor: color }}
      />
    );
  }
  return (
    <View
      className="pointer-events-none absolute inset-1 overflow-hidden rounded-tag px-1.5 shadow-floating"
      style={[
        place(slot.minute, slot.minute + Math.max(work.estimatedDurationMin, SHORTEST_BLOCK_MIN)),
        { backgroundColor: color },
      ]}
    >
      <Text variant="caption" tabular numberOfLines={1} className="font-bold text-white">
        {isAway ? (
          <AbsentLabel />
        ) : (
          `${clockTime(slot.minute)} – ${clockTime(slot.minute + work.estimatedDurationMin)}`
        )}
      </Text>
      <Text variant="caption" numberOfLines={1} className="text-white">
        {work.siteLabel}
      </Text>
    </View>
  );
}
