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
  const { reports, sync } = useOffline();
  const isOnline = useIsOnline();
  const { visitId } = job;
  const [{ template, fields, ...setup }] = useState(() => {
    const fields = job.template?.fields ?? [];
    const defaultValues = withBlankAnswers(fields, job.draft ?? job.report?.content);
    return { template: job.template, fields, defaultValues, schema: completeReport(fields) };
  });

  function leave(message: string): void {
    toast.success(message, isOnline ? undefined : t('sync.willSend'));
    navigation.goBack();
  }

  const form = useAppForm({
    ...setup,
    async onSubmit(content) {
      await reports.submit(visitId, template, content);
      leave(t('report.standings.submitted'));
    },
  });

  const { getValues, subscribe } = form;
  // A copy, since the form changes its own values in place.
  const saveDraft = useCallback(
    () => reports.saveDraft(visitId, template, withBlankAnswers(fields, getValues())),
    [fields, getValues, reports, template, visitId],
  );
  const draft = useDraft(subscribe, saveDraft);

  // Withdrawn work needs no complete report: the next sync takes the draft as it stands.
  async function sendDraft(): Promise<void> {
    await saveDraft();
    void sync();
    leave(t('report.draftSaved'));
  }

  return {
    template,
    fields,
    flushDraft: draft.flush,
    form: {
      ...form,
      submit: () => draft.flush().then(withdrawalOf(job) ? sendDraft : form.submit),
      failure: draft.hasFailed ? t('report.draftFailed') : form.failure,
      hasUnsavedChanges: draft.hasFailed && !form.isSaving,
    },
  };
}
