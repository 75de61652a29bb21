import type { Round, RoundStop } from '@roundbook/contract';
import { hasSetOut } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReordering } from '../../hooks/use-round';
import { LegConnector } from './leg-connector';
import { shiftDuringDrag } from './list-drag';
import { StopCard } from './stop-card';
import type { AutoScroll } from './use-auto-scroll';
import { useListDrag } from './use-list-drag';
import { Text } from '@/components/kit';
import { Draggable } from '@/device/draggable';
import { PinFace } from '@/device/map';

interface RoundTimelineProps {
  round: Round;
  autoScroll: AutoScroll;
  onOpen(stop: RoundStop): void;
}

export function RoundTimeline({ round, autoScroll, onOpen }: RoundTimelineProps): ReactNode {
  const { t } = useTranslation('board');
  const { stops, isSaving, move } = useReordering(round);
  const firstMovable = stops.filter(({ status }) => hasSetOut(status)).length;
  const { drag, setRowHeight, getDragHandlers } = useListDrag({
    rowIds: stops.map(({ id }) => id),
    minIndex: firstMovable,
    autoScroll,
    onReorder: move,
  });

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
            onLayout={({ nativeEvent }) => setRowHeight(stop.id, nativeEvent.layout.height)}
            style={{
              zIndex: Number(drag?.from === index),
              transform: [{ translateY: drag ? shiftDuringDrag(drag, index) : 0 }],
            }}
          >
            <View style={{ opacity: drag || isSaving ? 0.25 : 1 }}>
              <LegConnector stop={stop} />
            </View>
            <Draggable disabled={index < firstMovable || isSaving} {...getDragHandlers(index)}>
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
