import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { describeError } from '@/api/errors';

const VISIBLE_MS = { success: 3500, info: 5000, error: 7000 };
export type ToastKind = keyof typeof VISIBLE_MS;

let latest: { content: ToastShowParams; until: number } = { content: {}, until: 0 };

export function showUnfinishedToast(): void {
  const visibilityTime = latest.until - Date.now();
  if (visibilityTime > 0) Toast.show({ ...latest.content, visibilityTime });
}

function show(type: ToastKind, message: string, detail?: string): void {
  latest = { content: { type, text1: message, text2: detail }, until: Date.now() + VISIBLE_MS[type] };
  showUnfinishedToast();
  // A phone's screen reader does not speak an alert by itself.
  AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail}` : message);
}

export const toast = {
  success: (message: string, detail?: string): void => show('success', message, detail),
  info: (message: string, detail?: string): void => show('info', message, detail),
  /** Takes a message, or any error to put into words. */
  error: (problem: unknown): void =>
    show('error', typeof problem === 'string' ? problem : describeError(problem)),
};
