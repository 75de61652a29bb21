import clsx from 'clsx';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Workload } from '../../work/workload';
import { unavailabilityOn } from '../availability';
import { AwayTag } from '../away-tag';
import { ActionsContext } from '../board-context';
import type { Slot } from '../drag/board-drag';
import { Text, Touchable } from '@/components/kit';

export function RowHeader({ technician, day, ...size }: Slot & { width: number; height: number }): ReactNode {
  const { t } = useTranslation('board');
  const actions = use(ActionsContext);
  const reason = unavailabilityOn(day, technician);
  return (
    <View
      className={clsx(
        'justify-center overflow-hidden border-b border-r border-line bg-card',
        !reason && 'flex-row',
      )}
      style={size}
    >
      <Touchable
        aria-label={t('board.roundOf', { name: technician.displayName })}
        onPress={() => actions?.openRound(technician.id, day.date)}
        className={clsx(
          'justify-center px-3 -outline-offset-2 hover:bg-page active:bg-muted',
          !reason && 'flex-1',
        )}
      >
        <Text variant="label" numberOfLines={1} className="leading-4 text-ink">
          {technician.displayName}
        </Text>
      </Touchable>
      {reason ? (
        <View className="pl-3 pr-1">
          <AwayTag singleLine reason={reason} technician={technician} day={day} />
        </View>
      ) : (
        <View className="w-[41%] justify-center pr-2">
          <Workload brief loadMin={day.loadMin} capacityMin={technician.capacityMin} />
        </View>
      )}
    </View>
  );
}
