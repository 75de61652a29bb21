import { LIMITS, type ReportValue } from '@roundbook/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AnswerProps } from './answer-props';
import { Icon, Input, Select, Text, Touchable } from '@/components/kit';
import { lightHaptic } from '@/device/haptics';
import { colors } from '@/theme';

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

  function choose(answer: boolean): void {
    lightHaptic();
    onChange(answer === value && !field.required ? null : answer);
  }

  return (
    <View role="radiogroup" aria-label={field.label} className="flex-row gap-2">
      {[true, false].map((answer) => {
        const chosen = answer === value;
        return (
          <Touchable
            key={String(answer)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => choose(answer)}
            className={clsx(
              'min-h-[52px] flex-1 flex-row items-center justify-center gap-2 rounded-input border active:opacity-70',
              chosen
                ? 'border-primary bg-primary-tint'
                : ['border-line-strong', disabled ? 'bg-muted' : 'bg-card'],
            )}
          >
            <Icon
              name={chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
              color={chosen ? colors.primary.pressed : colors.ink.subtle}
            />
            <Text variant="strong" className={chosen ? 'text-primary-pressed' : 'text-ink-body'}>
              {t(answer ? 'words.yes' : 'words.no')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
