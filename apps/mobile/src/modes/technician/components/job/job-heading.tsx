import type { ReactNode } from 'react';
import { View } from 'react-native';
import { JobChip } from '../job-look';
import { StepTrail } from './step-trail';
import { Card, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import type { Job } from '@/offline';

export function JobHeading({ job }: { job: Job }): ReactNode {
  const format = useFormat();
  return (
    <Card testID="job-heading" className="gap-4">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" tabular className="text-ink-soft">
            {format.dateTime(job.scheduledStart)}
          </Text>
          <JobChip job={job} />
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
