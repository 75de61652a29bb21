import { sumBy } from '../collections';

export function workloadMin(
  stops: readonly { estimatedDurationMin: number; travelMinEst: number }[],
): number {
  return sumBy(stops, (stop) => stop.estimatedDurationMin + stop.travelMinEst);
}

export function capacityMin(technician: { dailyHours: number }): number {
  return Math.round(technician.dailyHours * 60);
}

/** Adds whole metres, so that the total is exactly the sum of the legs as they are shown. */
export function totalTravelKm(legs: readonly { travelKmEst: number }[]): number {
  return sumBy(legs, (leg) => Math.round(leg.travelKmEst * 1000)) / 1000;
}
