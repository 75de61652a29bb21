import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Text } from '../content/text';
import { IconButton } from '../controls/button';
import { Input, type InputProps } from '../controls/input';
import { Field } from './field';
import { useField, type BoundFieldProps } from './use-field';
import { useIdentity } from '@/stores/session';

type TextFieldProps<Values extends FieldValues> = BoundFieldProps<Values> &
  Omit<InputProps, 'value' | 'onChangeText' | 'ref'> & {
    /** Stores null when the field is emptied. */
    nullable?: boolean;
  };

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { form, name, hint, optional, nullable, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    frame,
    control,
  } = useField(props);
  // In a browser Enter saves. On a phone the same key only puts the keyboard away.
  const savesOnEnter = Platform.OS === 'web' && !input.multiline;
  return (
    <Field {...frame} ref={null}>
      <Input
        onSubmitEditing={savesOnEnter ? form.submit : undefined}
        onBlur={onBlur}
        {...input}
        ref={ref}
        invalid={control.invalid}
        value={String(value ?? '')}
        onChangeText={(text) => onChange(nullable && text === '' ? null : text)}
      />
    </Field>
  );
}

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? 'visibility-off' : 'visibility'}
          label={t(shown ? 'form.hidePassword' : 'form.showPassword')}
          variant={props.dark ? 'onDark' : 'plain'}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}

/** Holds what was typed ("7,5"), for the schema's `typedNumber` to read. */
export function NumberField<Values extends FieldValues>({
  unit,
  whole,
  ...props
}: TextFieldProps<Values> & { unit?: string; whole?: boolean }): ReactNode {
  return (
    <TextField<Values>
      inputMode={whole ? 'numeric' : 'decimal'}
      trailing={
        unit ? (
          <Text variant="secondary" className="pr-3">
            {unit}
          </Text>
        ) : null
      }
      {...props}
    />
  );
}

/** `per` follows the currency, as in "EUR / h". */
export function MoneyField<Values extends FieldValues>({
  per,
  ...props
}: TextFieldProps<Values> & { per?: string }): ReactNode {
  const { currency } = useIdentity().company;
  return <NumberField<Values> unit={per ? `${currency} / ${per}` : currency} {...props} />;
}
