import {
  findBestInsertionIndex,
  groupBy,
  inChosenOrder,
  insertStop,
  scheduleRound,
  type Instant,
} from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import type { Work } from '../interventions/queries';
import { roundId, type Round } from '../rounds/read-rounds';
import {
  lookUpTravel,
  routeRounds,
  routeStop,
  tripsAround,
  tripsOf,
  type KnownTravel,
  type Trip,
} from '../rounds/travel';
import { asArriving, type Move, type RoundOrder } from './move';

function indexFor(move: Move, round: Round, travel: KnownTravel, now: Instant): number {
  const { index, notBefore } = move;
  const { stops, day } = round;
  if (index !== undefined) return index;
  if (notBefore)
    return scheduleRound(stops, day, now).filter(({ expectedStart }) => expectedStart < notBefore).length;
  const minutes = (from: Work | undefined, to: Work): number =>
    routeStop(to, from, round, travel).travelMinEst;
  return findBestInsertionIndex(stops, asArriving(move), { day, now, minutes });
}

export function withArrival(round: Round, move: Move, travel: KnownTravel, now: Instant): Round {
  return { ...round, stops: insertStop(round.stops, asArriving(move), indexFor(move, round, travel, now)) };
}

/** The trips that choosing a place for this arrival compares. */
function tripsToCompare(round: Round, { work, index, notBefore }: Move, arrivals: Move[]): Trip[] {
  if (index !== undefined || notBefore) return [];
  const others = [...round.stops, ...arrivals.map((move) => move.work)].filter((other) => other !== work);
  return [...tripsOf(round), ...tripsAround(work, others, round)];
}

/** The rounds as they would be after these moves, with their legs routed. Writes no intervention. */
export async function arrangeRounds(
  context: CompanyContext,
  rounds: readonly Round[],
  moves: readonly Move[],
  orders: readonly RoundOrder[],
): Promise<Round[]> {
  const moving = new Set(moves.map(({ work }) => work.id));
  const arrivalsByRound = groupBy(moves, roundId);
  const ordersByRound = new Map(orders.map((order) => [roundId(order), order.interventionIds]));
  const changes = rounds.map((round) => ({
    round: { ...round, stops: round.stops.filter(({ id }) => !moving.has(id)) },
    arrivals: arrivalsByRound.get(roundId(round)) ?? [],
    order: ordersByRound.get(roundId(round)),
  }));
  const travel = await lookUpTravel(
    context,
    changes.flatMap(({ round, arrivals, order }) =>
      order ? [] : arrivals.flatMap((move) => tripsToCompare(round, move, arrivals)),
    ),
  );
  return routeRounds(
    context,
    changes.map(({ round, arrivals, order }) =>
      order
        ? { ...round, stops: inChosenOrder([...round.stops, ...arrivals.map(asArriving)], order) }
        : arrivals.reduce((growing, move) => withArrival(growing, move, travel, context.now), round),
    ),
  );
}
