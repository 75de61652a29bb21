import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapPin } from './types';
import { Icon, Text } from '@/components/kit';
import { colors } from '@/theme';

export function PinFace({
  tone,
  number,
  icon = 'place',
  flagged,
  minor,
}: Omit<MapPin, 'id' | 'position' | 'label'>): ReactNode {
  const size = minor ? 20 : 30;
  return (
    <View className="p-1">
      <View
        className="items-center justify-center rounded-full border-2 border-white shadow-card"
        style={{ width: size, height: size, backgroundColor: colors[tone].DEFAULT }}
      >
        {number === undefined ? (
          <Icon name={icon} size={size * 0.55} color={colors.white} />
        ) : (
          <Text
            allowFontScaling={false}
            className="font-bold text-white"
            style={{ fontSize: size * 0.47, lineHeight: size * 0.6 }}
          >
            {number}
          </Text>
        )}
      </View>
      {flagged && (
        <View className="absolute right-0 top-0 h-[16px] w-[16px] items-center justify-center rounded-full border border-white bg-danger">
          <Icon name="priority-high" size={10} color={colors.white} />
        </View>
      )}
    </View>
  );
}
