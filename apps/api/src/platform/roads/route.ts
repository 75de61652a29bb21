import type { LegFailure } from '@roundbook/contract';
import type { Position } from '@roundbook/domain';
import { type Engine, toLocation } from './engine';
import { snapToRoads } from './snap';

export interface RoadRoute {
  seconds: number;
  metres: number;
  /** An encoded polyline of precision 6. */
  shape: string;
}

export type RouteResult = RoadRoute | { failure: LegFailure };

/** Too far, unconnected regions, no road near, no path. */
const REFUSALS: unknown[] = [154, 170, 171, 442];

export async function findRoute(engine: Engine, from: Position, to: Position): Promise<RouteResult> {
  try {
    const { trip } = await engine.quick((actor) =>
      actor.route({
        locations: [toLocation(from), toLocation(to)],
        costing: 'auto',
        directions_type: 'none',
      }),
    );
    const [{ summary, shape }] = trip.legs;
    return { seconds: Math.floor(summary.time), metres: Math.round(summary.length * 1000), shape };
  } catch (error) {
    const [start, end] = await snapToRoads(engine, [from, to]);
    if (!end) return { failure: 'endOffRoad' };
    if (!start) return { failure: 'startOffRoad' };
    if (REFUSALS.includes((error as { code?: number }).code)) return { failure: 'noRoute' };
    throw error;
  }
}
