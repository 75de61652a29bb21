import { completeReport } from '@roundbook/contract';
import {
  sameAnswers,
  withBlankAnswers,
  withdrawalOf,
  type ReportContent,
  type TemplateField,
} from '@roundbook/domain';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from './use-draft';
import { toast, useAppForm, type AppForm } from '@/components/kit';
import { usePhotoWait } from '@/components/report-form/photos/use-photo-wait';
import { useIsOnline } from '@/hooks';
import { useAppNavigation } from '@/navigation';
import { useOffline, type Job } from '@/offline';

interface ReportForm extends Pick<Job, 'template'> {
  fields: TemplateField[];
  form: AppForm<ReportContent, ReportContent>;
  flushDraft(): Promise<void>;
  waitForPhotos(adding: Promise<void>): Promise<void>;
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

  const { getValues, reset, subscribe } = form;
  // A copy, since the form changes its own values in place.
  const saveDraft = useCallback(
    () => reports.saveDraft(visitId, template, withBlankAnswers(fields, getValues())),
    [fields, getValues, reports, template, visitId],
  );
  const draft = useDraft(subscribe, saveDraft);
  const photos = usePhotoWait();

  // The same report may be open in another tab or further up the stack. Old answers must not overwrite those.
  const stored = job.draft ?? job.report?.content;
  const catchUp = useEffectEvent((content: ReportContent) => {
    if (draft.isAllSaved() && !sameAnswers(fields, content, getValues()))
      reset(withBlankAnswers(fields, content));
  });
  useEffect(() => {
    if (stored) catchUp(stored);
  }, [stored]);

  // Withdrawn work needs no complete report.
  async function sendDraft(): Promise<void> {
    await reports.sendDraft(visitId, template, getValues());
    leave(t('report.draftSaved'));
  }

  return {
    template,
    fields,
    flushDraft: draft.flush,
    waitForPhotos: photos.waitFor,
    form: {
      ...form,
      submit: () => draft.flush().then(withdrawalOf(job) ? sendDraft : form.submit),
      failure: draft.hasFailed ? t('report.draftFailed') : form.failure,
      isSaving: form.isSaving || photos.isWaiting,
      hasUnsavedChanges: (draft.hasFailed || photos.isWaiting) && !form.isSaving,
    },
  };
}
