import { useTranslation } from 'react-i18next';
import type { TextKey } from '@/i18n';

/** Translates a key that arrives as data, whichever area it belongs to. */
export function useAnyText(): (key: TextKey) => string {
  return useTranslation().t as unknown as (key: TextKey) => string;
}
