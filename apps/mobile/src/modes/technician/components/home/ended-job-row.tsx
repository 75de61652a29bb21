import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { owesReport, reportStandingOf } from '../../day/job-state';
import { toneOf } from '../job-look';
import type { JobCardProps } from './job-card';
import { Card, Icon, Text, type IconName } from '@/components/kit';
import { useFormat } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';
import type { Job } from '@/offline';
import { colors, type Tone } from '@/theme';

function lookOf(job: Job): { icon: IconName; alarm?: Tone } {
  if (job.needsAttention) return { icon: 'error-outline', alarm: 'danger' };
  if (owesReport(job)) return { icon: 'edit-note', alarm: 'amber' };
  return { icon: job.outcome === 'done' ? 'check-circle' : 'block' };
}

/** Work that is over takes little room, so that the next stop stays in sight all day. */
export const EndedJobRow = memo(function EndedJobRow({
  job,
  showsDate,
  selected,
  onOpen,
}: Omit<JobCardProps, 'isNext' | 'isOverdue'>): ReactNode {
  const { t } = useTranslation(['technician', 'common']);
  const format = useFormat();
  const { icon, alarm } = lookOf(job);
  const report = reportStandingOf(job);
  const standing = [
    job.outcome && t(`common:visitOutcomes.${job.outcome}`),
    report !== 'none' && t(`report.standings.${report}`),
    job.needsAttention ? t('sync.needsAttention') : job.pendingCount > 0 && t('sync.notSent'),
  ];

  return (
    <Card
      flush
      testID="job-card"
      tone={alarm}
      selected={selected}
      className="flex-row items-center gap-2.5 px-3 py-2"
      onPress={() => onOpen(job.visitId)}
    >
      <Icon name={icon} size={22} color={colors[alarm ?? toneOf(job)].DEFAULT} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="label" numberOfLines={1} className="shrink grow basis-28">
            {formatInterventionNumber(job.number)} · {job.site.label}
          </Text>
          <Text variant="caption" tabular>
            {showsDate ? format.date(job.scheduledStart, 'short') : format.time(job.scheduledStart)}
          </Text>
        </View>
        <Text variant="caption" tone={alarm}>
          {standing.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Card>
  );
});
