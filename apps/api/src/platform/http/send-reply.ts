import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Endpoint } from '@roundbook/contract';
import type { Response } from 'express';
import type { FileReply } from './handlers';

// A stalled download would otherwise hold its database connection for ever.
const STALLED_MS = 60_000;

export function isStreamed(reply: unknown): boolean {
  return (reply as Partial<FileReply> | undefined)?.body instanceof Readable;
}

async function sendFile(
  response: Response,
  declaredType: string,
  { body, filename, contentType, cacheSeconds }: FileReply,
): Promise<void> {
  if (filename) response.attachment(filename);
  else response.set('content-disposition', 'inline');
  if (cacheSeconds) response.set('cache-control', `private, max-age=${cacheSeconds}`).vary('authorization');
  response.type(contentType ?? declaredType);
  if (body instanceof Readable) await pipeline(body, response.setTimeout(STALLED_MS));
  else response.send(body);
}

export async function sendReply(response: Response, endpoint: Endpoint, reply: unknown): Promise<void> {
  if (endpoint.download) await sendFile(response, endpoint.download, reply as FileReply);
  else if (endpoint.response) response.json(reply);
  else response.status(204).end();
}
