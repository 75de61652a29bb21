import { sumBy } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { colors, type Tone } from '@/theme';

const TONES: Tone[] = ['info', 'violet', 'cyan', 'orange', 'success', 'warning', 'neutral'];

function initialsOf(name: string): string {
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return [first, others.at(-1)].join('').toUpperCase();
}

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  const tone = TONES[sumBy([...name], (letter) => letter.charCodeAt(0)) % TONES.length];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[tone].DEFAULT }}
    >
      <Text
        allowFontScaling={false}
        className="font-semibold text-white"
        style={{ fontSize: size * 0.38, lineHeight: size }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
