import type { InterventionSummary } from '@roundbook/contract';
import { isOver, type Instant } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDatedTime } from './use-dated-time';
import { Card, StatusChip, Tag, Text } from '@/components/kit';
import { formatInterventionNumber } from '@/i18n';
import { STATUS_TONES } from '@/theme';

interface InterventionCardProps {
  work: InterventionSummary;
  now: Instant;
  selected: boolean;
  onPress(): void;
}

export function InterventionCard({ work, now, selected, onPress }: InterventionCardProps): ReactNode {
  const { t } = useTranslation(['dispatch', 'common']);
  const datedTime = useDatedTime();
  const late = work.status !== 'cancelled' && (work.doneAt ?? now) >= work.slaDueAt;
  return (
    <Card tone={STATUS_TONES[work.status]} selected={selected} onPress={onPress} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" tabular>
          {formatInterventionNumber(work.number)} ·{' '}
          {datedTime(work.doneAt ?? work.scheduledStart ?? work.plannedStart)}
        </Text>
        <StatusChip status={work.status} />
      </View>
      <Text variant="heading" numberOfLines={2}>
        {work.clientName}
      </Text>
      <Text variant="secondary" numberOfLines={2}>
        {[work.siteLabel, work.address].filter(Boolean).join(' · ')}
      </Text>
      <View className="flex-row flex-wrap gap-1.5 pt-1.5">
        <Tag icon="build" label={work.serviceName} />
        {work.technicianName ? <Tag icon="person" label={work.technicianName} /> : null}
        {work.reference ? <Tag icon="sell" label={work.reference} /> : null}
        {work.returnReason && !isOver(work.status) && (
          <Tag
            icon="undo"
            tone="orange"
            label={t('list.cameBack', { reason: t(`common:failureReasons.${work.returnReason}`) })}
          />
        )}
        {late && <Tag icon="schedule" tone="danger" label={t(work.doneAt ? 'sla.missedTag' : 'sla.late')} />}
      </View>
    </Card>
  );
}
