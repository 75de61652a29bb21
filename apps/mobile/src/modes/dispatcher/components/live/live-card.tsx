import type { LiveJob, LiveStop, LiveTechnician } from '@roundbook/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { DueTag } from '../work/due-tag';
import { LateRiskTags } from '../work/late-risk-tags';
import type { LiveRow } from './live-rows';
import { Avatar, Card, IconButton, IconDisc, StatusChip, Tag, Text, Touchable } from '@/components/kit';
import { useFormat } from '@/hooks';

interface LiveCardProps {
  /** One technician's, or those that have none. */
  rows: LiveRow[];
  today: string;
  isFollowed: boolean;
  onFollow(technicianId: string): void;
  onOpen(job: LiveJob): void;
}

const JobRow = memo(function JobRow({
  job,
  onOpen,
}: {
  job: LiveJob | LiveStop;
  onOpen(job: LiveJob): void;
}): ReactNode {
  const { t } = useTranslation('board');
  const format = useFormat();
  const stop = 'expectedStart' in job ? job : undefined;
  const isUnopened = stop?.unopened;
  return (
    <Touchable
      onPress={() => onOpen(job)}
      className="gap-1.5 border-t border-muted px-3.5 py-2 -outline-offset-2 hover:bg-page active:bg-muted"
    >
      <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        {stop && (
          <Text variant="caption" tabular className="font-semibold">
            {format.time(stop.expectedStart)}
          </Text>
        )}
        <View className="shrink grow basis-24">
          <Text variant="label" numberOfLines={1} className="text-ink">
            {job.siteLabel}
          </Text>
          <Text variant="caption" numberOfLines={1} className="font-normal">
            {job.clientName} · {job.serviceName}
          </Text>
        </View>
        <StatusChip status={job.status} />
      </View>
      {(isUnopened || !stop || job.lateRisks.length > 0) && (
        <View className={stop ? 'flex-row flex-wrap gap-1 pl-11' : 'flex-row flex-wrap gap-1'}>
          {!stop && <DueTag slaDueAt={job.slaDueAt} />}
          <LateRiskTags risks={job.lateRisks} />
          {isUnopened && <Tag icon="visibility-off" label={t('live.unopened')} />}
        </View>
      )}
    </Touchable>
  );
});

function LastEvent({ event, today }: { event: LiveTechnician['lastEvent']; today: string }): ReactNode {
  const { t } = useTranslation('board');
  const format = useFormat();
  const time =
    event &&
    (format.date(event.at) === format.date(today) ? format.time(event.at) : format.dateTime(event.at));
  return (
    <Text variant="caption" tabular>
      {event ? t(`live.events.${event.status}`, { time }) : t('live.noEvent')}
    </Text>
  );
}

function isUnchanged(
  { rows, ...props }: LiveCardProps,
  { rows: nextRows, ...nextProps }: LiveCardProps,
): boolean {
  return (
    shallow(props, nextProps) &&
    rows.length === nextRows.length &&
    rows.every((row, index) => shallow(row, nextRows[index]))
  );
}

export const LiveCard = memo(function LiveCard({
  rows,
  today,
  isFollowed,
  onFollow,
  onOpen,
}: LiveCardProps): ReactNode {
  const { t } = useTranslation('board');
  const [{ technician }] = rows;
  const name = technician?.displayName ?? t('unassigned.title');
  return (
    <View role="group" aria-label={name}>
      <Card flush selected={isFollowed}>
        <View className="min-h-14 flex-row items-center gap-2.5 py-1.5 pl-3.5 pr-1.5">
          {technician ? <Avatar name={name} /> : <IconDisc name="inbox" tone="warning" />}
          <View className="flex-1">
            <Text variant="strong">{name}</Text>
            {technician && <LastEvent event={technician.lastEvent} today={today} />}
            {technician?.absence && (
              <View className="flex-row py-1">
                <Tag tone="amber" label={t(`day.${technician.absence}`)} />
              </View>
            )}
          </View>
          {technician && (
            <IconButton
              icon="my-location"
              variant={isFollowed ? 'secondary' : 'plain'}
              label={t('live.locate', { name })}
              onPress={() => onFollow(technician.id)}
            />
          )}
        </View>
        {rows.map((row) => (
          <JobRow key={row.job.id} job={row.job} onOpen={onOpen} />
        ))}
      </Card>
    </View>
  );
}, isUnchanged);
