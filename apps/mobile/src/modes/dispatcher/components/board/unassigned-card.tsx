import type { InterventionSummary } from '@roundbook/contract';
import { memo, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DueTag } from '../work/due-tag';
import { ActionsContext, useIsPending } from './board-context';
import { Movable } from './drag/movable';
import { Card, Tag, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';

export const UnassignedCard = memo(function UnassignedCard({
  work,
}: {
  work: InterventionSummary;
}): ReactNode {
  const { t } = useTranslation(['board', 'dispatch', 'common']);
  const format = useFormat();
  const actions = use(ActionsContext);
  const isPending = useIsPending(work.id);
  return (
    <Movable work={work}>
      <Card
        flush
        tone={isPending ? 'neutral' : 'warning'}
        onPress={() => actions?.assign(work)}
        className="gap-0.5 px-3 py-2.5"
      >
        <View className="flex-row items-baseline justify-between gap-2">
          <Text variant="label" numberOfLines={2} className="shrink font-bold text-ink">
            {work.siteLabel}
          </Text>
          <Text variant="caption" tabular>
            {formatInterventionNumber(work.number)}
          </Text>
        </View>
        <Text variant="caption" numberOfLines={2} className="font-normal">
          {work.clientName} · {work.serviceName}
        </Text>
        <Text variant="caption" tabular className="text-ink-body">
          {format.dateTimeRange(work.plannedStart, work.plannedEnd)} ·{' '}
          {format.duration(work.estimatedDurationMin)}
        </Text>
        <View className="flex-row flex-wrap gap-1 pt-1">
          {isPending && <Tag tone="amber" icon="cloud-upload" label={t('work.pending')} />}
          <DueTag slaDueAt={work.slaDueAt} />
          {work.subcontracted && <Tag icon="handshake" label={t('common:employments.subcontractor')} />}
          {work.returnReason && (
            <Tag
              tone="orange"
              icon="undo"
              label={t('dispatch:list.cameBack', { reason: t(`common:failureReasons.${work.returnReason}`) })}
            />
          )}
        </View>
        {work.returnNote ? (
          <Text variant="caption" numberOfLines={2} className="pt-0.5 font-normal">
            {work.returnNote}
          </Text>
        ) : null}
      </Card>
    </Movable>
  );
});
