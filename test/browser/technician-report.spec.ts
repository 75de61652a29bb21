import sharp from 'sharp';
import { cancel } from '../support/dispatch';
import { driveVisit, submitReport } from '../support/field';
import { addTemplate, field } from '../support/setup';
import { expect, expectAccessible, PHONE } from './fixtures';
import { getButton, getVisibleText } from './steps/controls';
import { test } from './steps/field-day';
import {
  addPhotos,
  drawSignature,
  openJob,
  openReport,
  returnHomeSynced,
  sign,
  submitReportForm,
  takeSteps,
} from './steps/technician';

const required = { required: true };

async function openForm(day, fields) {
  await addTemplate(day.admin, { fields });
  const work = await day.assign();
  const phone = await day.openPhone();
  await openJob(phone);
  await openReport(phone);
  return { work, phone };
}

test('every kind of answer survives a reload and reaches the office', async ({ day }) => {
  const { work, phone } = await openForm(day, [
    field('removed', 'text', { label: 'Serial' }),
    field('fitted', 'text', { label: 'Serial' }),
    field('temperature', 'number', required),
    field('leaks', 'number', required),
    field('damaged', 'bool', required),
    field('state', 'choice', { options: ['Good', 'Worn'] }),
    field('plate', 'photo'),
  ]);
  await expect(phone.getByRole('radio', { checked: true })).toHaveCount(0);
  const sideways = sharp({ create: { width: 3200, height: 2400, channels: 3, background: 'teal' } });
  await addPhotos(phone, 'Plate', [await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer()]);
  await phone.getByLabel('Temperature').fill('1,5');
  await getButton(phone, 'Change the sign').first().click();
  await phone.getByLabel('Leaks').fill('0');
  await phone.getByRole('radio', { name: 'No' }).click();
  await phone.getByLabel('State').selectOption({ label: 'Worn' });
  await phone.getByLabel('Serial').first().fill('OLD-1');
  await phone.getByLabel('Serial').last().fill('NEW-2');

  await phone.reload();
  await getButton(phone, 'Plate, Photo 1 of 1').click();
  await expect(phone.getByRole('dialog').getByRole('img', { name: 'Plate' })).toBeVisible();
  await getButton(phone, 'Close').click();
  await expectAccessible(phone);
  await submitReportForm(phone);
  await phone.getByRole('tab', { name: 'Sync' }).click();
  await expect(getVisibleText(phone, 'Report and 1 of 1 photo received')).toBeVisible();
  await expectAccessible(phone);

  const { values, attachments } = await day.reportOf(work);
  expect(values).toEqual({
    removed: 'OLD-1',
    fitted: 'NEW-2',
    temperature: -1.5,
    leaks: 0,
    damaged: false,
    state: 'Worn',
  });
  const { bytes } = await day.admin.api.getFile({ params: { id: attachments[0].id } });
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
});

test('an untouched pad blocks submission, and two signatures outlast a rotation and a slip', async ({
  day,
}) => {
  const { work, phone } = await openForm(day, [
    field('client', 'signature', required),
    field('engineer', 'signature', required),
  ]);
  await phone.getByLabel('Client, Signer’s name').fill('Claire Martin');
  await getButton(phone, 'Submit').click();
  await expect(phone.getByTestId('signatures.client').getByRole('alert')).toBeVisible();

  await getButton(phone, 'Client, Tap to sign').click();
  await drawSignature(phone);
  await expectAccessible(phone);
  const ink = phone.getByRole('dialog').locator('path');
  const strokes = await ink.getAttribute('d');
  await phone.setViewportSize({ width: 844, height: 390 });
  await expect(ink).toBeInViewport({ ratio: 1 });
  await expect(ink).toHaveAttribute('d', strokes);
  await getButton(phone, 'Done').click();
  await phone.setViewportSize(PHONE.viewport);
  await sign(phone, 'Engineer', 'Tom Leroy');
  await phone.getByTestId('signatures.client').getByRole('button').click();
  await getButton(phone, 'Clear').click();
  await getButton(phone, 'Close').click();
  await submitReportForm(phone);
  await returnHomeSynced(phone);

  expect((await day.reportOf(work)).attachments).toMatchObject([
    { fieldKey: 'client', signerName: 'Claire Martin' },
    { fieldKey: 'engineer', signerName: 'Tom Leroy' },
  ]);
});

test('a report takes ten photos across its fields, and skips a file that is no picture', async ({ day }) => {
  const { phone } = await openForm(day, [field('before', 'photo'), field('after', 'photo')]);
  await addPhotos(phone, 'Before', [Buffer.from('not a picture')]);
  await expect(getVisibleText(phone, 'A photo could not be added')).toBeVisible();
  await addPhotos(phone, 'Before', 6);
  await addPhotos(phone, 'After', 6);
  await expect(getButton(phone, 'After, Photo 4 of 4')).toBeVisible();
  await expect(phone.getByRole('button', { name: /Camera|Gallery/ })).toHaveCount(0);

  await getButton(phone, 'Remove Before, Photo 2 of 6').click();
  await getButton(phone, 'Remove').click();
  await expect(getButton(phone, 'After, Camera')).toBeVisible();
  await submitReportForm(phone);
  await expect(getVisibleText(phone, 'Report and 9 of 9 photos received')).toBeVisible();
});

test('a report is neither submitted nor left while a photo is still being added', async ({ day }) => {
  const { work, phone } = await openForm(day, [field('plate', 'photo')]);
  await phone.evaluate(() => {
    const { toBlob } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toBlob = function (...options) {
      addEventListener('shrunk', () => toBlob.apply(this, options));
    };
  });
  const adding = addPhotos(phone, 'Plate');
  await expect(getButton(phone, 'Submit')).toHaveAttribute('aria-busy', 'true');
  await getButton(phone, 'Submit').click();
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Keep editing').click();

  await phone.evaluate(() => dispatchEvent(new Event('shrunk')));
  await adding;
  await submitReportForm(phone);
  await expect.poll(() => day.reportOf(work)).toMatchObject({ attachments: [{ fieldKey: 'plate' }] });
});

test('a report that is open twice keeps the answers of both', async ({ day }) => {
  const { work, phone } = await openForm(day, [field('removed'), field('fitted')]);
  await phone.getByLabel('Removed').waitFor();
  const otherTab = await phone.context().newPage();
  await otherTab.goto(phone.url());
  await otherTab.getByLabel('Removed').fill('OLD-1');
  await expect(phone.getByLabel('Removed')).toHaveValue('OLD-1');

  await phone.getByLabel('Fitted').fill('NEW-2');
  await submitReportForm(phone);
  await expect
    .poll(() => day.reportOf(work))
    .toMatchObject({ values: { removed: 'OLD-1', fitted: 'NEW-2' } });
});

test('a report outlasts a server error and a restart, and both sides count its missing photo', async ({
  day,
}) => {
  const { work, phone } = await openForm(day, [field('plate', 'photo')]);
  const fail = (route) => route.fulfill({ status: 500 });
  const [uploads, fieldCalls] = ['**/api/v1/files/*', '**/api/v1/field/**'];
  await phone.route(uploads, fail);
  await phone.route(fieldCalls, fail);
  await addPhotos(phone, 'Plate');
  await submitReportForm(phone);
  await phone.reload();
  await expect(getVisibleText(phone, 'Saved on this device, waiting to be sent')).toBeVisible();

  await phone.unroute(fieldCalls);
  await expect(getVisibleText(phone, 'Report and 0 of 1 photo received')).toBeVisible();
  expect(await day.reportOf(work)).toMatchObject({ status: 'submitted', pendingPhotos: 1 });

  await phone.unroute(uploads);
  await expect(getVisibleText(phone, 'Report and 1 of 1 photo received')).toBeVisible();
  expect(await day.reportOf(work)).toMatchObject({ pendingPhotos: 0 });
});

test('a report submitted with no signal stays a draft when dispatch has cancelled', async ({ day }) => {
  const work = await day.assign();
  const phone = await day.openPhone();
  await openJob(phone);
  await phone.context().setOffline(true);
  await takeSteps(phone, 'Start travel');
  await openReport(phone);
  await phone.getByLabel('Notes').fill('Half done');
  await submitReportForm(phone);
  await cancel(day.admin, work);

  await phone.context().setOffline(false);

  await expect(phone.getByRole('status').getByText('Intervention cancelled by dispatch')).toBeVisible();
  await expect(getButton(phone, 'Arrived')).toBeHidden();
  await expect.poll(() => day.reportOf(work)).toMatchObject({ status: 'draft', notes: 'Half done' });
});

test('a report that is sent back can be corrected until it is validated', async ({ day, server }) => {
  const work = await day.assign();
  const { visitId } = await driveVisit(server, day.tom, work);
  const { revision } = await submitReport(day.tom, work, { notes: 'Done' });
  await day.admin.api.sendReportBack({ params: { id: visitId }, body: { revision, comment: 'Which part?' } });
  const phone = await day.openPhone();

  await openJob(phone, 'Report sent back');
  await getButton(phone, 'Complete the report').click();
  await expect(phone.getByLabel('Notes')).toHaveValue('Done');
  await expect(getVisibleText(phone, 'Which part?')).toBeVisible();
  await phone.getByLabel('Notes').fill('Replaced the pump');
  await submitReportForm(phone);
  await expect(getVisibleText(phone, 'Report received')).toBeVisible();

  await openReport(phone);
  const corrected = await day.reportOf(work);
  await day.admin.api.validateReports({ body: { reports: [{ visitId, revision: corrected.revision }] } });
  await expect(getButton(phone, 'Submit')).toBeHidden();
  await expect(phone.getByLabel('Notes')).toHaveValue('Replaced the pump');
  await expect(phone.getByLabel('Notes')).not.toBeEditable();
});

test('a full device says so and keeps the form', async ({ day }) => {
  const { work, phone } = await openForm(day, [field('summary')]);
  await phone.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2)
      try {
        localStorage.setItem('ballast', (localStorage.getItem('ballast') ?? '') + 'x'.repeat(size));
      } catch {}
  });
  const summary = 'A long story. '.repeat(200).trim();
  await phone.getByLabel('Summary').fill(summary);
  await expect(getVisibleText(phone, 'Your draft could not be saved')).toBeVisible();

  await getButton(phone, 'Back').click();
  await getButton(phone, 'Discard').click();
  await expect(getVisibleText(phone, 'Your last changes to the report could not be saved')).toBeVisible();
  await openReport(phone);
  await phone.getByLabel('Summary').fill(summary);
  await expect(getVisibleText(phone, 'Your draft could not be saved')).toBeVisible();

  await phone.evaluate(() => localStorage.removeItem('ballast'));
  await submitReportForm(phone);
  await expect.poll(() => day.reportOf(work)).toMatchObject({ values: { summary } });
});
