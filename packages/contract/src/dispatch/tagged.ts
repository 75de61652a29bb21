import { z } from 'zod';

/*
 * One tap changes one technician of hundreds, so the board and the live view tag each with a hash of what
 * is shown of them. A caller sends the tags that it holds, and gets in full only the technicians it lacks.
 */

export const TECHNICIAN_TAG_LENGTH = 8;

// Keeps the address within the 8 kB that proxies allow.
const KNOWN_TAGS_LENGTH = 800 * TECHNICIAN_TAG_LENGTH;

export const knownTags = z
  .string()
  .max(KNOWN_TAGS_LENGTH)
  .default('')
  .describe('Tags already held, run together');

export interface TaggedTechnicians {
  /** Every technician's, in order. */
  tags: string[];
  /** Those whose tag was not known. */
  technicians: { tag: string }[];
}

export function knownTagsOf(held: TaggedTechnicians | undefined): string {
  return held?.tags.join('').slice(0, KNOWN_TAGS_LENGTH) ?? '';
}

export function withHeldTechnicians<Reply extends TaggedTechnicians>(
  reply: Reply,
  held: Reply | undefined,
): Reply {
  const byTag = new Map([...(held?.technicians ?? []), ...reply.technicians].map((each) => [each.tag, each]));
  return { ...reply, technicians: reply.tags.flatMap((tag) => byTag.get(tag) ?? []) };
}
