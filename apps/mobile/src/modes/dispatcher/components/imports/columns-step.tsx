import { ApiError } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSession } from '../../hooks/use-import';
import { ColumnList } from './column-list';
import { ImportQuestions } from './import-questions';
import { SheetCard } from './sheet-card';
import { StepButtons } from './step-buttons';
import { StepTrail } from './step-trail';
import { EmptyState, QueryView, Screen, toast } from '@/components/kit';

interface ColumnsStepProps {
  session: ImportSession;
  onBack(): void;
  onContinue(): void;
}

export function ColumnsStep({ session, onBack, onContinue }: ColumnsStepProps): ReactNode {
  const { t } = useTranslation(['rollouts', 'common']);
  const { data, error, isFetching } = session.preview;
  const awaitsAnswer = data?.dateQuestion && !data.dateQuestion.answer;

  if (error instanceof ApiError && error.status < 500)
    return (
      <Screen>
        <StepTrail step="columns" />
        <EmptyState
          icon="report-gmailerrorred"
          title={t('file.refused', { name: session.file.name })}
          hint={error.fields[0]?.message ?? error.message}
          action={
            session.choices.tab
              ? { label: t('sheet.otherTab'), onPress: () => session.choose({ tab: undefined }) }
              : { label: t('file.change'), icon: 'upload-file', onPress: onBack }
          }
        />
      </Screen>
    );

  return (
    <Screen
      footer={
        <StepButtons
          onBack={onBack}
          label={t('common:actions.continue')}
          busy={isFetching}
          disabled={!data}
          onPress={awaitsAnswer ? () => toast.info(t('questions.answerFirst')) : onContinue}
        />
      }
    >
      <StepTrail step="columns" />
      <QueryView query={session.preview}>
        {(preview) => (
          <>
            <SheetCard session={session} preview={preview} />
            <ImportQuestions session={session} preview={preview} />
            <ColumnList session={session} preview={preview} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
