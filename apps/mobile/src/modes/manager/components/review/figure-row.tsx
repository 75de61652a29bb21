import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/kit';
import type { Tone } from '@/theme';

interface FigureRowProps {
  label: string;
  /** How the value comes about. */
  detail?: string | null;
  value: string;
  tone?: Tone;
  total?: boolean;
}

export function FigureRow({ label, detail, value, tone, total }: FigureRowProps): ReactNode {
  return (
    <View
      role="group"
      aria-label={label}
      className={clsx('flex-row flex-wrap justify-end gap-x-3', total && 'border-t border-line pt-2.5')}
    >
      <View className="shrink grow basis-28">
        <Text variant={total ? 'strong' : 'body'}>{label}</Text>
        {detail ? (
          <Text variant="caption" tabular className="text-ink-subtle">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text variant={total ? 'heading' : 'strong'} tone={tone} tabular>
        {value}
      </Text>
    </View>
  );
}
