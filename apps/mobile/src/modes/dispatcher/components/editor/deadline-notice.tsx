import { windowPastDeadline, type Instant } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/kit';
import { useFormat } from '@/hooks';

interface DeadlineNoticeProps {
  slaDueAt: Instant;
  estimatedDurationMin: number;
  /** Null while half typed. */
  plannedStart: Instant | null;
  plannedEnd: Instant | null;
}

export function DeadlineNotice({ plannedStart, plannedEnd, ...work }: DeadlineNoticeProps): ReactNode {
  const { t } = useTranslation('dispatch');
  const format = useFormat();
  const past =
    plannedStart && plannedEnd ? windowPastDeadline({ ...work, plannedStart, plannedEnd }) : 'none';
  const title = t('editor.deadline', { time: format.dateTime(work.slaDueAt) });
  if (past === 'none') return <Banner icon="timer" title={title} />;
  return <Banner tone="warning" title={title} message={t(`editor.pastDeadline.${past}`)} />;
}
