import { localDate, timeOfDay } from '@roundbook/contract';
import { LIMITS } from '@roundbook/domain';
import { clsx } from 'clsx';
import { useState, type ChangeEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { inputFrame } from '../controls/input-frame';
import type { ClockInputProps } from './clock-input';

const DATE_BOUNDS = { min: `${LIMITS.earliestYear}-01-01`, max: `${LIMITS.latestYear}-12-31` };

export function ClockInput({
  mode,
  label,
  value,
  onChange,
  invalid,
  disabled,
  children,
}: ClockInputProps): ReactNode {
  // Typing a year passes through 0002, 0020 and 0202, which must stay on screen without counting as dates.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function change({ target }: ChangeEvent<HTMLInputElement>): void {
    const whole = (mode === 'date' ? localDate : timeOfDay).safeParse(target.value).data ?? null;
    setUnfinished(whole ? null : target.value);
    onChange(whole);
  }

  const input = {
    type: mode,
    'aria-label': label,
    'aria-invalid': invalid,
    disabled,
    value: unfinished ?? value ?? '',
    onChange: change,
    onBlur: () => setUnfinished(null),
    ...(mode === 'date' && DATE_BOUNDS),
  };

  if (!children)
    return (
      <input
        {...input}
        className={clsx(
          inputFrame({ invalid, disabled }),
          'w-full min-w-0 px-3 font-normal text-input',
          value ? 'text-ink' : 'text-ink-subtle',
        )}
      />
    );
  return (
    <View className="shrink grow rounded-input outline-2 outline-primary-edge hover:bg-muted has-[:focus-visible]:outline">
      {children}
      <input
        {...input}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        className="absolute inset-0 h-full w-full cursor-pointer opacity-0"
      />
    </View>
  );
}
