import { addDays, groupBy, type LocalDate } from '@roundbook/domain';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Agenda } from '../../day/agenda';
import { useRefresh } from '../../hooks/use-refresh';
import { DaySummary } from './day-summary';
import { JobCard } from './job-card';
import { EmptyState, Screen, Segmented, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useServerNow } from '@/hooks/use-server-now';

interface AgendaListProps {
  agenda: Agenda;
  selectedId?: string;
  onOpen(visitId: string): void;
}

export const AgendaList = memo(function AgendaList({
  agenda,
  selectedId,
  onOpen,
}: AgendaListProps): ReactNode {
  const { t } = useTranslation(['technician', 'common']);
  const format = useFormat();
  const now = useServerNow();
  const refresh = useRefresh();
  const [span, setSpan] = useState<'today' | 'upcoming'>('today');
  const { date, outstanding, today, upcoming } = agenda;
  const unseenCount = upcoming.filter(({ mark }) => mark).length;

  const nameOf = (day: LocalDate): string =>
    day === addDays(date, 1) ? t('common:dates.tomorrow') : format.date(day, 'long');
  const sections =
    span === 'upcoming'
      ? [...groupBy(upcoming, (job) => job.scheduledDate)].map(([day, jobs]) => ({
          title: nameOf(day),
          jobs,
        }))
      : [
          { title: t('home.outstanding'), jobs: outstanding },
          { title: t('home.round'), jobs: today.filter((job) => !outstanding.includes(job)) },
        ];
  const seeUpcoming = {
    label: t('home.seeUpcoming'),
    variant: 'secondary',
    onPress: () => setSpan('upcoming'),
  } as const;

  return (
    <Screen onRefresh={refresh}>
      <DaySummary agenda={agenda} />
      <Segmented
        label={t('common:dates.period')}
        value={span}
        onChange={setSpan}
        options={[
          { value: 'today', label: t('common:dates.today') },
          {
            value: 'upcoming',
            label: unseenCount > 0 ? t('home.upcomingUnseen', { total: unseenCount }) : t('home.upcoming'),
          },
        ]}
      />
      {sections
        .filter(({ jobs }) => jobs.length > 0)
        .map(({ title, jobs }) => (
          <View key={title} role="group" aria-label={title} className="gap-2.5">
            <Text variant="overline" role="heading" className="px-1">
              {title}
            </Text>
            {jobs.map((job) => (
              <JobCard
                key={job.visitId}
                job={job}
                showsDate={span === 'today' && job.scheduledDate !== date}
                isOverdue={job.outcome === null && now >= job.slaDueAt}
                selected={job.visitId === selectedId}
                onOpen={onOpen}
              />
            ))}
          </View>
        ))}
      {agenda[span].length === 0 && (
        <EmptyState
          icon="event-available"
          title={t(`home.empty.${span}`)}
          hint={t('home.empty.hint')}
          action={upcoming.length > 0 ? seeUpcoming : undefined}
        />
      )}
    </Screen>
  );
});
