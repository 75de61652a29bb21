import type { ReactNode } from 'react';
import { View } from 'react-native';
import { JobChip } from '../job-look';
import { LiveJob } from './live-job';
import { StepTrail } from './step-trail';
import { Card, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import type { Job } from '@/offline';

/** The status chip subscribes by itself, so it changes in the frame that answers a tap. */
export function JobHeading({ job }: { job: Job }): ReactNode {
  const format = useFormat();
  return (
    <Card testID="job-heading" className="gap-4">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" tabular className="text-ink-soft">
            {format.dateTime(job.scheduledStart)}
          </Text>
          <LiveJob visitId={job.visitId}>{(latestJob) => <JobChip job={latestJob} />}</LiveJob>
        </View>
        <Text variant="title" role="heading">
          {job.clientName}
        </Text>
        <Text variant="strong" className="text-primary-pressed">
          {job.serviceName}
        </Text>
      </View>
      <StepTrail job={job} />
    </Card>
  );
}
