import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StepNumber } from './step-number';
import { Icon, IconDisc, Text, Touchable } from '@/components/kit';
import { useIsNarrow } from '@/hooks';
import { colors } from '@/theme';

export interface StepPlace {
  number: number;
  isDone: boolean;
  isNext: boolean;
  isOptional: boolean;
}

interface ChecklistStepProps extends StepPlace {
  title: string;
  /** Shown for the next step, and for one that this user cannot take. */
  hint: string;
  onPress?(): void;
}

export function ChecklistStep({
  number,
  isDone,
  isNext,
  isOptional,
  title,
  hint,
  onPress,
}: ChecklistStepProps): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const isNarrow = useIsNarrow();
  const optionalLabel = isOptional && !isDone && (
    <Text variant="caption" className="font-normal">
      {t('common:form.optional')}
    </Text>
  );
  return (
    <Touchable
      aria-label={t(isDone ? 'checklist.stepDone' : 'checklist.step', { number, title })}
      disabled={!onPress}
      onPress={onPress}
      className={clsx(
        'min-h-[46px] flex-row items-center gap-3 border-t border-muted px-4 web:!-outline-offset-2',
        isNext ? 'bg-primary-faint py-3 active:bg-primary-tint' : 'py-2 hover:bg-page active:bg-muted',
      )}
    >
      {isDone ? (
        <IconDisc name="check" tone="success" size={28} />
      ) : (
        <StepNumber number={number} highlighted={isNext} />
      )}
      <View className="flex-1">
        <Text variant={isNext ? 'strong' : 'body'} className={clsx(isDone && 'text-ink-subtle')}>
          {title}
        </Text>
        {(isNext || (!onPress && !isDone)) && <Text variant="secondary">{hint}</Text>}
        {isNarrow && optionalLabel}
      </View>
      {!isNarrow && optionalLabel}
      {isNext && onPress && <Icon name="arrow-forward" color={colors.primary.DEFAULT} />}
    </Touchable>
  );
}
