import type { Language } from '@roundbook/domain';

const APP_TITLE = document.title;

export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}

/** So that the next person to sign in starts on their own first screen. */
export function forgetAddress(): void {
  window.history.replaceState(null, '', '/');
  document.title = APP_TITLE;
}

/** Also fetches the scripts afresh, which a new release may have replaced. */
export function reloadPage(): void {
  window.location.reload();
}

/** Until the returned function is called, the browser asks before it leaves the page. */
export function askBeforeUnload(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

export function focusWithin(view: HTMLElement): void {
  view.querySelector<HTMLElement>('input, select, [tabindex="0"]')?.focus();
}
