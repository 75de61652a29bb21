import { MAX_KNOWN_TAGS_LENGTH } from '../tags';

export interface TaggedTechnicians {
  /** Every technician's, in order. */
  tags: string[];
  /** Those whose tag was not known. */
  technicians: { tag: string }[];
}

export function knownTagsOf(held: TaggedTechnicians | undefined): string {
  return held?.tags.join('').slice(0, MAX_KNOWN_TAGS_LENGTH) ?? '';
}

export function withHeldTechnicians<Reply extends TaggedTechnicians>(
  reply: Reply,
  held: Reply | undefined,
): Reply {
  const byTag = new Map([...(held?.technicians ?? []), ...reply.technicians].map((each) => [each.tag, each]));
  return { ...reply, technicians: reply.tags.flatMap((tag) => byTag.get(tag) ?? []) };
}
