import type { ReviewDecision } from '@roundbook/contract';
import { VISIT_MOMENTS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionCard, Text } from '@/components/kit';
import { useFormat } from '@/hooks';

const CORRECTABLE = [...VISIT_MOMENTS, 'km'] as const;

export function DecisionsCard({ decisions }: { decisions: ReviewDecision[] }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const format = useFormat();

  function describe(value: string | number | null | undefined): string {
    if (typeof value === 'number') return format.km(value);
    return value ? format.dateTime(value) : t('visit.none');
  }

  return (
    <SectionCard icon="history" tone="neutral" title={t('visit.history')}>
      {decisions.map(({ action, at, byName, reason, before, after }, index) => (
        <View key={index} className="gap-0.5 border-l-2 border-line pl-3">
          <Text variant="strong">{t(`history.${action}`)}</Text>
          {reason ? <Text>{reason}</Text> : null}
          {CORRECTABLE.filter((key) => key in after).map((key) => (
            <Text key={key} variant="secondary" tabular>
              {t('visit.change', {
                label: t(`visit.${key}`),
                before: describe(before[key]),
                after: describe(after[key]),
              })}
            </Text>
          ))}
          <Text variant="caption" className="text-ink-subtle">
            {byName} · {format.dateTime(at)}
          </Text>
        </View>
      ))}
    </SectionCard>
  );
}
