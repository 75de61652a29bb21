import type { LiveJob, liveOperationsEndpoints, LiveTechnician } from '@roundbook/contract';
import {
  absenceOver,
  dateIn,
  groupBy,
  inOrderTaken,
  LIMITS,
  positionOf,
  roundDay,
  scheduleRound,
  type Instant,
  type RoundDay,
  type StopTiming,
} from '@roundbook/domain';
import type { CompanyDb } from '../../../platform/database/company-db';
import type { Handlers } from '../../../platform/http/handlers';
import { selectWork, type Work } from '../interventions/queries';
import { dayMaker, IN_ROUND_ORDER, ON_DATES } from '../rounds/read-rounds';
import { briefOf } from './brief';
import { tagTechnicians } from './tags';
import { readUnassigned } from './unassigned';

type LastEvent = NonNullable<LiveTechnician['lastEvent']>;

/** Work of other days is part of today when it is left over, under way or was finished today. */
const TODAYS_WORK = `(${ON_DATES} or i.done_at >= :start or i.status in ('travelling', 'onsite', 'working')
  or (i.status = 'assigned' and i.scheduled_date < :date))`;

/** SQL for the latest tap of `users u`, if it was today or its visit is still open. */
const LAST_EVENT = `
  select e.status, e.at, e.lat, e.lng
  from (
    select * from visits v where (v.company_id, v.technician_id) = (u.company_id, u.id) and v.work_date <= :date
    order by v.work_date desc, v.travelling_at desc, v.ended_at desc limit 1
  ) v,
  lateral (
    select * from status_events e
    where (e.company_id, e.intervention_id, e.visit_id) = (v.company_id, v.intervention_id, v.id)
      and e.status in ('travelling', 'onsite', 'working', 'done', 'failed')
    order by e.at desc, e.sequence desc limit 1
  ) e
  where e.at >= :start or v.outcome is null`;

async function readLastEvents(
  db: CompanyDb,
  today: RoundDay,
  ids: string[],
): Promise<Map<string, LastEvent>> {
  const rows = await db.rows<
    Omit<LastEvent, 'position'> & { id: string; lat: number | null; lng: number | null }
  >(
    `select u.id, last_event.* from users u, lateral (${LAST_EVENT}) last_event
     where u.company_id = :companyId and u.id = any(:ids)`,
    { date: today.date, start: today.start, ids },
  );
  return new Map(rows.map((row) => [row.id, { ...row, position: positionOf(row) }]));
}

function liveJob(work: Work, { lateRisks }: StopTiming): LiveJob {
  return {
    ...briefOf(work),
    address: work.address,
    position: work.position,
    slaDueAt: work.slaDueAt,
    lateRisks,
  };
}

function liveStops(stops: readonly Work[], day: RoundDay, now: Instant): LiveTechnician['stops'] {
  return scheduleRound(stops, day, now).map((timing, index) => ({
    ...liveJob(stops[index], timing),
    expectedStart: timing.expectedStart,
    expectedEnd: timing.expectedEnd,
    unopened: stops[index].status === 'assigned' && !stops[index].openedAt,
  }));
}

export const liveOperationsHandlers: Handlers<typeof liveOperationsEndpoints> = {
  async getLiveOperations(context, { query: { known } }) {
    const { db, now, company } = context;
    const date = dateIn(now, company.timeZone);
    const today = roundDay(date, '00:00', company.timeZone);
    const bindings = { date, dates: [date], start: today.start };
    const { tags, unknown } = await tagTechnicians(context, {
      workCondition: TODAYS_WORK,
      extraExpressions: [`(select last_event from (${LAST_EVENT}) last_event)`],
      bindings,
      firstDate: date,
      known,
    });
    const ids = unknown.map(({ id }) => id);
    const [lastEvents, works, waiting] = await Promise.all([
      readLastEvents(db, today, ids),
      selectWork(db, `${TODAYS_WORK} and i.technician_id = any(:ids) ${IN_ROUND_ORDER}`, {
        ...bindings,
        ids,
      }),
      readUnassigned(context, { until: date, offset: 0, limit: LIMITS.pageSize }),
    ]);

    const stopsOf = groupBy(works, ({ technicianId }) => technicianId);
    const dayOf = dayMaker(company.timeZone);
    return {
      date,
      tags,
      technicians: unknown.map((technician) => ({
        ...technician,
        lastEvent: lastEvents.get(technician.id) ?? null,
        absence: absenceOver(technician.absences, date),
        stops: liveStops(inOrderTaken(stopsOf.get(technician.id) ?? []), dayOf(technician, date), now),
      })),
      unassigned: waiting.items.map((work) => liveJob(work, scheduleRound([work], today, now)[0])),
    };
  },
};
