import { PLACES } from '@roundbook/test/support/roads';
import { addSite, setDepot } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { MONDAY, openDesk } from './desk';

const server = suiteServer();
afterEach(() => jest.restoreAllMocks());

async function threeStops() {
  const desk = await openDesk(server);
  const { add, tom, bakery, school, clinic } = desk;
  for (const site of [clinic, bakery, school]) await add({ ...site, technicianId: tom.id });
  const params = { technicianId: tom.id, date: MONDAY };
  return { ...desk, params, recalculate: () => desk.api.recalculateRound({ params }) };
}

const legs = ({ stops }) =>
  stops.map(({ siteLabel, travelKmEst, travelProblem }) => [siteLabel, travelKmEst, travelProblem]);

test('stops fall into the shortest order, with road legs that add up to the totals', async () => {
  const round = await (await threeStops()).recalculate();
  const travelMin = round.stops.reduce((sum, stop) => sum + stop.travelMinEst, 0);

  expect(legs(round)).toEqual([
    ['Bakery', 2, null],
    ['School', 3, null],
    ['Clinic', 5, null],
  ]);
  expect(round.start).toEqual({ kind: 'depot', position: PLACES.depot });
  expect(round.totals).toEqual({
    travelKm: 10,
    travelMin,
    workMin: 180,
    loadMin: 180 + travelMin,
    capacityMin: 480,
  });
});

test('reordering routes the legs again and raises no version, and a second dispatcher’s stale order gets 409', async () => {
  const { api, params } = await threeStops();
  const { stops } = await api.getRound({ params });
  const seenOrder = stops.map(({ id }) => id);
  const reverse = () => api.reorderRound({ params, body: { seenOrder, order: seenOrder.toReversed() } });

  expect(legs(await reverse())).toEqual([
    ['Clinic', 10, null],
    ['School', 5, null],
    ['Bakery', 3, null],
  ]);
  expect((await api.getRound({ params })).stops).toMatchObject(
    stops.map(({ id, version }) => ({ id, version })).reverse(),
  );
  await expect(reverse()).rejects.toMatchObject({ status: 409, code: 'roundChanged' });
  await expect(api.reorderRound({ params, body: { seenOrder, order: [] } })).rejects.toMatchObject({
    status: 400,
  });
});

test('when routing fails the previous estimates stay, and each leg says why', async () => {
  const { recalculate } = await threeStops();
  jest.replaceProperty(server.services.roads, 'available', false);
  expect(legs(await recalculate())).toEqual([
    ['Bakery', 2, 'noRoadData'],
    ['School', 3, 'noRoadData'],
    ['Clinic', 5, 'noRoadData'],
  ]);
});

test.each([
  ['outside the road data', PLACES.outsideMap, 'offRoad'],
  ['that no road joins', PLACES.island, 'noRoute'],
  ['with no position', { lat: null, lng: null }, 'noPosition'],
])('a site %s is a problem, never a number', async (_, position, problem) => {
  const { admin, add, edit, catalogue, tom, roundOf } = await openDesk(server);
  const site = await addSite(admin, catalogue.client.id, { label: 'Far', ...position });
  await edit(await add({ technicianId: tom.id }), { siteId: site.id });
  expect(legs(await roundOf(tom))).toEqual([['Far', 0, problem]]);
});

test('with neither base nor depot, only the first leg is unknown', async () => {
  const { admin, recalculate } = await threeStops();
  await setDepot(admin, null);
  expect((await recalculate()).stops.map(({ travelProblem }) => travelProblem)).toEqual([
    'noStart',
    null,
    null,
  ]);
});
