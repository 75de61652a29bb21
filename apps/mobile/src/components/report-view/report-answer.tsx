import type { VisitReport } from '@roundbook/contract';
import { SIGNATURE_BOX, type TemplateField } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StoredImage } from './stored-image';
import { StoredPhotos } from './stored-photos';
import { Text } from '@/components/kit';
import { useAnswerText } from '@/hooks/use-answer-text';

const SIGNATURE_SHAPE = { aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height };

export function ReportAnswer({ report, field }: { report: VisitReport; field: TemplateField }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const answerText = useAnswerText();
  const files = report.attachments.filter(({ fieldKey }) => fieldKey === field.key);
  const value = report.values[field.key];
  const answer = (text: string): ReactNode => (
    <Text selectable className="font-medium text-ink">
      {text}
    </Text>
  );

  if (files[0]?.kind === 'photo') return <StoredPhotos label={field.label} photos={files} />;
  if (files[0]?.kind === 'signature') {
    return (
      <View className="gap-1 pt-1">
        <View
          className="w-full max-w-60 overflow-hidden rounded-input border border-line"
          style={SIGNATURE_SHAPE}
        >
          <StoredImage id={files[0].id} label={field.label} fit="contain" />
        </View>
        {answer(t('report.signedBy', { name: files[0].signerName }))}
      </View>
    );
  }
  if (Object.hasOwn(report.values, field.key) && value !== '') return answer(answerText(value));
  return <Text className="text-ink-subtle">{t('report.unanswered')}</Text>;
}
