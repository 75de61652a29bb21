import type { BoardDay, boardEndpoints, BoardFilters } from '@roundbook/contract';
import { absenceOver, addDays, capacityMin, datesBetween, timetableOf, workloadMin, type Instant } from '@roundbook/domain';
import type { Handlers } from '../../../platform/http/handlers';
import { readAllRounds, type Round } from '../rounds/read-rounds';
import { readUnassigned } from './unassigned';

/** Someone deactivated stays on the board for as long as work is on them. */
function isShown(rounds: Round[], { skillId, employment }: BoardFilters): boolean {
  const [{ technician }] = rounds;
  if (skillId && !technician.skillIds.includes(skillId)) return false;
  if (employment && technician.employment !== employment) return false;
  return technician.active || rounds.some(({ stops }) => stops.length > 0);
}

function boardDay({ technician, date, day, stops }: Round, { clientId }: BoardFilters, now: Instant): BoardDay {
  return {
    date,
    loadMin: workloadMin(stops),
    absence: absenceOver(technician.absences, date),
    stops: timetableOf(stops, day, now)
      .map(({ expectedStart, expectedEnd, lateRisks }, index) => ({
        ...stops[index],
        scheduledStart: expectedStart,
        scheduledEnd: expectedEnd,
        lateRisks,
      }))
      .filter((stop) => !clientId || stop.clientId === clientId),
  };
}

export const boardHandlers: Handlers<typeof boardEndpoints> = {
  async getBoard(context, { query }) {
    const weeks = await readAllRounds(context, datesBetween(query.from, addDays(query.from, query.days - 1)));
    const technicians = weeks
      .filter((rounds) => isShown(rounds, query))
      .map((rounds) => ({
        ...rounds[0].technician,
        capacityMin: capacityMin(rounds[0].technician),
        days: rounds.map((round) => boardDay(round, query, context.now)),
      }));
    return { technicians };
  },

  listUnassigned: (context, { query }) => readUnassigned(context, query),
};
