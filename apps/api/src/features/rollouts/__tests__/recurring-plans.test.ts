import { assign, cancel } from '@roundbook/test/support/dispatch';
import { apiAt } from '@roundbook/test/support/people';
import { startTestServer } from '@roundbook/test/support/server';
import { addSite, addTechnician, changeContract } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { openOffice } from './office';

const server = suiteServer();
const every = (...weekdays) => ({ frequency: 'weekly', weekdays });

/** Every Monday at 15:00 at the bakery, three weeks ahead. */
async function startPlan(details) {
  const office = await openOffice(server);
  const { api, contract, service, sites } = office;
  const plan = await api.createRecurringPlan({
    body: {
      name: 'Filters',
      contractId: contract.id,
      serviceId: service.id,
      siteIds: [sites[0].id],
      rhythm: every(1),
      startDate: '2027-03-19',
      startTime: '15:00',
      endTime: '16:00',
      leadDays: 21,
      ...details,
    },
  });
  const params = { id: plan.id };
  return {
    ...office,
    plan,
    change: async (change) =>
      api.updateRecurringPlan({ params, body: { ...(await api.getRecurringPlan({ params })), ...change } }),
    starts: async () =>
      (await office.interventions())
        .filter(({ status }) => status !== 'cancelled')
        .map(({ plannedStart }) => plannedStart.slice(5, 16))
        .sort(),
  };
}

test('visits are planned ahead in local time, each with its own deadline', async () => {
  const { plan, starts, interventions } = await startPlan();
  expect(plan.nextDates).toEqual(['2027-03-22', '2027-03-29', '2027-04-05']);
  expect(await starts()).toEqual(['03-22T14:00', '03-29T13:00', '04-05T13:00']);
  expect((await interventions())[2].slaDueAt).toBe('2027-04-06T13:00:00.000Z');
});

test('two servers running the job at once create each visit once', async () => {
  const { starts } = await startPlan();
  const now = '2027-03-22T08:00:00.000Z';
  await server.setClock(now);
  const second = await startTestServer({ env: { DATABASE_URL: server.databaseUrl }, clock: () => now });
  await Promise.all([server, second, server, second].map((each) => each.runScheduledJobs())).finally(
    second.close,
  );
  expect(await starts()).toEqual(['03-22T14:00', '03-29T13:00', '04-05T13:00', '04-12T13:00']);
});

test('a change touches only undeployed visits, and a cancelled one does not come back', async () => {
  const { admin, change, starts, interventions } = await startPlan({ leadDays: 20 });
  const [deployed, cancelled] = await interventions();
  await assign(admin, deployed, await addTechnician(admin));
  await cancel(admin, cancelled);

  expect((await change({ startTime: '09:00' })).visits).toEqual({ created: 0, amended: 1, withdrawn: 0 });
  expect(await starts()).toEqual(['03-22T14:00', '04-05T07:00']);
  expect((await change({ rhythm: every(2) })).visits).toEqual({ created: 1, amended: 0, withdrawn: 1 });
  await server.runScheduledJobs();
  expect(await starts()).toEqual(['03-22T14:00', '04-06T07:00']);
});

test('pausing withdraws the visits ahead, and resuming plans them again', async () => {
  const { change, starts } = await startPlan();
  await change({ active: false });
  await server.runScheduledJobs();
  expect(await starts()).toEqual([]);
  await change({ active: true });
  expect(await starts()).toHaveLength(3);
});

test('a removed plan leaves only its deployed visits', async () => {
  const { admin, api, plan, starts, interventions } = await startPlan();
  await assign(admin, (await interventions())[0], await addTechnician(admin));
  expect(await api.removeRecurringPlan({ params: { id: plan.id } })).toEqual({ withdrawn: 2 });
  await server.runScheduledJobs();
  expect(await starts()).toEqual(['03-22T14:00']);
  expect((await api.listRecurringPlans({ query: {} })).items).toEqual([]);
});

test('a plan for all sites takes in new ones, and follows a contract that is cut short', async () => {
  const { admin, client, contract, starts } = await startPlan({ allSites: true });
  await addSite(admin, client.id, { label: 'Mill' });
  await changeContract(admin, contract.id, { endDate: '2027-03-28' });
  await server.runScheduledJobs();
  expect(await starts()).toEqual(Array(4).fill('03-22T14:00'));
});

test('a withdrawn visit says why in its reader’s language', async () => {
  const { admin, sites, interventions } = await startPlan();
  await admin.api.archiveSite({ params: { id: sites[0].id } });
  const [{ id }] = await interventions();
  const reasonIn = async (language) =>
    (
      await apiAt(server.url, admin.token, { 'accept-language': language }).getIntervention({
        params: { id },
      })
    ).cancelReason;
  expect(await reasonIn('en')).toBe('No longer part of the recurring plan “Filters”');
  expect(await reasonIn('fr')).toMatch(/^Ne fait plus partie du plan récurrent «\sFilters\s»$/);
});

test.each([
  [
    'a shortened contract',
    1,
    ({ admin, contract }) => changeContract(admin, contract.id, { endDate: '2027-03-28' }),
  ],
  ['an archived contract', 0, ({ admin, contract: { id } }) => admin.api.archiveContract({ params: { id } })],
  ['an archived client', 0, ({ admin, client: { id } }) => admin.api.archiveClient({ params: { id } })],
  ['an archived service', 0, ({ admin, service: { id } }) => admin.api.archiveService({ params: { id } })],
])('%s withdraws its visits before anyone can deploy them', async (_, left, act) => {
  const office = await startPlan();
  await act(office);
  expect(await office.starts()).toHaveLength(left);
});

test('a window of several days closes with a contract that is cut short', async () => {
  const { admin, contract, interventions } = await startPlan({ windowDays: 5 });
  await changeContract(admin, contract.id, { endDate: '2027-03-23' });
  expect((await interventions())[0].plannedEnd).toBe('2027-03-23T15:00:00.000Z');
});

test('a visit keeps its site, since its plan would cancel it at another', async () => {
  const { api, sites, interventions } = await startPlan();
  const params = { id: (await interventions())[0].id };
  const body = { ...(await api.getIntervention({ params })), siteId: sites[1].id };
  await expect(api.updateIntervention({ params, body })).rejects.toMatchObject({ code: 'siteSetByPlan' });
});

test('the later of two saves is refused with the current plan', async () => {
  const { plan, change } = await startPlan();
  await change({ name: 'Air filters' });
  await expect(change({ version: plan.version })).rejects.toMatchObject({
    status: 409,
    details: { current: { name: 'Air filters' } },
  });
});
