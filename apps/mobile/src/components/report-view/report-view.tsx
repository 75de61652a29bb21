import type { VisitReport } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReportAnswer } from './report-answer';
import { Banner, Fact, Facts } from '@/components/kit';

export function ReportView({ report }: { report: VisitReport }): ReactNode {
  const { t } = useTranslation('monthEnd');
  return (
    <View className="gap-4">
      {report.returnComment !== null && (
        <Banner tone="amber" icon="undo" title={t('report.sentBack')} message={report.returnComment} />
      )}
      {report.pendingPhotos > 0 && (
        <Banner
          tone="amber"
          icon="cloud-upload"
          message={t('report.photosPending', { count: report.pendingPhotos })}
        />
      )}
      <Facts>
        {report.template?.fields.map((field) => (
          <Fact
            key={field.key}
            label={field.label}
            wide={['text', 'photo', 'signature'].includes(field.type)}
            value={<ReportAnswer report={report} field={field} />}
          />
        ))}
        {(report.notes !== '' || !report.template) && (
          <Fact wide label={t('report.notes')} value={report.notes || t('report.unanswered')} />
        )}
      </Facts>
    </View>
  );
}
