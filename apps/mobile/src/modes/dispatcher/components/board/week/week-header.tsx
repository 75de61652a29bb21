import type { LocalDate } from '@roundbook/domain';
import clsx from 'clsx';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionsContext } from '../board-context';
import { Text, Touchable } from '@/components/kit';
import { Sticky } from '@/device/scroll-plane';
import { useFormat } from '@/hooks';

interface WeekHeaderProps {
  dates: readonly LocalDate[];
  today: LocalDate;
  nameWidth: number;
  height: number;
}

export function WeekHeader({ dates, today, nameWidth, height }: WeekHeaderProps): ReactNode {
  const format = useFormat();
  const actions = use(ActionsContext);
  return (
    <Sticky edge="top">
      <View className="flex-row bg-card" style={{ height }}>
        <Sticky edge="left">
          <View className="border-b border-r border-line bg-card" style={{ width: nameWidth, height }} />
        </Sticky>
        {dates.map((date) => (
          <Touchable
            key={date}
            disabled={!actions}
            onPress={() => actions?.openDay(date)}
            className="flex-1 items-center justify-center border-b border-r border-line -outline-offset-2 hover:bg-page active:bg-muted"
          >
            <View className={clsx('rounded-full px-2 py-0.5', date === today && 'bg-primary')}>
              <Text variant="label" numberOfLines={1} className={date === today ? 'text-white' : undefined}>
                {format.date(date, 'day')}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Sticky>
  );
}
