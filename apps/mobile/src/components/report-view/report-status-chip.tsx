import type { ReportStatus } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/kit';
import type { Tone } from '@/theme';

const TONES: Record<ReportStatus, Tone> = { draft: 'neutral', submitted: 'info', validated: 'success' };

export function ReportStatusChip({ status }: { status: ReportStatus }): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t(`reportStatuses.${status}`)} tone={TONES[status]} />;
}
