import type { ReportContent } from '@roundbook/domain';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import { toast } from '@/components/kit';
import { i18n } from '@/i18n';

const TYPING_SAVED_EVERY_MS = 500;

interface Draft {
  hasFailed: boolean;
  isAllSaved(): boolean;
  /** Saves what is not saved yet. */
  flush(): Promise<void>;
}

/** Calls `save` as the form is filled in, and before the screen or the app is left. */
export function useDraft(
  subscribe: UseFormReturn<ReportContent>['subscribe'],
  save: () => Promise<void>,
): Draft {
  const [hasFailed, setFailed] = useState(false);
  const isUnsaved = useRef(false);
  const isDue = useRef(false);
  const savesUnderWay = useRef(0);

  const flush = useCallback(async () => {
    isDue.current = false;
    if (!isUnsaved.current) return;
    isUnsaved.current = false;
    savesUnderWay.current += 1;
    try {
      await save();
      setFailed(false);
    } catch {
      isUnsaved.current = true;
      setFailed(true);
    }
    savesUnderWay.current -= 1;
  }, [save]);

  useEffect(() => {
    async function flushOnLeaving(): Promise<void> {
      await flush();
      if (isUnsaved.current) toast.error(i18n.t('technician:report.lastChangesLost'));
    }

    const stopWatching = subscribe({
      formState: { values: true },
      callback({ name, type }) {
        if (type !== 'change') return;
        if (!isDue.current) setTimeout(flush, TYPING_SAVED_EVERY_MS);
        isDue.current = true;
        isUnsaved.current = true;
        if (name?.startsWith('photos.')) void flush();
      },
    });
    const appState = AppState.addEventListener('change', flush);
    return () => {
      stopWatching();
      appState.remove();
      void flushOnLeaving();
    };
  }, [flush, subscribe]);

  return { hasFailed, flush, isAllSaved: () => !isUnsaved.current && savesUnderWay.current === 0 };
}
