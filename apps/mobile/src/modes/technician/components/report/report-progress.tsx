import { reportProblems, type ReportContent, type TemplateField } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/kit';

interface ReportProgressProps {
  control: Control<ReportContent>;
  fields: readonly TemplateField[];
  isSaved: boolean;
}

export function ReportProgress({ control, fields, isSaved }: ReportProgressProps): ReactNode {
  const { t } = useTranslation('technician');
  const count = useWatch({
    control,
    compute: (content: ReportContent) => reportProblems(fields, content).length,
  });
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 tablet:grow tablet:justify-start">
      <Text variant="label" tabular tone={count === 0 ? 'success' : undefined}>
        {count === 0 ? t('report.ready') : t('report.toAnswer', { count })}
      </Text>
      {isSaved && (
        <View className="flex-row items-center gap-1">
          <Icon name="check" size={16} />
          <Text variant="secondary">{t('report.draftSaved')}</Text>
        </View>
      )}
    </View>
  );
}
