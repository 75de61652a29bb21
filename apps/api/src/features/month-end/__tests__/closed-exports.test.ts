import { addAssigned, addIntervention, assign } from '@roundbook/test/support/dispatch';
import { cantComplete, driveVisit } from '@roundbook/test/support/field';
import { getReviewVersion, MARCH, openBooks, paris, readCsv } from '@roundbook/test/support/month-end';
import { addContract, addTechnician } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();
let admin, technician, catalogue, work, otherContract;

beforeEach(async () => {
  ({ admin, technician, catalogue, work } = await openBooks(server));
  otherContract = await addContract(admin, catalogue.client.id, { name: 'Urgent', slaHours: 4 });
});

/** March's tiles and CSV rows: unfiltered, then for each contract. */
function readMarch() {
  const filters = [{}, { contractId: catalogue.contract.id }, { contractId: otherContract.id }];
  return Promise.all(
    filters.map(async (filter) => {
      const query = { ...MARCH, ...filter };
      return {
        tiles: (await admin.api.getKpis({ query })).current,
        rows: readCsv(await admin.api.exportInterventions({ query })),
      };
    }),
  );
}

/** Returns the result of `readMarch` just before closing. */
async function closeMarch() {
  await server.setClock(paris('04-03 09:00'));
  const expected = await readMarch();
  expect(expected[0].rows).toHaveLength(1);
  await admin.api.closeMonth({ params: { month: MARCH.from } });
  return expected;
}

async function editEveryDetail({ id }) {
  const service = await admin.api.createService({ body: { name: 'Survey', defaultDurationMin: 30 } });
  const otherTechnician = await addTechnician(admin, { displayName: 'Ines Duarte' });
  await admin.api.updateIntervention({
    params: { id },
    body: {
      ...(await admin.api.getIntervention({ params: { id } })),
      status: 'planned',
      reference: 'WO-2',
      contractId: otherContract.id,
      serviceId: service.id,
      siteId: catalogue.sites[1].id,
      technicianId: otherTechnician.id,
      plannedStart: paris('04-12 08:00'),
      plannedEnd: paris('04-12 12:00'),
    },
  });
}

async function finishAsManager({ visitId }, day) {
  await server.setClock(paris(`${day} 18:00`));
  await admin.api.correctVisit({
    params: { id: visitId },
    body: {
      version: await getReviewVersion(admin, visitId),
      reason: 'No Finish',
      workingAt: paris(`${day} 08:30`),
      endedAt: paris(`${day} 09:30`),
    },
  });
}

describe('a closed month’s tiles and CSV do not change when', () => {
  it('unstarted work is edited', async () => {
    const intervention = await addAssigned(admin, catalogue, technician);
    const expected = await closeMarch();
    await editEveryDetail(intervention);
    expect(await readMarch()).toEqual(expected);
  });

  it('unassigned work is assigned', async () => {
    const intervention = await addIntervention(admin, catalogue);
    const expected = await closeMarch();
    await assign(admin, intervention, technician);
    expect(await readMarch()).toEqual(expected);
  });

  it('work is created with a window in it', async () => {
    await work('03-15 08:00');
    const expected = await closeMarch();
    await addIntervention(admin, catalogue, {
      plannedStart: paris('03-30 08:00'),
      plannedEnd: paris('04-10 08:00'),
    });
    expect(await readMarch()).toEqual(expected);
  });

  it('work that failed in it is edited', async () => {
    const visit = await work('03-15 08:00', { until: 'onsite' });
    await cantComplete(technician, visit);
    const expected = await closeMarch();
    await editEveryDetail(visit);
    expect(await readMarch()).toEqual(expected);
  });

  it('work that failed in it had changed contract before the closing', async () => {
    const visit = await work('03-15 08:00', { until: 'onsite' });
    await cantComplete(technician, visit);
    await editEveryDetail(visit);
    const expected = await closeMarch();
    expect(await readMarch()).toEqual(expected);
  });

  it('a manager’s Finish in it is reverted and the work is edited', async () => {
    const { id, visitId } = await work('03-15 08:00', { until: 'onsite' });
    await finishAsManager({ visitId }, '03-15');
    const expected = await closeMarch();
    await cantComplete(technician, { visitId }, { at: paris('03-15 09:00') });
    await editEveryDetail({ id });
    expect(await readMarch()).toEqual(expected);
  });

  it('a manager’s Finish of a retry in the next month is reverted and the work is edited', async () => {
    const first = await work('03-15 08:00', { until: 'onsite' });
    await cantComplete(technician, first);
    await server.setClock(paris('04-01 08:00'));
    await assign(admin, first, technician);
    const retry = await driveVisit(server, technician, first, { until: 'onsite' });
    await finishAsManager(retry, '04-01');
    const expected = await closeMarch();
    await cantComplete(technician, retry, { at: paris('04-01 09:00') });
    await editEveryDetail(first);
    expect(await readMarch()).toEqual(expected);
  });
});
