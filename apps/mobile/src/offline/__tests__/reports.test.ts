import { addMinutes } from '@roundbook/domain';
import { reportReceiptOf } from '../work/receipt';
import { content, quiet, TestPhone } from './test-phone';

const FIELDS = [
  { key: 'serial', label: 'Serial', type: 'text', required: false, options: [] },
  { key: 'after', label: 'After', type: 'photo', required: false, options: [] },
];
let phone, fake, template, visit;

beforeEach(async () => {
  phone = new TestPhone();
  fake = phone.fake;
  template = fake.addTemplate({ fields: FIELDS });
  visit = fake.addJob(phone.user);
  await phone.launch();
});

const saveDraft = (parts) => phone.app.reports.saveDraft(visit.visitId, template, content(parts));
const takePhotos = (count) => Promise.all(Array.from({ length: count }, () => phone.takePhoto()));
const twoDaysPass = () => (fake.now = addMinutes(fake.now, 48 * 60));

async function submit(parts, { visitId } = visit) {
  await phone.app.reports.submit(visitId, template, content(parts));
  await quiet();
}

test('a draft and its photo are whole after a kill and a cold start with no network', async () => {
  const parts = { values: { serial: 'A-1 ' }, photos: { after: await takePhotos(1) } };
  await saveDraft(parts);
  twoDaysPass();
  await phone.sync();
  fake.offline = true;
  await phone.launch();
  expect(phone.job(visit)).toMatchObject({ draft: content(parts), template });
  expect(await phone.app.photos.uriOf(parts.photos.after[0])).toMatch(/^file:/);
});

test('a draft keeps its template version when a new one arrives', async () => {
  await saveDraft({ values: { serial: 'A-1' } });
  fake.addTemplate({ id: template.id, fields: FIELDS.slice(1) });
  await phone.sync();
  expect(phone.job(visit).template).toEqual(template);

  fake.offline = true;
  await submit({ values: { serial: 'A-1' } });
  expect(phone.job(visit)).toMatchObject({ template, draft: null });
});

test('an autosave that lands after Submit leaves no draft behind', async () => {
  await submit({ values: { serial: 'A-1' } });
  await saveDraft({ values: { serial: 'A-1 ' }, photos: { after: [] } });
  expect(phone.job(visit).draft).toBeNull();
});

test('a draft left by a kill just after Submit is dropped, and not sent over the report', async () => {
  await saveDraft();
  const draft = [...phone.device.values].find(([key]) => key.includes('/drafts/'));
  await submit();
  phone.device.values.set(...draft);
  visit.report.status = 'validated';
  await phone.launch();
  expect([phone.app.mirror.getState().drafts, phone.ops]).toEqual([{}, []]);
});

test('characters that the server cannot store do not block a report', async () => {
  await submit({ notes: 'Fine 👍 \ud83d\0' });
  expect(visit.report.content.notes).toBe('Fine 👍 \ufffd\ufffd');
});

describe('when dispatch cancels meanwhile', () => {
  beforeEach(() => {
    fake.offline = true;
    fake.cancel(visit.interventionId);
  });

  test('the times arrive, the report stays a draft, and nothing is parked', async () => {
    await phone.app.field.advance(visit.visitId, 'travelling');
    await submit();
    await phone.reconnect();
    expect(phone.answered.map(({ reply }) => reply.withdrawn)).toEqual(['cancelled', 'cancelled']);
    expect(phone.job(visit)).toMatchObject({
      outcome: 'cancelled',
      travellingAt: fake.now,
      report: { status: 'draft' },
    });
    expect(phone.ops).toEqual([]);
  });

  test('a draft sent with no signal counts as waiting, and goes once however often it is sent', async () => {
    await phone.app.reports.sendDraft(visit.visitId, template, content());
    await phone.app.reports.sendDraft(visit.visitId, template, content());
    expect(phone.job(visit)).toMatchObject({ pendingCount: 1, reportPending: true });
    await phone.reconnect();
    expect(visit.report).toMatchObject({ status: 'draft', content: content() });
  });

  test('a draft that was never submitted reaches the server with its photo', async () => {
    const photos = { after: await takePhotos(1) };
    await saveDraft({ photos });
    await phone.reconnect();
    expect(visit.report).toMatchObject({ status: 'draft', content: { photos } });
    expect([...fake.files.keys()]).toEqual(photos.after);
  });
});

describe('photos', () => {
  test('none of 200 is deleted before it is acknowledged, and all arrive after the link drops', async () => {
    const visits = Array.from({ length: 20 }, () => fake.addJob(phone.user));
    await phone.sync();
    fake.offline = true;
    for (const each of visits) await submit({ photos: { after: await takePhotos(10) } }, each);
    const { link } = phone;
    phone.link = ({ endpoint }, deliver) =>
      endpoint.upload && fake.files.size >= 45 ? Promise.reject(new Error('No link')) : deliver();
    twoDaysPass();
    await phone.reconnect();
    expect(phone.device.documents.size).toBe(200);
    expect(reportReceiptOf(phone.job(visits[4]))).toEqual({
      reportReceived: true,
      photosReceived: 5,
      photos: 10,
    });

    phone.link = link;
    await phone.launch();
    expect(fake.files.size).toBe(200);
    expect(phone.ops).toEqual([]);
  });

  test('one that is gone needs attention, holds nothing back, and is settled by replacing it', async () => {
    const [first, lost, third] = await takePhotos(3);
    phone.device.documents.delete([...phone.device.documents.keys()].find((name) => name.includes(lost)));
    await submit({ photos: { after: [first, lost, third] } });
    expect(phone.job(visit)).toMatchObject({
      needsAttention: true,
      report: { status: 'submitted', pendingPhotoIds: [lost] },
    });

    await submit({ photos: { after: [first, await phone.takePhoto(), third] } });
    expect(reportReceiptOf(phone.job(visit))).toEqual({ reportReceived: true, photosReceived: 3, photos: 3 });
    expect(fake.calls.filter((name) => name === 'uploadPhoto')).toHaveLength(3);
    expect(phone.ops).toEqual([]);
  });

  test('those of a draft that this release cannot read are kept', async () => {
    await saveDraft({ photos: { after: await takePhotos(2) } });
    const [key, text] = [...phone.device.values].find(([each]) => each.includes('/drafts/'));
    phone.device.values.set(key, text.replace('"format":1', '"format":2'));
    twoDaysPass();
    await phone.launch();
    expect(phone.device.documents.size).toBe(2);
  });

  test('a slow upload does not delay a status', async () => {
    phone.link = ({ endpoint }, deliver) => (endpoint.upload ? new Promise(() => {}) : deliver());
    await submit({ photos: { after: await takePhotos(1) } });
    await phone.app.field.advance(visit.visitId, 'travelling');
    await quiet();
    expect(visit.status).toBe('travelling');
  });

  test('are cleared away once nothing names them, and fetched again when needed', async () => {
    const [id] = await takePhotos(2);
    await submit({ photos: { after: [id] } });
    twoDaysPass();
    await phone.sync();
    expect(phone.device.documents.size).toBe(1);
    await phone.app.forgetJobs();
    expect(phone.device.documents.size).toBe(0);
    expect(await phone.app.photos.uriOf(id)).toContain(id);
  });
});
