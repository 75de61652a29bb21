import { TestPhone } from './test-phone';

const TWO_DAYS_MS = 48 * 3_600_000;

let phone, visit, draft;

beforeEach(async () => {
  phone = new TestPhone();
  visit = phone.fake.addJob(phone.user);
  await phone.launch();
  draft = { reason: 'other', note: 'Flooded cellar', photoId: await phone.takePhoto() };
  await phone.app.failureDrafts.save(visit.visitId, draft);
});

test('a failure draft survives a restart', async () => {
  await phone.launch();
  expect(phone.app.failureDrafts.get(visit.visitId)).toEqual(draft);
});

test('the photo of a failure draft is not garbage-collected', async () => {
  phone.clockErrorMs = TWO_DAYS_MS;
  await phone.sync();
  expect(await phone.app.photos.read(draft.photoId)).not.toBeNull();
});

test('a failure draft is deleted once its visit has ended', async () => {
  await phone.app.field.cantComplete(visit.visitId, draft);
  await phone.sync();
  expect(phone.app.failureDrafts.get(visit.visitId)).toBeUndefined();
});
