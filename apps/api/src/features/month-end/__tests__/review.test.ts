import { randomUUID } from 'node:crypto';
import { cancel } from '@roundbook/test/support/dispatch';
import {
  cantComplete,
  driveVisit,
  jobFor,
  submitReport,
  tap,
  uploadPhoto,
} from '@roundbook/test/support/field';
import { MARCH, openBooks, paris } from '@roundbook/test/support/month-end';
import { addTemplate, field, setDepot } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();
let admin, technician, work;
beforeEach(async () => ({ admin, technician, work } = await openBooks(server)));

const reviewOf = ({ visitId }) => admin.api.getVisitReview({ params: { id: visitId } });
const queue = async (view) =>
  (await admin.api.listReviewQueue({ query: { view } })).items.map(({ number, flags }) => [number, ...flags]);

async function validate(...read) {
  const reports = read.map(([{ visitId }, revision]) => ({ visitId, revision }));
  return (await admin.api.validateReports({ body: { reports } })).results.map(({ result }) => result);
}

async function decide(name, visit, body) {
  const { version } = await reviewOf(visit);
  return admin.api[name]({
    params: { id: visit.visitId },
    body: { version, reason: 'Checked by phone', ...body },
  });
}

describe('reports', () => {
  it('wait in the queue while missing or submitted, and leave it once validated', async () => {
    const [first, second] = [await work('03-15 08:00'), await work('03-15 10:00')];
    const { revision } = await submitReport(technician, first);
    expect(await queue('ready')).toEqual([[1]]);
    expect(await queue('attention')).toEqual([[2, 'missingReport']]);

    expect(await validate([first, revision], [second, 1], [first, revision])).toEqual([
      'validated',
      'notSubmitted',
      'validated',
    ]);
    expect(await queue('all')).toEqual([[2, 'missingReport']]);
    expect((await reviewOf(first)).decisions).toMatchObject([{ action: 'report.validated' }]);
  });

  it('can be validated before Finish', async () => {
    const visit = await work('03-15 08:00', { until: 'working' });
    const { revision } = await submitReport(technician, visit);
    expect(await queue('ready')).toEqual([[1]]);
    await validate([visit, revision]);
    await tap(technician, visit, 'done');
    expect(await queue('all')).toEqual([]);
  });

  it('are validated only at the revision that was read', async () => {
    const visit = await work('03-15 08:00');
    const read = await submitReport(technician, visit);
    await submitReport(technician, visit, { notes: 'One more thing' });
    expect(await validate([visit, read.revision])).toEqual(['changed']);
  });

  it('cannot be validated until their photos have arrived', async () => {
    await addTemplate(admin, { fields: [field('after', 'photo')] });
    const [visit, photo] = [await work('03-15 08:00'), randomUUID()];
    const { revision } = await submitReport(technician, visit, { photos: { after: [photo] } });
    expect(await validate([visit, revision])).toEqual(['photosPending']);
    await uploadPhoto(technician, photo);
    expect(await validate([visit, revision])).toEqual(['validated']);
  });

  it('go back to the technician with the manager’s comment', async () => {
    const visit = await work('03-15 08:00');
    const { revision } = await submitReport(technician, visit);
    const sendBack = () =>
      admin.api.sendReportBack({
        params: { id: visit.visitId },
        body: { revision, comment: 'Add the serial' },
      });
    await sendBack();

    expect((await jobFor(technician, visit)).report).toMatchObject({
      status: 'draft',
      returnComment: 'Add the serial',
    });
    expect(server.notifications.at(-1)).toEqual({
      userId: technician.id,
      message: 'A report was sent back to you: Add the serial',
    });
    await expect(sendBack()).rejects.toMatchObject({ code: 'reportNotSubmitted' });
    await submitReport(technician, visit, { notes: 'Serial 4471' });
    expect(await queue('ready')).toEqual([[1]]);
  });

  it('can be done without', async () => {
    await decide('acceptVisitFlags', await work('03-15 08:00'), { flags: ['missingReport'] });
    expect(await queue('all')).toEqual([]);
  });
});

describe('a forgotten Finish', () => {
  it('is flagged while the visit runs on, and a manager can finish it', async () => {
    const visit = await work('03-15 08:00', { until: 'working' });
    expect(await queue('all')).toEqual([]);
    await server.setClock(paris('03-16 07:00'));
    expect(await queue('attention')).toEqual([[1, 'forgottenFinish']]);
    expect((await admin.api.getKpis({ query: MARCH })).inReview).toMatchObject({ visits: 1, flagged: 1 });
    expect((await admin.api.listMonths()).months[0]).toMatchObject({ inReview: 1 });

    await decide('correctVisit', visit, { endedAt: paris('03-15 10:00') });
    expect(await reviewOf(visit)).toMatchObject({ flags: ['missingReport'], entry: { billable: '91.00' } });
    expect(await admin.api.getIntervention({ params: { id: visit.id } })).toMatchObject({ status: 'done' });
  });

  it('tapped the next day overlaps other work, until a correction mends both days', async () => {
    const forgotten = await work('03-15 16:00', { created: '03-15 08:00', until: 'working' });
    await work('03-16 08:00');
    await tap(technician, forgotten, 'done');
    expect(await queue('all')).toEqual([
      [1, 'missingReport', 'forgottenFinish', 'overlap'],
      [2, 'missingReport', 'overlap'],
    ]);
    expect(await reviewOf(forgotten)).toMatchObject({
      overlaps: [{ number: 2 }],
      entry: { overtimeMin: 570, slaMet: false },
    });

    await decide('correctVisit', forgotten, { endedAt: paris('03-15 17:30') });
    expect(await queue('all')).toEqual([
      [1, 'missingReport'],
      [2, 'missingReport'],
    ]);
    expect(await reviewOf(forgotten)).toMatchObject({
      entry: { overtimeMin: 0, slaMet: true, billable: '61.00' },
      decisions: [
        {
          reason: 'Checked by phone',
          before: { endedAt: paris('03-16 09:30') },
          after: { endedAt: paris('03-15 17:30') },
        },
      ],
    });
  });
});

describe('a correction', () => {
  it('that moves a visit to another day recomputes the day that it left', async () => {
    const [moved, later] = [await work('03-15 06:00', { workMin: 450 }), await work('03-15 15:00')];
    const times = {
      travellingAt: paris('03-12 06:00'),
      onsiteAt: paris('03-12 06:30'),
      workingAt: paris('03-12 06:30'),
      endedAt: paris('03-12 14:00'),
    };
    expect((await reviewOf(later)).entry).toMatchObject({ overtimeMin: 90, km: 0 });
    await decide('correctVisit', moved, times);
    expect((await reviewOf(later)).entry).toMatchObject({ overtimeMin: 0, km: 2 });
  });

  it('of times settles a doubt about the phone’s clock', async () => {
    const visit = await work('03-15 08:00', { until: 'working' });
    await server.setClock(paris('03-15 11:00'));
    await tap(technician, visit, 'done', { at: paris('03-15 10:30'), sentAt: paris('03-15 12:00') });
    expect(await queue('all')).toEqual([[1, 'missingReport', 'clockSuspect']]);
    await decide('correctVisit', visit, { endedAt: paris('03-15 09:30') });
    expect(await queue('all')).toEqual([[1, 'missingReport']]);
  });

  it('supplies a missing distance, which then stays', async () => {
    await setDepot(admin, null);
    const visit = await work('03-15 10:00');
    await decide('correctVisit', visit, { km: '12,5' });
    await work('03-15 07:00');
    expect(await reviewOf(visit)).toMatchObject({
      flags: ['missingReport'],
      entry: { km: 12.5, billable: '66.25' },
    });
  });

  it.each([
    [{ endedAt: paris('03-15 08:15') }, 'endedAt'],
    [{ endedAt: paris('03-15 23:00') }, 'endedAt'],
    [{ km: -1 }, 'km'],
    [{ km: 4, reason: ' ' }, 'reason'],
    [{ km: 2 }, 'reason'],
  ])('of %j is refused for its %s', async (body, path) => {
    const visit = await work('03-15 08:00');
    await expect(decide('correctVisit', visit, body)).rejects.toMatchObject({
      status: 400,
      fields: [{ path }],
    });
  });

  it('made without seeing another manager’s is refused', async () => {
    const visit = await work('03-15 08:00');
    const { version } = await reviewOf(visit);
    await decide('correctVisit', visit, { km: 5 });
    await expect(decide('correctVisit', visit, { km: 6, version })).rejects.toMatchObject({
      code: 'versionConflict',
    });
  });

  it('made without seeing the technician’s own Finish is refused', async () => {
    const visit = await work('03-15 08:00', { until: 'working' });
    await server.setClock(paris('03-15 18:00'));
    const { version } = await reviewOf(visit);
    await tap(technician, visit, 'done', { at: paris('03-15 13:00') });
    await expect(
      decide('correctVisit', visit, { endedAt: paris('03-15 09:30'), version }),
    ).rejects.toMatchObject({
      code: 'versionConflict',
      details: { current: { endedAt: paris('03-15 13:00') } },
    });
  });
});

it('refuses to bill time that arrived after the manager read the visit', async () => {
  const visit = await work('03-15 08:00', { until: 'onsite' });
  await server.setClock(paris('03-15 12:00'));
  await cancel(admin, visit);
  const { version } = await reviewOf(visit);
  await tap(technician, visit, 'working', { at: paris('03-15 08:30') });
  await expect(decide('decideVisitBilling', visit, { billed: true, version })).rejects.toMatchObject({
    code: 'versionConflict',
  });
});

it('bills a failed or cancelled visit only if a manager says so', async () => {
  const failed = await work('03-15 08:00', { until: 'working' });
  await server.setClock(paris('03-15 09:00'));
  await cantComplete(technician, failed);
  const cancelled = await work('03-15 10:00', { until: 'working' });
  await server.setClock(paris('03-15 11:00'));
  await cancel(admin, cancelled);
  expect(await queue('all')).toEqual([
    [1, 'failedVisit'],
    [2, 'cancelledWork'],
  ]);

  await decide('decideVisitBilling', failed, { billed: true });
  await decide('decideVisitBilling', cancelled, { billed: false });
  expect(await Promise.all([failed, cancelled].map(reviewOf))).toMatchObject([
    { billable: '31.00' },
    { billable: '0.00' },
  ]);
  expect(await queue('all')).toEqual([]);
});

it('asks again about a cancelled job when more work on it arrives, but not after a correction', async () => {
  const visit = await work('03-15 08:00', { until: 'travelling' });
  await server.setClock(paris('03-15 08:10'));
  await cancel(admin, visit);
  await decide('decideVisitBilling', visit, { billed: false });
  await driveVisit(server, technician, visit, { start: paris('03-15 08:00'), workMin: 180 });
  expect(await queue('all')).toEqual([[1, 'cancelledWork']]);

  await decide('decideVisitBilling', visit, { billed: true });
  await decide('correctVisit', visit, { endedAt: paris('03-15 11:00') });
  expect(await reviewOf(visit)).toMatchObject({ flags: [], billable: '151.00' });
});
