import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { colors, fonts, STATUS_TONES } from '@/theme';

const STREETS =
  'M0 70H560M0 170H560M0 270H560M70 0V340M210 0V340M350 0V340M490 0V340M140 70V270M420 0V170M210 220H560M0 120H210M280 170V340';
const RIVER = 'M-20 20C120 60 200 -10 262 90S380 330 580 315';
const DRIVEN = 'M70 270V190q0-20 20-20H190q20 0 20-20V70H330q20 0 20 20V170';
const AHEAD = 'M350 170V250q0 20 20 20H490V70';
const STOPS = [
  { x: 70, y: 270, status: 'done' },
  { x: 210, y: 70, status: 'done' },
  { x: 350, y: 170, status: 'working' },
  { x: 490, y: 270, status: 'assigned' },
  { x: 490, y: 70, status: 'assigned' },
] as const;

/** A round under way, on a town's streets. */
export function RoundPicture(): ReactNode {
  return (
    <View
      aria-hidden
      className="aspect-[560/340] w-full overflow-hidden rounded-panel border border-night-line bg-night"
    >
      <Svg width="100%" height="100%" viewBox="0 0 560 340" fill="none">
        <Path d={RIVER} stroke={colors.primary.edge} strokeOpacity={0.1} strokeWidth={26} />
        <Path d={STREETS} stroke={colors.night.raised} strokeWidth={7} />
        <Path d={DRIVEN} stroke={colors.primary.edge} strokeWidth={5} />
        <Path
          d={AHEAD}
          stroke={colors.night.brand}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 10"
        />
        {STOPS.map(({ x, y, status }, index) => (
          <G key={index}>
            {status === 'working' && (
              <Circle cx={x} cy={y} r={32} fill={colors[STATUS_TONES[status]].edge} fillOpacity={0.2} />
            )}
            <Circle
              cx={x}
              cy={y}
              r={17}
              fill={colors[STATUS_TONES[status]].DEFAULT}
              stroke={colors.white}
              strokeWidth={3}
            />
            <Text
              x={x}
              y={y + 5}
              textAnchor="middle"
              fontFamily={fonts.bold}
              fontSize={15}
              fill={colors.white}
            >
              {index + 1}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}
