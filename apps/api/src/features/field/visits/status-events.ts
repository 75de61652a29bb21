import type { Instant, InterventionStatus } from '@roundbook/domain';
import type { CompanyContext, Context } from '../../../platform/context';

interface NewStatusEvent {
  interventionId: string;
  status: InterventionStatus | 'failed';
  visitId?: string | null;
  at?: Instant;
}

/** A scheduled job has no actor, so its events name nobody. */
export function recordStatusEvents(
  { db, now, actor }: CompanyContext & Partial<Pick<Context, 'actor'>>,
  events: readonly NewStatusEvent[],
): void {
  db.writeMany(
    'status_events',
    events.map(({ interventionId, status, visitId = null, at = now }) => ({
      interventionId,
      status,
      visitId,
      at,
      receivedAt: now,
      byUserId: actor?.id ?? null,
    })),
  );
}
