import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from './text';
import { colors } from '@/theme';
import { BRAND_MARK } from '@/theme/brand-mark';

const { size: box, route, routeWidth, stops, stopRadius } = BRAND_MARK;

/** The mark and the name, for a dark ground. */
export function Brand({ size = 40 }: { size?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="rounded-input bg-night-raised">
        <Svg width={size} height={size} viewBox={`0 0 ${box} ${box}`}>
          <Path
            d={route}
            fill="none"
            stroke={colors.primary.edge}
            strokeWidth={routeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {stops.map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={stopRadius} fill={colors.white} />
          ))}
        </Svg>
      </View>
      <Text className="font-bold text-sm uppercase tracking-widest text-night-brand">{t('appName')}</Text>
    </View>
  );
}
