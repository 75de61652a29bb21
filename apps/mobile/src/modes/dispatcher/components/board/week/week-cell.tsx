import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Workload } from '../../work/workload';
import { unavailabilityOn } from '../availability';
import { AwayTag } from '../away-tag';
import { ActionsContext } from '../board-context';
import type { Slot } from '../drag/board-drag';
import { DropPreview } from '../drag/drop-preview';
import { Hatch } from '../hatch';
import { StopBlock } from '../stop-block';
import { Text, Touchable } from '@/components/kit';
import { useFormat } from '@/hooks';

export interface CellRoom {
  /** How many stops fit. */
  places: number;
  stopHeight: number;
  stopLines: number;
}

export function WeekCell({ technician, day, places, stopHeight, stopLines }: Slot & CellRoom): ReactNode {
  const { t } = useTranslation('board');
  const date = useFormat().date(day.date, 'day');
  const actions = use(ActionsContext);
  const away = unavailabilityOn(day, technician);
  const showsLoad = !away || (away === 'off' && day.loadMin > 0);
  const room = showsLoad ? places : places - 1;
  const shown = day.stops.length > room ? day.stops.slice(0, room - 1) : day.stops;
  const toRound = { disabled: !actions, onPress: () => actions?.openRound(technician.id, day.date) };

  return (
    <View role="group" aria-label={date} className="flex-1 overflow-hidden border-b border-r border-line">
      {away && <Hatch strong={away === 'approved' || away === 'inactive'} />}
      {showsLoad ? (
        <Touchable
          {...toRound}
          aria-label={`${t('board.roundOf', { name: technician.displayName })}, ${date}`}
          className="h-11 justify-center px-2 -outline-offset-2 hover:bg-page active:bg-muted"
        >
          {day.loadMin > 0 ? (
            <Workload brief loadMin={day.loadMin} capacityMin={technician.capacityMin} />
          ) : (
            <Text variant="caption" className="font-normal text-ink-subtle">
              {t('day.free')}
            </Text>
          )}
        </Touchable>
      ) : (
        <View className="min-h-11 justify-center px-2 py-1">
          <AwayTag reason={away} technician={technician} day={day} />
        </View>
      )}
      <View className="gap-[2px] px-1">
        {shown.map((stop) => (
          <StopBlock
            key={stop.id}
            stop={stop}
            slot={{ technician, day }}
            height={stopHeight}
            lines={stopLines}
          />
        ))}
        {shown.length < day.stops.length && (
          <Touchable
            {...toRound}
            className="justify-center rounded-tag px-2 hover:bg-muted active:bg-line"
            style={{ height: stopHeight }}
          >
            <Text variant="caption" className="font-semibold">
              {t('board.more', { count: day.stops.length - shown.length })}
            </Text>
          </Touchable>
        )}
      </View>
      <DropPreview day={day} />
    </View>
  );
}
