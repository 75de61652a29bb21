import type { BoardTechnician } from '@roundbook/contract';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { TechnicianName } from '../technician-name';
import { WeekCell, type CellRoom } from './week-cell';
import { Avatar } from '@/components/kit';
import { Sticky } from '@/device/scroll-plane';

interface WeekRowProps extends CellRoom {
  technician: BoardTechnician;
  nameWidth: number;
  height: number;
}

export const WeekRow = memo(function WeekRow({
  technician,
  nameWidth,
  height,
  ...room
}: WeekRowProps): ReactNode {
  return (
    <View className="flex-1 flex-row">
      <Sticky edge="left">
        <View
          className="gap-1.5 border-b border-r border-line bg-card py-2.5 pl-2.5 pr-1"
          style={{ width: nameWidth, height }}
        >
          <Avatar name={technician.displayName} size={30} />
          <TechnicianName technician={technician} />
        </View>
      </Sticky>
      {technician.days.map((day) => (
        <WeekCell key={day.date} technician={technician} day={day} {...room} />
      ))}
    </View>
  );
});
