import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { owesReport } from '../../day/job-state';
import { JobChip, toneOf } from '../job-look';
import { JobTags } from './job-tags';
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

function Briefing({ job, isOverdue }: Pick<JobCardProps, 'job' | 'isOverdue'>): ReactNode {
  const { t } = useTranslation('technician');
  const format = useFormat();
  const hasTravelAhead = job.outcome === null && !job.onsiteAt && job.travelMinEst > 0;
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
          {job.serviceName} · #{job.number}
        </Text>
        {isOverdue && <Tag tone="danger" icon="alarm" label={t('home.overdue')} />}
        <JobTags job={job} />
      </View>
    </>
  );
}

/** Work that is over takes little room, so that the next stop stays in sight all day. */
function Recap({ job }: Pick<JobCardProps, 'job'>): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <Text variant="label" numberOfLines={1} className="shrink grow basis-36">
        #{job.number} · {job.site.label}
      </Text>
      <JobTags job={job} />
    </View>
  );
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
  const isOver = job.outcome !== null && !owesReport(job);

  return (
    <Card
      testID="job-card"
      tone={toneOf(job)}
      selected={selected}
      className={isOver ? 'gap-1 py-2.5' : 'gap-2'}
      onPress={() => onOpen(job.visitId)}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant={isOver ? 'strong' : 'heading'} tabular className="shrink">
          {showsDate ? format.dateTime(job.scheduledStart) : format.time(job.scheduledStart)}
        </Text>
        <Text variant="secondary" tabular className="grow">
          {job.outcome === null && format.duration(job.estimatedDurationMin)}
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
      {isOver ? <Recap job={job} /> : <Briefing job={job} isOverdue={isOverdue} />}
    </Card>
  );
});
