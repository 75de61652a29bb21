import type { BoardTechnician } from '@roundbook/contract';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { layOutBlocks } from '../day/day-layout';
import type { PlaceMinutes, Timeline } from '../day/day-sizes';
import { TimeOff } from '../day/time-off';
import { DropPreview } from '../drag/drop-preview';
import { StopBlock, type TimeDetail } from '../stop-block';
import { RowHeader } from './row-header';
import { teamSizes } from './team-sizes';
import { Sticky } from '@/device/scroll-plane';
import { useIdentity } from '@/stores/session';

const MARGIN = 4;
const MIN_MINUTES_FOR_RANGE = 85;
const MIN_MINUTES_FOR_START = 55;

function getTimeDetail(blockMinutes: number): TimeDetail {
  if (blockMinutes >= MIN_MINUTES_FOR_RANGE) return 'range';
  return blockMinutes >= MIN_MINUTES_FOR_START ? 'start' : 'none';
}

export const TeamRow = memo(function TeamRow({
  technician,
  nameWidth,
  textScale,
  lastMinute,
  now,
}: Timeline & { technician: BoardTechnician; nameWidth: number }): ReactNode {
  const { timeZone } = useIdentity().company;
  const { rowHeight, minuteWidth } = teamSizes(textScale);
  const [day] = technician.days;
  const place: PlaceMinutes = (start, end) => ({
    left: start * minuteWidth,
    width: (end - start) * minuteWidth,
  });

  return (
    <View className="flex-1 flex-row">
      <Sticky edge="left">
        <RowHeader technician={technician} day={day} width={nameWidth} height={rowHeight} />
      </Sticky>
      <View className="flex-1 border-b border-line">
        <TimeOff technician={technician} lastMinute={lastMinute} place={place} />
        {now !== undefined && (
          <View
            className="absolute -bottom-px top-0 w-0.5 bg-danger-edge"
            style={{ left: now * minuteWidth - 1 }}
          />
        )}
        {layOutBlocks(day.stops, day.date, timeZone, lastMinute).map(
          ({ stop, start, end, track, tracks }) => {
            const height = (rowHeight - 2 * MARGIN) / tracks;
            return (
              <View
                key={stop.id}
                className="absolute pr-px"
                style={[place(start, end), { top: MARGIN + track * height }]}
              >
                <StopBlock
                  stop={stop}
                  slot={{ technician, day, minute: start }}
                  height={height - 1}
                  lines={tracks > 1 ? 1 : 2}
                  timeDetail={getTimeDetail(end - start)}
                />
              </View>
            );
          },
        )}
        <DropPreview day={day} place={place} />
      </View>
    </View>
  );
});
