import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';
import { colors, type Tone } from '@/theme';

/** A slim notice across the whole screen, such as the one for being offline. */
export function Strip({
  icon,
  message,
  tone = 'amber',
}: {
  icon: IconName;
  message: string;
  tone?: Tone;
}): ReactNode {
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-[8px] px-[16px] py-[8px]"
      style={{ backgroundColor: colors[tone].tint }}
    >
      <Icon name={icon} size={16} color={colors[tone].DEFAULT} />
      <Text
        variant="label"
        tone={tone}
        maxFontSizeMultiplier={1.5}
        className="shrink web:text-[length:min(0.875rem,5.5vw)] web:leading-[1.43]"
      >
        {message}
      </Text>
    </View>
  );
}
