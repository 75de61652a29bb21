import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';
import type { Option } from './option';
import { Touchable } from './touchable';
import { useIsNarrow } from '@/hooks';
import { colors } from '@/theme';

interface Segment<Value> extends Option<Value> {
  /** Shown in place of `label` on a phone with large text. */
  icon?: IconName;
}

interface SegmentedProps<Value> {
  label: string;
  options: readonly Segment<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  disabled?: boolean;
  /** Reduces the padding, for long labels in a control that fills its row. */
  dense?: boolean;
  className?: string;
}

export function Segmented<const Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  dense,
  className,
}: SegmentedProps<Value>): ReactNode {
  const isNarrow = useIsNarrow();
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
        const color = chosen ? colors.primary.pressed : colors.ink.soft;
        const icon = isNarrow ? option.icon : undefined;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={icon && option.label}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className="min-h-[44px] max-w-full grow rounded-card p-[3px] active:opacity-70"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-input border',
                dense ? 'px-1' : 'px-3',
                chosen ? 'border-line-strong bg-card' : 'border-transparent',
              )}
            >
              {icon ? (
                <Icon name={icon} size={26} color={color} />
              ) : (
                <Text variant="label" style={{ color }}>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
