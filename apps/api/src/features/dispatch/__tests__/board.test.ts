import { assign } from '@roundbook/test/support/dispatch';
import { addContract, addSubcontractor } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { at, between, MONDAY, openDesk, TUESDAY } from './desk';

const server = suiteServer();

test('the board counts pencilled and assigned work with its travel, on the company’s days', async () => {
  const { admin, api, add, dispatcher, tom, una, recordAbsence } = await openDesk(server);
  await add({ technicianId: tom.id });
  await assign(dispatcher, await add(between('00:30', '01:30', TUESDAY)), tom);
  await recordAbsence(admin, una, TUESDAY);
  const board = await api.getBoard({ query: { from: MONDAY, days: 2 } });

  expect(board.technicians).toMatchObject([
    {
      displayName: 'Tom Leroy',
      capacityMin: 480,
      days: [
        { loadMin: 64, stops: [{ number: 1, status: 'planned' }] },
        { loadMin: 64, stops: [{ number: 2, scheduledStart: at('00:30', TUESDAY) }] },
      ],
    },
    { displayName: 'Una Berg', days: [{ absence: null }, { absence: 'approved' }] },
  ]);
});

test('filters narrow the technicians and the stops, but never the workload', async () => {
  const { admin, api, add, tom, addSkill } = await openDesk(server);
  const skillId = await addSkill('Fibre');
  const sam = await addSubcontractor(admin, { skillIds: [skillId] });
  const other = await admin.api.createClient({ body: { name: 'Other' } });
  await add({ technicianId: tom.id });
  const shown = async (filters) => (await api.getBoard({ query: { from: MONDAY, ...filters } })).technicians;

  expect(await shown({ skillId })).toMatchObject([{ id: sam.id }]);
  expect(await shown({ employment: 'employee', clientId: other.id })).toMatchObject([
    { id: tom.id, days: [{ loadMin: 64, stops: [] }] },
    { displayName: 'Una Berg' },
  ]);
});

test('a deactivated technician stays on the board only while work is on them', async () => {
  const { admin, api, add, tom, una } = await openDesk(server);
  await add({ technicianId: tom.id });
  for (const { id } of [tom, una]) await admin.api.deactivateUser({ params: { id } });
  expect((await api.getBoard({ query: { from: MONDAY } })).technicians).toMatchObject([
    { id: tom.id, active: false },
  ]);
});

test('the unassigned list holds planned work with no technician, nearest deadline first', async () => {
  const { admin, api, add, catalogue, tom } = await openDesk(server);
  const urgent = await addContract(admin, catalogue.client.id, { name: 'Urgent', slaHours: 4 });
  await add(between('08:00', '12:00', TUESDAY));
  await add({ contractId: urgent.id });
  await add({ status: 'draft' });
  await add({ technicianId: tom.id });

  expect(await api.listUnassigned({ query: {} })).toMatchObject({
    total: 2,
    items: [{ number: 2 }, { number: 1 }],
  });
  expect(await api.listUnassigned({ query: { limit: 1 } })).toMatchObject({ total: 2, nextOffset: 1 });
  expect(await api.listUnassigned({ query: { until: MONDAY } })).toMatchObject({
    total: 1,
    items: [{ number: 2 }],
  });
});
