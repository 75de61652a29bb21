import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reportStandingOf } from '../../day/job-state';
import { JobChip, REPORT_TONES, toneOf } from '../job-look';
import { Card, Tag, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import type { Job } from '@/offline';

interface JobCardProps {
  job: Job;
  showsDate: boolean;
  isOverdue: boolean;
  selected: boolean;
  onOpen(visitId: string): void;
}

export const JobCard = memo(function JobCard({
  job,
  showsDate,
  isOverdue,
  selected,
  onOpen,
}: JobCardProps): ReactNode {
  const { t } = useTranslation('technician');
  const format = useFormat();
  const report = reportStandingOf(job);
  const isAhead = job.status === 'assigned' && job.outcome === null;

  return (
    <Card
      testID="job-card"
      tone={toneOf(job)}
      selected={selected}
      className="gap-2"
      onPress={() => onOpen(job.visitId)}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="heading" tabular>
          {showsDate ? format.dateTime(job.scheduledStart) : format.time(job.scheduledStart)}
        </Text>
        <Text variant="secondary" tabular className="grow">
          {format.duration(job.estimatedDurationMin)}
        </Text>
        {job.mark && (
          <View className="rounded-full bg-primary px-2.5 py-1">
            <Text variant="caption" className="font-semibold text-white">
              {t(`home.marks.${job.mark}`)}
            </Text>
          </View>
        )}
        <JobChip job={job} />
      </View>
      <View className="gap-0.5">
        <Text variant="heading" numberOfLines={2}>
          {job.clientName}
        </Text>
        <Text numberOfLines={2} className="font-medium text-ink">
          {job.site.label}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="secondary" numberOfLines={2} className="shrink grow basis-40">
            {job.site.address}
          </Text>
          {isAhead && job.travelMinEst > 0 && (
            <Tag icon="directions-car" label={format.duration(job.travelMinEst)} />
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="label" className="shrink grow text-primary-pressed">
          {job.serviceName} · #{job.number}
        </Text>
        {isOverdue && <Tag tone="danger" icon="alarm" label={t('home.overdue')} />}
        {report !== 'none' && (
          <Tag tone={REPORT_TONES[report]} icon="description" label={t(`report.standings.${report}`)} />
        )}
        {job.needsAttention && <Tag tone="danger" icon="error-outline" label={t('sync.needsAttention')} />}
        {job.pendingCount > 0 && <Tag tone="amber" icon="cloud-upload" label={t('sync.notSent')} />}
      </View>
    </Card>
  );
});
