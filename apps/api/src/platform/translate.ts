import type { Wording } from '@roundbook/contract';
import type { Language } from '@roundbook/domain';
import { createInstance } from 'i18next';

const i18n = createInstance();
void i18n.init({ initAsync: false, resources: {}, interpolation: { escapeValue: false } });

export function translate(
  language: Language,
  wording: Wording,
  values: Record<string, unknown> = {},
): string {
  return i18n.services.interpolator.interpolate(wording[language], values, language, {});
}
