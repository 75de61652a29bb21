import type { VisitFailure } from '@roundbook/contract';
import type { Context } from '../../../platform/context';
import type { VisitLink } from './queries';

/** Puts the intervention back on the unassigned list with the reason. Its deadline stays. */
export async function returnToDispatch(
  { db }: Context,
  { interventionId: id }: VisitLink,
  { reason, note }: VisitFailure,
): Promise<void> {
  await db
    .table('interventions')
    .where({ id })
    .update({
      technicianId: null,
      scheduledDate: null,
      scheduledStart: null,
      roundOrder: null,
      status: 'planned',
      returnReason: reason,
      returnNote: note,
      version: db.raw('version + 1'),
    });
}
