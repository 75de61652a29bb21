import type { Instant } from '@roundbook/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { JobChip } from '../job-look';
import { LiveJob } from './live-job';
import { StepTrail } from './step-trail';
import { Card, Text } from '@/components/kit';
import { useFormat } from '@/hooks';

interface JobHeadingProps {
  visitId: string;
  start: Instant;
  client: string;
  service: string;
}

export const JobHeading = memo(function JobHeading({
  visitId,
  start,
  client,
  service,
}: JobHeadingProps): ReactNode {
  const format = useFormat();
  return (
    <Card testID="job-heading" className="gap-4">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" tabular className="text-ink-soft">
            {format.dateTime(start)}
          </Text>
          <LiveJob visitId={visitId}>{(job) => <JobChip job={job} />}</LiveJob>
        </View>
        <Text variant="title" role="heading">
          {client}
        </Text>
        <Text variant="strong" className="text-primary-pressed">
          {service}
        </Text>
      </View>
      <LiveJob visitId={visitId}>{(job) => <StepTrail job={job} />}</LiveJob>
    </Card>
  );
});
