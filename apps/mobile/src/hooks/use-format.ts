import { useSyncExternalStore } from 'react';
import { currentLanguage, i18n } from '@/i18n';
import { formatFor, type Format } from '@/i18n/format';
import { useIdentity } from '@/stores/session';

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Dates, times and figures in the person's language and the company's time zone and currency. */
export function useFormat(): Format {
  const { timeZone, currency } = useIdentity().company;
  // `useTranslation` copies the i18n instance on every mount, which is measurable in a scrolling board.
  return formatFor(useSyncExternalStore(subscribeToLanguage, currentLanguage), timeZone, currency);
}
