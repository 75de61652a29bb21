import {
  REQUIRED,
  type BillingDecision,
  type CorrectedValues,
  type FlagAcceptance,
  type VisitCorrection,
  type VisitReview,
  type Wording,
} from '@roundbook/contract';
import {
  alignVisitMoments,
  checkVisitMoments,
  dateIn,
  startOfMonth,
  VISIT_MOMENTS,
  type EndedVisitMoments,
  type Instant,
  type MomentProblem,
  type VisitMoment,
  type VisitMoments,
} from '@roundbook/domain';
import { AppError, checkVersion, invalidField } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import { lockTechniciansOfVisits } from '../../../platform/database/technician-locks';
import { finishVisit } from '../../field/visits/finish-visit';
import { recordStatusEvents } from '../../field/visits/status-events';
import { closedMonths, holdClosedMonths } from '../closing/closed-months';
import { settleVisits } from '../entries/settle-visits';
import { recordDecisions, visitReview } from './visit-review';

const MOMENT_PROBLEMS: Record<MomentProblem['problem'], Wording> = {
  missing: REQUIRED,
  beforePrevious: { en: 'Cannot be before the previous step', fr: 'Ne peut pas précéder l’étape précédente' },
  inFuture: { en: 'Cannot be in the future', fr: 'Ne peut pas être dans le futur' },
};
const NOTHING_CHANGED: Wording = {
  en: 'Change a time or the distance first',
  fr: 'Modifiez d’abord une heure ou la distance',
};

async function holdVisit(context: Context, visitId: string, seenVersion: number): Promise<VisitReview> {
  const technicianIds = await lockTechniciansOfVisits(context.db, [visitId]);
  await holdClosedMonths(context.db, 'shared');
  const visit = await visitReview(context, visitId);
  checkVersion(visit, seenVersion);
  if (visit.travellingAt === null) throw new AppError('visitNotStarted');
  context.announce(['interventions'], technicianIds);
  return visit;
}

async function checkedMoments(
  context: Context,
  visit: VisitReview,
  given: VisitMoments,
): Promise<EndedVisitMoments> {
  const moments = alignVisitMoments(given);
  const { travellingAt, endedAt } = moments;
  const problems = checkVisitMoments(moments, (visit.outcome ?? 'done') === 'done', context.now);
  if (!travellingAt || !endedAt || problems.length > 0) {
    throw new AppError(
      'invalidInput',
      {},
      problems.map(({ moment, problem }) => ({
        path: moment,
        wording: MOMENT_PROBLEMS[problem],
        values: {},
      })),
    );
  }
  const month = startOfMonth(dateIn(endedAt, context.company.timeZone));
  if (visit.monthClosed || (await closedMonths(context.db)).has(month)) throw new AppError('monthClosed');
  return { ...moments, travellingAt, endedAt };
}

/**
 * The technician's own status events are left as they were tapped. A step that a visit cut short never
 * reached becomes the manager's, so that a phone which sends it later does not overwrite their time.
 */
async function retime(context: Context, visit: VisitReview, moments: EndedVisitMoments): Promise<void> {
  const { db, company } = context;
  const added = (['onsite', 'working'] as const).flatMap((status) => {
    const at = moments[`${status}At`];
    return visit.outcome && at && !visit[`${status}At`] ? { ...visit, status, at } : [];
  });
  recordStatusEvents(context, added);
  await db.updateMany('visits', [
    {
      id: visit.visitId,
      ...(added.length > 0 && { status: added[added.length - 1].status }),
      ...moments,
      clockSuspect: false,
      workDate: dateIn(moments.travellingAt, company.timeZone),
    },
  ]);
  if (visit.outcome === 'done')
    await db.updateMany('interventions', [{ id: visit.interventionId, doneAt: moments.endedAt }]);
}

export async function correctVisit(
  context: Context,
  visitId: string,
  { version, reason, ...given }: VisitCorrection,
): Promise<void> {
  const visit = await holdVisit(context, visitId, version);
  const current = { ...visit, km: visit.entry?.km ?? null };
  const changed = ([...VISIT_MOMENTS, 'km'] as const).filter(
    (key) => (given[key] ?? current[key]) !== current[key],
  );
  if (changed.length === 0) throw invalidField('reason', NOTHING_CHANGED);
  const changedIn = (values: CorrectedValues): CorrectedValues =>
    Object.fromEntries(changed.map((key) => [key, values[key]]));
  const after = changedIn(given);

  const moments = await checkedMoments(context, visit, { ...visit, ...after });
  if (visit.outcome === null) await finishVisit(context, visitId, moments as Record<VisitMoment, Instant>);
  if (changed.some((key) => key !== 'km')) await retime(context, visit, moments);
  if ('km' in after)
    await context.db.updateMany('time_entries', [{ id: visitId, km: after.km, kmEntered: true }]);
  await settleVisits(context, [visitId], { correctedId: visitId });
  await recordDecisions(context, 'visit.corrected', [{ visitId, reason, before: changedIn(current), after }]);
}

export async function decideVisitBilling(
  context: Context,
  visitId: string,
  { version, billed, reason }: BillingDecision,
): Promise<void> {
  const { entry, outcome, monthClosed } = await holdVisit(context, visitId, version);
  if (monthClosed && (billed || entry?.billed)) throw new AppError('monthClosed');
  if (!entry) throw new AppError('visitNotEnded');
  if (outcome === 'done') throw new AppError('alwaysBilled');

  await context.db.updateMany('time_entries', [{ id: visitId, billed }]);
  await settleVisits(context, [visitId]);
  await recordDecisions(context, billed ? 'visit.billed' : 'visit.notBilled', [{ visitId, reason }]);
}

export async function acceptVisitFlags(
  context: Context,
  visitId: string,
  { version, flags, reason }: FlagAcceptance,
): Promise<void> {
  const visit = await holdVisit(context, visitId, version);
  if (!visit.entry) throw new AppError('visitNotEnded');

  // A flag that is not raised yet cannot be accepted in advance.
  const accepted = flags.filter((flag) => visit.flags.includes(flag));
  if (accepted.length === 0) return;
  await context.db
    .table('time_entries')
    .where({ id: visitId })
    .update({ acceptedFlags: context.db.raw('accepted_flags || cast(? as text[])', [accepted]) });
  await settleVisits(context, [visitId]);
  await recordDecisions(context, 'visit.flagsAccepted', [{ visitId, reason, flags: accepted }]);
}
