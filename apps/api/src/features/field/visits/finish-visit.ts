import { afterStep, FIELD_STEPS, VISIT_STATUSES, type Instant } from '@roundbook/domain';
import { AppError, found } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import { settleVisits } from '../../month-end/entries/settle-visits';
import { keepRoundInStep } from './keep-round-in-step';
import { lockVisit, saveVisit, type VisitLink } from './queries';
import { recordStatusEvents } from './status-events';

type VisitTimes = Record<'travellingAt' | 'onsiteAt' | 'workingAt' | 'endedAt', Instant>;

/** A manager finishes a visit whose technician forgot to. */
export async function finishVisit(context: Context, visitId: string, times: VisitTimes): Promise<void> {
  const { travellingAt, onsiteAt, workingAt, endedAt } = times;
  const link: VisitLink = found(
    await context.db.table('visits').where({ id: visitId }).first('technicianId'),
  );
  const visit = await lockVisit(context, visitId, link.technicianId);
  if (visit.outcome) throw new AppError('visitAlreadyEnded');

  const finished = afterStep({ ...visit, travellingAt, onsiteAt, workingAt }, 'done', endedAt);
  const timeOf = { travelling: travellingAt, onsite: onsiteAt, working: workingAt, done: endedAt };
  saveVisit(context, finished);
  recordStatusEvents(
    context,
    FIELD_STEPS.slice(VISIT_STATUSES.indexOf(visit.status)).map((status) => ({
      interventionId: visit.interventionId,
      visitId,
      status,
      at: timeOf[status],
    })),
  );
  await settleVisits(context, [visitId]);
  await keepRoundInStep(context, finished);
  context.announce(['interventions'], [visit.technicianId]);
}
