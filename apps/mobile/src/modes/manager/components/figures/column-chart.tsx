import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { AXIS_TEXT, useChartScale, type Bar, type ChartProps } from './use-chart-scale';
import { colors, fonts } from '@/theme';

const CHART = { height: 232, floor: 196, plot: 176, axis: 50, narrowestSlot: 30, widestBar: 56 };

/** A column's name under the axis, on two short lines. */
export type Column = Bar & { tick: [string, string] };

/** Where the columns would be too narrow for their values, they scroll beside a fixed axis. */
export function ColumnChart(props: ChartProps<Column>): ReactNode {
  const { title, bars, color } = props;
  const { marks, shareOf, brief } = useChartScale(props);
  const scroller = useRef<ScrollView>(null);
  const [room, setRoom] = useState(0);
  const slot = Math.max(CHART.narrowestSlot, Math.floor(room) / bars.length);
  const width = slot * bars.length;
  const barWidth = Math.min(slot * 0.66, CHART.widestBar);
  const yOf = (share: number): number => CHART.floor - share * CHART.plot;
  const showLatest = (): void =>
    scroller.current?.scrollTo({
      x: Math.max(0, (bars.findLastIndex(({ value }) => value) + 1) * slot - room),
      animated: false,
    });

  return (
    <View className="flex-row">
      <Svg aria-hidden width={CHART.axis} height={CHART.height}>
        {marks.map(({ share, text }) => (
          <Text key={share} {...AXIS_TEXT} x={CHART.axis - 6} y={yOf(share) + 4} textAnchor="end">
            {text}
          </Text>
        ))}
      </Svg>
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={0}
        className="flex-1"
        onLayout={(event) => setRoom(event.nativeEvent.layout.width)}
        onContentSizeChange={showLatest}
      >
        {room > 0 && (
          <View
            role="img"
            accessible
            aria-label={[title, ...bars.map(({ label, text }) => `${label}, ${text}`)].join('. ')}
          >
            <Svg width={width} height={CHART.height}>
              {marks.map(({ share }) => (
                <Line
                  key={share}
                  x1={0}
                  x2={width}
                  y1={yOf(share)}
                  y2={yOf(share)}
                  stroke={share === 0 ? colors.line.strong : colors.muted}
                />
              ))}
              {bars.map(({ key, value, tick }, index) => {
                const middle = (index + 0.5) * slot;
                const top = yOf(shareOf(value ?? 0));
                return (
                  <G key={key} {...AXIS_TEXT} textAnchor="middle">
                    <Rect
                      x={middle - barWidth / 2}
                      y={top}
                      width={barWidth}
                      height={CHART.floor - top}
                      rx={3}
                      fill={color}
                    />
                    {value !== null && (
                      <Text
                        x={middle}
                        y={top - 5}
                        fontSize={10}
                        fontFamily={fonts.semibold}
                        fill={colors.ink.body}
                      >
                        {brief(value)}
                      </Text>
                    )}
                    <Text x={middle} y={CHART.floor + 16} fill={colors.ink.body}>
                      {tick[0]}
                    </Text>
                    <Text x={middle} y={CHART.floor + 30} fontSize={10}>
                      {tick[1]}
                    </Text>
                  </G>
                );
              })}
            </Svg>
          </View>
        )}
      </ScrollView>
    </View>
  );
}
