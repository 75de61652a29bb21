import type { Role } from '@roundbook/domain';
import type { z } from 'zod';
import type { Topic } from './live';

export const API_PREFIX = '/api/v1';

/** Sent with a request that no person asked for, so that it does not keep the session alive. */
export const BACKGROUND_HEADER = 'x-background';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `API_PREFIX`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  roles: readonly Role[] | 'public';
  /** Open to someone who has yet to replace an issued password. */
  beforePasswordChange?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is one file's bytes. */
  upload?: { maxBytes: number };
  /** The JSON reply, from which undeclared keys are stripped. With neither this nor `download`, 204. */
  response?: z.ZodType;
  /** The media type of a reply that is a file. */
  download?: string;
  /** Body and reply carry an `operationId`; sending it again returns the first reply and does nothing. */
  replayable?: true;
  /** A cached reply is stale once any of these topics changes. */
  reads?: readonly Topic[];
  /** The topics announced to open apps after a successful call. */
  changes?: readonly Topic[];
}

export function endpoint<const Definition extends Endpoint>(definition: Definition): Definition {
  return definition;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RequestOf<E> = { [Part in keyof E & RequestPart]: z.input<E[Part]> } & (E extends {
  upload: object;
}
  ? { file: Blob | Uint8Array }
  : unknown);

/** What a handler receives once the request is validated. */
export type ValidRequestOf<E> = { [Part in keyof E & RequestPart]: z.output<E[Part]> } & (E extends {
  upload: object;
}
  ? { file: Uint8Array }
  : unknown);

export interface DownloadedFile {
  bytes: Uint8Array;
  contentType: string;
  filename: string | null;
}

export type ReplyOf<E> = E extends { response: infer Schema }
  ? z.output<Schema>
  : E extends { download: string }
    ? DownloadedFile
    : void;
