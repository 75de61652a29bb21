import { isSigned, LIMITS, type Signature } from '@roundbook/domain';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { AnswerProps } from '../answer-props';
import { SignatureInk } from './signature-ink';
import { SigningStage } from './signing-stage';
import { Icon, Input, Text, Touchable } from '@/components/kit';
import { colors } from '@/theme';

export function SignatureInput({
  field: { label },
  value,
  onChange,
  invalid,
  disabled,
}: AnswerProps<Signature>): ReactNode {
  const { t } = useTranslation('technician');
  const [isSigning, setSigning] = useState(false);
  const { signerName, path } = value;
  const signed = isSigned(value);

  function openPad(): void {
    Keyboard.dismiss();
    setSigning(true);
  }

  if (disabled && !signed) return <Text variant="secondary">{t('form.noAnswer')}</Text>;
  return (
    <View className="gap-1.5">
      <Touchable
        aria-label={`${label}, ${t(signed ? 'signature.signed' : 'signature.open')}`}
        disabled={disabled}
        onPress={openPad}
        className={clsx(
          'min-h-[120px] items-center justify-center gap-1 rounded-input border active:opacity-70',
          signed
            ? 'border-solid border-line-strong bg-card'
            : 'border-dashed border-primary-edge bg-primary-faint',
        )}
      >
        {signed ? (
          <SignatureInk path={path} />
        ) : (
          <>
            <Icon name="draw" size={28} color={colors.primary.pressed} />
            <Text variant="label" className="text-primary-pressed">
              {t('signature.open')}
            </Text>
          </>
        )}
      </Touchable>
      <Text variant="caption" className="mt-1">
        {t('signature.signerName')}
      </Text>
      <Input
        label={`${label}, ${t('signature.signerName')}`}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={LIMITS.nameLength}
        invalid={invalid && signerName.trim() === ''}
        disabled={disabled}
        value={signerName}
        onChangeText={(typed) => onChange({ signerName: typed, path })}
      />
      {isSigning && (
        <SigningStage
          label={label}
          value={value}
          onDraw={(drawn) => onChange({ signerName, path: drawn })}
          onClose={() => setSigning(false)}
        />
      )}
    </View>
  );
}
