import { clsx } from 'clsx';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/kit';
import { useIsNarrow } from '@/hooks';
import { colors } from '@/theme';

const STEPS = ['file', 'columns', 'review'] as const;

export function StepTrail({ step }: { step: (typeof STEPS)[number] }): ReactNode {
  const { t } = useTranslation('rollouts');
  const isNarrow = useIsNarrow();
  const current = STEPS.indexOf(step);
  return (
    <View
      accessible
      role="img"
      aria-label={t('import.stepOf', {
        number: current + 1,
        total: STEPS.length,
        name: t(`import.steps.${step}`),
      })}
      className="w-full max-w-md flex-row flex-wrap items-center gap-1.5 self-center py-1"
    >
      {STEPS.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && (
            <View className={clsx('h-0.5 grow rounded-full', index <= current ? 'bg-primary' : 'bg-line')} />
          )}
          <View className="flex-row items-center gap-1.5">
            <View
              className={clsx(
                'min-h-7 min-w-7 items-center justify-center rounded-full',
                index <= current ? 'bg-primary' : 'bg-line',
              )}
            >
              {index < current ? (
                <Icon name="check" size={16} color={colors.white} />
              ) : (
                <Text variant="label" className={clsx(index === current && 'text-white')}>
                  {index + 1}
                </Text>
              )}
            </View>
            {(index === current || !isNarrow) && (
              <Text variant={index === current ? 'label' : 'secondary'}>{t(`import.steps.${name}`)}</Text>
            )}
          </View>
        </Fragment>
      ))}
    </View>
  );
}
