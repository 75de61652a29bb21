import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportStandingOf } from '../../day/job-state';
import { useReceiptText } from '../../hooks/use-receipt-text';
import { REPORT_TONES } from '../job-look';
import { Card, ListRow } from '@/components/kit';
import { useAppNavigation } from '@/navigation';
import type { Job } from '@/offline';

export function ReportLink({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('technician');
  const navigation = useAppNavigation();
  const receipt = useReceiptText(job);
  const standing = reportStandingOf(job);
  const hint = standing === 'none' && job.outcome !== null ? 'optional' : standing;
  return (
    <Card flush>
      <ListRow
        icon="description"
        tone={REPORT_TONES[standing]}
        title={t('report.title')}
        subtitle={
          hint === 'submitted' || (hint === 'draft' && !job.draft) ? receipt : t(`report.hints.${hint}`)
        }
        onPress={() => navigation.navigate('JobReport', { visitId: job.visitId })}
      />
    </Card>
  );
}
