import type { ImportRow } from '@roundbook/contract';
import { formatPosition, positionOf } from '@roundbook/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OUTCOME_TONES } from './outcome-tones';
import { RowRemarks } from './row-remarks';
import { Card, Chip, Tag, Text } from '@/components/kit';
import { useCanFitTable, useFormat } from '@/hooks';

function dotted(...parts: unknown[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function PreviewRow({ row }: { row: ImportRow }): ReactNode {
  const { t } = useTranslation('rollouts');
  const format = useFormat();
  const canFitTable = useCanFitTable();
  const { reference, service, plannedStart, plannedEnd, estimatedDurationMin } = row.intervention ?? {};
  const position = positionOf(row);
  const outcome = <Chip label={t(`outcomes.${row.outcome}`)} tone={OUTCOME_TONES[row.outcome]} />;
  const details = row.intervention
    ? [
        dotted(reference, service, estimatedDurationMin && format.duration(estimatedDurationMin)),
        plannedStart && plannedEnd && format.dateTimeRange(plannedStart, plannedEnd),
      ]
    : [position && formatPosition(position)];

  return (
    <Card flush className="gap-2 px-4 py-3">
      <View className={canFitTable ? 'flex-row items-center gap-4' : 'gap-1.5'}>
        <View className={clsx('flex-row items-center justify-between', canFitTable && 'w-24')}>
          <Text tabular variant="caption">
            {t('review.row', { row: row.row })}
          </Text>
          {!canFitTable && outcome}
        </View>
        <View className={clsx(canFitTable && 'flex-1')}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="strong" className="shrink">
              {row.label || t('review.noName')}
            </Text>
            {row.intervention && row.newSite && <Tag label={t('review.newSite')} />}
          </View>
          <Text variant="secondary">{dotted(row.siteReference, row.address) || t('review.noAddress')}</Text>
        </View>
        <View
          className={clsx('flex-row flex-wrap items-center justify-between gap-2', canFitTable && 'flex-1')}
        >
          <View className="shrink">
            {details.filter(Boolean).map((detail, line) => (
              <Text key={line} tabular variant="secondary">
                {detail}
              </Text>
            ))}
          </View>
          {row.needsPosition && (
            <Tag tone="warning" icon="wrong-location" label={t('outcomes.needsPosition')} />
          )}
        </View>
        {canFitTable && <View className="w-28 items-end">{outcome}</View>}
      </View>
      <RowRemarks row={row} />
    </Card>
  );
}
