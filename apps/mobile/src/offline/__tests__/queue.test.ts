import { randomUUID } from 'node:crypto';
import { addMinutes } from '@roundbook/domain';
import { isPendingWork } from '../queue/pending-op';
import { workOf } from '../work/overlay';
import { content, quiet, TestPhone } from './test-phone';

let phone, fake, first, second;

beforeEach(async () => {
  phone = new TestPhone();
  fake = phone.fake;
  [first, second] = [fake.addJob(phone.user), fake.addJob(phone.user)];
  await phone.launch();
});

async function tap(visit, ...steps) {
  for (const step of steps) await phone.app.field.advance(visit.visitId, step);
  await quiet();
}

test('a tap made offline shows at once, counts as one pending change and goes when the link returns', async () => {
  fake.offline = true;
  await phone.app.field.markOpened(first.visitId);
  await tap(first, 'travelling');
  await phone.app.field.attachPosition(first.visitId, 'travelling', { lat: 47, lng: 2 });
  expect(phone.job(first)).toMatchObject({ status: 'travelling', pendingCount: 1, mark: null });
  expect(phone.ops.filter(isPendingWork)).toHaveLength(1);

  await phone.reconnect();
  expect(first.status).toBe('travelling');
  expect(phone.ops).toEqual([]);
});

test('a double tap queues one operation', async () => {
  const taps = [1, 2].map(() => phone.app.field.advance(first.visitId, 'travelling'));
  expect(await Promise.all(taps)).toEqual([true, false]);
});

test('a backlog goes in one request', async () => {
  fake.offline = true;
  for (const visit of [first, second]) await tap(visit, 'travelling', 'onsite', 'working', 'done');
  await phone.reconnect();
  expect(fake.calls.filter((name) => name !== 'getMyWork')).toEqual(['sendBacklog']);
  expect([first.status, second.status]).toEqual(['done', 'done']);
});

test('a status never flickers back while an older snapshot is on its way', async () => {
  let release;
  const gate = new Promise((resolve) => (release = resolve));
  phone.link = async ({ endpoint }, deliver) =>
    (await Promise.all([deliver(), endpoint.method === 'GET' && gate]))[0];
  fake.addJob(phone.user);
  void phone.app.sync();
  await quiet();
  await tap(first, 'travelling');

  const seen = new Set();
  phone.app.mirror.subscribe(() => seen.add(phone.job(first).status));
  release();
  await quiet();
  expect([...seen]).toEqual(['travelling']);
  expect(phone.ops).toEqual([]);
});

test.each([
  ['a portal’s page', '<html>Welcome</html>'],
  [
    'a reply to another operation',
    JSON.stringify({ operationId: randomUUID(), withdrawn: null, at: '2027-03-08T07:00:00.000Z' }),
  ],
])('%s with status 200 is no acknowledgement', async (_, body) => {
  phone.link = () => ({ status: 200, header: () => null, body });
  await tap(first, 'travelling');
  expect(phone.ops).toMatchObject([{ state: 'waiting', attempts: 1 }]);
});

test('lost replies are retried at growing intervals, and the tap is applied once', async () => {
  const { link } = phone;
  phone.link = (_, deliver) => deliver().then(() => Promise.reject(new Error('No reply')));
  await tap(first, 'travelling');
  const waits = [];
  for (let retry = 0; retry < 10; retry++) {
    waits.push(...[...phone.timers].map(({ ms }) => ms));
    await phone.fireTimers();
  }
  expect(waits).toHaveLength(10);
  expect(waits[0]).toBeLessThanOrEqual(1000);
  expect(waits[9]).toBeGreaterThanOrEqual(30_000);

  phone.link = link;
  await phone.fireTimers();
  expect(phone.answered).toMatchObject([{ state: 'delivered', attempts: 12 }]);
});

test('operations that wait 13 h and get a 401 arrive after sign-in with their own times', async () => {
  phone.clockErrorMs = 7 * 60_000;
  await phone.sync();
  fake.offline = true;
  const times = [];
  for (const step of ['travelling', 'onsite', 'working']) {
    times.push((fake.now = addMinutes(fake.now, 20)));
    await tap(first, step);
  }
  fake.now = addMinutes(fake.now, 13 * 60);
  fake.expireSessions();
  await phone.reconnect();
  expect(phone.ops.map(({ state }) => state)).toEqual(['waiting', 'waiting', 'waiting']);
  expect(phone.timers.size).toBe(0);

  await phone.signIn();
  expect([first.travellingAt, first.onsiteAt, first.workingAt]).toEqual(times);
});

describe('when the server will not take a report', () => {
  async function queueBehindReport(code) {
    const relent = fake.refuse('submitReport', code);
    fake.offline = true;
    await phone.app.reports.submit(first.visitId, null, content());
    await tap(first, 'travelling');
    await tap(second, 'travelling');
    await phone.reconnect();
    return relent;
  }

  test('a refusal parks it and holds back only its own intervention, until it is retried', async () => {
    const relent = await queueBehindReport('reportLocked');
    await phone.launch();
    expect(phone.ops).toMatchObject([
      { state: 'refused', refusal: { code: 'reportLocked' }, subject: '#1 · Bakery' },
      { state: 'waiting' },
    ]);
    expect([first.status, second.status]).toEqual(['assigned', 'travelling']);
    expect(phone.job(first)).toMatchObject({
      needsAttention: true,
      report: { status: 'draft', content: content() },
    });

    relent();
    await phone.app.queue.retry();
    expect(first).toMatchObject({ status: 'travelling', report: { status: 'submitted' } });
  });

  test('discarding it frees what it held back', async () => {
    await queueBehindReport('reportLocked');
    await phone.app.queue.discard(phone.ops[0].id);
    await quiet();
    expect(first).toMatchObject({ status: 'travelling', report: null });
  });

  test('submitting again replaces it', async () => {
    (await queueBehindReport('invalidInput'))();
    await phone.app.reports.submit(first.visitId, null, content({ notes: 'Mended' }));
    await quiet();
    expect(first).toMatchObject({ status: 'travelling', report: { content: { notes: 'Mended' } } });
    expect(phone.ops).toEqual([]);
  });

  test('a 500 keeps it queued across a restart, and other interventions go ahead', async () => {
    const relent = await queueBehindReport('internal');
    await phone.launch();
    expect(phone.ops).toMatchObject([{ entity: 'submitReport', state: 'waiting' }, { state: 'waiting' }]);
    expect(second.status).toBe('travelling');

    relent();
    await phone.fireTimers();
    expect(first.report.status).toBe('submitted');
  });
});

test('an absence request shows as pending until the server has it', async () => {
  const absences = () => workOf(phone.app.mirror.getState()).absences;
  fake.offline = true;
  await phone.app.field.requestAbsence({ type: 'sick', start: '2027-03-09', end: '2027-03-09' });
  expect(absences()).toMatchObject([{ type: 'sick', pending: true }]);
  await phone.reconnect();
  expect(absences()).toMatchObject([{ type: 'sick', pending: false, status: 'requested' }]);
});

describe('a dispatcher', () => {
  let work, assignment;

  beforeEach(async () => {
    const technicianId = fake.addUser().id;
    work = fake.addIntervention({ technicianId });
    assignment = { id: work.id, version: work.version, technicianId };
    await phone.signIn(fake.addUser({ role: 'dispatcher' }));
  });

  test('gets the reply or the refusal at once when online, and nothing stays queued', async () => {
    expect(await phone.app.dispatch.assign(assignment, '#3')).toMatchObject({
      intervention: { status: 'assigned' },
    });
    await expect(phone.app.dispatch.assign(assignment, '#3')).rejects.toMatchObject({
      name: 'ApiError',
      code: 'versionConflict',
    });
    expect(phone.ops).toEqual([]);
  });

  test('finds the result of an offline deployment later, even after a restart', async () => {
    fake.offline = true;
    expect(await phone.app.dispatch.deploy([work])).toBeNull();
    await phone.reconnect();
    await phone.launch();
    expect(phone.ops).toMatchObject([{ state: 'delivered', reply: { assignedIds: [work.id] } }]);
  });

  test('sees "pending" when the link hangs', async () => {
    phone.link = () => new Promise(() => {});
    const assigning = phone.app.dispatch.assign(assignment, '#3');
    await phone.fireTimers();
    expect(await assigning).toBeNull();
  });

  test('has an offline assignment checked against the version that they saw', async () => {
    fake.offline = true;
    await phone.app.dispatch.assign(assignment, '#3');
    fake.cancel(work.id);
    await phone.reconnect();
    expect(phone.ops).toMatchObject([{ state: 'refused', refusal: { code: 'versionConflict' } }]);
  });
});
