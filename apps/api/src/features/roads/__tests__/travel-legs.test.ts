import { setTimeout as pause } from 'node:timers/promises';
import { PLACES } from '@roundbook/test/support/roads';
import { startTestServer } from '@roundbook/test/support/server';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { travelLegs } from '../legs/travel-legs';

const { depot, bakery, school, island, offRoad, outsideMap } = PLACES;
const server = suiteServer();

afterEach(() => jest.restoreAllMocks());

const legsOf = (admin, pairs, on = server) =>
  on.inCompanyOf(admin, (context) =>
    travelLegs(
      context,
      pairs.map(([from, to]) => ({ from, to })),
    ),
  );
const storedLegs = (admin) => server.inCompanyOf(admin, ({ db }) => db.table('roadLegs'));

async function companyWithStoredLeg() {
  const admin = await server.newCompany();
  await legsOf(admin, [[depot, bakery]]);
  while ((await storedLegs(admin)).length === 0) await pause(10);
  return admin;
}

it('measures legs along the roads, not in a straight line', async () => {
  expect(
    await legsOf(await server.newCompany(), [
      [depot, bakery],
      [depot, school],
      [school, school],
      [depot, bakery],
    ]),
  ).toEqual([
    { minutes: 4, km: 2 },
    { minutes: 10, km: 5 },
    { minutes: 0, km: 0 },
    { minutes: 4, km: 2 },
  ]);
});

it('says why a leg cannot be routed, and routes the others', async () => {
  const pole = { lat: 90, lng: 180 };
  const legs = await legsOf(await server.newCompany(), [
    [depot, offRoad],
    [offRoad, depot],
    [depot, outsideMap],
    [depot, pole],
    [depot, island],
    [depot, bakery],
  ]);
  expect(legs.map((leg) => leg.failure)).toEqual([
    'endOffRoad',
    'startOffRoad',
    'endOffRoad',
    'endOffRoad',
    'noRoute',
    undefined,
  ]);
});

it('loses only one leg to a failure of the router', async () => {
  jest.spyOn(server.services.roads, 'route').mockRejectedValueOnce(new Error('out of memory'));
  const logged = jest.spyOn(server.services.log, 'error').mockImplementation();
  expect(
    await legsOf(await server.newCompany(), [
      [depot, school],
      [depot, bakery],
    ]),
  ).toEqual([{ failure: 'routingFailed' }, { minutes: 4, km: 2 }]);
  expect(logged).toHaveBeenCalledTimes(1);
});

it('does not route a stored leg again', async () => {
  const admin = await companyWithStoredLeg();
  const route = jest.spyOn(server.services.roads, 'route');
  expect(await legsOf(admin, [[depot, bakery]])).toEqual([{ minutes: 4, km: 2 }]);
  expect(route).not.toHaveBeenCalled();
});

it('ignores, then clears, what it stored for other road data', async () => {
  const admin = await companyWithStoredLeg();
  await server.inCompanyOf(admin, ({ db }) =>
    db.table('roadLegs').update({ roadsVersion: 'older', metres: 99_000 }),
  );
  expect(await legsOf(admin, [[depot, bakery]])).toEqual([{ minutes: 4, km: 2 }]);
  await server.runScheduledJobs();
  expect(await storedLegs(admin)).not.toContainEqual(expect.objectContaining({ roadsVersion: 'older' }));
});

it('runs with no road data, and says so', async () => {
  const bare = await startTestServer({
    env: { DATABASE_URL: server.databaseUrl, ROADS_DIR: 'no-such-folder' },
  });
  try {
    const admin = await bare.newCompany();
    expect(await admin.api.getHealth()).toMatchObject({ roads: false });
    expect(await admin.api.getRoadMap()).toEqual({ bounds: null });
    expect(await admin.api.checkRoadReach({ body: depot })).toEqual({ reach: 'noRoadData' });
    expect(await legsOf(admin, [[depot, bakery]], bare)).toEqual([{ failure: 'noRoadData' }]);
  } finally {
    await bare.close();
  }
});
