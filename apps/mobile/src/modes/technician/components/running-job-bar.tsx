import { lastStepAt, minutesBetween } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isUnderWay } from '../day/job-state';
import { Icon, Text, Touchable } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useServerNow } from '@/hooks/use-server-now';
import { useAppNavigation, useParams } from '@/navigation';
import { useJobs, type Job } from '@/offline';
import { colors, STATUS_TONES } from '@/theme';

function Bar({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const minutes = Math.max(0, minutesBetween(lastStepAt(job), useServerNow()));
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Job', { visitId: job.visitId })}
      className="min-h-[44px] flex-row items-center gap-2 bg-night-raised pl-4 pr-2 active:opacity-80 web:!-outline-offset-2"
    >
      <View
        className="h-2.5 w-2.5 rounded-full"
        style={{ backgroundColor: colors[STATUS_TONES[job.status]].edge }}
      />
      <Text variant="label" numberOfLines={1} className="flex-1 text-white">
        {t(`statuses.${job.status}`)} · {job.site.label}
      </Text>
      <Text variant="label" tabular className="text-white">
        {format.duration(minutes)}
      </Text>
      <Icon name="chevron-right" size={22} color={colors.white} />
    </Touchable>
  );
}

/** The way back to the job under way, from any screen but its own. */
export function RunningJobBar(): ReactNode {
  const { visitId } = useParams<'Home'>();
  const job = useJobs()?.find((each) => isUnderWay(each) && each.visitId !== visitId);
  return job && <Bar job={job} />;
}
