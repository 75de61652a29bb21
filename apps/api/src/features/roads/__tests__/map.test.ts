import { PLACES } from '@roundbook/test/support/roads';
import { suiteServer } from '@roundbook/test/support/suite-server';

const { depot, bakery, farm, offRoad } = PLACES;
const server = suiteServer();
let api;

beforeAll(async () => ({ api } = await server.newCompany()));

it('gives the area that the roads cover', async () => {
  expect((await api.getRoadMap()).bounds).toMatchObject({
    south: depot.lat,
    west: depot.lng,
    north: farm.lat,
  });
});

it.each([
  ['onRoad', bakery],
  ['onRoad', { ...bakery, lat: bakery.lat - 0.008 }],
  ['offRoad', { ...bakery, lat: bakery.lat - 0.01 }],
  ['offRoad', { lat: 90, lng: 180 }],
  ['offRoad', { lat: -90, lng: -180 }],
])('answers %s for %j', async (reach, body) => {
  expect(await api.checkRoadReach({ body })).toEqual({ reach });
});

it('traces each leg that has a road', async () => {
  const { legs } = await api.traceRoute({ body: { stops: [depot, bakery, offRoad] } });
  expect([legs[0][0], legs[0].at(-1), legs[1]]).toEqual([depot, bakery, []]);
});

it('serves tiles of the roads, and empty ones elsewhere', async () => {
  const { bytes } = await api.getRoadTile({ params: { z: 10, x: 517, y: 359 } });
  expect(Buffer.from(bytes).includes('road_class')).toBe(true);
  for (const [x, y] of [
    [0, 0],
    [127, 127],
  ]) {
    expect((await api.getRoadTile({ params: { z: 7, x, y } })).bytes).toHaveLength(0);
  }
});

it('refuses a tile that is off the grid', async () => {
  await expect(api.getRoadTile({ params: { z: 7, x: 128, y: 0 } })).rejects.toMatchObject({
    fields: [{ path: 'x' }],
  });
});
