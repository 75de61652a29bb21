import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { Touchable } from './touchable';
import { colors } from '@/theme';

interface ToggleProps<Value = boolean> {
  label: string;
  hint?: string;
  value: Value;
  onChange(value: boolean): void;
  disabled?: boolean;
}

function Caption({ label, hint }: Pick<ToggleProps, 'label' | 'hint'>): ReactNode {
  return (
    <View className="shrink grow">
      <Text className="font-medium text-ink">{label}</Text>
      {hint ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

/** The box alone, for a row that is itself the checkbox. */
export function CheckMark({ value }: { value: boolean | 'mixed' }): ReactNode {
  return (
    <View
      className={clsx(
        'h-[22px] w-[22px] items-center justify-center rounded-tag border-2',
        value ? 'border-primary bg-primary' : 'border-ink-faint bg-card',
      )}
    >
      {value && <Icon name={value === 'mixed' ? 'remove' : 'check'} size={16} color={colors.white} />}
    </View>
  );
}

export function Checkbox({
  label,
  hint,
  value,
  onChange,
  disabled,
  hideLabel,
}: ToggleProps<boolean | 'mixed'> & { hideLabel?: boolean }): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(value !== true)}
      className={clsx(
        'min-h-[44px] min-w-[44px] max-w-full flex-row items-center gap-3 rounded-input active:opacity-70',
        hideLabel && 'justify-center',
        disabled && 'opacity-40',
      )}
    >
      <CheckMark value={value} />
      {!hideLabel && <Caption label={label} hint={hint} />}
    </Touchable>
  );
}

export function Switch({ label, hint, value, onChange, disabled }: ToggleProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={clsx(
        'min-h-[44px] max-w-full flex-row items-center gap-3 rounded-input active:opacity-70',
        disabled && 'opacity-40',
      )}
    >
      <Caption label={label} hint={hint} />
      <View
        className={clsx(
          'w-[46px] rounded-full p-[3px]',
          value ? 'items-end bg-primary' : 'items-start bg-ink-faint',
        )}
      >
        <View className="h-[22px] w-[22px] rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
