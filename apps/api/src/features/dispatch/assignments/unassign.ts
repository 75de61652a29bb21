import { isDeployed, isOver } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import { recordStatusEvents } from '../../field/visits/status-events';
import { noteHistory } from '../interventions/history';
import { lockInterventions } from '../interventions/lock';
import { roundsOf } from '../rounds/read-rounds';
import { refreshRounds } from '../rounds/refresh-rounds';
import { OFF_ITS_ROUND } from './move';
import { withdrawWork } from './release';

/** Returns interventions to the unassigned list. Those that are over or have no technician stay as they are. */
export async function unassignInterventions(context: Context, ids: readonly string[]): Promise<void> {
  const locked = await lockInterventions(context.db, ids);
  const works = locked.filter(({ technicianId, status }) => technicianId && !isOver(status));
  await withdrawWork(context, works, 'reassigned');
  await context.db.updateMany(
    'interventions',
    works.map(({ id, version, status }) => ({
      ...OFF_ITS_ROUND,
      id,
      version: version + 1,
      status: status === 'draft' ? status : 'planned',
    })),
  );
  recordStatusEvents(
    context,
    works
      .filter(({ status }) => isDeployed(status))
      .map(({ id }) => ({ interventionId: id, status: 'planned' })),
  );
  await noteHistory(
    context,
    works.map(({ id, technicianName }) => ({ id, type: 'unassigned', technicianName: technicianName ?? '' })),
  );
  await refreshRounds(context, roundsOf(works));
}
