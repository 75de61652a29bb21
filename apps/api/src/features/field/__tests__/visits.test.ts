import { randomUUID } from 'node:crypto';
import { assign, cancel } from '@roundbook/test/support/dispatch';
import { cantComplete, driveVisit, jobFor, tap, uploadPhoto } from '@roundbook/test/support/field';
import { addSubcontractor, addTechnician } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { finishVisit } from '../visits/finish-visit';
import { at, fieldCompany } from './field-company';

const server = suiteServer();
let admin, tom, addJob, rows, job, work;

beforeEach(async () => {
  ({ admin, tom, addJob, rows } = await fieldCompany(server));
  job = await addJob();
  work = { id: job.interventionId };
});

const intervention = () => admin.api.getIntervention({ params: work });

test('a Finish sent ten times at once makes one event and one time entry', async () => {
  await driveVisit(server, tom, job, { until: 'working' });
  await server.setClock(at('09:00'));
  const operationId = randomUUID();
  const replies = await Promise.all(Array.from({ length: 10 }, () => tap(tom, job, 'done', { operationId })));

  expect(replies).toEqual(Array(10).fill({ operationId, at: at('09:00'), withdrawn: null }));
  expect(await rows('status_events', { status: 'done' })).toHaveLength(1);
  expect(await rows('time_entries')).toMatchObject([{ travelMin: 30, workMin: 90 }]);
  expect(await intervention()).toMatchObject({ status: 'done', doneAt: at('09:00') });
});

test('a technician cannot touch someone else’s visit', async () => {
  const other = await addTechnician(admin);
  const body = () => ({ operationId: randomUUID(), visitId: job.visitId });
  for (const call of [
    () => tap(other, job, 'travelling'),
    () => cantComplete(other, job),
    () => other.api.markVisitOpened({ body: { ...body(), briefTag: '' } }),
    () => other.api.attachPosition({ body: { ...body(), status: 'onsite', position: { lat: 1, lng: 1 } } }),
  ])
    await expect(call()).rejects.toMatchObject({ status: 404 });
});

test('a wrong clock is corrected, and one that has jumped flags the visit', async () => {
  await server.setClock(at('14:00'));
  const sevenFast = { clockOffsetMs: -7 * 60_000, sentAt: at('14:07') };
  await tap(tom, job, 'travelling', { ...sevenFast, at: at('12:05') });
  expect(await rows('visits')).toMatchObject([{ travellingAt: at('11:58'), clockSuspect: false }]);

  await tap(tom, job, 'onsite', { ...sevenFast, at: '1970-01-01T00:01:00Z', sentAt: '1970-01-01T00:09:00Z' });
  expect(await rows('visits')).toMatchObject([{ onsiteAt: at('11:58'), clockSuspect: true }]);
});

test('a time without an offset is refused', async () => {
  await expect(tap(tom, job, 'travelling', { at: '2027-03-08T07:00:00' })).rejects.toMatchObject({
    status: 400,
    fields: [{ path: 'at' }],
  });
});

test('a visit belongs to the company day of its Start travel', async () => {
  await driveVisit(server, tom, job, { start: at('00:30', '09'), workMin: 24 * 60 });
  expect(await rows('visits')).toMatchObject([{ workDate: '2027-03-09' }]);
});

test('a position joins its event afterwards, and cannot be rewritten', async () => {
  await tap(tom, job, 'travelling');
  for (const lat of [47.1, 48])
    await tom.api.attachPosition({
      body: {
        operationId: randomUUID(),
        visitId: job.visitId,
        status: 'travelling',
        position: { lat, lng: 2.1 },
      },
    });
  expect(await rows('status_events', { lng: 2.1 })).toMatchObject([{ status: 'travelling', lat: 47.1 }]);
});

test('"Can’t complete" costs its time, bills nothing and returns the work with its deadline', async () => {
  const sam = await addSubcontractor(admin);
  await assign(admin, work, sam);
  await driveVisit(server, sam, work, { until: 'onsite' });
  await server.setClock(at('08:00'));
  const photoId = await uploadPhoto(sam);
  await cantComplete(sam, work, { reason: 'noAccess', note: 'Gate locked', photoId });

  expect(await intervention()).toMatchObject({
    status: 'planned',
    technicianId: null,
    returnReason: 'noAccess',
    returnNote: 'Gate locked',
    slaDueAt: job.slaDueAt,
  });
  expect(await rows('time_entries')).toMatchObject([
    { outcome: 'failed', billable: '0.00', subcontractCost: '17.50' },
  ]);
  expect(await rows('attachments')).toMatchObject([{ id: photoId, kind: 'failurePhoto' }]);
});

test('taps that arrive after a manager finished the visit join the timeline and change no figure', async () => {
  await tap(tom, job, 'travelling');
  await server.setClock(at('18:00'));
  const times = {
    travellingAt: at('07:00'),
    onsiteAt: at('07:30'),
    workingAt: at('07:30'),
    endedAt: at('09:00'),
  };
  await server.inCompanyOf(admin, (context) => finishVisit({ ...context, actor: admin }, job.visitId, times));

  expect(await tap(tom, job, 'onsite', { at: at('07:45') })).toMatchObject({ at: at('07:45') });
  await expect(tap(tom, job, 'onsite')).rejects.toMatchObject({ code: 'visitAlreadyEnded' });
  expect(await rows('status_events', { status: 'onsite', byUserId: tom.id })).toHaveLength(1);
  expect(await rows('time_entries')).toMatchObject([{ travelMin: 30, workMin: 90 }]);
  expect((await intervention()).status).toBe('done');
});

describe('taps made offline while dispatch withdrew the visit', () => {
  test.each([
    ['before the technician set out', '07:30'],
    ['in the middle of the work', '09:00'],
    ['hours after the Finish', '15:00'],
  ])('count in full when it was cancelled %s', async (_, time) => {
    await server.setClock(at(time));
    await cancel(admin, work);
    await server.setClock(at('18:00'));
    for (const [step, tapped] of Object.entries({
      travelling: '08:00',
      onsite: '08:30',
      working: '08:30',
      done: '10:00',
    }))
      expect(await tap(tom, job, step, { at: at(tapped) })).toMatchObject({
        at: at(tapped),
        withdrawn: 'cancelled',
      });

    expect(await intervention()).toMatchObject({ status: 'cancelled', doneAt: null });
    expect(await rows('time_entries')).toMatchObject([
      { outcome: 'cancelled', travelMin: 30, workMin: 90, billable: '0.00' },
    ]);
  });

  test('leave the new technician’s visit alone', async () => {
    const ana = await addTechnician(admin);
    await assign(admin, work, ana);
    await tap(ana, work, 'travelling');
    await server.setClock(at('09:00'));
    await tap(tom, job, 'travelling', { at: at('08:00') });
    expect(await cantComplete(tom, job)).toMatchObject({ withdrawn: 'reassigned' });

    expect(await intervention()).toMatchObject({
      status: 'travelling',
      technicianId: ana.id,
      returnReason: null,
    });
    expect(await jobFor(ana, work)).toMatchObject({ status: 'travelling', outcome: null });
    expect(await rows('time_entries')).toMatchObject([
      { userId: tom.id, outcome: 'reassigned', travelMin: 60 },
    ]);
  });

  test('end one way or the other when Finish and Cancel arrive together', async () => {
    await driveVisit(server, tom, job, { until: 'working' });
    const [finish] = await Promise.all([tap(tom, job, 'done'), Promise.allSettled([cancel(admin, work)])]);
    const outcome = finish.withdrawn ?? 'done';
    expect((await intervention()).status).toBe(outcome);
    expect(await rows('time_entries')).toMatchObject([{ outcome }]);
  });
});
