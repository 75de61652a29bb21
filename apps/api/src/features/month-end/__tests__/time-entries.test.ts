import { addAssigned, cancel } from '@roundbook/test/support/dispatch';
import { cantComplete, driveVisit, tap } from '@roundbook/test/support/field';
import { MARCH, openBooks, paris } from '@roundbook/test/support/month-end';
import { PLACES } from '@roundbook/test/support/roads';
import {
  addSite,
  addSubcontractor,
  addTechnician,
  changeContract,
  changeTechnician,
  setDepot,
} from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();
let admin, technician, catalogue, work;
beforeEach(async () => ({ admin, technician, catalogue, work } = await openBooks(server)));

const reviewOf = ({ visitId }) => admin.api.getVisitReview({ params: { id: visitId } });
const entryOf = async (visit) => (await reviewOf(visit)).entry;
const at = (site) => ({ siteId: catalogue.sites[site].id });

it('prices a day by the order of its events, with each leg from the stop before', async () => {
  const b = await work('03-15 13:00', { travelMin: 30, workMin: 180, details: at(1) });
  const c = await work('03-15 16:30', { travelMin: 20, workMin: 40, details: at(2) });
  const a = await work('03-15 08:00', { travelMin: 30, workMin: 270, details: at(0) });

  expect(await Promise.all([a, b, c].map(entryOf))).toMatchObject([
    { km: 2, overtimeMin: 0, billable: '271.00' },
    { km: 3, overtimeMin: 30, billable: '196.50' },
    { km: 5, overtimeMin: 60, billable: '72.50' },
  ]);
});

it('counts overtime once when two Finishes arrive together', async () => {
  const visits = [
    await work('03-15 06:00', { until: 'working', travelMin: 0 }),
    await work('03-15 12:00', { until: 'working', travelMin: 0 }),
  ];
  await server.setClock(paris('03-15 18:00'));
  await Promise.all(
    ['03-15 11:00', '03-15 17:00'].map((end, index) =>
      tap(technician, visits[index], 'done', { at: paris(end) }),
    ),
  );
  expect(await Promise.all(visits.map(entryOf))).toMatchObject([{ overtimeMin: 0 }, { overtimeMin: 120 }]);
});

it('gives a night’s work to the day on which travel started', async () => {
  const night = await work('10-30 22:00', { travelMin: 0, workMin: 540 });
  const morning = await work('10-31 09:00');
  expect(await entryOf(night)).toMatchObject({ workDate: '2027-10-30', overtimeMin: 60, billable: '571.00' });
  expect(await entryOf(morning)).toMatchObject({ workDate: '2027-10-31', overtimeMin: 0, km: 2 });
});

it('misses an SLA at the deadline itself, and meets it on a phone that runs fast', async () => {
  const onTheDot = await work('03-16 11:00', { created: '03-15 12:00', travelMin: 0 });
  const fast = await work('03-18 11:00', { created: '03-17 12:00', until: 'working' });
  await server.setClock(paris('03-18 12:30'));
  await tap(technician, fast, 'done', { at: paris('03-18 12:05'), clockOffsetMs: -7 * 60_000 });
  expect(await Promise.all([onTheDot, fast].map(entryOf))).toMatchObject([
    { slaMet: false },
    { slaMet: true },
  ]);
});

describe('billed km', () => {
  it('start at the technician’s base when they have one', async () => {
    const by = await addTechnician(admin, { base: PLACES.school });
    expect(await entryOf(await work('03-15 08:00', { by }))).toMatchObject({ km: 3 });
  });

  it('stay as they were when the depot moves and the day is recomputed', async () => {
    const first = await work('03-15 08:00');
    await setDepot(admin, PLACES.clinic);
    await work('03-15 11:00');
    expect(await entryOf(first)).toMatchObject({ km: 2 });
  });

  it('are missing, not guessed, to and from a site that no road reaches', async () => {
    const island = await addSite(admin, catalogue.client.id, PLACES.island);
    const there = await work('03-15 08:00', { details: { siteId: island.id } });
    const back = await work('03-15 11:00');
    for (const visit of [there, back])
      expect(await reviewOf(visit)).toMatchObject({
        flags: ['missingReport', 'missingDistance'],
        entry: { km: null, billable: '60.00' },
      });
  });

  it('pass over a site that was never reached', async () => {
    const aborted = await work('03-15 08:00', { until: 'travelling', details: at(2) });
    await server.setClock(paris('03-15 08:10'));
    await cancel(admin, aborted);
    expect(await entryOf(aborted)).toMatchObject({ km: 0, travelMin: 10 });
    expect(await entryOf(await work('03-15 08:10'))).toMatchObject({ km: 2 });
  });
});

it('pays for a failed visit and counts its time, without billing it', async () => {
  const by = await addSubcontractor(admin);
  const failed = await work('03-15 06:00', { by, until: 'working', workMin: 420 });
  await server.setClock(paris('03-15 13:30'));
  await cantComplete(by, failed);
  expect(await entryOf(failed)).toMatchObject({ billable: '0.00', subcontractCost: '262.50' });
  expect(await entryOf(await work('03-15 14:00', { by }))).toMatchObject({ overtimeMin: 60 });
});

describe('a change of rates', () => {
  it('leaves earlier work alone, even if its Finish arrives afterwards', async () => {
    await server.setClock(paris('03-15 07:00'));
    const job = await addAssigned(admin, catalogue, technician);
    await server.setClock(paris('03-15 18:00'));
    await changeContract(admin, catalogue.contract.id, { hourlyRate: '70.00' });
    const visit = await driveVisit(server, technician, job, { start: paris('03-15 08:00') });
    expect(await entryOf(visit)).toMatchObject({ hourlyRate: '60.00', billable: '61.00' });
    expect(await entryOf(await work('03-16 08:00'))).toMatchObject({ billable: '71.00' });
  });

  it('when backdated, shows and then re-prices open months only', async () => {
    const [march, april] = [await work('03-15 08:00'), await work('04-02 08:00')];
    await admin.api.closeMonth({ params: { month: MARCH.from } });
    const change = { hourlyRate: '70.00', effectiveFrom: MARCH.from };

    const params = { id: catalogue.contract.id };
    expect(
      await admin.api.previewContractRates({ params, body: { ...catalogue.contract, ...change } }),
    ).toMatchObject({
      visits: 1,
      closedVisits: 1,
      items: [{ number: april.number, before: { billable: '61.00' }, after: { billable: '71.00' } }],
    });
    expect(await entryOf(april)).toMatchObject({ billable: '61.00' });

    await changeContract(admin, params.id, change);
    expect(await Promise.all([march, april].map(entryOf))).toMatchObject([
      { billable: '61.00' },
      { billable: '71.00' },
    ]);
  });

  it('moves overtime when daily hours are backdated', async () => {
    const visits = [await work('03-14 08:00', { workMin: 450 }), await work('03-15 08:00', { workMin: 450 })];
    await changeTechnician(admin, technician.id, { dailyHours: 7, effectiveFrom: '2027-03-15' });
    expect(await Promise.all(visits.map(entryOf))).toMatchObject([
      { overtimeMin: 0 },
      { overtimeMin: 60, overtimePremium: '30.00' },
    ]);
  });
});
