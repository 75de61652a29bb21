import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../content/icon';
import { inputFrame } from './input-frame';
import type { SelectProps } from './select';

const NOTHING_CHOSEN = -1;

export function Select<Value>({
  label,
  options,
  value,
  onChange,
  placeholder,
  invalid,
  disabled,
}: SelectProps<Value>): ReactNode {
  const { t } = useTranslation();
  const chosen = options.findIndex((option) => option.value === value);
  return (
    <View className="max-w-full justify-center">
      <select
        aria-label={label}
        aria-invalid={invalid}
        disabled={disabled}
        value={chosen}
        onChange={(event) => onChange(options[Number(event.target.value)].value)}
        className={clsx(
          inputFrame({ invalid, disabled }),
          'w-full cursor-pointer appearance-none truncate pl-3 pr-10 font-normal text-input',
          chosen === NOTHING_CHOSEN ? 'text-ink-subtle' : 'text-ink',
        )}
      >
        <option value={NOTHING_CHOSEN} disabled hidden>
          {placeholder ?? t('form.choose')}
        </option>
        {options.map((option, index) => (
          <option key={index} value={index} className="text-ink">
            {option.label}
          </option>
        ))}
      </select>
      <View className="pointer-events-none absolute right-3">
        <Icon name="expand-more" size={22} />
      </View>
    </View>
  );
}
