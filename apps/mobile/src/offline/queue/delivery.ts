import {
  ApiError,
  fitsInBacklog,
  UnexpectedReplyError,
  type AnyRequest,
  type BacklogCall,
} from '@roundbook/contract';
import { LIMITS, toInstant } from '@roundbook/domain';
import type { OfflinePorts } from '../ports';
import { isUpload, type PendingOp } from './pending-op';

/** Resolves with the server's reply to each operation. */
export type Deliver = (load: readonly PendingOp[]) => Promise<object[]>;

/** The one refusal that comes from the device itself. */
export const PHOTO_GONE = 'photoGone';

/** As many operations from the head of the queue as one request can carry. */
export function nextLoad(ready: readonly PendingOp[]): PendingOp[] {
  const firstApart = ready.findIndex(({ entity }) => !fitsInBacklog(entity));
  const together = firstApart === -1 ? ready.length : Math.max(firstApart, 1);
  return ready.slice(0, Math.min(together, LIMITS.backlogCalls));
}

export function createDelivery(
  { api, clock }: OfflinePorts,
  readPhoto: (id: string) => Promise<Uint8Array | null>,
): Deliver {
  function bodyOf({ id, entity, payload }: PendingOp): object {
    const isTap = entity === 'postStatusEvent' || entity === 'failVisit';
    return { ...payload, operationId: id, sentAt: isTap ? toInstant(clock.now()) : undefined };
  }

  async function upload({ payload }: PendingOp<'uploadPhoto'>): Promise<{ id: string }> {
    const file = await readPhoto(payload.id).catch(() => null);
    if (!file) throw new ApiError(410, { code: PHOTO_GONE, message: '', fields: [], details: {} });
    return api.uploadPhoto({ params: payload, file });
  }

  async function send(load: readonly PendingOp[]): Promise<{ id?: string; operationId?: string }[]> {
    if (load.length > 1) {
      const calls = load.map((op) => ({ endpoint: op.entity, body: bodyOf(op) }) as BacklogCall);
      return (await api.sendBacklog({ body: { calls } })).receipts;
    }
    const [op] = load;
    if (isUpload(op)) return [await upload(op)];
    const call = api[op.entity] as (request: AnyRequest) => Promise<{ operationId: string }>;
    return [await call({ params: 'id' in op.payload ? { id: op.payload.id } : {}, body: bodyOf(op) })];
  }

  return async (load) => {
    const replies = await send(load);
    const echoed = load.every((op, index) =>
      isUpload(op) ? replies[index]?.id === op.payload.id : replies[index]?.operationId === op.id,
    );
    if (!echoed) throw new UnexpectedReplyError(200);
    return replies;
  };
}
