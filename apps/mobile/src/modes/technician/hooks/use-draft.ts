import type { ReportContent } from '@roundbook/domain';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

const TYPING_SAVED_EVERY_MS = 500;

interface Draft {
  hasFailed: boolean;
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

  const flush = useCallback(async () => {
    isDue.current = false;
    if (!isUnsaved.current) return;
    isUnsaved.current = false;
    try {
      await save();
      setFailed(false);
    } catch {
      isUnsaved.current = true;
      setFailed(true);
    }
  }, [save]);

  useEffect(() => {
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
      void flush();
    };
  }, [flush, subscribe]);

  return { hasFailed, flush };
}
