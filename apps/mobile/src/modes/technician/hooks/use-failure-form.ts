import { visitFailure, type VisitFailure } from '@roundbook/contract';
import { noop } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import type { z } from 'zod';
import { useVisitActions } from './use-visit-actions';
import { toast, useAppForm, type AppForm } from '@/components/kit';
import { EMPTY_FAILURE_DRAFT, useOffline } from '@/offline';

interface FailureForm {
  form: AppForm<z.input<typeof visitFailure>, VisitFailure>;
  saveDraft(): Promise<void>;
  /** Deletes the draft and calls `onClose`. */
  closeForm(): Promise<void>;
}

/** The "Can't complete" form. Every change is stored, so that it survives the app's process. */
export function useFailureForm(visitId: string, onClose: () => void): FailureForm {
  const { failureDrafts } = useOffline();
  const { cantComplete } = useVisitActions(visitId);
  const [restoredDraft] = useState(() => failureDrafts.get(visitId));

  async function closeForm(): Promise<void> {
    await failureDrafts.remove(visitId).catch(toast.error);
    onClose();
  }

  const form = useAppForm({
    schema: visitFailure,
    defaultValues: restoredDraft ?? EMPTY_FAILURE_DRAFT,
    async onSubmit(failure) {
      await cantComplete(failure);
      await closeForm();
    },
  });

  const { getValues, subscribe } = form;
  // A storage error is left for the submission to report: the sheet never says that its draft is saved.
  const saveDraft = useCallback(
    () => failureDrafts.save(visitId, { ...EMPTY_FAILURE_DRAFT, ...getValues() }).catch(noop),
    [failureDrafts, getValues, visitId],
  );
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type }) {
          if (type === 'change') void saveDraft();
        },
      }),
    [saveDraft, subscribe],
  );

  return {
    form: { ...form, hasUnsavedChanges: form.hasUnsavedChanges || restoredDraft !== undefined },
    saveDraft,
    closeForm,
  };
}
