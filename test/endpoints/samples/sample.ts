import { randomUUID } from 'node:crypto';
import type { RequestOf } from '@roundbook/contract';
import type { Cast } from '../cast';

/** For each endpoint: prepares whatever it needs afresh, and gives a request that succeeds. */
export type Samples<Table> = {
  [Name in keyof Table]: (cast: Cast) => RequestOf<Table[Name]> | Promise<RequestOf<Table[Name]>>;
};

export const nothing = (): object => ({});
export const everything = (): { query: object } => ({ query: {} });
export const search = (text: string) => (): { query: { search: string } } => ({ query: { search: text } });

export function uniqueName(): string {
  return `sample-${randomUUID().slice(0, 8)}`;
}

export function on(
  prepare: (cast: Cast) => { id: string } | Promise<{ id: string }>,
): (cast: Cast) => Promise<{ params: { id: string } }> {
  return async (cast) => ({ params: { id: (await prepare(cast)).id } });
}
