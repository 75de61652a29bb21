import type { Language } from '@roundbook/domain';
import type { View } from 'react-native';

// These concern the browser's page. A phone app has none.

export function declareLanguage(_language: Language): void {}

export function forgetAddress(): void {}

export function reloadPage(): void {}

export function askBeforeUnload(): (() => void) | void {}

export function focusWithin(_view: View): void {}
