import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { foldableCount } from '../../day/agenda';
import { Button, Text } from '@/components/kit';
import type { Job } from '@/offline';

interface JobGroupProps {
  title: string;
  jobs: Job[];
  renderJob(job: Job): ReactNode;
}

export function JobGroup({ title, jobs, renderJob }: JobGroupProps): ReactNode {
  const { t } = useTranslation('technician');
  const [isFolded, setFolded] = useState(true);
  const total = foldableCount(jobs);
  if (jobs.length === 0) return null;
  return (
    <View role="group" aria-label={title} className="gap-2">
      <Text variant="overline" role="heading" className="px-1">
        {title}
      </Text>
      {total > 0 && (
        <Button
          compact
          variant="neutral"
          icon={isFolded ? 'expand-more' : 'expand-less'}
          label={t(isFolded ? 'home.showEarlier' : 'home.hideEarlier', { total })}
          onPress={() => setFolded(!isFolded)}
        />
      )}
      {jobs.slice(isFolded ? total : 0).map(renderJob)}
    </View>
  );
}
