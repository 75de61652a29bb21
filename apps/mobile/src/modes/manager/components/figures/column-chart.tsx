import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { getAxisTextProps, useChartScale, type Bar, type ChartProps } from './use-chart-scale';
import { useTextScale } from '@/device/use-text-scale';
import { colors, fonts } from '@/theme';

const PLOT_HEIGHT = 176;
const MAX_BAR_WIDTH = 56;
/** The space that labels take at the default text size. */
const LABEL_SPACE = { top: 20, bottom: 36, left: 50, column: 30 };

/** A column's name under the axis, on two short lines. */
export type Column = Bar & { tick: [string, string] };

/** Where the columns would be too narrow for their values, they scroll beside a fixed axis. */
export function ColumnChart(props: ChartProps<Column>): ReactNode {
  const { title, bars, color } = props;
  const { marks, shareOf, brief } = useChartScale(props);
  const scroller = useRef<ScrollView>(null);
  const [room, setRoom] = useState(0);
  const textScale = useTextScale();
  const axisText = getAxisTextProps(textScale);
  const axisWidth = LABEL_SPACE.left * textScale;
  const baselineY = LABEL_SPACE.top * textScale + PLOT_HEIGHT;
  const height = baselineY + LABEL_SPACE.bottom * textScale;
  const slot = Math.max(LABEL_SPACE.column * textScale, Math.floor(room) / bars.length);
  const width = slot * bars.length;
  const barWidth = Math.min(slot * 0.66, MAX_BAR_WIDTH);
  const yOf = (share: number): number => baselineY - share * PLOT_HEIGHT;
  const showLatest = (): void =>
    scroller.current?.scrollTo({
      x: Math.max(0, (bars.findLastIndex(({ value }) => value) + 1) * slot - room),
      animated: false,
    });

  return (
    <View className="flex-row">
      <Svg aria-hidden width={axisWidth} height={height}>
        {marks.map(({ share, text }) => (
          <Text key={share} {...axisText} x={axisWidth - 6} y={yOf(share) + 4 * textScale} textAnchor="end">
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
            <Svg width={width} height={height}>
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
                  <G key={key} {...axisText} textAnchor="middle">
                    <Rect
                      x={middle - barWidth / 2}
                      y={top}
                      width={barWidth}
                      height={baselineY - top}
                      rx={3}
                      fill={color}
                    />
                    {value !== null && (
                      <Text
                        x={middle}
                        y={top - 5}
                        fontSize={10 * textScale}
                        fontFamily={fonts.semibold}
                        fill={colors.ink.body}
                      >
                        {brief(value)}
                      </Text>
                    )}
                    <Text x={middle} y={baselineY + 16 * textScale} fill={colors.ink.body}>
                      {tick[0]}
                    </Text>
                    <Text x={middle} y={baselineY + 30 * textScale} fontSize={10 * textScale}>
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
