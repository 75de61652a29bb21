import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../content/text';

export interface FieldProps {
  label: string;
  hint?: string;
  optional?: boolean;
  dark?: boolean;
}

/** The label, hint and error around any control. */
export function Field({
  label,
  hint,
  optional,
  dark,
  error,
  ref,
  children,
}: FieldProps & { error?: string; ref?: Ref<View>; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View ref={ref} className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="label" className={clsx('shrink', dark && 'text-night-text')}>
          {label}
        </Text>
        {optional && (
          <Text variant="caption" className="font-normal text-ink-subtle">
            {t('form.optional')}
          </Text>
        )}
      </View>
      {children}
      <FieldError error={error} dark={dark} />
      {hint && !error ? (
        <Text variant="caption" className={clsx('font-normal', dark && 'text-night-subtle')}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ error, dark }: { error: string | undefined; dark?: boolean }): ReactNode {
  if (!error) return null;
  return (
    <Text role="alert" variant="caption" className={dark ? 'text-night-danger' : 'text-danger'}>
      {error}
    </Text>
  );
}
