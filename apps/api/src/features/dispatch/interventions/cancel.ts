import { isOver } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { recordStatusEvents } from '../../field/visits/status-events';
import { withdrawWork } from '../assignments/release';
import { roundsOf } from '../rounds/read-rounds';
import { refreshRounds } from '../rounds/refresh-rounds';
import { lockInterventions } from './lock';

/** Cancels those that are not over yet, and returns their ids. */
export async function cancelInterventions(
  context: CompanyContext,
  ids: readonly string[],
  reason: string,
): Promise<string[]> {
  const works = (await lockInterventions(context.db, ids)).filter(({ status }) => !isOver(status));
  await withdrawWork(context, works, 'cancelled');
  await context.db.updateMany(
    'interventions',
    works.map(({ id, version }) => ({
      id,
      version: version + 1,
      status: 'cancelled',
      cancelReason: reason,
      roundOrder: null,
    })),
  );
  recordStatusEvents(
    context,
    works.map(({ id }) => ({ interventionId: id, status: 'cancelled' })),
  );
  await refreshRounds(context, roundsOf(works));
  return works.map(({ id }) => id);
}
