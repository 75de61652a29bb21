import { errorReply, myWork, pinnedTemplate } from '@roundbook/contract';
import { FAILURE_REASONS, type ReportContent } from '@roundbook/domain';
import { z } from 'zod';
import { ENTITIES, type PendingOp } from '../queue/pending-op';

/** Raise this when a record changes shape, and keep reading the older shapes. */
const FORMAT = 1;

// What a person entered is not checked here: the server judges it, and its refusal can be shown.
const entered = z.record(z.string(), z.unknown());

const schemas = {
  ops: z
    .object({
      id: z.string(),
      entity: z.enum(ENTITIES),
      payload: entered,
      createdAt: z.string(),
      attempts: z.int(),
      sequence: z.int(),
      interventionIds: z.array(z.string()),
      subject: z.string(),
      state: z.enum(['waiting', 'refused', 'delivered']),
      refusal: errorReply.shape.error.extend({ status: z.int() }).nullable(),
      reply: entered.nullable(),
    })
    .transform((op) => op as PendingOp),
  drafts: z.object({
    interventionIds: z.array(z.string()),
    subject: z.string(),
    template: pinnedTemplate.nullable(),
    content: z.custom<ReportContent>((content) => entered.safeParse(content).success),
  }),
  failureDrafts: z.object({
    reason: z.enum(FAILURE_REASONS).optional(),
    note: z.string(),
    photoId: z.string().nullable(),
  }),
  photos: z.object({ keptAtMs: z.number() }),
  snapshot: z.object({ tag: z.string(), work: myWork }),
  clock: z.object({ offsetMs: z.int(), measuredAt: z.string() }),
};

export type RecordKind = keyof typeof schemas;
export type StoredRecord<Kind extends RecordKind> = z.output<(typeof schemas)[Kind]>;

export function encodeRecord(value: unknown): string {
  return JSON.stringify({ format: FORMAT, value });
}

/** Null when the text is damaged, or was written by a later release. */
export function decodeRecord(kind: RecordKind, text: string): StoredRecord<RecordKind> | null {
  try {
    const { format, value } = JSON.parse(text);
    return format === FORMAT ? schemas[kind].parse(value) : null;
  } catch {
    return null;
  }
}
