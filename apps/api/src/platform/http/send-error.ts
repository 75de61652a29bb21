import { errorCatalogue, type ErrorBody } from '@roundbook/contract';
import type { Language } from '@roundbook/domain';
import type { ErrorRequestHandler, Request } from 'express';
import { AppError } from '../app-error';
import { explainViolation, isOutage } from '../database/explain-failure';
import { translate } from '../translate';
import { languageOf } from './read-request';

function explain(error: unknown, request: Request): AppError {
  if (error instanceof AppError) return error;
  // Express and its body readers mark the caller's mistakes with a status.
  const { status = 500, limit = 0 } = error as { status?: number; limit?: number };
  if (status === 413) return new AppError('tooLarge', { megabytes: limit / 2 ** 20 });
  if (status === 404) return new AppError('notFound');
  if (status < 500) return new AppError('unreadableRequest');
  return (
    explainViolation(error, request.method === 'DELETE') ??
    new AppError(isOutage(error) ? 'unavailable' : 'internal')
  );
}

function errorBody({ code, details, fields }: AppError, language: Language): ErrorBody {
  return {
    code,
    message: translate(language, errorCatalogue[code], details),
    fields: fields.map(({ path, wording, values }) => ({
      path,
      message: translate(language, wording, values),
    })),
    details,
  };
}

export const sendError: ErrorRequestHandler = (err: unknown, request, response, _next) => {
  const error = explain(err, request);
  const { status } = errorCatalogue[error.code];
  if (response.headersSent || response.destroyed) {
    request.log.warn({ err }, 'a reply was cut short');
    response.destroy();
    return;
  }
  if (status >= 500 && error !== err) request.log.error({ err }, 'a request failed');
  if (error.code === 'tooManyAttempts')
    response.set('retry-after', String(Number(error.details.minutes) * 60));
  response.status(status).json({ error: errorBody(error, languageOf(request)) });
};
