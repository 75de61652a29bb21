import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Workload } from '../../work/workload';
import { unavailabilityOn } from '../availability';
import { AwayTag } from '../away-tag';
import { ActionsContext } from '../board-context';
import type { Slot } from '../drag/board-drag';
import { TechnicianName } from '../technician-name';
import { Avatar, Touchable } from '@/components/kit';

export function ColumnHeader({ technician, day, height }: Slot & { height: number }): ReactNode {
  const { t } = useTranslation('board');
  const actions = use(ActionsContext);
  const reason = unavailabilityOn(day, technician);
  const away = reason && <AwayTag reason={reason} technician={technician} day={day} />;
  const hasWork = day.loadMin > 0;
  return (
    <View>
      <View className="border-b border-line bg-card" style={{ height }}>
        <Touchable
          disabled={!actions}
          aria-label={t('board.roundOf', { name: technician.displayName })}
          onPress={() => actions?.openRound(technician.id, day.date)}
          className="h-12 flex-row items-center gap-2 px-2 -outline-offset-2 hover:bg-page active:bg-muted"
        >
          <Avatar name={technician.displayName} size={30} />
          <TechnicianName compact technician={technician} />
        </Touchable>
        <View className="px-2">
          {away && !hasWork ? away : <Workload loadMin={day.loadMin} capacityMin={technician.capacityMin} />}
        </View>
      </View>
      {away && hasWork && <View className="border-b border-line bg-amber-tint px-2 py-1">{away}</View>}
    </View>
  );
}
