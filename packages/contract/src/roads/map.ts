import { LIMITS, OFFICE } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { position } from '../primitives';
import { says } from '../validation';

/** The zoom levels that have tiles. A map enlarges the last one's. */
export const ROAD_TILE_ZOOMS = { min: 7, max: 14 } as const;

const mapBounds = z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() });
export type MapBounds = z.output<typeof mapBounds>;

const tileNumber = z.coerce.number<number>().int().min(0);
const OFF_THE_GRID = says({ en: 'No such tile at this zoom', fr: 'Cette tuile n’existe pas à ce zoom' });

export const roadsEndpoints = {
  getRoadMap: endpoint({
    method: 'GET',
    path: '/roads',
    summary: 'The area that the road data covers; null when the server has none',
    roles: OFFICE,
    response: z.object({ bounds: mapBounds.nullable() }),
  }),
  checkRoadReach: endpoint({
    // A position in an address would reach the logs of proxies.
    method: 'POST',
    path: '/roads/reach',
    summary: 'Whether a known road passes close enough to a position to route to it',
    roles: OFFICE,
    body: position,
    response: z.object({ reach: z.enum(['onRoad', 'offRoad', 'noRoadData']) }),
  }),
  traceRoute: endpoint({
    method: 'POST',
    path: '/roads/trace',
    summary: 'The line that each leg between these stops follows; empty for a leg that cannot be routed',
    roles: OFFICE,
    body: z.object({ stops: z.array(position).max(LIMITS.stopsPerRound + 1) }),
    response: z.object({ legs: z.array(z.array(position)) }),
  }),
  getRoadTile: endpoint({
    method: 'GET',
    path: '/roads/tiles/:z/:x/:y',
    summary: 'A vector tile of the roads, in a layer named "edges"',
    roles: OFFICE,
    params: z
      .object({
        z: tileNumber.min(ROAD_TILE_ZOOMS.min).max(ROAD_TILE_ZOOMS.max),
        x: tileNumber,
        y: tileNumber,
      })
      .refine((tile) => tile.x < 2 ** tile.z, { ...OFF_THE_GRID, path: ['x'] })
      .refine((tile) => tile.y < 2 ** tile.z, { ...OFF_THE_GRID, path: ['y'] }),
    download: 'application/vnd.mapbox-vector-tile',
  }),
};
