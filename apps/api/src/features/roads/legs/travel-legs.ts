import type { LegFailure } from '@roundbook/contract';
import type { Position } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { createLane } from '../../../platform/roads/lane';
import { placeKey } from '../place-key';
import { type Measure, rememberLegs, storedLegs } from './queries';

export interface Trip {
  from: Position;
  to: Position;
}

export type Leg = { minutes: number; km: number } | { failure: LegFailure };

// A long list takes turns with other requests instead of filling the queue.
const ROUTES_AT_ONCE = 3;

/** Whole minutes and tenths of a km: what is shown is what is summed and billed. */
export function toLeg({ seconds, metres }: Measure): Leg {
  return { minutes: Math.round(seconds / 60), km: Math.round(metres / 100) / 10 };
}

/** The road minutes and km of each trip, or why there are none. Routing never fails the caller's request. */
export async function travelLegs(ctx: CompanyContext, trips: readonly Trip[]): Promise<Leg[]> {
  const { roads } = ctx.services;
  if (!roads.available || trips.length === 0) return trips.map(() => ({ failure: 'noRoadData' }));

  const keys = trips.map(({ from, to }) => `${placeKey(from)} ${placeKey(to)}`);
  const stored = await storedLegs(ctx, keys);
  const measured = new Map<string, Measure>();
  const routing = new Map<string, Promise<Leg>>();
  const lane = createLane(ROUTES_AT_ONCE);

  async function route(key: string, { from, to }: Trip): Promise<Leg> {
    try {
      const result = await roads.route(from, to);
      if ('failure' in result) return result;
      measured.set(key, result);
      return toLeg(result);
    } catch (err) {
      ctx.log.error({ err }, 'routing failed');
      return { failure: 'routingFailed' };
    }
  }

  const legs = await Promise.all(
    keys.map((key, index) => {
      const known = stored.get(key);
      if (known) return toLeg(known);
      const leg = routing.get(key) ?? lane(() => route(key, trips[index]));
      routing.set(key, leg);
      return leg;
    }),
  );
  rememberLegs(ctx, measured);
  return legs;
}
