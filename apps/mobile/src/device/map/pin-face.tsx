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
}: Omit<MapPin, 'id' | 'position' | 'label'>): ReactNode {
  return (
    <View className="p-1">
      <View
        className="h-[30px] w-[30px] items-center justify-center rounded-full border-2 border-white shadow-floating"
        style={{ backgroundColor: colors[tone].DEFAULT }}
      >
        {number === undefined ? (
          <Icon name={icon} size={16} color={colors.white} />
        ) : (
          <Text allowFontScaling={false} className="font-bold text-[13px] leading-[16px] text-white">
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
