import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import type { SelectProps } from './select';
import { Touchable } from './touchable';
import { useIsNarrow } from '@/hooks';
import { colors } from '@/theme';

/** One of a few options, two to a row and large enough for gloves. None need be chosen at first. */
export function RadioTiles<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SelectProps<Value>): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-[52px] min-w-28 grow flex-row items-center gap-2 rounded-input border px-3 py-1 active:opacity-70',
              isNarrow ? 'basis-full' : 'basis-2/5',
              chosen
                ? 'border-primary bg-primary-tint'
                : ['border-line-strong', disabled ? 'bg-muted' : 'bg-card'],
            )}
          >
            <Icon
              name={chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
              color={chosen ? colors.primary.pressed : colors.ink.subtle}
            />
            <Text
              variant="strong"
              className={clsx('shrink', chosen ? 'text-primary-pressed' : 'text-ink-body')}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
