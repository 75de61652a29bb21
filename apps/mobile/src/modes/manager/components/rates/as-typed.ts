import { currentLanguage } from '@/i18n';

/** A stored number as the user would have typed it: "45,50" in French. */
export function asTyped(value: string | number | null | undefined): string {
  const separator = (0.5).toLocaleString(currentLanguage())[1];
  return String(value ?? '').replace('.', separator);
}
