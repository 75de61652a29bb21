import type { AssignmentCandidate } from '@roundbook/contract';
import {
  capacityMin,
  rankCandidates,
  scheduleRound,
  sumBy,
  totalTravelKm,
  workloadMin,
  type CheckSetting,
  type LocalDate,
} from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import type { Work } from '../interventions/queries';
import { readAllRounds, type Round } from '../rounds/read-rounds';
import { routeRound, routeRounds, tripId, tripTo, type KnownTravel } from '../rounds/travel';
import { withArrival } from './arrange';
import { lookUpDetours } from './detours';
import { checkMove, readCheckSetting } from './plan-moves';

function candidateFor(
  work: Work,
  round: Round,
  travel: KnownTravel,
  setting: CheckSetting,
): AssignmentCandidate {
  const { technician, technicianId, date, day } = round;
  const move = { work, technicianId, date, mode: 'assign' } as const;
  const after = routeRound(withArrival(round, move, travel, setting.now), travel);
  const index = after.stops.findIndex(({ id }) => id === work.id);
  const leg = travel.get(tripId(tripTo(work, after.stops[index - 1], round)));
  const routed = leg !== undefined && !('failure' in leg);
  const travelMin = ({ stops }: Round): number => sumBy(stops, (stop) => stop.travelMinEst);
  const addedKm = totalTravelKm(after.stops) - totalTravelKm(round.stops);
  return {
    ...scheduleRound(after.stops, day, setting.now)[index],
    technician,
    warnings: checkMove(move, round, after, setting).warnings,
    loadMin: workloadMin(after.stops),
    capacityMin: capacityMin(technician),
    otherStops: round.stops.length,
    addedTravelMin: routed ? Math.max(0, travelMin(after) - travelMin(round)) : null,
    addedTravelKm: routed ? Math.max(0, Math.round(addedKm * 10) / 10) : null,
  };
}

/** The day's rounds of active technicians, as they would be without this work. */
async function roundsWithout(context: CompanyContext, work: Work, date: LocalDate): Promise<Round[]> {
  const rounds = (await readAllRounds(context, [date])).flat().filter(({ technician }) => technician.active);
  const holder = rounds.find(({ stops }) => stops.some(({ id }) => id === work.id));
  if (!holder) return rounds;
  const [relieved] = await routeRounds(context, [
    { ...holder, stops: holder.stops.filter(({ id }) => id !== work.id) },
  ]);
  return rounds.map((round) => (round === holder ? relieved : round));
}

export async function findCandidates(
  context: CompanyContext,
  work: Work,
  date: LocalDate,
): Promise<AssignmentCandidate[]> {
  const setting = await readCheckSetting(context);
  const rounds = await roundsWithout(context, work, date);
  const travel = await lookUpDetours(context, work, rounds);
  return rankCandidates(rounds.map((round) => candidateFor(work, round, travel, setting)));
}
