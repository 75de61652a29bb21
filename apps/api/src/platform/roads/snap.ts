import type { Position } from '@roundbook/domain';
import { type Engine, toLocation } from './engine';

// Valhalla's grid stops short of the poles, where it throws.
const MAX_LATITUDE = 85;
const POSITIONS_PER_CALL = 200;

interface Located {
  edges: { correlated_lat: number; correlated_lon: number }[] | null;
}

/** For each position, the nearest point on a road open to cars, or null. */
export async function snapToRoads(
  engine: Engine,
  positions: readonly Position[],
  withinMetres?: number,
): Promise<(Position | null)[]> {
  const located: Located[] = [];
  while (located.length < positions.length) {
    const locations = positions
      .slice(located.length, located.length + POSITIONS_PER_CALL)
      .map(({ lat, lng }) => ({ lat: Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)), lng }))
      .map((position) => toLocation(position, withinMetres));
    located.push(
      ...((await engine.quick((actor) => actor.locate({ locations, costing: 'auto' }))) as Located[]),
    );
  }
  return located.map(({ edges }) =>
    edges?.length ? { lat: edges[0].correlated_lat, lng: edges[0].correlated_lon } : null,
  );
}
