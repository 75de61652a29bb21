import type { liveOperationsEndpoints, LiveTechnician } from '@roundbook/contract';
import { absenceOver, dateIn, groupBy, inOrderTaken, LIMITS, positionOf, roundDay, scheduleRound, type Instant, type RoundDay } from '@roundbook/domain';
import type { CompanyDb } from '../../../platform/database/company-db';
import type { Handlers } from '../../../platform/http/handlers';
import { selectWork, type Work } from '../interventions/queries';
import { readAllRounds, type Round } from '../rounds/read-rounds';
import { readUnassigned } from './unassigned';

type LastEvent = NonNullable<LiveTechnician['lastEvent']>;

/** Work of other days that is part of today all the same: left over, or begun early. */
function readCarriedOver(db: CompanyDb, date: string): Promise<Work[]> {
  return selectWork(
    db,
    `i.status in ('assigned', 'travelling', 'onsite', 'working')
     and (i.scheduled_date < :date or (i.scheduled_date > :date and i.status <> 'assigned'))
     order by i.scheduled_start`,
    { date },
  );
}

async function readLastEvents(db: CompanyDb, today: RoundDay): Promise<Map<string, LastEvent>> {
  const rows = await db.rows<Omit<LastEvent, 'position'> & { id: string; lat: number | null; lng: number | null }>(
    `select u.id, e.status, e.at, e.lat, e.lng from users u,
     lateral (
       select * from visits v where (v.company_id, v.technician_id) = (u.company_id, u.id) and v.work_date <= :date
       order by v.work_date desc, v.travelling_at desc, v.ended_at desc limit 1
     ) v,
     lateral (
       select * from status_events e
       where (e.company_id, e.intervention_id, e.visit_id) = (v.company_id, v.intervention_id, v.id)
         and e.status in ('travelling', 'onsite', 'working', 'done', 'failed')
       order by e.at desc, e.sequence desc limit 1
     ) e
     where u.company_id = :companyId and (e.at >= :start or v.outcome is null)`,
    { date: today.date, start: today.start },
  );
  return new Map(rows.map((row) => [row.id, { ...row, position: positionOf(row) }]));
}

function liveStops({ stops, day }: Round, carriedOver: Work[], now: Instant): LiveTechnician['stops'] {
  const taken = inOrderTaken([...carriedOver, ...stops]);
  return scheduleRound(taken, day, now).map((timing, index) => {
    const stop = taken[index];
    return { ...stop, ...timing, unopened: stop.status === 'assigned' && !stop.openedAt };
  });
}

export const liveOperationsHandlers: Handlers<typeof liveOperationsEndpoints> = {
  async getLiveOperations(context) {
    const { db, now, company } = context;
    const date = dateIn(now, company.timeZone);
    const today = roundDay(date, '00:00', company.timeZone);
    const rounds = (await readAllRounds(context, [date])).flat();
    const carriedOver = groupBy(await readCarriedOver(db, date), ({ technicianId }) => technicianId);
    const lastEvents = await readLastEvents(db, today);
    const waiting = await readUnassigned(context, { until: date, offset: 0, limit: LIMITS.pageSize });

    const technicians = rounds.map((round) => ({
      ...round.technician,
      absence: absenceOver(round.technician.absences, date),
      lastEvent: lastEvents.get(round.technicianId) ?? null,
      stops: liveStops(round, carriedOver.get(round.technicianId) ?? [], now),
    }));
    return {
      date,
      technicians: technicians.filter(({ active, stops }) => active || stops.length > 0),
      unassigned: waiting.items.map((work) => ({ ...work, ...scheduleRound([work], today, now)[0] })),
    };
  },
};
