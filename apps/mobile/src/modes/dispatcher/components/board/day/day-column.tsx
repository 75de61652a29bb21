import type { BoardTechnician } from '@roundbook/contract';
import { Fragment, memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { DropPreview } from '../drag/drop-preview';
import { StopBlock } from '../stop-block';
import { ColumnHeader } from './column-header';
import { layOutBlocks } from './day-layout';
import { daySizes, type PlaceMinutes, type Timeline } from './day-sizes';
import { TimeOff } from './time-off';
import { Icon, Text } from '@/components/kit';
import { Sticky } from '@/device/scroll-plane';
import { useFormat } from '@/hooks';
import { useIdentity } from '@/stores/session';

const SHORTEST_LABELLED_DRIVE_MIN = 11;
const BLOCK_PADDING = 3;

function Drive({
  minutes,
  shown,
  until,
  minuteHeight,
}: Record<'minutes' | 'shown' | 'until' | 'minuteHeight', number>): ReactNode {
  const format = useFormat();
  return (
    <View
      aria-hidden
      className="absolute left-1 flex-row items-center gap-1 border-l-[3px] border-line-strong pl-1.5"
      style={{ top: (until - shown) * minuteHeight, height: shown * minuteHeight - 1 }}
    >
      {shown >= SHORTEST_LABELLED_DRIVE_MIN && (
        <>
          <Icon name="directions-car" size={11} />
          <Text variant="caption" className="text-2xs">
            {format.duration(minutes)}
          </Text>
        </>
      )}
    </View>
  );
}

export const DayColumn = memo(function DayColumn({
  technician,
  textScale,
  lastMinute,
  now,
}: Timeline & { technician: BoardTechnician }): ReactNode {
  const { timeZone } = useIdentity().company;
  const { headerHeight, minuteHeight, lineHeight } = daySizes(textScale);
  const [day] = technician.days;
  const place: PlaceMinutes = (start, end) => ({
    top: start * minuteHeight,
    height: (end - start) * minuteHeight,
  });
  const blocks = layOutBlocks(day.stops, day.date, timeZone, lastMinute);
  // Solid behind the blocks and faint over them, where it would strike out their text.
  const nowLine = (opacity: number): ReactNode =>
    now !== undefined && (
      <View
        className="pointer-events-none absolute -right-px left-0 h-0.5 bg-danger-edge"
        style={{ top: now * minuteHeight - 1, opacity }}
      />
    );

  return (
    <View className="flex-1 border-r border-line">
      <Sticky edge="top">
        <ColumnHeader technician={technician} day={day} height={headerHeight} />
      </Sticky>
      <View className="absolute inset-x-0 bottom-0" style={{ top: headerHeight }}>
        <TimeOff technician={technician} lastMinute={lastMinute} place={place} />
        {nowLine(1)}
        {blocks.map(({ stop, start, end, track, tracks }, index) => {
          const height = (end - start) * minuteHeight - 1;
          const drive = Math.min(stop.travelMinEst, start - (blocks[index - 1]?.end ?? 0));
          return (
            <Fragment key={stop.id}>
              {drive > 1 && (
                <Drive minutes={stop.travelMinEst} shown={drive} until={start} minuteHeight={minuteHeight} />
              )}
              <View
                className="absolute px-1"
                style={{
                  top: start * minuteHeight,
                  left: `${(100 * track) / tracks}%`,
                  width: `${100 / tracks}%`,
                }}
              >
                <StopBlock
                  stop={stop}
                  slot={{ technician, day, minute: start }}
                  height={height}
                  lines={Math.floor((height - BLOCK_PADDING) / lineHeight)}
                />
              </View>
            </Fragment>
          );
        })}
        {nowLine(0.25)}
        <DropPreview day={day} place={place} />
      </View>
    </View>
  );
});
