import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type Tone } from '@/theme';
import { MaterialIcons } from '@/theme/font-files';

/** To add one, use its Material name, then run `npm run fonts`. */
export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
}

export function Icon({
  name,
  size = 20,
  color = colors.ink.subtle,
}: IconProps & { color?: string }): ReactNode {
  return <MaterialIcons aria-hidden name={name} size={size} color={color} />;
}

export function IconDisc({ name, size = 36, tone = 'info' }: IconProps & { tone?: Tone }): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[tone].tint }}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={colors[tone].DEFAULT} />
    </View>
  );
}
