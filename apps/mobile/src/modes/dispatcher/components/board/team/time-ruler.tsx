import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { hoursUntil } from '../day/day-layout';
import type { Timeline } from '../day/day-sizes';
import { TimeMarks } from '../day/time-marks';
import { teamSizes } from './team-sizes';
import { Sticky } from '@/device/scroll-plane';

const MARK_WIDTH_MIN = 38;

export const TimeRuler = memo(function TimeRuler({
  nameWidth,
  textScale,
  lastMinute,
  now,
}: Timeline & { nameWidth: number }): ReactNode {
  const { rulerHeight: height, minuteWidth } = teamSizes(textScale);
  const leftOf = (minute: number): number => nameWidth + minute * minuteWidth;
  return (
    <>
      {hoursUntil(lastMinute).map((minute) => (
        <View key={minute} className="absolute inset-y-0 w-px bg-line/70" style={{ left: leftOf(minute) }} />
      ))}
      <Sticky edge="top">
        <View aria-hidden className="flex-row border-b border-line bg-card" style={{ height }}>
          <Sticky edge="left">
            <View className="border-b border-r border-line bg-card" style={{ width: nameWidth, height }} />
          </Sticky>
          <TimeMarks
            lastMinute={lastMinute}
            now={now}
            roomForNow={MARK_WIDTH_MIN}
            styleAt={(minute) => ({
              top: height / 5,
              left: leftOf(minute - MARK_WIDTH_MIN / 2),
              width: MARK_WIDTH_MIN * minuteWidth,
            })}
          />
        </View>
      </Sticky>
    </>
  );
});
