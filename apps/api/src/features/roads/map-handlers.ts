import { decode } from '@mapbox/polyline';
import type { roadsEndpoints } from '@roundbook/contract';
import type { Position } from '@roundbook/domain';
import type { Handlers } from '../../platform/http/handlers';

const TILE_CACHE_SECONDS = 3600;
const SHAPE_PRECISION = 6;

export const mapHandlers: Handlers<typeof roadsEndpoints> = {
  async getRoadMap({ services }) {
    return { bounds: await services.roads.bounds() };
  },

  async checkRoadReach({ services: { roads } }, { body }) {
    if (!roads.available) return { reach: 'noRoadData' };
    const [reached] = await roads.reaches([body]);
    return { reach: reached ? 'onRoad' : 'offRoad' };
  },

  async traceRoute({ services }, { body: { stops } }) {
    const legs: Position[][] = [];
    for (const [index, stop] of stops.slice(1).entries()) {
      const route = await services.roads.route(stops[index], stop);
      legs.push(
        'shape' in route ? decode(route.shape, SHAPE_PRECISION).map(([lat, lng]) => ({ lat, lng })) : [],
      );
    }
    return { legs };
  },

  async getRoadTile({ services }, { params }) {
    const body = Buffer.from(await services.roads.tile(params));
    return { body, cacheSeconds: services.roads.available ? TILE_CACHE_SECONDS : undefined };
  },
};
