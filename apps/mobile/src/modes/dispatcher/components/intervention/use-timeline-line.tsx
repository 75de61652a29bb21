import type { TimelineEntry } from '@roundbook/contract';
import type { InterventionStatus } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WarningList } from '../assignment-warnings/warning-list';
import type { IconName } from '@/components/kit';
import { StoredPhotos } from '@/components/report-view/stored-photos';
import { useFormat } from '@/hooks';
import { STATUS_TONES, type Tone } from '@/theme';

interface TimelineLine {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  extra?: ReactNode;
}

const STATUS_ICONS: Record<InterventionStatus, IconName> = {
  draft: 'edit-note',
  planned: 'event',
  assigned: 'person',
  travelling: 'directions-car',
  onsite: 'place',
  working: 'build',
  done: 'check',
  cancelled: 'block',
};

export function useTimelineLine(entry: TimelineEntry): TimelineLine {
  const { t } = useTranslation(['dispatch', 'common']);
  const format = useFormat();
  const names = { technicianName: 'technicianName' in entry ? entry.technicianName : null };
  if (entry.type === 'status') {
    const { status } = entry;
    return {
      icon: STATUS_ICONS[status],
      tone: STATUS_TONES[status],
      title: t(`timeline.statuses.${status}`, names),
    };
  }
  if (entry.type === 'failed') {
    const title = t('timeline.failed', { reason: t(`common:failureReasons.${entry.reason}`) });
    const photos = entry.photoIds.map((id) => ({ id }));
    const extra = photos.length > 0 && <StoredPhotos label={title} photos={photos} />;
    return { icon: 'undo', tone: 'orange', title, detail: entry.note, extra };
  }

  const title = t(`timeline.${entry.type}`, names);
  switch (entry.type) {
    case 'pencilled':
      return { icon: 'draw', title, detail: format.date(entry.date, 'long') };
    case 'moved':
      return { icon: 'swap-horiz', title, detail: format.date(entry.date, 'long') };
    case 'unassigned':
      return { icon: 'person-off', title };
    case 'override':
      return { icon: 'flag', tone: 'warning', title, extra: <WarningList warnings={entry.warnings} /> };
    case 'rescheduled':
      return { icon: 'update', title, detail: format.dateTimeRange(entry.plannedStart, entry.plannedEnd) };
    case 'edited':
      return { icon: 'edit', title, detail: entry.fields.map((field) => t(`fields.${field}`)).join(', ') };
    case 'reportSubmitted':
      return { icon: 'description', tone: 'info', title };
    case 'reportValidated':
      return { icon: 'verified', tone: 'success', title };
  }
}
