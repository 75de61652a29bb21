import { assign, cancel, deploy } from '@roundbook/test/support/dispatch';
import { addContract, addTechnician } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { at, between, MONDAY, openDesk, TUESDAY } from './desk';

const server = suiteServer();
afterEach(() => jest.restoreAllMocks());

test('each item is checked on its own, and a failure is foretold, listed and left unchanged', async () => {
  const { admin, api, add, dispatcher, tom, una, addSkill, recordAbsence, read, messagesTo } =
    await openDesk(server);
  const gone = await addTechnician(admin, { displayName: 'Gus Gone' });
  const fibre = { requiredSkillIds: [await addSkill('Fibre')] };
  const good = [
    await add({ technicianId: tom.id }),
    await assign(dispatcher, await add(fibre), tom, { mode: 'pencil' }),
  ];
  const bad = [
    await add(),
    await add({ technicianId: gone.id }),
    await add({ technicianId: una.id }),
    await add({ ...fibre, technicianId: tom.id }),
  ];
  await recordAbsence(admin, una);
  await admin.api.deactivateUser({ params: { id: gone.id } });
  const reasons = ['noTechnician', 'technicianInactive', 'technicianAbsent', 'missingSkills'];

  const { items } = await api.listDeployable({ query: {} });
  expect(items.toSorted((a, b) => a.number - b.number).map(({ obstacle }) => obstacle)).toEqual([
    null,
    null,
    ...reasons,
  ]);

  const result = await deploy(dispatcher, items);
  expect(result).toMatchObject({ assignedIds: good.map(({ id }) => id), notified: true });
  expect(result.failed.map(({ reason }) => reason)).toEqual(reasons);
  expect(result.failed[3].missingSkillNames).toEqual(['Fibre']);
  expect(await Promise.all(bad.map(read))).toMatchObject(
    bad.map(({ version }) => ({ status: 'planned', version })),
  );
  expect(messagesTo(tom)).toHaveLength(2);
});

test('deploying twice notifies nobody twice', async () => {
  const { add, dispatcher, tom, messagesTo } = await openDesk(server);
  const work = await add({ technicianId: tom.id });
  await deploy(dispatcher, [work, work]);
  expect(await deploy(dispatcher, [work])).toMatchObject({
    assignedIds: [],
    alreadyDeployedIds: [work.id],
    failed: [],
  });
  expect(messagesTo(tom)).toHaveLength(1);
});

test('what changed after the dispatcher saw it is listed, not deployed', async () => {
  const { add, dispatcher, tom, una } = await openDesk(server);
  const seen = [await add({ technicianId: tom.id }), await add({ technicianId: tom.id })];
  await assign(dispatcher, seen[0], una, { mode: 'pencil' });
  await cancel(dispatcher, seen[1]);
  expect((await deploy(dispatcher, seen)).failed).toMatchObject([
    { reason: 'changed', technicianName: 'Una Berg' },
    { reason: 'changed', status: 'cancelled' },
  ]);
});

test('a requested absence is named beforehand, and does not stop the deployment', async () => {
  const { api, add, dispatcher, tom, recordAbsence } = await openDesk(server);
  await add({ technicianId: tom.id });
  await recordAbsence(dispatcher, tom);
  const { items } = await api.listDeployable({ query: {} });

  expect(items).toMatchObject([{ absenceRequested: true, obstacle: null }]);
  expect((await deploy(dispatcher, items)).assignedIds).toHaveLength(1);
});

test('work pencilled in for a day that is over is deployed for today, and checked against today', async () => {
  const { admin, add, dispatcher, tom, una, read, recordAbsence } = await openDesk(server);
  const works = [await add({ technicianId: tom.id }), await add({ technicianId: una.id })];
  await recordAbsence(admin, una, TUESDAY);
  await server.setClock(at('10:00', TUESDAY));

  expect((await deploy(dispatcher, works)).failed).toMatchObject([
    { id: works[1].id, reason: 'technicianAbsent' },
  ]);
  expect(await read(works[0])).toMatchObject({
    scheduledDate: TUESDAY,
    scheduledStart: at('10:04', TUESDAY),
  });
});

test('the list filters by day and by contract', async () => {
  const { admin, api, add, catalogue, tom } = await openDesk(server);
  const contract = await addContract(admin, catalogue.client.id, { name: 'Refit' });
  const twoDays = { plannedEnd: at('18:00', TUESDAY) };
  await add({ ...twoDays, technicianId: tom.id });
  await add(twoDays);
  await add({ ...between('00:30', '01:00', TUESDAY), contractId: contract.id });
  const numbers = async (query) =>
    (await api.listDeployable({ query })).items.map(({ number }) => number).sort();

  expect(await numbers({ from: MONDAY, to: MONDAY })).toEqual([1, 2]);
  expect(await numbers({ from: TUESDAY, to: TUESDAY })).toEqual([2, 3]);
  expect(await numbers({ contractId: contract.id })).toEqual([3]);
});

test('with no Notifier the result does not claim that anyone was notified', async () => {
  const { add, dispatcher, tom } = await openDesk(server);
  jest.replaceProperty(server.services, 'notifier', undefined);
  const work = await add({ technicianId: tom.id });
  expect(await deploy(dispatcher, [work])).toMatchObject({ assignedIds: [work.id], notified: false });
});
