import { addAssigned, assign, cancel } from '@roundbook/test/support/dispatch';
import { cantComplete, driveVisit, jobFor, tap } from '@roundbook/test/support/field';
import { APRIL, MARCH, openBooks, paris, readCsv } from '@roundbook/test/support/month-end';
import { PLACES } from '@roundbook/test/support/roads';
import { addContract, addSite, addSubcontractor, addTechnician } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();
let admin, technician, catalogue, work;
beforeEach(async () => void ({ admin, technician, catalogue, work } = await openBooks(server)));

const IN_MARCH = { params: { month: MARCH.from } };
const reviewOf = ({ visitId }) => admin.api.getVisitReview({ params: { id: visitId } });
const figuresOf = async (query) => (await admin.api.getKpis({ query })).current;
const correct = async (visit, values) =>
  admin.api.correctVisit({
    params: { id: visit.visitId },
    body: { version: (await reviewOf(visit)).version, reason: 'Told by phone', ...values },
  });
const edit = async ({ id }, changes) =>
  admin.api.updateIntervention({
    params: { id },
    body: { ...(await admin.api.getIntervention({ params: { id } })), status: 'planned', ...changes },
  });
const changeZone = async (timeZone) =>
  admin.api.updateCompany({ body: { ...(await admin.api.getCompany()), timeZone } });

describe('an intervention edited after a visit', () => {
  it('leaves the visit, and the leg that starts there, at the site that was visited', async () => {
    const [, school, clinic] = catalogue.sites;
    const failed = await work('03-15 08:00', { until: 'onsite' });
    await cantComplete(technician, failed);
    await edit(failed, { siteId: clinic.id, instructions: 'Door code 4711' });
    expect(await jobFor(technician, failed)).toMatchObject({ instructions: '', site: { label: 'Bakery' } });
    const next = await work('03-15 09:00', { details: { siteId: school.id } });

    expect(await reviewOf(failed)).toMatchObject({ siteLabel: 'Bakery', entry: { km: 2 } });
    expect(await reviewOf(next)).toMatchObject({
      fromSiteLabel: 'Bakery',
      entry: { km: 3, billable: '61.50' },
    });
    expect(readCsv(await admin.api.exportInterventions({ query: MARCH }))[0].Site).toBe('Bakery');
    const second = await driveVisit(server, technician, await assign(admin, failed, technician));
    expect((await reviewOf(second)).siteLabel).toBe('Clinic');
  });

  it('shows nothing new to whoever lost it, and prices their late taps under the contract they had', async () => {
    const job = await addAssigned(admin, catalogue, technician);
    const { visitId } = await jobFor(technician, job);
    const { id: technicianId } = await addTechnician(admin);
    const dearer = await addContract(admin, catalogue.client.id, { name: 'Urgent', hourlyRate: '80.00' });
    await edit(job, {
      technicianId,
      contractId: dearer.id,
      siteId: catalogue.sites[2].id,
      instructions: 'Door code 4711',
    });
    await tap(technician, { visitId }, 'travelling');

    expect(await jobFor(technician, { visitId })).toMatchObject({
      contractName: 'Maintenance',
      instructions: '',
      site: { label: 'Bakery' },
    });
    expect((await reviewOf({ visitId })).entry.hourlyRate).toBe('60.00');
  });
});

describe('taps that arrive for a cancelled visit', () => {
  it('leave alone the steps that a manager has entered meanwhile', async () => {
    const visit = await work('03-15 08:00', { until: 'travelling' });
    await server.setClock(paris('03-15 11:00'));
    await cancel(admin, visit);
    await correct(visit, { onsiteAt: paris('03-15 08:20'), workingAt: paris('03-15 08:30') });

    for (const [step, time] of Object.entries({ onsite: '08:40', working: '08:45', done: '10:00' }))
      expect((await tap(technician, visit, step, { at: paris(`03-15 ${time}`) })).withdrawn).toBe(
        'cancelled',
      );
    expect((await reviewOf(visit)).entry).toMatchObject({ travelMin: 20, workMin: 90 });
  });

  it('take it out of the open month when it really ended in a closed one', async () => {
    const sam = await addSubcontractor(admin);
    const visit = await work('03-31 15:00', { by: sam, until: 'working' });
    await server.setClock(paris('04-01 09:00'));
    await cancel(admin, visit);
    await admin.api.closeMonth(IN_MARCH);
    await tap(sam, visit, 'done', { at: paris('03-31 17:00') });

    expect(await figuresOf(APRIL)).toMatchObject({ overtimeMin: 0, subcontractCost: '0.00' });
    await admin.api.reopenMonth(IN_MARCH);
    expect(await figuresOf(MARCH)).toMatchObject({ overtimeMin: 0, subcontractCost: '70.00' });
  });

  it('leave no late arrival behind when it really ended in the open month', async () => {
    await server.setClock(paris('03-31 22:00'));
    const job = await addAssigned(admin, catalogue, technician);
    const { visitId } = await jobFor(technician, job);
    await cancel(admin, job);
    await server.setClock(paris('04-01 09:00'));
    await admin.api.closeMonth(IN_MARCH);
    await tap(technician, { visitId }, 'travelling', { at: paris('03-31 23:45') });
    await tap(technician, { visitId }, 'onsite', { at: paris('04-01 00:15') });

    expect((await admin.api.listLateArrivals({ ...IN_MARCH, query: {} })).items).toEqual([]);
    expect((await figuresOf(APRIL)).visits).toBe(1);
  });
});

it('takes back a manager’s Finish when the phone reports that the work could not be completed', async () => {
  const visit = await work('03-15 08:00', { until: 'onsite' });
  await server.setClock(paris('03-16 09:00'));
  await correct(visit, { workingAt: paris('03-15 08:30'), endedAt: paris('03-15 09:30') });
  await cantComplete(
    technician,
    { visitId: visit.visitId },
    { reason: 'partMissing', at: paris('03-15 09:30') },
  );

  expect(await admin.api.getIntervention({ params: { id: visit.id } })).toMatchObject({
    status: 'planned',
    technicianId: null,
    returnReason: 'partMissing',
  });
  expect((await reviewOf(visit)).flags).toEqual(['failedVisit']);
  expect(await figuresOf(MARCH)).toMatchObject({ done: 0, billable: '0.00' });
});

it('counts a failed visit in its month, and the intervention as done only in the next', async () => {
  const sam = await addSubcontractor(admin);
  const first = await work('03-31 16:00', { by: sam, until: 'onsite' });
  await cantComplete(sam, first);
  await server.setClock(paris('04-02 08:00'));
  await driveVisit(server, technician, await assign(admin, first, technician));

  expect(await figuresOf(MARCH)).toMatchObject({ done: 0, billable: '0.00', subcontractCost: '17.50' });
  expect(await figuresOf(APRIL)).toMatchObject({
    done: 1,
    slaMet: 0,
    billable: '61.00',
    subcontractCost: '0.00',
  });
});

it('bills the leg that starts at a site once that site is placed', async () => {
  const site = await addSite(admin, catalogue.client.id, { label: 'Mast', lat: null, lng: null });
  await correct(await work('03-15 08:00', { details: { siteId: site.id } }), { km: 5 });
  const next = await work('03-15 10:00');
  await admin.api.updateSite({ params: { id: site.id }, body: { ...site, ...PLACES.school } });
  expect((await reviewOf(next)).entry).toMatchObject({ km: 3, billable: '61.50' });
});

it('moves visits to the days of a new time zone, which a closed month then fixes', async () => {
  await work('03-31 08:00', { workMin: 450 });
  await work('04-01 01:00');
  await changeZone('America/New_York');
  // 450 + 60 min of work at 60.00, 90 min of overtime at 30.00 more, and 2 km at 0.50.
  expect(await figuresOf(MARCH)).toMatchObject({ done: 2, overtimeMin: 90, billable: '556.00' });
  await admin.api.closeMonth(IN_MARCH);
  await expect(changeZone('Europe/Paris')).rejects.toMatchObject({ fields: [{ path: 'timeZone' }] });
});
