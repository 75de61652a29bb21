import type { TimelineEntry } from '@roundbook/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDatedTime } from './use-dated-time';
import { useTimelineLine } from './use-timeline-line';
import { IconDisc, SectionCard, Text } from '@/components/kit';

function TimelineRow({ entry, isLast }: { entry: TimelineEntry; isLast: boolean }): ReactNode {
  const { t } = useTranslation('dispatch');
  const datedTime = useDatedTime();
  const { icon, tone = 'neutral', title, detail, extra } = useTimelineLine(entry);
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="w-[36px] items-center">
        <IconDisc name={icon} tone={tone} size={28} />
        {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-line" />}
      </View>
      <View className={clsx('flex-1 gap-1 pt-1', !isLast && 'pb-4')}>
        <Text variant="label" className="text-ink">
          {title}
        </Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
        {extra}
        <Text variant="caption" tabular className="text-ink-subtle">
          {datedTime(entry.at)} · {entry.byName ?? t('timeline.automatic')}
        </Text>
      </View>
    </View>
  );
}

export function TimelineCard({ timeline }: { timeline: readonly TimelineEntry[] }): ReactNode {
  const { t } = useTranslation('dispatch');
  return (
    <SectionCard icon="history" tone="neutral" title={t('timeline.title')}>
      <View role="list" aria-label={t('timeline.title')}>
        {timeline.map((entry, index) => (
          <TimelineRow key={index} entry={entry} isLast={index === timeline.length - 1} />
        ))}
      </View>
    </SectionCard>
  );
}
