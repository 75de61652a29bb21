import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isUnderWay } from '../../day/job-state';
import { JobChip, toneOf } from '../job-look';
import { JobTags } from './job-tags';
import { Card, Icon, Tag, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';
import type { Job } from '@/offline';
import { colors } from '@/theme';

export interface JobCardProps {
  job: Job;
  showsDate: boolean;
  isOverdue: boolean;
  /** The job in hand, or else the first still to do. */
  isNext: boolean;
  selected: boolean;
  onOpen(visitId: string): void;
}

function NextBand({ job }: Pick<JobCardProps, 'job'>): ReactNode {
  const { t } = useTranslation('technician');
  return (
    <View
      className="flex-row items-center justify-between py-1.5 pl-4 pr-3"
      style={{ backgroundColor: colors[toneOf(job)].DEFAULT }}
    >
      <Text variant="overline" className="shrink text-white">
        {t(isUnderWay(job) ? 'home.now' : 'home.next')}
      </Text>
      <Icon name="arrow-forward" size={18} color={colors.white} />
    </View>
  );
}

function Briefing({ job, isOverdue }: Pick<JobCardProps, 'job' | 'isOverdue'>): ReactNode {
  const { t } = useTranslation('technician');
  const format = useFormat();
  const hasTravelAhead = !job.onsiteAt && job.travelMinEst > 0;
  return (
    <>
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
          {hasTravelAhead && <Tag icon="directions-car" label={format.duration(job.travelMinEst)} />}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="label" className="shrink grow text-primary-pressed">
          {job.serviceName} · {formatInterventionNumber(job.number)}
        </Text>
        {isOverdue && <Tag tone="danger" icon="alarm" label={t('home.overdue')} />}
        <JobTags job={job} />
      </View>
    </>
  );
}

export const JobCard = memo(function JobCard({
  job,
  showsDate,
  isOverdue,
  isNext,
  selected,
  onOpen,
}: JobCardProps): ReactNode {
  const { t } = useTranslation('technician');
  const format = useFormat();

  return (
    <Card flush testID="job-card" tone={toneOf(job)} selected={selected} onPress={() => onOpen(job.visitId)}>
      {isNext && <NextBand job={job} />}
      <View className={clsx('gap-2 px-4 py-3', !isNext && 'bg-card')}>
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="heading" tabular className="shrink">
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
        <Briefing job={job} isOverdue={isOverdue} />
      </View>
    </Card>
  );
});
