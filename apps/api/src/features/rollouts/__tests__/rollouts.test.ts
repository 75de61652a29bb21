import { assign, cancel } from '@roundbook/test/support/dispatch';
import { driveVisit, tap } from '@roundbook/test/support/field';
import { addSite, addTechnician, changeContract } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { openOffice } from './office';

const server = suiteServer();

function start({ api, contract, service }, details) {
  const body = {
    name: 'New tills',
    contractId: contract.id,
    serviceId: service.id,
    allSites: true,
    from: '2027-03-19',
    to: '2027-03-23',
  };
  return api.createRollout({ body: { ...body, ...details } });
}

test('plans one intervention at each chosen site, due when its window closes', async () => {
  const office = await openOffice(server);
  const rollout = await start(office, {
    allSites: false,
    siteIds: office.sites.slice(1).map(({ id }) => id),
  });
  expect(rollout).toMatchObject({
    from: '2027-03-19',
    to: '2027-03-23',
    progress: { planned: 2 },
    unassigned: 2,
  });
  expect(await office.interventions()).toMatchObject([
    { siteLabel: 'Clinic', slaDueAt: '2027-03-23T17:00:00.000Z' },
    { siteLabel: 'School' },
  ]);
});

test('refuses another client’s site, dates past the contract and a name in use', async () => {
  const office = await openOffice(server);
  const other = await office.admin.api.createClient({ body: { name: 'Other' } });
  const stranger = await addSite(office.admin, other.id);
  await changeContract(office.admin, office.contract.id, { endDate: '2027-03-31' });
  await start(office);
  for (const [path, details] of [
    ['siteIds', { name: 'B', allSites: false, siteIds: [stranger.id] }],
    ['from', { name: 'C', from: '2027-04-01', to: '2027-04-02' }],
    ['name', { name: 'NEW TILLS' }],
  ])
    await expect(start(office, details)).rejects.toMatchObject({ status: 400, fields: [{ path }] });
});

test('progress counts planned, deployed, done and late work', async () => {
  const office = await openOffice(server);
  const { api, admin } = office;
  const params = { id: (await start(office)).id };
  const [first, second, third] = await office.interventions();
  const technician = await addTechnician(admin);
  for (const work of [first, second]) await assign(admin, work, technician);
  await driveVisit(server, technician, first);
  expect((await api.getRollout({ params })).progress).toEqual({
    planned: 1,
    deployed: 1,
    done: 1,
    late: 0,
    cancelled: 0,
  });

  await server.setClock('2027-03-24T09:00:00+01:00');
  await cancel(admin, third);
  expect(await api.listRolloutInterventions({ params, query: { stage: 'late' } })).toMatchObject({
    total: 1,
    items: [{ id: second.id, late: true }],
  });
  expect((await api.listRollouts({ query: { state: 'running', search: 'acme' } })).items).toHaveLength(1);
  expect((await api.listRollouts({ query: { state: 'finished' } })).items).toEqual([]);
});

test('bulk changes keep local hours and deadlines, and leave started work alone', async () => {
  const office = await openOffice(server);
  const { api, admin } = office;
  const params = { id: (await start(office)).id };
  const [started, second, third] = await office.interventions();
  const technician = await addTechnician(admin);
  await assign(admin, started, technician);
  await tap(technician, started, 'travelling');

  expect(await api.rescheduleRollout({ params, body: { move: { by: 'later', days: 14 } } })).toEqual({
    changed: 2,
    leftAlone: 1,
    unmoved: [],
  });
  expect(
    await api.cancelRollout({ params, body: { exceptIds: [third.id], reason: 'Postponed' } }),
  ).toMatchObject({ changed: 1, leftAlone: 1 });
  expect(await office.interventions()).toMatchObject([
    { status: 'travelling', plannedStart: '2027-03-19T07:00:00.000Z' },
    { status: 'cancelled' },
    { status: 'planned', plannedStart: '2027-04-02T06:00:00.000Z', slaDueAt: second.slaDueAt },
  ]);
});

test('work is not moved past the end of its contract', async () => {
  const office = await openOffice(server);
  const params = { id: (await start(office)).id };
  await changeContract(office.admin, office.contract.id, { endDate: '2027-03-31' });
  const move = { by: 'dates', from: '2027-04-05', to: '2027-04-09' };
  expect(await office.api.rescheduleRollout({ params, body: { search: 'school', move } })).toMatchObject({
    changed: 0,
    unmoved: [{ siteLabel: 'School' }],
  });
});
