import type { BoardDay, boardEndpoints, BoardFilters } from '@roundbook/contract';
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
import { ON_DATES, readRoundsOf, type Round } from '../rounds/read-rounds';
import { readTechnicians, type Technician } from '../rounds/technicians';
import { briefOf } from './brief';
import { tagTechnicians } from './tags';
import { readUnassigned } from './unassigned';

function passes(
  technician: Technician,
  { skillId, employment = technician.employment }: BoardFilters,
): boolean {
  return technician.employment === employment && (!skillId || technician.skillIds.includes(skillId));
}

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
    const { from, days, clientId, known } = query;
    const dates = datesBetween(from, addDays(from, days - 1));
    const chosen = (await readTechnicians(context, from)).filter((technician) => passes(technician, query));
    const { tags, unknown } = await tagTechnicians(context, chosen, {
      work: ON_DATES,
      bindings: { dates, clientId: clientId ?? null },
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
