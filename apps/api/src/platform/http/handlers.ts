import type { Readable } from 'node:stream';
import type { ValidRequestOf } from '@roundbook/contract';
import type { z } from 'zod';
import type { Context, Services } from '../context';
import type { ScheduledJob } from '../scheduler';

export interface FileReply {
  /** A stream is sent while the transaction is still open, so it can read from a cursor. */
  body: Uint8Array | Readable;
  /** Without one, the file is for showing, not saving. */
  filename?: string;
  /** When it differs from the endpoint's `download`. */
  contentType?: string;
  /** How long the user's own device may keep it. */
  cacheSeconds?: number;
}

/** A request from someone who is not signed in. */
export interface PublicContext {
  services: Services;
  address: string;
}

// The replay guard adds the operation's id to the reply.
type WithoutOperationId<Reply> = Reply extends unknown ? Omit<Reply, 'operationId'> : never;

type ResultOf<E> = E extends { response: infer Schema }
  ? E extends { replayable: true }
    ? WithoutOperationId<z.input<Schema>>
    : z.input<Schema>
  : E extends { download: string }
    ? FileReply
    : void;

export type Handler<E> = (
  context: E extends { roles: 'public' } ? PublicContext : Context,
  request: ValidRequestOf<E>,
) => Promise<ResultOf<E>>;

export type Handlers<Table> = { [Name in keyof Table]: Handler<Table[Name]> };

/** What a group of features gives the server. */
export interface Area<Table> {
  handlers: Handlers<Table>;
  jobs?: ScheduledJob[];
}
