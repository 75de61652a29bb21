import type { VisitFailure } from '@roundbook/contract';
import type { LocalDate } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import { OFF_ITS_ROUND } from '../../dispatch/assignments/move';
import { refreshRounds } from '../../dispatch/rounds/refresh-rounds';
import type { VisitLink } from './queries';

/** Puts the intervention back on the unassigned list with the reason. Its deadline stays. */
export async function returnToDispatch(
  context: Context,
  { interventionId: id, technicianId }: VisitLink,
  { reason, note }: VisitFailure,
): Promise<void> {
  const { db } = context;
  const { date }: { date: LocalDate } = await db
    .table('interventions')
    .where({ id })
    .first('scheduledDate as date');
  await db
    .table('interventions')
    .where({ id })
    .update({
      ...OFF_ITS_ROUND,
      status: 'planned',
      doneAt: null,
      returnReason: reason,
      returnNote: note,
      version: db.raw('version + 1'),
    });
  await refreshRounds(context, [{ technicianId, date }]);
}
