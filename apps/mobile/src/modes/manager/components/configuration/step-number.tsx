import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/kit';

export function StepNumber({ number, highlighted }: { number: number; highlighted: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        'min-h-7 min-w-7 items-center justify-center rounded-full',
        highlighted ? 'bg-primary' : 'bg-muted',
      )}
    >
      <Text tabular variant="caption" className={clsx('font-bold', highlighted && 'text-white')}>
        {number}
      </Text>
    </View>
  );
}
