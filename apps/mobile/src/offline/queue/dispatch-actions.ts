import { ApiError, type ApiReply } from '@roundbook/contract';
import type { DeviceClock } from '../ports';
import type { LocalStore } from '../storage/local-store';
import type { NewOp, Payload } from './pending-op';
import type { Queue } from './queue';

// On a link that hangs, the dispatcher sees "pending" long before the request times out.
const PATIENCE_MS = 15_000;

type DispatchEntity = 'assignIntervention' | 'deployInterventions';

/**
 * With a connection these act like the endpoint: they resolve with its reply or reject with its refusal.
 * Without one they resolve with null, and the result later waits in the queue until it has been read.
 */
export interface DispatchActions {
  assign(
    assignment: Payload<'assignIntervention'>,
    subject: string,
  ): Promise<ApiReply<'assignIntervention'> | null>;
  deploy(items: Payload<'deployInterventions'>['items']): Promise<ApiReply<'deployInterventions'> | null>;
  /** Whether a caller is still waiting for this operation's answer. */
  isAwaited(operationId: string): boolean;
}

export function createDispatchActions(store: LocalStore, queue: Queue, clock: DeviceClock): DispatchActions {
  const awaited = new Set<string>();

  async function ask<E extends DispatchEntity>(
    newOp: NewOp<DispatchEntity> & { entity: E },
  ): Promise<ApiReply<E> | null> {
    const id = await store.inTurn(() => queue.add(newOp));
    awaited.add(id);
    await new Promise<void>((resolve) => {
      const cancelTimer = clock.after(PATIENCE_MS, resolve);
      void queue.send().then(cancelTimer).finally(resolve);
    });
    awaited.delete(id);
    const op = store.state.ops[id];
    if (!op || op.state === 'waiting') return null;
    await queue.discard(id);
    if (op.refusal) throw new ApiError(op.refusal.status, op.refusal);
    return op.reply as ApiReply<E>;
  }

  return {
    assign: (payload, subject) =>
      ask({ entity: 'assignIntervention', payload, interventionIds: [payload.id], subject }),
    deploy: (items) =>
      ask({
        entity: 'deployInterventions',
        payload: { items: items.map(({ id, version }) => ({ id, version })) },
        interventionIds: items.map(({ id }) => id),
        subject: '',
      }),
    isAwaited: (id) => awaited.has(id),
  };
}
