import { addDays, groupBy, type LocalDate } from '@roundbook/domain';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { nextJobIn, type Agenda } from '../../day/agenda';
import { useRefresh } from '../../hooks/use-refresh';
import { DaySummary } from './day-summary';
import { EndedJobRow } from './ended-job-row';
import { JobCard } from './job-card';
import { JobGroup } from './job-group';
import { EmptyState, Screen, Segmented } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useServerNow } from '@/hooks/use-server-now';
import type { Job } from '@/offline';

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
  const next = nextJobIn(agenda);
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

  function renderJob(job: Job): ReactNode {
    const showsDate = span === 'today' && job.scheduledDate !== date;
    const props = { job, showsDate, selected: job.visitId === selectedId, onOpen };
    if (job.outcome !== null) return <EndedJobRow key={job.visitId} {...props} />;
    return <JobCard key={job.visitId} {...props} isNext={job === next} isOverdue={now >= job.slaDueAt} />;
  }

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
      {sections.map((section) => (
        <JobGroup key={section.title} {...section} renderJob={renderJob} />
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
