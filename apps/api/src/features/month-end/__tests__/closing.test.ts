import { cancel } from '@roundbook/test/support/dispatch';
import { cantComplete, submitReport, tap } from '@roundbook/test/support/field';
import { APRIL, getReviewVersion, MARCH, openBooks, paris, readCsv } from '@roundbook/test/support/month-end';
import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();
const march = { params: { month: MARCH.from }, query: {} };
let admin, technician, work;
beforeEach(async () => ({ admin, technician, work } = await openBooks(server)));

async function marchFigures() {
  const query = MARCH;
  const { current, series } = await admin.api.getKpis({ query });
  return {
    current,
    series,
    billing: await admin.api.getBillingStatement({ query }),
    hours: await admin.api.getHoursStatement({ query }),
    rows: readCsv(await admin.api.exportInterventions({ query })),
  };
}

async function closeMarch() {
  await server.setClock(paris('04-02 09:00'));
  const figures = await marchFigures();
  await admin.api.closeMonth(march);
  await server.setClock(paris('04-02 10:00'));
  return figures;
}

it('holds back a late Finish and the overtime that it causes, until the month is reopened', async () => {
  const late = await work('03-31 06:00', { until: 'working', workMin: 450 });
  const evening = await work('03-31 15:00');
  const frozen = await closeMarch();
  await tap(technician, late, 'done', { at: paris('03-31 14:00') });
  await submitReport(technician, evening);

  expect(await marchFigures()).toEqual(frozen);
  expect(await admin.api.getKpis({ query: MARCH })).toMatchObject({ closed: true, lateArrivals: 2 });
  expect((await admin.api.listMonths()).months).toMatchObject([
    { month: APRIL.from, closedAt: null },
    { month: MARCH.from, lateArrivals: 3 },
  ]);
  expect((await admin.api.listLateArrivals(march)).items).toMatchObject([
    { kind: 'visit', number: 1, frozen: null, reopened: { billable: '451.00' } },
    {
      kind: 'change',
      number: 2,
      frozen: { billable: '61.00' },
      reopened: { billable: '105.00', overtimeMin: 90 },
    },
    { kind: 'report', number: 2 },
  ]);

  await admin.api.reopenMonth(march);
  expect(await admin.api.getKpis({ query: MARCH })).toMatchObject({
    closed: false,
    lateArrivals: 0,
    current: { done: 2, open: 0, billable: '556.00' },
  });
});

it('keeps overdue work overdue when it is finished or cancelled afterwards', async () => {
  const finished = await work('03-20 08:00', { until: 'working' });
  const failed = await work('03-21 08:00', { until: 'onsite' });
  await cantComplete(technician, failed);
  const frozen = await closeMarch();
  await tap(technician, finished, 'done');
  await cancel(admin, failed);

  expect(frozen.current.openOverdue).toBe(2);
  expect(await marchFigures()).toEqual(frozen);
  expect((await admin.api.listLateArrivals(march)).items).toEqual([]);
  expect((await admin.api.getKpis({ query: APRIL })).current.done).toBe(1);
});

it('refuses a correction in a closed month, and one that would move work into it', async () => {
  const [inMarch, inApril] = [await work('03-15 08:00'), await work('03-31 23:00')];
  await closeMarch();
  const correct = async ({ visitId }, change) =>
    admin.api.correctVisit({
      params: { id: visitId },
      body: { version: await getReviewVersion(admin, visitId), reason: 'Typo', ...change },
    });
  await expect(correct(inMarch, { km: 9 })).rejects.toMatchObject({ code: 'monthClosed' });
  await expect(correct(inApril, { endedAt: paris('03-31 23:50') })).rejects.toMatchObject({
    code: 'monthClosed',
  });
});

it('either counts or lists a Finish that arrives while the month is being closed', async () => {
  const visit = await work('03-31 08:00', { until: 'working' });
  await server.setClock(paris('04-01 08:00'));
  await Promise.all([
    tap(technician, { visitId: visit.visitId }, 'done', { at: paris('03-31 10:00') }),
    admin.api.closeMonth(march),
  ]);
  const { current, lateArrivals } = await admin.api.getKpis({ query: MARCH });
  expect(current.done + lateArrivals).toBe(1);
});

it('cannot close a month that has not begun', async () => {
  await expect(admin.api.closeMonth({ params: { month: APRIL.from } })).rejects.toMatchObject({
    code: 'monthNotStarted',
  });
});
