import { LIMITS, type ReportValue } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnswerProps } from './answer-props';
import { Input, RadioTiles, Select, Text, Touchable } from '@/components/kit';

type ValueProps = AnswerProps<ReportValue | null>;

const GROWS_FROM_ONE_LINE = { minHeight: 44 };

export function TextAnswer({ field, value, onChange, invalid, disabled }: ValueProps): ReactNode {
  return (
    <Input
      multiline
      label={field.label}
      style={GROWS_FROM_ONE_LINE}
      maxLength={LIMITS.noteLength}
      invalid={invalid}
      disabled={disabled}
      value={String(value ?? '')}
      onChangeText={onChange}
    />
  );
}

/** The decimal keypad of an iPhone has no minus, so the sign has a button. */
export function NumberAnswer({ field, value, onChange, invalid, disabled }: ValueProps): ReactNode {
  const { t } = useTranslation('technician');
  const typed = String(value ?? '');
  return (
    <Input
      label={field.label}
      inputMode="decimal"
      maxLength={LIMITS.nameLength}
      invalid={invalid}
      disabled={disabled}
      value={typed}
      onChangeText={onChange}
      trailing={
        !disabled && (
          <Touchable
            aria-label={t('form.changeSign')}
            onPress={() => onChange(typed.startsWith('-') ? typed.slice(1) : `-${typed}`)}
            className="min-w-[52px] items-center justify-center self-stretch rounded-r-input border-l border-line active:bg-muted"
          >
            <Text variant="label" className="text-ink-soft">
              +/−
            </Text>
          </Touchable>
        )
      }
    />
  );
}

export function ChoiceAnswer({ field, value, onChange, invalid, disabled }: ValueProps): ReactNode {
  const { t } = useTranslation('technician');
  const choices = field.options.map((option) => ({ value: option, label: option }));
  const canClear = !field.required && value !== null;
  return (
    <Select<ReportValue | null>
      label={field.label}
      options={canClear ? [...choices, { value: null, label: t('form.noAnswer') }] : choices}
      placeholder={disabled ? t('form.noAnswer') : undefined}
      invalid={invalid}
      disabled={disabled}
      value={value}
      onChange={onChange}
    />
  );
}

/** Tapping the chosen answer of an optional question takes it back. */
export function YesNoAnswer({ field, value, onChange, disabled }: ValueProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RadioTiles
      label={field.label}
      options={[
        { value: true, label: t('words.yes') },
        { value: false, label: t('words.no') },
      ]}
      disabled={disabled}
      value={value}
      onChange={(answer) => onChange(answer === value && !field.required ? null : answer)}
    />
  );
}
