import type { ApiReply, ApiRequest, ErrorBody } from '@roundbook/contract';
import type { Instant } from '@roundbook/domain';

/** Each is the name of the endpoint that takes the operation. */
export const ENTITIES = [
  'postStatusEvent',
  'failVisit',
  'attachPosition',
  'markVisitOpened',
  'saveReportDraft',
  'submitReport',
  'uploadPhoto',
  'requestAbsence',
  'assignIntervention',
  'deployInterventions',
] as const;
export type Entity = (typeof ENTITIES)[number];

type PartOf<Request, Part extends string> = Request extends Record<Part, infer Value> ? Value : unknown;

/** The request's body, with the `id` of its path if it has one. */
export type Payload<E extends Entity> = PartOf<ApiRequest<E>, 'params'> &
  Omit<PartOf<ApiRequest<E>, 'body'>, 'operationId'>;

export type NewOp<Which extends Entity = Entity> = {
  [E in Which]: {
    entity: E;
    payload: Payload<E>;
    /** If it is refused, later operations on these interventions wait for it. */
    interventionIds: string[];
    /** What it is about, in words that outlast the stored job. */
    subject: string;
  };
}[Which];

export type PendingOp<Which extends Entity = Entity> = {
  [E in Which]: NewOp<E> & {
    id: string;
    createdAt: Instant;
    attempts: number;
    /** Its place in the queue. The device's clock cannot be trusted with that. */
    sequence: number;
    /** A delivered operation stays until the stored jobs show its effect, or its result has been read. */
    state: 'waiting' | 'refused' | 'delivered';
    refusal: (ErrorBody & { status: number }) | null;
    reply: ApiReply<E> | null;
  };
}[Which];

export function inQueueOrder(ops: Record<string, PendingOp>): PendingOp[] {
  return Object.values(ops).sort((a, b) => a.sequence - b.sequence || (a.id < b.id ? -1 : 1));
}

export function keyedById(ops: readonly PendingOp[]): Record<string, PendingOp> {
  return Object.fromEntries(ops.map((op) => [op.id, op]));
}

export function visitIdOf({ payload }: PendingOp): string | null {
  return 'visitId' in payload ? payload.visitId : null;
}

export function isUpload(op: PendingOp): op is PendingOp<'uploadPhoto'> {
  return op.entity === 'uploadPhoto';
}

export function isReport(op: PendingOp): op is PendingOp<'saveReportDraft' | 'submitReport'> {
  return op.entity === 'saveReportDraft' || op.entity === 'submitReport';
}

export function isDispatchOp(op: PendingOp): op is PendingOp<'assignIntervention' | 'deployInterventions'> {
  return op.entity === 'assignIntervention' || op.entity === 'deployInterventions';
}

/** Positions and "opened" marks ride along uncounted: one tap is one pending change. */
export function isPendingWork({ entity, state }: PendingOp): boolean {
  return state === 'waiting' && entity !== 'attachPosition' && entity !== 'markVisitOpened';
}

/** Those that can go now: not behind a refused or postponed operation on any of their interventions. */
export function sendable(ops: readonly PendingOp[], postponed: ReadonlySet<string> = new Set()): PendingOp[] {
  const held = new Set<string>();
  return ops.filter(({ id, state, interventionIds }) => {
    if (state === 'delivered') return false;
    const isHeld = state === 'refused' || postponed.has(id) || interventionIds.some((each) => held.has(each));
    if (isHeld) for (const each of interventionIds) held.add(each);
    return !isHeld;
  });
}
