import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';
import { IconButton } from './button';
import { inputFrame } from './input-frame';
import { Touchable } from './touchable';

interface PickerButtonProps {
  label: string;
  /** What is chosen, in words. */
  text: string | null | undefined;
  icon: IconName;
  onPress(): void;
  onClear?(): void;
  placeholder?: string;
  invalid?: boolean;
  disabled?: boolean;
}

/** Looks like an input, and opens something to choose from. */
export function PickerButton({
  label,
  text,
  icon,
  onPress,
  onClear,
  placeholder,
  invalid,
  disabled,
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const canClear = onClear && Boolean(text) && !disabled;
  return (
    <View className={clsx(inputFrame({ invalid, disabled }), 'max-w-full')}>
      <Touchable
        aria-label={text ? `${label}, ${text}` : label}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={() => onPress()}
        className="shrink grow flex-row items-center gap-2 self-stretch rounded-input px-3 py-2 active:opacity-70"
      >
        <Text
          numberOfLines={2}
          className={clsx('min-w-0 shrink grow text-input', text ? 'text-ink' : 'text-ink-subtle')}
        >
          {text || (placeholder ?? t('form.choose'))}
        </Text>
        {!canClear && <Icon name={icon} />}
      </Touchable>
      {canClear && <IconButton icon="close" label={t('form.remove', { name: text })} onPress={onClear} />}
    </View>
  );
}
