import { resolve } from 'node:path';
import type { MapBounds } from '@roundbook/contract';
import type { Position } from '@roundbook/domain';
import { findBounds } from './bounds';
import { openEngine } from './engine';
import { currentVersion } from './manifest';
import { emptyMatrix, findMatrix, type RoadMatrix } from './matrix';
import { findRoute, type RouteResult } from './route';
import { snapToRoads } from './snap';

export interface Roads {
  available: boolean;
  /** Changes whenever the road data does. Null when there is none. */
  version: string | null;
  route(from: Position, to: Position): Promise<RouteResult>;
  matrix(
    sources: readonly Position[],
    targets: readonly Position[],
    signal?: AbortSignal,
    onPairs?: (measured: number) => void,
  ): Promise<RoadMatrix>;
  /** For each position, whether a road passes close enough to route to it. */
  reaches(positions: readonly Position[]): Promise<boolean[]>;
  /** A vector tile of the roads, empty where there are none. */
  tile(tile: { z: number; x: number; y: number }): Promise<Uint8Array>;
  bounds(): Promise<MapBounds | null>;
  close(): Promise<void>;
}

const noRoads: Roads = {
  available: false,
  version: null,
  route: async () => ({ failure: 'noRoadData' }),
  matrix: async (sources, targets) => emptyMatrix(sources.length * targets.length),
  reaches: async (positions) => positions.map(() => false),
  tile: async () => new Uint8Array(),
  bounds: async () => null,
  close: async () => {},
};

/** Opens the data that `npm run roads` built. Valhalla itself is loaded at the first question. */
export function openRoads(dir: string): Roads {
  const version = currentVersion(dir);
  if (!version) return noRoads;

  const tileDir = resolve(dir, version);
  const engine = openEngine(tileDir);
  let bounds: MapBounds | undefined;
  return {
    available: true,
    version,
    route: (from, to) => findRoute(engine, from, to),
    matrix: (...request) => findMatrix(engine, ...request),
    reaches: async (positions) => (await snapToRoads(engine, positions)).map(Boolean),
    tile: (tile) =>
      engine.quick((actor) =>
        actor.tile({ tile, tile_options: { exclude_layers: ['nodes', 'shortcuts', 'access_restrictions'] } }),
      ),
    bounds: async () => (bounds ??= await findBounds(engine, tileDir)),
    close: engine.close,
  };
}
