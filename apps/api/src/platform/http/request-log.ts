import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { describeError } from '../logger';

/** One line for each request. Headers, query strings and bodies stay out: they hold tokens and positions. */
export function requestLog(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, originalUrl }: Request) => ({ id, method, path: originalUrl.split('?')[0] }),
      res: ({ statusCode }: Response) => ({ status: statusCode }),
      err: describeError,
    },
    genReqId(_, response) {
      const id = randomUUID();
      response.set('x-request-id', id);
      return id;
    },
  });
}
