import type { visitEndpoints } from '@roundbook/contract';
import {
  acceptsStep,
  afterFailure,
  afterStep,
  correctTapTime,
  endedByTechnician,
  lastStepAt,
  withdrawalOf,
  type FieldStep,
  type Instant,
  type PhoneClockReading,
} from '@roundbook/domain';
import { AppError, found } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import type { Handlers } from '../../../platform/http/handlers';
import { settleVisits } from '../../month-end/entries/settle-visits';
import { attachFailurePhoto } from '../files/attachments';
import { keepRoundInStep } from './keep-round-in-step';
import { lockOwnVisit, saveVisit, type LockedVisit, type Visit, type VisitLink } from './queries';
import { returnToDispatch } from './return-to-dispatch';
import { recordStatusEvents } from './status-events';

function recordTap(
  context: Context,
  before: Visit,
  tap: PhoneClockReading & { status: FieldStep | 'failed' },
  apply: (at: Instant) => LockedVisit,
): { after: LockedVisit; at: Instant } {
  const { at, suspect } = correctTapTime(tap, { previous: lastStepAt(before), now: context.now });
  const after = { ...apply(at), clockSuspect: before.clockSuspect || suspect };
  saveVisit(context, after);
  recordStatusEvents(context, [
    { interventionId: after.interventionId, visitId: after.id, status: tap.status, at },
  ]);
  return { after, at };
}

async function wasEnteredByManager({ db }: Context, visit: Visit, status: FieldStep): Promise<boolean> {
  const event = { interventionId: visit.interventionId, visitId: visit.id, status };
  const authors: string[] = await db.table('status_events').where(event).pluck('by_user_id');
  return authors.length > 0 && !authors.includes(visit.technicianId);
}

/** A manager may have taken silence for a forgotten Finish. Only the technician knows that the work was not done. */
async function visitToFail(context: Context, visitId: string): Promise<LockedVisit> {
  const visit = await lockOwnVisit(context, visitId);
  if (!endedByTechnician(visit)) return visit;
  if (visit.outcome !== 'done' || !(await wasEnteredByManager(context, visit, 'done')))
    throw new AppError('visitAlreadyEnded');
  return { ...visit, status: 'working', outcome: null, endedAt: null };
}

/**
 * A manager who finished the visit may have taken this step already. Their times stand, and the tap joins
 * the timeline: refusing it would hold back the report behind it.
 */
async function recordLateTap(
  context: Context,
  visit: Visit,
  tap: PhoneClockReading & { status: FieldStep },
): Promise<Instant> {
  if (!(await wasEnteredByManager(context, visit, tap.status)))
    throw new AppError(endedByTechnician(visit) ? 'visitAlreadyEnded' : 'statusOutOfOrder');
  const { at } = correctTapTime(tap, { previous: visit.assignedAt, now: context.now });
  recordStatusEvents(context, [
    { interventionId: visit.interventionId, visitId: visit.id, status: tap.status, at },
  ]);
  return at;
}

export const visitHandlers: Handlers<typeof visitEndpoints> = {
  async postStatusEvent(context, { body }) {
    const visit = await lockOwnVisit(context, body.visitId);
    if (!acceptsStep(visit, body.status))
      return { at: await recordLateTap(context, visit, body), withdrawn: withdrawalOf(visit) };
    const { after, at } = recordTap(context, visit, body, (at) => afterStep(visit, body.status, at));
    const withdrawn = withdrawalOf(visit);
    // Pricing and rescheduling are independent, so they share their round trips.
    await Promise.all([
      after.outcome && settleVisits(context, [after.id]),
      !withdrawn && keepRoundInStep(context, after),
    ]);
    return { at, withdrawn };
  },

  async failVisit(context, { body }) {
    const { reason, note, photoId } = body.failure;
    const visit = await visitToFail(context, body.visitId);
    if (photoId) await attachFailurePhoto(context, visit.id, photoId);
    const { at } = recordTap(context, visit, { ...body, status: 'failed' }, (at) =>
      afterFailure({ ...visit, failureNote: note }, reason, at),
    );
    await settleVisits(context, [visit.id]);
    const withdrawn = withdrawalOf(visit);
    if (!withdrawn) await returnToDispatch(context, visit, body.failure);
    return { at, withdrawn };
  },

  async attachPosition({ db, actor }, { body: { visitId, status, position } }) {
    const { interventionId }: VisitLink = found(
      await db.table('visits').where({ id: visitId, technicianId: actor.id }).first('interventionId'),
    );
    await db
      .table('status_events')
      .where({ interventionId, visitId, status, byUserId: actor.id, lat: null })
      .update(position);
    return {};
  },

  async markVisitOpened({ db, actor, now }, { body: { visitId, briefTag } }) {
    const updated = await db
      .table('visits')
      .where({ id: visitId, technicianId: actor.id })
      .update({ openedAt: db.raw('coalesce(opened_at, ?)', [now]), openedTag: briefTag });
    if (updated === 0) throw new AppError('notFound');
    return {};
  },
};
