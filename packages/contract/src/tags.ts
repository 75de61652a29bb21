import { z } from 'zod';

/*
 * One tap changes one job of a phone's week and one technician of hundreds, so polled replies tag each item
 * with a hash of it. A caller sends the tags that it holds, and gets in full only the items that it lacks.
 */

export const TAG_LENGTH = 8;

/** Keeps the URL within the 8 kB that proxies allow. Items past it are sent again. */
export const MAX_KNOWN_TAGS_LENGTH = 800 * TAG_LENGTH;

export const knownTags = z
  .string()
  .max(MAX_KNOWN_TAGS_LENGTH)
  .regex(/^[\w-]*$/)
  .default('')
  .describe('Tags already held, run together');

export function splitTags(joinedTags: string): string[] {
  return joinedTags.match(new RegExp(`.{${TAG_LENGTH}}`, 'g')) ?? [];
}
