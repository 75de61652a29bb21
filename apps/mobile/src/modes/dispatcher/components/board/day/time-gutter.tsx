import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { clockTime } from './day-layout';
import { daySizes, type Timeline } from './day-sizes';
import { Text } from '@/components/kit';
import { Sticky } from '@/device/scroll-plane';

const ROOM_FOR_NOW_MIN = 13;

export const TimeGutter = memo(function TimeGutter({ textScale, lastMinute, now }: Timeline): ReactNode {
  const { gutterWidth, headerHeight, minuteHeight, lineHeight } = daySizes(textScale);
  const topOf = (minute: number): number => headerHeight + minute * minuteHeight;
  const hours = Array.from({ length: lastMinute / 60 - 1 }, (_, hour) => (hour + 1) * 60);
  return (
    <>
      {hours.map((minute) => (
        <View key={minute} className="absolute inset-x-0 h-px bg-line/70" style={{ top: topOf(minute) }} />
      ))}
      <Sticky edge="left">
        <View
          aria-hidden
          className="border-r border-line bg-card"
          style={{ width: gutterWidth, height: topOf(lastMinute) }}
        >
          <Sticky edge="top">
            <View className="border-b border-line bg-card" style={{ height: headerHeight }} />
          </Sticky>
          {hours
            .filter((minute) => now === undefined || Math.abs(minute - now) > ROOM_FOR_NOW_MIN)
            .map((minute) => (
              <Text
                key={minute}
                variant="caption"
                tabular
                className="absolute right-2 text-ink-subtle"
                style={{ top: topOf(minute) - lineHeight / 2 }}
              >
                {clockTime(minute)}
              </Text>
            ))}
          {now !== undefined && (
            <View
              className="absolute right-0.5 rounded-full bg-danger px-1.5"
              style={{ top: topOf(now) - lineHeight / 2 }}
            >
              <Text variant="caption" tabular className="font-semibold text-white">
                {clockTime(now)}
              </Text>
            </View>
          )}
        </View>
      </Sticky>
    </>
  );
});
