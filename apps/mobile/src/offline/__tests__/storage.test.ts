import { isPendingWork } from '../queue/pending-op';
import { workOf } from '../work/overlay';
import stored from './stored-format-1.json';
import { content, quiet, TestPhone } from './test-phone';

let phone, fake, visit;

beforeEach(async () => {
  phone = new TestPhone();
  fake = phone.fake;
  visit = fake.addJob(phone.user, { accessNotes: 'Door code 4711' });
  await phone.launch();
  fake.offline = true;
  await phone.app.field.advance(visit.visitId, 'travelling');
});

describe('with storage full', () => {
  beforeEach(() => {
    phone.device.full = true;
  });

  test('a tap is refused and not shown', async () => {
    await expect(phone.app.field.advance(visit.visitId, 'onsite')).rejects.toThrow();
    expect(phone.job(visit).status).toBe('travelling');
  });

  test('the queue still drains, and a cold start still shows what was sent', async () => {
    await phone.reconnect();
    expect(visit.status).toBe('travelling');
    expect(phone.ops.filter(isPendingWork)).toEqual([]);

    fake.offline = true;
    await phone.launch();
    expect(phone.job(visit).status).toBe('travelling');
  });
});

test('storage that cannot be read is not taken for an empty queue', async () => {
  jest.spyOn(phone.device.storage, 'multiGet').mockRejectedValueOnce(new Error('Busy'));
  await expect(phone.launch()).rejects.toThrow('Busy');
  await phone.launch();
  expect(phone.ops).toHaveLength(1);
});

test('a record from a later release is counted and left alone', async () => {
  const key = `offline/${phone.user.id}/ops/from-the-future`;
  phone.device.values.set(key, '{"format":2,"value":{}}');
  await phone.launch();
  await phone.reconnect();
  expect(phone.app.mirror.getState().unreadableCount).toBe(1);
  expect(phone.device.values.has(key)).toBe(true);
  expect(visit.status).toBe('travelling');
});

test('a second person neither sees nor sends the first one’s work', async () => {
  const owner = phone.user;
  const ownersApp = phone.app;
  await ownersApp.reports.saveDraft(visit.visitId, null, content());
  await phone.signIn(fake.addUser());
  await phone.reconnect();
  await ownersApp.sync();
  const { ops, drafts } = phone.app.mirror.getState();
  expect([ops, drafts]).toEqual([{}, {}]);
  expect(fake.calls).not.toContain('postStatusEvent');

  await phone.signIn(owner);
  expect(visit.status).toBe('travelling');
  expect(phone.job(visit).draft).toEqual(content());
});

test('deactivation wipes the jobs and their access notes, and the queue drains after reactivation', async () => {
  phone.user.active = false;
  await phone.reconnect();
  phone.app.close();
  await phone.app.forgetJobs();
  expect([...phone.device.values.values()].join()).not.toContain('Door code');

  phone.user.active = true;
  await phone.signIn();
  expect(visit.status).toBe('travelling');
});

test('two tabs add to one queue, in order, and both may send it', async () => {
  const otherTab = await phone.openTab();
  await otherTab.field.advance(visit.visitId, 'onsite');
  for (const key of phone.device.values.keys()) await phone.app.reload(key);
  expect(await phone.app.field.advance(visit.visitId, 'onsite')).toBe(false);
  await phone.app.field.advance(visit.visitId, 'working');

  await Promise.all([phone.reconnect(), otherTab.sync()]);
  await phone.launch();
  expect(visit.status).toBe('working');
  expect(phone.ops).toEqual([]);
});

test('a queue and drafts stored in format 1 open, and all of it is delivered', async () => {
  phone = new TestPhone();
  fake = phone.fake;
  for (const [key, record] of Object.entries(stored.records))
    phone.device.values.set(key, JSON.stringify(record));
  for (const [name, bytes] of Object.entries(stored.files))
    phone.device.documents.set(name, Buffer.from(bytes, 'base64'));
  fake.offline = true;
  await phone.signIn(fake.addUser({ id: stored.userId }));

  const { jobs, absences } = workOf(phone.app.mirror.getState());
  expect(phone.app.mirror.getState().unreadableCount).toBe(0);
  expect(jobs).toMatchObject([
    { status: 'done', report: { status: 'submitted', content: { values: { reading: 1.5 } } } },
    { outcome: 'failed', draft: { values: { reading: '2,' } } },
  ]);
  expect(absences).toMatchObject([{ type: 'leave', pending: true }]);

  fake.addTemplate(jobs[0].template);
  const visits = jobs.map(({ visitId }) => Object.assign(fake.addJob(phone.user), { visitId }));
  fake.now = '2027-04-08T07:00:00.000Z';
  await phone.reconnect();
  await quiet();
  expect(visits).toMatchObject([
    { endedAt: '2027-03-08T08:20:00.000Z', report: { status: 'submitted' } },
    { failureReason: 'noAccess', report: { status: 'draft' } },
  ]);
  expect([fake.files.size, fake.absences.length, phone.ops.length]).toEqual([1, 1, 0]);
});
