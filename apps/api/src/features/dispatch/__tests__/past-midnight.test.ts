import { assign, deploy } from '@roundbook/test/support/dispatch';
import { changeTechnician } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { openPlanningDesk } from '../../planning/__tests__/planning-desk';
import { at, between, MONDAY, openDesk, TUESDAY } from './desk';

const server = suiteServer();

/** Tom works from 22:00 to 23:00 on Monday, and is away on Tuesday. */
async function eveOfAbsence() {
  const desk = await openDesk(server);
  const { admin, add, tom, recordAbsence } = desk;
  await recordAbsence(admin, tom, TUESDAY);
  return { ...desk, last: await assign(admin, await add(between('22:00', '23:30')), tom) };
}

test('a stop that would delay deployed work into an absence can be pencilled in, but not released', async () => {
  const { admin, add, tom } = await eveOfAbsence();
  const long = await add({ ...between('21:00', '21:00'), estimatedDurationMin: 150 });
  await expect(assign(admin, long, tom)).rejects.toMatchObject({ code: 'technicianAbsent' });
  const pencilled = await assign(admin, long, tom, { mode: 'pencil' });
  expect((await deploy(admin, [pencilled])).failed).toMatchObject([{ reason: 'technicianAbsent' }]);
});

test('a round cannot be reordered into an absence', async () => {
  const { admin, api, add, tom, last } = await eveOfAbsence();
  const first = await assign(admin, await add({ estimatedDurationMin: 120 }), tom);
  const body = { seenOrder: [first.id, last.id], order: [last.id, first.id] };
  await expect(
    api.reorderRound({ params: { technicianId: tom.id, date: MONDAY }, body }),
  ).rejects.toMatchObject({ code: 'technicianAbsent' });
});

test('work deployed late in the day is checked where its round now puts it', async () => {
  const { admin, add, tom, recordAbsence } = await openDesk(server);
  await recordAbsence(admin, tom, TUESDAY);
  const first = await add({ technicianId: tom.id });
  const second = await add({ technicianId: tom.id });
  await server.setClock(at('22:30'));
  expect(await deploy(admin, [first, second])).toMatchObject({
    assignedIds: [first.id],
    failed: [{ id: second.id, reason: 'technicianAbsent' }],
  });
});

test('a plan does not reorder a round into an absence that was approved after it was made', async () => {
  const { admin, api, add, tom, una, recordAbsence, plan, apply, stopsOf } = await openPlanningDesk(server);
  await recordAbsence(admin, una);
  await changeTechnician(admin, tom.id, { shiftStart: '20:00' });
  const long = await assign(
    admin,
    await add({ ...between('20:00', '23:00'), estimatedDurationMin: 200 }),
    tom,
  );
  const urgent = await assign(admin, await add(between('20:00', '20:30')), tom, { mode: 'pencil' });
  await api.reorderRound({
    params: { technicianId: tom.id, date: MONDAY },
    body: { seenOrder: [urgent.id, long.id], order: [long.id, urgent.id] },
  });
  const run = await plan({ moveDeployed: true });
  await recordAbsence(admin, tom, TUESDAY);
  expect((await apply(run)).skipped).toHaveLength(2);
  expect(await stopsOf(tom)).toEqual([long.id, urgent.id]);
});
