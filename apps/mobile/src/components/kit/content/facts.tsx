import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { Value } from './value';
import { useIsNarrow } from '@/hooks';

export function Facts({ children }: { children: ReactNode }): ReactNode {
  return <View className="-mx-2 flex-row flex-wrap gap-y-3.5">{children}</View>;
}

export function Fact({ label, value, wide }: { label: string; value: ReactNode; wide?: boolean }): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View className={clsx('gap-0.5 px-2', wide || isNarrow ? 'w-full' : 'w-1/2')}>
      <Text variant="caption" className="text-ink-subtle">
        {label}
      </Text>
      <Value className="font-medium text-ink">{value}</Value>
    </View>
  );
}
