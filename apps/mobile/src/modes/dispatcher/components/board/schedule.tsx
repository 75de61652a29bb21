import type { BoardTechnician } from '@roundbook/contract';
import type { LocalDate } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { HighlightContext } from './board-context';
import { DayGrid } from './day/day-grid';
import { TeamGrid } from './team/team-grid';
import { WeekGrid } from './week/week-grid';
import { Text } from '@/components/kit';

const CAPTION_HEIGHT = 16;

interface ScheduleProps {
  technicians: readonly BoardTechnician[];
  dates: readonly LocalDate[];
  /** Stops to pick out from the others. */
  highlighted?: ReadonlySet<string>;
  /** Draws one day as slim rows. */
  compact?: boolean;
}

/** One day with technicians as columns, or several with technicians as rows. It fills its parent. */
export function Schedule({ technicians, dates, highlighted, compact }: ScheduleProps): ReactNode {
  const [size, setSize] = useState<LayoutRectangle>();
  const [textScale, setTextScale] = useState<number>();
  const viewport = size && textScale ? { width: size.width, height: size.height, textScale } : undefined;
  const OneDay = compact ? TeamGrid : DayGrid;
  return (
    // A screen under another measures nothing, and keeps the size that it had.
    <View
      className="flex-1 bg-card"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <Text
        aria-hidden
        variant="caption"
        className="absolute"
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && setTextScale(layout.height / CAPTION_HEIGHT)
        }
      >
        {'\u00a0'}
      </Text>
      <HighlightContext value={highlighted}>
        {viewport && dates.length === 1 && (
          <OneDay technicians={technicians} date={dates[0]} viewport={viewport} />
        )}
        {viewport && dates.length > 1 && (
          <WeekGrid technicians={technicians} dates={dates} viewport={viewport} />
        )}
      </HighlightContext>
    </View>
  );
}
