import type { ReviewItem } from '@roundbook/contract';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Checkbox, Icon, Tag, Text, Touchable } from '@/components/kit';
import { useFormat, useIsNarrow } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';
import { colors } from '@/theme';

export function canValidate({ report }: ReviewItem): boolean {
  return report?.status === 'submitted' && report.pendingPhotos === 0;
}

function ReviewTags({ item: { flags, report } }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const labels = flags.map((flag): string =>
    t(flag === 'missingReport' && report?.sentBack ? 'report.sentBack' : `flags.${flag}.label`),
  );
  if (report?.pendingPhotos) labels.push(t('report.photosPending', { count: report.pendingPhotos }));
  if (labels.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {labels.map((label) => (
        <Tag key={label} tone="amber" label={label} />
      ))}
    </View>
  );
}

interface ReviewCardProps {
  item: ReviewItem;
  current: boolean;
  ticked: boolean;
  onOpen(): void;
  onTick(): void;
}

export function ReviewCard({ item, current, ticked, onOpen, onTick }: ReviewCardProps): ReactNode {
  const { t } = useTranslation('monthEnd');
  const format = useFormat();
  const isNarrow = useIsNarrow();
  return (
    <Card flush selected={current} tone={item.flags.length > 0 ? 'amber' : 'info'}>
      <View className={clsx('flex-row', current && 'bg-primary-tint/60')}>
        <View className="h-[46px] w-[44px] items-center justify-center">
          {canValidate(item) ? (
            <Checkbox
              hideLabel
              label={t('review.select', { number: item.number })}
              value={ticked}
              onChange={onTick}
            />
          ) : (
            <Icon name="warning-amber" color={colors.amber.DEFAULT} />
          )}
        </View>
        <Touchable
          aria-current={current}
          onPress={() => onOpen()}
          className="flex-1 gap-0.5 py-3 pr-4 active:opacity-70 web:!-outline-offset-2"
        >
          <View className={clsx(!isNarrow && 'flex-row gap-3')}>
            <Text variant="strong" numberOfLines={isNarrow ? 3 : 2} className="min-w-0 shrink grow">
              {formatInterventionNumber(item.number)} {item.clientName}
            </Text>
            {item.billable !== null && (
              <Text variant="strong" tabular>
                {format.money(item.billable)}
              </Text>
            )}
          </View>
          <Text variant="secondary" numberOfLines={1}>
            {item.serviceName} · {item.siteLabel}
          </Text>
          <Text variant="caption" tabular>
            {item.technicianName} · {item.endedAt ? format.dateTime(item.endedAt) : t('review.underWay')}
          </Text>
          <ReviewTags item={item} />
        </Touchable>
      </View>
    </Card>
  );
}
