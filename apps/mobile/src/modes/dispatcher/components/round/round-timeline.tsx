import type { Round, RoundStop } from '@roundbook/contract';
import { hasSetOut } from '@roundbook/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReordering } from '../../hooks/use-round';
import { LegConnector } from './leg-connector';
import { placeAfterDrag, shiftDuringDrag, type ListDrag } from './list-drag';
import { StopCard } from './stop-card';
import { Text } from '@/components/kit';
import { Draggable } from '@/device/draggable';
import { PinFace } from '@/device/map';

export function RoundTimeline({ round, onOpen }: { round: Round; onOpen(stop: RoundStop): void }): ReactNode {
  const { t } = useTranslation('board');
  const { stops, isSaving, move } = useReordering(round);
  const heights = useRef(new Map<string, number>());
  const liftedAt = useRef(0);
  const [drag, setDrag] = useState<ListDrag>();
  const firstMovable = stops.filter(({ status }) => hasSetOut(status)).length;

  function dragTo(from: number, y: number): ListDrag {
    const rows = stops.map(({ id }) => heights.current.get(id) ?? 0);
    const distance = y - liftedAt.current;
    return {
      from,
      to: Math.max(firstMovable, placeAfterDrag(rows, from, distance)),
      distance,
      height: rows[from],
    };
  }

  return (
    <View>
      <View className="flex-row items-center gap-1.5 pl-3">
        <PinFace tone="neutral" icon="home" />
        <Text variant="strong" className="shrink">
          {t(`round.start.${round.start?.kind ?? 'none'}`)}
        </Text>
      </View>
      <View role="list" aria-label={t('round.stops')} aria-busy={isSaving}>
        {stops.map((stop, index) => (
          <View
            key={stop.id}
            role="listitem"
            onLayout={({ nativeEvent }) => heights.current.set(stop.id, nativeEvent.layout.height)}
            style={{
              zIndex: Number(drag?.from === index),
              transform: [{ translateY: drag ? shiftDuringDrag(drag, index) : 0 }],
            }}
          >
            <View style={{ opacity: drag || isSaving ? 0.25 : 1 }}>
              <LegConnector stop={stop} />
            </View>
            <Draggable
              disabled={index < firstMovable || isSaving}
              onLift={({ y }) => (liftedAt.current = y)}
              onMove={({ y }) => setDrag(dragTo(index, y))}
              onCancel={() => setDrag(undefined)}
              onDrop={({ y }) => {
                setDrag(undefined);
                move(index, dragTo(index, y).to);
              }}
            >
              <StopCard
                stop={stop}
                number={index + 1}
                canGoEarlier={index > firstMovable}
                canGoLater={index >= firstMovable && index < stops.length - 1}
                onShift={(places) => move(index, index + places)}
                onPress={() => onOpen(stop)}
              />
            </Draggable>
          </View>
        ))}
      </View>
    </View>
  );
}
