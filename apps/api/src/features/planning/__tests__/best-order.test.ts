import { assign } from '@roundbook/test/support/dispatch';
import { gridPosition, PLACES } from '@roundbook/test/support/roads';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { between, MONDAY } from '../../dispatch/__tests__/desk';
import { openPlanningDesk } from './planning-desk';

const server = suiteServer();
let desk, params;
beforeEach(async () => {
  desk = await openPlanningDesk(server);
  params = { technicianId: desk.tom.id, date: MONDAY };
});

async function roundBackwards(stops) {
  const ids = [];
  for (const details of stops)
    ids.push((await assign(desk.dispatcher, await desk.add(details), desk.tom, { index: 0 })).id);
  return ids;
}

test('the best order comes with the totals that the round then shows', async () => {
  const ids = await roundBackwards([desk.bakery, desk.school, desk.clinic]);
  const best = await desk.api.getBestOrder({ params });
  expect(best).toMatchObject({ order: ids, exact: true, before: { travelKm: 18 }, after: { travelKm: 10 } });
  const { totals } = await desk.api.reorderRound({
    params,
    body: { seenOrder: best.seenOrder, order: best.order },
  });
  expect(totals).toMatchObject({ travelKm: 10, travelMin: best.after.travelMin });
});

test('a window is kept at the price of a detour, even one before the shift', async () => {
  const [bakery, clinic] = await roundBackwards([
    desk.bakery,
    { ...desk.clinic, ...between('07:30', '07:45') },
  ]);
  expect((await desk.api.getBestOrder({ params })).order).toEqual([clinic, bakery]);
});

test('a long round is improved too, with no claim to be exact', async () => {
  const sites = await Promise.all(
    Array.from({ length: 13 }, (_, step) => desk.siteAt(gridPosition(step + 1, 0))),
  );
  const ids = await roundBackwards(sites.map((site) => ({ ...site, estimatedDurationMin: 15 })));
  expect(await desk.api.getBestOrder({ params })).toMatchObject({ order: ids, exact: false });
});

test('an empty round has an empty order', async () => {
  expect((await desk.api.getBestOrder({ params })).order).toEqual([]);
});

test('a stop that cannot be routed is named', async () => {
  await roundBackwards([desk.bakery, await desk.siteAt(PLACES.offRoad)]);
  await expect(desk.api.getBestOrder({ params })).rejects.toMatchObject({
    code: 'stopCannotBeRouted',
    details: { number: 2 },
  });
});
