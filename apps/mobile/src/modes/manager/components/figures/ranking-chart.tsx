import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { getAxisTextProps, useChartScale, type ChartProps } from './use-chart-scale';
import { Text, Touchable } from '@/components/kit';
import { useTextScale } from '@/device/use-text-scale';
import { useIsNarrow } from '@/hooks';
import { colors } from '@/theme';

const BAR = { height: 10, rx: 5 };

function along(share: number): string {
  return `${100 * share}%`;
}

function anchorAt(share: number): 'start' | 'middle' | 'end' {
  if (share === 0) return 'start';
  return share === 1 ? 'end' : 'middle';
}

/** Horizontal bars over one axis, each with its name and value in full. */
export function RankingChart(props: ChartProps & { onPress(key: string): void }): ReactNode {
  const { title, bars, color, onPress } = props;
  const { marks, shareOf } = useChartScale(props);
  const textScale = useTextScale();
  const visibleMarks = useIsNarrow() ? [marks[0], marks[marks.length - 1]] : marks;
  return (
    <View role="group" aria-label={title}>
      {bars.map(({ key, label, value, text }) => (
        <Touchable
          key={key}
          onPress={() => onPress(key)}
          className="-mx-2 gap-1.5 rounded-input p-2 hover:bg-page active:bg-muted"
        >
          <View className="flex-row flex-wrap justify-end gap-x-3">
            <Text variant="label" className="shrink grow font-medium">
              {label}
            </Text>
            <Text variant="label" tabular className="text-ink">
              {text}
            </Text>
          </View>
          <Svg aria-hidden width="100%" height={BAR.height}>
            <Rect {...BAR} width="100%" fill={colors.muted} />
            <Rect {...BAR} width={along(shareOf(value ?? 0))} fill={color} />
          </Svg>
        </Touchable>
      ))}
      <Svg aria-hidden width="100%" height={12 + 16 * textScale}>
        <Line x1={0} x2="100%" y1={4} y2={4} stroke={colors.line.strong} />
        {visibleMarks.map(({ share, text }) => (
          <G key={share}>
            <Line x1={along(share)} x2={along(share)} y1={4} y2={9} stroke={colors.line.strong} />
            <SvgText
              {...getAxisTextProps(textScale)}
              x={along(share)}
              y={12 + 11 * textScale}
              textAnchor={anchorAt(share)}
            >
              {text}
            </SvgText>
          </G>
        ))}
      </Svg>
    </View>
  );
}
