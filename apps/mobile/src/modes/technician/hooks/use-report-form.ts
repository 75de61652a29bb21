import { completeReport } from '@roundbook/contract';
import { withBlankAnswers, withdrawalOf, type ReportContent, type TemplateField } from '@roundbook/domain';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from './use-draft';
import { toast, useAppForm, type AppForm } from '@/components/kit';
import { useIsOnline } from '@/hooks';
import { useAppNavigation } from '@/navigation';
import { useOffline, type Job } from '@/offline';

interface ReportForm extends Pick<Job, 'template'> {
  fields: TemplateField[];
  form: AppForm<ReportContent, ReportContent>;
  flushDraft(): Promise<void>;
}

/** Keeps the template that it opened with, whatever the office publishes meanwhile. */
export function useReportForm(job: Job): ReportForm {
  const { t } = useTranslation('technician');
  const navigation = useAppNavigation();
  const { reports } = useOffline();
  const isOnline = useIsOnline();
  const { visitId } = job;
  const [{ template, fields, ...setup }] = useState(() => {
    const fields = job.template?.fields ?? [];
    const defaultValues = withBlankAnswers(fields, job.draft ?? job.report?.content);
    return { template: job.template, fields, defaultValues, schema: completeReport(fields) };
  });

  const form = useAppForm({
    ...setup,
    async onSubmit(content) {
      await reports.submit(visitId, template, content);
      toast.success(
        t(withdrawalOf(job) ? 'report.draftSaved' : 'report.standings.submitted'),
        isOnline ? undefined : t('sync.willSend'),
      );
      navigation.goBack();
    },
  });

  const { getValues, subscribe } = form;
  // A copy, since the form changes its own values in place.
  const saveDraft = useCallback(
    () => reports.saveDraft(visitId, template, withBlankAnswers(fields, getValues())),
    [fields, getValues, reports, template, visitId],
  );
  const draft = useDraft(subscribe, saveDraft);

  return {
    template,
    fields,
    flushDraft: draft.flush,
    form: {
      ...form,
      submit: () => draft.flush().then(form.submit),
      failure: draft.hasFailed ? t('report.draftFailed') : form.failure,
      hasUnsavedChanges: draft.hasFailed && !form.isSaving,
    },
  };
}
