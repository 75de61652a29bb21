import type { Language } from '@roundbook/domain';
import { useTranslation } from 'react-i18next';
import { formatFor, type Format } from '@/i18n/format';
import { useIdentity } from '@/stores/session';

/** Dates, times and figures in the person's language and the company's time zone and currency. */
export function useFormat(): Format {
  const { timeZone, currency } = useIdentity().company;
  return formatFor(useTranslation().i18n.language as Language, timeZone, currency);
}
