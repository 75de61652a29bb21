import Toast from 'react-native-toast-message';
import { describeError } from '@/api/errors';

const VISIBLE_MS = { success: 3500, info: 5000, error: 7000 };
export type ToastKind = keyof typeof VISIBLE_MS;

function show(type: ToastKind, message: string, detail?: string): void {
  Toast.show({ type, text1: message, text2: detail, visibilityTime: VISIBLE_MS[type] });
}

export const toast = {
  success: (message: string, detail?: string): void => show('success', message, detail),
  info: (message: string, detail?: string): void => show('info', message, detail),
  /** Takes a message, or any error to put into words. */
  error: (problem: unknown): void =>
    show('error', typeof problem === 'string' ? problem : describeError(problem)),
};
