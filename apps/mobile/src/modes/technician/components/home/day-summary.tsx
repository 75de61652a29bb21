import { sumBy } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Agenda } from '../../day/agenda';
import { toneOf } from '../job-look';
import { Tag, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useQueue } from '@/offline';
import { colors } from '@/theme';

function PendingTag(): ReactNode {
  const { t } = useTranslation('technician');
  const { pendingCount, refused, unreadableCount } = useQueue();
  const count = pendingCount + refused.length + unreadableCount;
  if (count === 0) return <Tag tone="success" icon="cloud-done" label={t('home.allSent')} />;
  return <Tag tone="amber" icon="cloud-upload" label={t('home.toSend', { total: count })} />;
}

export function DaySummary({ agenda }: { agenda: Agenda }): ReactNode {
  const { t } = useTranslation('technician');
  const format = useFormat();
  const stops = agenda.today.filter(({ outcome }) => outcome === null || outcome === 'done');
  const left = stops.filter(({ outcome }) => outcome === null);
  const minutesLeft = sumBy(left, (job) => job.estimatedDurationMin + (job.onsiteAt ? 0 : job.travelMinEst));

  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="title" role="heading" className="shrink">
          {format.date(agenda.date, 'long').replace(/^./, (initial) => initial.toUpperCase())}
        </Text>
        <PendingTag />
      </View>
      {stops.length > 0 && (
        <>
          <View aria-hidden className="flex-row gap-1">
            {stops.map((job) => (
              <View
                key={job.visitId}
                className="h-1.5 flex-1 rounded-full"
                style={{
                  backgroundColor: job.status === 'assigned' ? colors.line.DEFAULT : colors[toneOf(job)].edge,
                }}
              />
            ))}
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="label" tabular>
              {t('home.progress', { count: stops.length - left.length, total: stops.length })}
            </Text>
            <Text variant="secondary" tabular>
              {left.length > 0
                ? t('home.timeLeft', { time: format.duration(minutesLeft) })
                : t('home.roundDone')}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}
