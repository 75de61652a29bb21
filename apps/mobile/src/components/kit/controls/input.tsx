import { clsx } from 'clsx';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { inputFrame } from './input-frame';
import { colors } from '@/theme';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  disabled?: boolean;
  dark?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  invalid,
  disabled,
  dark,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View className={clsx(inputFrame({ invalid, disabled, dark, focused }), className)}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        readOnly={disabled}
        placeholderTextColor={dark ? colors.night.subtle : colors.ink.subtle}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        // iOS scrolls a focused multiline input clear of the keyboard only if it does not scroll itself.
        scrollEnabled={!props.multiline}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          'w-0 grow self-stretch rounded-input px-3 py-2.5 font-normal text-input web:outline-none web:placeholder:text-ink-subtle web:placeholder-shown:text-ink',
          dark ? 'text-white' : 'text-ink',
          props.multiline && 'min-h-24 web:[field-sizing:content]',
        )}
      />
      {trailing}
    </View>
  );
}
