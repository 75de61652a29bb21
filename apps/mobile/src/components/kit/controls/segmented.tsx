import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../content/text';
import type { Option } from './option';
import { Touchable } from './touchable';

interface SegmentedProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  disabled?: boolean;
  className?: string;
}

export function Segmented<const Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  className,
}: SegmentedProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx(
        'max-w-full flex-row flex-wrap rounded-card bg-line/70',
        disabled && 'opacity-60',
        className,
      )}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className="min-h-[44px] max-w-full grow rounded-card p-[3px] active:opacity-70"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-input border px-3',
                chosen ? 'border-line-strong bg-card' : 'border-transparent',
              )}
            >
              <Text variant="label" className={chosen ? 'text-primary-pressed' : 'text-ink-soft'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
