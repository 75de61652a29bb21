import { ApiError, UnexpectedReplyError } from '@roundbook/contract';
import { NoConnectionError } from './http-transport';
import { i18n } from '@/i18n';

/** Our server did not answer, although a Wi-Fi portal or a proxy may have. */
export function isUnreachable(error: unknown): boolean {
  return error instanceof NoConnectionError || error instanceof UnexpectedReplyError;
}

/** Any error, in words for the person using the app. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof NoConnectionError) return i18n.t('errors.needsConnection');
  if (error instanceof UnexpectedReplyError) return i18n.t('errors.unexpectedReply');
  return i18n.t('errors.unknown');
}
