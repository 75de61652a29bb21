import type { Instant } from '@roundbook/domain';
import { useMemo } from 'react';
import { inQueueOrder, isDispatchOp, isPendingWork, sendable, type PendingOp } from '../queue/pending-op';
import { useMirror } from './use-mirror';

interface QueueView {
  waiting: PendingOp[];
  /** Those that wait behind a refused one. */
  heldBackIds: ReadonlySet<string>;
  /** "Needs attention". */
  refused: PendingOp[];
  /** Assignments and deployments that went through after a wait. They stay until they are discarded. */
  results: PendingOp<'assignIntervention' | 'deployInterventions'>[];
  pendingCount: number;
  unreadableCount: number;
  lastSyncAt: Instant | null;
}

function useOps(): PendingOp[] {
  const ops = useMirror((state) => state.ops);
  return useMemo(() => inQueueOrder(ops), [ops]);
}

export function useQueue(): QueueView {
  const ops = useOps();
  const waiting = ops.filter(isPendingWork);
  const free = new Set(sendable(ops));
  return {
    waiting,
    heldBackIds: new Set(waiting.filter((op) => !free.has(op)).map(({ id }) => id)),
    refused: ops.filter(({ state }) => state === 'refused'),
    results: ops.filter(isDispatchOp).filter(({ state }) => state === 'delivered'),
    pendingCount: waiting.length,
    unreadableCount: useMirror((state) => state.unreadableCount),
    lastSyncAt: useMirror(({ clock }) => clock.latest?.measuredAt ?? null),
  };
}

/** The interventions that an unsent assignment or deployment names. */
export function usePendingInterventionIds(): ReadonlySet<string> {
  const ops = useOps();
  return useMemo(
    () => new Set(ops.filter(isPendingWork).flatMap(({ interventionIds }) => interventionIds)),
    [ops],
  );
}

/** All that only this device holds: waiting, refused and unreadable operations, and drafts. */
export function useUnsentCount(): number {
  const { pendingCount, refused, unreadableCount } = useQueue();
  return (
    pendingCount + refused.length + unreadableCount + useMirror(({ drafts }) => Object.keys(drafts).length)
  );
}
