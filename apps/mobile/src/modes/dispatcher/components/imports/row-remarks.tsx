import type { ImportRow } from '@roundbook/contract';
import type { ImportDifference } from '@roundbook/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/kit';
import { useCanFitTable, useFormat } from '@/hooks';
import { colors } from '@/theme';

/** A row's reasons, and its differences from what is stored. */
export function RowRemarks({ row: { outcome, notes, differences } }: { row: ImportRow }): ReactNode {
  const { t } = useTranslation('rollouts');
  const format = useFormat();
  const canFitTable = useCanFitTable();
  if (notes.length + differences.length === 0) return null;
  const tone = outcome === 'refused' ? 'danger' : 'warning';

  function shown(field: ImportDifference['field'], value: string): string {
    if (!value) return t('review.blank');
    if (field === 'plannedStart' || field === 'plannedEnd') return format.dateTime(value);
    return field === 'durationMin' ? format.duration(Number(value)) : value;
  }

  return (
    <View className={clsx('gap-1 border-t border-muted pt-2', canFitTable && 'ml-28')}>
      {notes.map(({ message }) => (
        <View key={message} className="flex-row gap-1.5">
          <Icon
            name={outcome === 'refused' ? 'error-outline' : 'info-outline'}
            size={18}
            color={colors[tone].DEFAULT}
          />
          <Text variant="secondary" tone={tone} className="flex-1 font-medium">
            {message}
          </Text>
        </View>
      ))}
      {differences.map(({ field, before, after }) => (
        <View key={field} className={clsx(canFitTable && 'flex-row gap-3')}>
          <Text variant="secondary" className={clsx(canFitTable && 'w-40')}>
            {t(`differences.${field}`)}
          </Text>
          {outcome === 'unchanged' ? (
            <Text variant="secondary" className="shrink">
              {t('review.notApplied', { before: shown(field, before), after: shown(field, after) })}
            </Text>
          ) : (
            <Text variant="secondary" className="shrink">
              <Text variant="secondary" className={before ? 'line-through' : undefined}>
                {shown(field, before)}
              </Text>
              {'  →  '}
              <Text variant="label" tone="info">
                {shown(field, after)}
              </Text>
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
