import type { AnyRequest, Endpoint } from '@roundbook/contract';
import { LANGUAGES, LIMITS, type Language } from '@roundbook/domain';
import express, { type Request, type RequestHandler } from 'express';
import { validate } from '../validate';

export function languageOf(request: Request): Language {
  return (request.acceptsLanguages(...LANGUAGES) || 'en') as Language;
}

export function tokenOf(request: Request): string {
  return request.get('authorization')?.replace(/^bearer /i, '') ?? '';
}

/** The endpoint decides how its body is read, so a script need not get Content-Type right. */
export function bodyReader({ upload }: Endpoint): RequestHandler {
  const type = (): boolean => true;
  return upload
    ? express.raw({ type, limit: upload.maxBytes })
    : express.json({ type, limit: LIMITS.jsonBytes });
}

export function validRequest(endpoint: Endpoint, request: Request): AnyRequest {
  return {
    params: endpoint.params && validate(endpoint.params, request.params),
    query: endpoint.query && validate(endpoint.query, request.query),
    body: endpoint.body && validate(endpoint.body, request.body ?? {}),
    file: endpoint.upload && (request.body ?? Buffer.alloc(0)),
  };
}
