import type { BoardDay, boardEndpoints } from '@roundbook/contract';
import {
  absenceOver,
  addDays,
  capacityMin,
  datesBetween,
  timetableOf,
  workloadMin,
  type Instant,
} from '@roundbook/domain';
import type { Handlers } from '../../../platform/http/handlers';
import { allOf } from '../interventions/queries';
import { ON_DATES, readRoundsOf, type Round } from '../rounds/read-rounds';
import { briefOf } from './brief';
import { tagTechnicians } from './tags';
import { readUnassigned } from './unassigned';

export function boardDay(
  { technician, date, day, stops }: Round,
  clientId: string | undefined,
  now: Instant,
): BoardDay {
  const timings = timetableOf(stops, day, now);
  return {
    date,
    loadMin: workloadMin(stops),
    absence: absenceOver(technician.absences, date),
    stops: stops.flatMap((stop, index) => {
      if (clientId && stop.clientId !== clientId) return [];
      const { travelMinEst, pinned } = stop;
      const { expectedStart: scheduledStart, expectedEnd: scheduledEnd, lateRisks } = timings[index];
      return { travelMinEst, pinned, scheduledStart, scheduledEnd, lateRisks, ...briefOf(stop) };
    }),
  };
}

export const boardHandlers: Handlers<typeof boardEndpoints> = {
  async getBoard(context, { query }) {
    const { from, days, clientId, skillId, employment, known } = query;
    const dates = datesBetween(from, addDays(from, days - 1));
    const { tags, unknown } = await tagTechnicians(context, {
      workCondition: ON_DATES,
      technicianCondition: allOf(
        skillId && ':skillId = any(u.skill_ids)',
        employment && 'u.employment = :employment',
      ),
      bindings: { dates, clientId, skillId, employment },
      firstDate: from,
      known,
    });
    const weeks = await readRoundsOf(context, unknown, dates);
    const technicians = unknown.map((technician, index) => ({
      ...technician,
      capacityMin: capacityMin(technician),
      days: weeks[index].map((round) => boardDay(round, clientId, context.now)),
    }));
    return { tags, technicians };
  },

  listUnassigned: (context, { query }) => readUnassigned(context, query),
};
