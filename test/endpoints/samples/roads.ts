import type { roadsEndpoints } from '@roundbook/contract';
import { PLACES } from '../../support/roads';
import { nothing, type Samples } from './sample';

export const roadSamples: Samples<typeof roadsEndpoints> = {
  getRoadMap: nothing,
  checkRoadReach: () => ({ body: PLACES.farm }),
  traceRoute: () => ({ body: { stops: [PLACES.depot, PLACES.school] } }),
  getRoadTile: () => ({ params: { z: 12, x: 2071, y: 1439 } }),
};
