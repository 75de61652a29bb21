import { hasSetOut, scheduleRound, type Instant } from '@roundbook/domain';
import { EXACT_STOPS, UNREACHABLE, type Tour } from '@roundbook/planner';
import type { CompanyContext } from '../../../platform/context';
import type { Work } from '../../dispatch/interventions/queries';
import type { Round } from '../../dispatch/rounds/read-rounds';
import { lookUpTravel, routeStop, tripId, tripTo, type KnownTravel } from '../../dispatch/rounds/travel';
import { isUnroutable } from '../solving/open-round';
import { distinctPositions, RoadTable } from '../solving/road-table';

/** Minutes decide, and tenths of a kilometre settle a tie. */
const COST_OF_A_MINUTE = 10_000;

/** Routed legs, as the round will show them, for as long as the order can be exact. Beyond, a matrix. */
async function travelBetween(
  context: CompanyContext,
  round: Round,
  origins: (Work | undefined)[],
  stops: Work[],
): Promise<KnownTravel> {
  const trips = origins.flatMap((from) =>
    stops.filter((to) => to !== from).map((to) => tripTo(to, from, round)),
  );
  if (stops.length <= EXACT_STOPS) return lookUpTravel(context, trips);
  const positions = distinctPositions(trips.map(({ from }) => from));
  const roads = new RoadTable(positions, await context.services.roads.matrix(positions, positions));
  return new Map(trips.filter((trip) => roads.holds(trip)).map((trip) => [tripId(trip), roads.leg(trip)]));
}

/** A round's stops that are not yet begun, as the planner takes them. Its clock counts seconds from midnight. */
export async function tourOf(context: CompanyContext, round: Round, stops: Work[]): Promise<Tour> {
  const begun = round.stops.filter(({ status }) => hasSetOut(status));
  const origins = [...stops, begun.at(-1)];
  const known = await travelBetween(context, round, origins, stops);
  const clock = (moment: Instant): number =>
    Math.ceil((Date.parse(moment) - Date.parse(round.day.start)) / 1000);
  // When a technician sets out depends on their first stop, so a first leg lasts from midnight.
  const firstArrival = (stop: Work): number =>
    clock(
      scheduleRound([...begun, { ...stop, notBefore: null }], round.day, context.now).at(-1)!.expectedArrival,
    );

  const places = origins.length;
  const start = stops.length;
  const travel = { places, times: new Int32Array(places ** 2), costs: new Int32Array(places ** 2) };
  origins.forEach((previous, from) =>
    stops.forEach((stop, to) => {
      if (from === to) return;
      const routed = routeStop(
        { ...stop, travelMinEst: 0, travelKmEst: 0, travelProblem: null },
        previous,
        round,
        known,
      );
      const cost = routed.travelMinEst * COST_OF_A_MINUTE + Math.round(routed.travelKmEst * 10);
      travel.times[from * places + to] = from === start ? firstArrival(routed) : routed.travelMinEst * 60;
      travel.costs[from * places + to] = isUnroutable(routed) ? UNREACHABLE : cost;
    }),
  );
  return {
    travel,
    start,
    from: 0,
    stops: stops.map((stop, place) => ({
      place,
      duration: stop.estimatedDurationMin * 60,
      earliest: stop.plannedStart < round.day.end ? clock(stop.plannedStart) : 0,
      latest: clock(stop.plannedEnd),
      due: clock(stop.slaDueAt),
    })),
  };
}
