import type { VisitReport } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportStatusChip } from './report-status-chip';
import { ReportView } from './report-view';
import { useApi } from '@/api';
import { Button, SectionCard, Text } from '@/components/kit';
import { shareFile } from '@/device/share-file';

/** A visit's report for the office to read, and to download as a PDF. */
export function ReportCard({ report }: { report: VisitReport | null }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const api = useApi();
  return (
    <SectionCard
      icon="description"
      title={report?.template?.name ?? t('report.title')}
      action={report && <ReportStatusChip status={report.status} />}
    >
      {report ? <ReportView report={report} /> : <Text variant="secondary">{t('report.none')}</Text>}
      {report && report.status !== 'draft' && (
        <Button
          variant="secondary"
          icon="picture-as-pdf"
          label={t('report.pdf')}
          onPress={async () => shareFile(await api.exportReportPdf({ params: { id: report.visitId } }))}
        />
      )}
    </SectionCard>
  );
}
