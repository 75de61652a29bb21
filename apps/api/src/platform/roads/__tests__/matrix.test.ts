import { PLACES, testRoadsDir } from '@roundbook/test/support/roads';
import { NO_ROUTE } from '../matrix';
import { openRoads } from '../roads';

const { depot, bakery, island, offRoad, outsideMap } = PLACES;

it('loses only their own pairs to places that no road reaches', async () => {
  const roads = openRoads(await testRoadsDir());
  const { metres } = await roads.matrix([offRoad, depot], [outsideMap, island, bakery]);
  const leg = await roads.route(depot, bakery);
  expect([...metres]).toEqual([...Array(5).fill(NO_ROUTE), leg.metres]);
});
