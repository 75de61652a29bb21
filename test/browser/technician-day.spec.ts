import { addMinutes } from '@roundbook/domain';
import { cancel } from '../support/dispatch';
import { driveVisit, jobFor, submitReport } from '../support/field';
import { PLACES } from '../support/roads';
import { expect, expectAccessible } from './fixtures';
import { getButton, getVisibleText } from './steps/controls';
import { MORNING, test } from './steps/field-day';
import {
  addPhotos,
  jobCards,
  openJob,
  returnHomeSynced,
  submitReportForm,
  takeSteps,
} from './steps/technician';

test('Home follows dispatch, in the company’s days', async ({ day }) => {
  const phone = await day.openPhone();
  await expect(getVisibleText(phone, 'No interventions today')).toBeVisible();
  const [bakery, school, clinic] = day.catalogue.sites;
  const stops = [await day.assign(), await day.assign({ siteId: school.id })].map(({ id }) => id);
  const tomorrows = await day.assign({ siteId: clinic.id, plannedStart: '2027-01-12T00:30:00+01:00' });
  await expect(jobCards(phone)).toHaveText([/New.*Bakery/, /New.*School/]);
  await expectAccessible(phone);

  await openJob(phone, 'Bakery');
  await day.admin.api.updateSite({
    params: { id: bakery.id },
    body: { ...bakery, accessNotes: 'Code 4471' },
  });
  await getButton(phone, 'Got it').click();
  await getButton(phone, 'Back').click();
  await expect(jobCards(phone).filter({ hasText: /New|Changed/ })).toHaveText([/School/]);

  await day.admin.api.reorderRound({
    params: { technicianId: day.tom.id, date: '2027-01-11' },
    body: { seenOrder: stops, order: stops.toReversed() },
  });
  await expect(jobCards(phone)).toHaveText([/School/, /Bakery/]);

  await phone.getByRole('radio', { name: 'Next 7 days · 1 new' }).click();
  await expect(phone.getByRole('group', { name: 'Tomorrow' })).toHaveText(/00:30.*Clinic/);

  await cancel(day.admin, tomorrows);
  await expect(phone.getByRole('alert')).toHaveText(/An intervention has left your list.*#3 · Clinic/);
});

test('a visit moves one step a tap, and its report stays on top until it is submitted', async ({ day }) => {
  const work = await day.assign();
  await day.assign({ siteId: day.catalogue.sites[1].id });
  const phone = await day.openPhone();
  await openJob(phone, 'Bakery');
  await expectAccessible(phone);

  await getButton(phone, 'Start travel').dblclick({ delay: 80 });
  await expect(getButton(phone, 'Arrived')).toBeVisible();
  await returnHomeSynced(phone);
  expect(await jobFor(day.tom, work)).toMatchObject({ status: 'travelling' });

  await openJob(phone, 'School');
  await getButton(phone, 'Start travel').click();
  await expect(phone.getByRole('dialog')).toContainText('#1 at Bakery is still under way');
  await getButton(phone, 'Cancel').click();
  await phone.getByRole('link', { name: 'Travelling · Bakery' }).click();
  await takeSteps(phone, 'Arrived', 'Start work', 'Finish');
  await returnHomeSynced(phone);
  const outstanding = phone.getByRole('group', { name: 'Still to finish' });
  await expect(outstanding).toContainText('Report missing');

  await openJob(phone, 'Bakery');
  await getButton(phone, 'Complete the report').click();
  await expect(getVisibleText(phone, 'No report template configured')).toBeVisible();
  await phone.getByLabel('Notes').fill('Replaced the fuse');
  await submitReportForm(phone);
  await phone.getByRole('button', { name: 'Next stop' }).dblclick();
  await expect(phone.getByRole('heading', { name: 'School' })).toBeVisible();
  await returnHomeSynced(phone);
  await expect(outstanding).toBeHidden();
  await expect(jobCards(phone)).toHaveText([/Bakery.*Done/, /Assigned.*School/]);
  expect(await day.reportOf(work)).toMatchObject({ status: 'submitted', notes: 'Replaced the fuse' });
});

test('each status carries the position of its own moment, or none when location is refused', async ({
  day,
  server,
}) => {
  const { visitId } = await day.assign();
  const fix = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
  const positions = () =>
    server.inCompanyOf(day.admin, ({ db }) =>
      db
        .table('status_events')
        .where({ visitId })
        .whereNot({ status: 'assigned' })
        .orderBy('sequence')
        .select('lat', 'lng'),
    );
  const phone = await day.openPhone({ permissions: ['geolocation'], geolocation: fix(PLACES.depot) });
  await openJob(phone);
  await takeSteps(phone, 'Start travel');
  await expect.poll(positions).toEqual([PLACES.depot]);
  await phone.context().setGeolocation(fix(PLACES.bakery));
  await takeSteps(phone, 'Arrived');
  await expect.poll(positions).toEqual([PLACES.depot, PLACES.bakery]);
  await phone.context().clearPermissions();
  await takeSteps(phone, 'Start work');
  await expect.poll(positions).toEqual([PLACES.depot, PLACES.bakery, { lat: null, lng: null }]);
});

test('a technician reads what the last visit found, and hands back work that cannot be done', async ({
  day,
  server,
}) => {
  const earlier = await day.assign();
  await driveVisit(server, day.tom, earlier);
  await submitReport(day.tom, earlier, { notes: 'The valve is worn' });
  const work = await day.assign();
  const phone = await day.openPhone({ now: addMinutes(MORNING, 3 * 24 * 60) });
  await openJob(phone, '#2');
  await expect(getVisibleText(phone, 'The valve is worn')).toBeVisible();
  // The phone's clock is three days fast.
  await expect(getVisibleText(phone, /2[34]\sh.* left/)).toBeVisible();

  await getButton(phone, 'Can’t complete').click();
  await phone.getByRole('radio', { name: 'Other' }).click();
  await getButton(phone, 'End the visit').click();
  await expect(getVisibleText(phone, 'Say what happened')).toBeVisible();
  await phone.getByLabel('What happened').fill('Flooded cellar');
  await addPhotos(phone, 'Photo');
  await expectAccessible(phone);
  await getButton(phone, 'End the visit').click();

  await expect(getVisibleText(phone, 'goes back to dispatch')).toBeVisible();
  await returnHomeSynced(phone);
  expect(await jobFor(day.tom, work)).toMatchObject({ outcome: 'failed', failureReason: 'other' });
});

test('an unsent “Can’t complete” form survives a reload', async ({ day }) => {
  const work = await day.assign();
  const phone = await day.openPhone();
  await openJob(phone);
  await getButton(phone, 'Can’t complete').click();
  await phone.getByRole('radio', { name: 'Other' }).click();
  await phone.getByLabel('What happened').fill('Flooded cellar');
  await addPhotos(phone, 'Photo');
  await expect(getButton(phone, 'Photo, Photo 1 of 1')).toBeVisible();

  await phone.reload();
  await expect(phone.getByLabel('What happened')).toHaveValue('Flooded cellar');
  await expect(getButton(phone, 'Photo, Photo 1 of 1')).toBeVisible();
  await getButton(phone, 'End the visit').click();
  await returnHomeSynced(phone);
  expect(await jobFor(day.tom, work)).toMatchObject({ outcome: 'failed', failureReason: 'other' });
});

test('a rotation keeps the state of a sheet’s content', async ({ day }) => {
  await day.assign();
  const phone = await day.openPhone();
  await openJob(phone);
  await getButton(phone, 'Can’t complete').click();
  await phone.getByLabel('What happened').fill('Flooded');

  await phone.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await getButton(phone, 'Close').boundingBox()).x).toBeLessThan(700);
  await phone.keyboard.type(' cellar');
  await expect(phone.getByLabel('What happened')).toHaveValue('Flooded cellar');
});

test('an absence is requested with no signal, then withdrawn', async ({ day }) => {
  const absences = async () => (await day.tom.api.listMyAbsences({ query: {} })).items;
  const phone = await day.openPhone();
  await phone.getByRole('tab', { name: 'Absences' }).click();
  await getButton(phone, 'Request an absence').click();
  await phone.context().setOffline(true);
  await phone.getByRole('radio', { name: 'Training' }).click();
  await phone.getByLabel('First day').fill('2027-02-01');
  await phone.getByLabel('Last day').fill('2027-02-03');
  await getButton(phone, 'Send request').click();
  await expect(getVisibleText(phone, 'Training · 3 days')).toBeVisible();
  await expect(getVisibleText(phone, 'Not sent yet')).toBeVisible();
  await expectAccessible(phone);

  await phone.context().setOffline(false);
  await expect(getVisibleText(phone, 'Not sent yet')).toBeHidden();
  expect(await absences()).toMatchObject([
    { type: 'training', start: '2027-02-01', end: '2027-02-03', status: 'requested' },
  ]);

  await getButton(phone, 'Withdraw').click();
  await getButton(phone.getByRole('dialog'), 'Withdraw').click();
  await expect(getVisibleText(phone, 'No absences')).toBeVisible();
  expect(await absences()).toEqual([]);
});

test('a request whose reply was lost is withdrawn from the office too', async ({ day }) => {
  const absences = async () => (await day.tom.api.listMyAbsences({ query: {} })).items;
  const phone = await day.openPhone();
  await phone.getByRole('tab', { name: 'Absences' }).click();
  await getButton(phone, 'Request an absence').click();
  await phone.route('**/field/work*', (route) => route.abort());
  await phone.route('**/me/absences', (route) => route.fetch().then(() => route.abort()));
  await getButton(phone, 'Send request').click();
  await expect.poll(absences).toHaveLength(1);
  await expect(getVisibleText(phone, 'Not sent yet')).toBeVisible();

  await getButton(phone, 'Withdraw').click();
  await getButton(phone.getByRole('dialog'), 'Withdraw').click();
  await expect.poll(absences).toEqual([]);
});
