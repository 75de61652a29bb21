import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { clockTime, hoursUntil } from './day-layout';
import type { Timeline } from './day-sizes';
import { Text } from '@/components/kit';

interface TimeMarksProps extends Pick<Timeline, 'lastMinute' | 'now'> {
  /** An hour this many minutes from now gives way to it. */
  roomForNow: number;
  styleAt(minute: number): ViewStyle;
}

export function TimeMarks({ lastMinute, now, roomForNow, styleAt }: TimeMarksProps): ReactNode {
  const hours = hoursUntil(lastMinute);
  const marks =
    now === undefined ? hours : [...hours.filter((hour) => Math.abs(hour - now) > roomForNow), now];
  return marks.map((minute) => (
    <View key={minute} className="absolute items-center" style={styleAt(minute)}>
      <View className={clsx('rounded-full px-1.5', minute === now && 'bg-danger')}>
        <Text
          variant="caption"
          tabular
          className={minute === now ? 'font-semibold text-white' : 'text-ink-subtle'}
        >
          {clockTime(minute)}
        </Text>
      </View>
    </View>
  ));
}
