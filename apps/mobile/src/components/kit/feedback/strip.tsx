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
      className="flex-row items-center justify-center gap-2 px-4 py-2"
      style={{ backgroundColor: colors[tone].tint }}
    >
      <Icon name={icon} size={16} color={colors[tone].DEFAULT} />
      <Text variant="label" tone={tone} className="shrink">
        {message}
      </Text>
    </View>
  );
}
