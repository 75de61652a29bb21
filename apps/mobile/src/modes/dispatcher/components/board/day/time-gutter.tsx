import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { hoursUntil } from './day-layout';
import { daySizes, type Timeline } from './day-sizes';
import { TimeMarks } from './time-marks';
import { Sticky } from '@/device/scroll-plane';

const ROOM_FOR_NOW_MIN = 13;

export const TimeGutter = memo(function TimeGutter({ textScale, lastMinute, now }: Timeline): ReactNode {
  const { gutterWidth, headerHeight, minuteHeight, lineHeight } = daySizes(textScale);
  const topOf = (minute: number): number => headerHeight + minute * minuteHeight;
  return (
    <>
      {hoursUntil(lastMinute).map((minute) => (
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
          <TimeMarks
            lastMinute={lastMinute}
            now={now}
            roomForNow={ROOM_FOR_NOW_MIN}
            styleAt={(minute) => ({ top: topOf(minute) - lineHeight / 2, width: gutterWidth })}
          />
        </View>
      </Sticky>
    </>
  );
});
