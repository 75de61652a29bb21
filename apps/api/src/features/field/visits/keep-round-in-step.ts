import { minutesBetween, workDateOnceBegun } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { refreshRounds } from '../../dispatch/rounds/refresh-rounds';
import type { LockedVisit } from './queries';

/** A Finish this near its scheduled time is not worth new times on the technician's Home. */
const ON_TIME_MIN = 5;

/** Work begun on another day joins that day's round, and an early or late Finish moves the stops still to do. */
export async function keepRoundInStep(context: CompanyContext, visit: LockedVisit): Promise<void> {
  const { interventionId: id, technicianId, status, travellingAt, workingAt, endedAt } = visit;
  if (!travellingAt || (status !== 'travelling' && status !== 'done')) return;
  const { db, company } = context;
  const round = { technicianId, date: visit.scheduledDate };
  const date = workDateOnceBegun(visit, travellingAt, company.timeZone);
  const driftMin = endedAt ? minutesBetween(visit.scheduledStart, endedAt) - visit.estimatedDurationMin : 0;

  if (date !== round.date) {
    await db.table('interventions').where({ id }).update({ scheduledDate: date, notBefore: null });
    await refreshRounds(context, [round, { technicianId, date }]);
  } else if (visit.roundHasPendingStops && Math.abs(driftMin) > ON_TIME_MIN) {
    await refreshRounds(context, [round]);
  } else if (workingAt) {
    db.write(
      'update interventions set scheduled_start = :workingAt where company_id = :companyId and id = :id',
      { id, workingAt },
    );
  }
}
