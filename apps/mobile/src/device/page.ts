import type { Language } from '@roundbook/domain';

// These concern the browser's page. A phone app has none.

export function declareLanguage(_language: Language): void {}

export function forgetAddress(): void {}

export function reloadPage(): void {}

export function askBeforeUnload(): (() => void) | void {}
