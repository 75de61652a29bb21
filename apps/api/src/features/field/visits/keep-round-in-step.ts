import { minutesBetween, workDateOnceBegun, type Instant, type LocalDate } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { refreshRounds } from '../../dispatch/rounds/refresh-rounds';
import type { Visit } from './queries';

/** A Finish this near its scheduled time is not worth new times on the technician's Home. */
const ON_TIME_MIN = 5;

interface Stop {
  scheduledDate: LocalDate;
  scheduledStart: Instant;
  estimatedDurationMin: number;
  othersToDo: boolean;
}

/** Work begun on another day joins that day's round, and an early or late Finish moves the stops still to do. */
export async function keepRoundInStep(context: CompanyContext, visit: Visit): Promise<void> {
  const { interventionId: id, technicianId, status, travellingAt, workingAt, endedAt } = visit;
  if (!travellingAt || (status !== 'travelling' && status !== 'done')) return;
  const { db, company } = context;
  const [stop] = await db.rows<Stop>(
    `select scheduled_date, scheduled_start, estimated_duration_min, exists (
       select from interventions where company_id = :companyId and scheduled_date = i.scheduled_date
         and technician_id = i.technician_id and status in ('planned', 'assigned')) as others_to_do
     from interventions i where company_id = :companyId and id = :id`,
    { id },
  );
  const round = { technicianId, date: stop.scheduledDate };
  const date = workDateOnceBegun(stop, travellingAt, company.timeZone);
  const driftMin = endedAt ? minutesBetween(stop.scheduledStart, endedAt) - stop.estimatedDurationMin : 0;

  if (date !== round.date) {
    await db.table('interventions').where({ id }).update({ scheduledDate: date, notBefore: null });
    await refreshRounds(context, [round, { technicianId, date }]);
  } else if (stop.othersToDo && Math.abs(driftMin) > ON_TIME_MIN) {
    await refreshRounds(context, [round]);
  } else if (workingAt) {
    db.write(
      'update interventions set scheduled_start = :workingAt where company_id = :companyId and id = :id',
      { id, workingAt },
    );
  }
}
