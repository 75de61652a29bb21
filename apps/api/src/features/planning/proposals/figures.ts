import type { PlanFigures } from '@roundbook/contract';
import {
  capacityMin,
  plannableShift,
  scheduleRound,
  sumBy,
  totalTravelKm,
  workloadMin,
  type Instant,
  type LateRisk,
} from '@roundbook/domain';
import type { Round } from '../../dispatch/rounds/read-rounds';

export function figuresOf(rounds: readonly Round[], now: Instant): PlanFigures {
  const inUse = rounds.filter(({ stops }) => stops.length > 0);
  const atWork = rounds.filter(
    ({ technician, day }) => technician.active && !plannableShift(technician, day, now).away,
  );
  const stops = inUse.flatMap((round) => round.stops);
  const timings = inUse.flatMap((round) => scheduleRound(round.stops, round.day, now));
  const count = (risk: LateRisk): number =>
    timings.filter(({ lateRisks }) => lateRisks.includes(risk)).length;
  return {
    stops: stops.length,
    rounds: inUse.length,
    travelKm: totalTravelKm(stops),
    travelMin: sumBy(stops, (stop) => stop.travelMinEst),
    windowMisses: count('window'),
    slaMisses: count('deadline'),
    loadMin: workloadMin(stops),
    capacityMin: sumBy(atWork, ({ technician }) => capacityMin(technician)),
    overloadedRounds: inUse.filter((round) => workloadMin(round.stops) > capacityMin(round.technician))
      .length,
  };
}
