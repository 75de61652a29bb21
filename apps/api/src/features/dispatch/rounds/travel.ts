import type { LegFailure, TravelProblem } from '@roundbook/contract';
import type { Position } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { travelLegs, type Leg } from '../../roads/legs/travel-legs';
import type { Work } from '../interventions/queries';
import type { Round } from './read-rounds';

export interface Trip {
  from: Position | null;
  to: Position | null;
}

/** What is known of the roads between some places, by `tripId`. */
export type KnownTravel = ReadonlyMap<string, Leg>;

const PROBLEMS: Record<LegFailure, TravelProblem> = {
  noRoadData: 'noRoadData',
  startOffRoad: 'previousStop',
  endOffRoad: 'offRoad',
  noRoute: 'noRoute',
  routingFailed: 'routingFailed',
};

export function tripId({ from, to }: Trip): string {
  return `${from?.lat},${from?.lng} ${to?.lat},${to?.lng}`;
}

/** With no `previous`, the trip from where the round starts. */
export function tripTo(stop: Work, previous: Work | undefined, { technician }: Round): Trip {
  return { from: (previous ?? technician.start)?.position ?? null, to: stop.position };
}

export function tripsOf(round: Round): Trip[] {
  return round.stops.map((stop, index) => tripTo(stop, round.stops[index - 1], round));
}

/** The trips that a stop may need, wherever it goes among the others. */
export function tripsAround(stop: Work, others: readonly Work[], round: Round): Trip[] {
  return [
    tripTo(stop, undefined, round),
    ...others.flatMap((other) => [tripTo(stop, other, round), tripTo(other, stop, round)]),
  ];
}

export async function lookUpTravel(context: CompanyContext, trips: readonly Trip[]): Promise<KnownTravel> {
  const placed = trips.flatMap(({ from, to }) => (from && to ? { from, to } : []));
  const legs = await travelLegs(context, placed);
  return new Map(placed.map((trip, index) => [tripId(trip), legs[index]]));
}

/** The stop with its leg's estimates. A leg that cannot be routed keeps the previous ones, and says why. */
export function routeStop(stop: Work, previous: Work | undefined, round: Round, travel: KnownTravel): Work {
  const trip = tripTo(stop, previous, round);
  if (!trip.to) return { ...stop, travelProblem: 'noPosition' };
  if (!trip.from) return { ...stop, travelProblem: previous ? 'previousStop' : 'noStart' };
  const leg = travel.get(tripId(trip));
  if (!leg) return stop;
  if ('failure' in leg) return { ...stop, travelProblem: PROBLEMS[leg.failure] };
  return { ...stop, travelMinEst: leg.minutes, travelKmEst: leg.km, travelProblem: null };
}

export function routeRound(round: Round, travel: KnownTravel): Round {
  return {
    ...round,
    stops: round.stops.map((stop, index) => routeStop(stop, round.stops[index - 1], round, travel)),
  };
}

export async function routeRounds(context: CompanyContext, rounds: readonly Round[]): Promise<Round[]> {
  const travel = await lookUpTravel(context, rounds.flatMap(tripsOf));
  return rounds.map((round) => routeRound(round, travel));
}
