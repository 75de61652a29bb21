import './plural-rules';
import type { Problem } from '@roundbook/contract';
import type { Language } from '@roundbook/domain';
import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

type Namespace = keyof typeof en;

/** A key with its namespace, as in `shell:more.title`. */
export type TextKey = { [Name in Namespace]: `${Name}:${ParseKeys<Name>}` }[Namespace];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, fr },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return i18n.language as Language;
}

export function formatInterventionNumber(number: number): string {
  return i18n.t('dispatch:number', { number });
}

/** Words a message that the contract holds in every language. */
export function wordProblem({ wording, values }: Problem): string {
  const language = currentLanguage();
  return i18n.services.interpolator.interpolate(wording[language], values, language, {});
}
