import { addAssigned, addIntervention, assign } from '../support/dispatch';
import { cantComplete, driveVisit, submitReport, uploadPhoto } from '../support/field';
import { addDispatcher, addTechnician, createCatalogue } from '../support/setup';
import { expect, expectAccessible, PHONE, test } from './fixtures';
import { clickButton, getVisibleText } from './steps/controls';
import { createIntervention, deployAll, fillWindow } from './steps/dispatch';
import { fillIn, pick, topSheet } from './steps/setup';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const now = '2027-01-11T06:00:00Z';

async function openCompany(server) {
  await server.setClock(now);
  const admin = await server.newCompany();
  const [catalogue, dispatcher, tom] = await Promise.all([
    createCatalogue(admin),
    addDispatcher(admin),
    addTechnician(admin),
  ]);
  const asksToBeAbsent = ({ id }, date) =>
    dispatcher.api.recordAbsence({ body: { userId: id, type: 'sick', start: date, end: date } });
  return { admin, catalogue, dispatcher, tom, asksToBeAbsent };
}

test('the editor names what is missing, fills in from the service, warns of the deadline and saves a draft', async ({
  server,
  openAs,
}) => {
  const { dispatcher } = await openCompany(server);
  const page = await openAs(dispatcher, { ...PHONE, path: '/interventions/editor', now });
  await clickButton(page, 'Save as Draft');
  await expect(getVisibleText(page, 'Required', { exact: true })).toHaveCount(5);

  await pick(page, page, 'Client', 'Acme Retail');
  await pick(page, page, 'Site', 'School');
  await pick(page, page, 'Service', 'Repair');
  await expect(page.getByLabel('Estimated duration')).toHaveValue('60');
  await fillWindow(page, { date: '2027-01-20', from: '09:00', to: '11:00' });
  await expect(getVisibleText(page, /falls after the deadline/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Booked ahead' }).click();
  await expect(getVisibleText(page, /SLA deadline: Thu,? 21 Jan, 09:00/)).toBeVisible();

  await clickButton(page, 'Save as Draft');
  await clickButton(page, 'Review and plan');
  await clickButton(page, 'Save as Planned');
  await expect(page.getByRole('listitem')).toContainText(['Saved as a draft', 'Planned']);
  await expectAccessible(page);
});

test('an intervention is created, duplicated, found by its reference and cancelled with a reason', async ({
  server,
  openAs,
}) => {
  const { dispatcher } = await openCompany(server);
  const page = await openAs(dispatcher, { now });
  expect(await createIntervention(page, { site: 'Clinic', service: 'Repair', reference: 'PO-7741' })).toBe(1);
  await clickButton(page, 'More actions');
  await clickButton(page, /^Duplicate/);
  await clickButton(page, 'Save as Planned');
  await expect(page.getByRole('heading', { name: 'Intervention #2' })).toBeVisible();

  await page.getByRole('link', { name: 'Interventions' }).click();
  await page.getByRole('searchbox').fill('7741');
  await expect(page.getByRole('button', { name: /Acme Retail/ })).toContainText([/^#1 /]);
  await expect(page.getByRole('button', { name: /Acme Retail/ })).toHaveCount(1);
  await expectAccessible(page);
  await clickButton(page, 'More actions');
  await clickButton(page, /^Cancel intervention/);
  await fillIn(page, { Reason: 'Entered twice' });
  await clickButton(topSheet(page), 'Cancel intervention');
  await expect(page.getByRole('status').filter({ hasText: 'Entered twice' })).toBeVisible();
});

test('rescheduling into a requested absence asks first, and the override joins the timeline', async ({
  server,
  openAs,
}) => {
  const { catalogue, dispatcher, tom, asksToBeAbsent } = await openCompany(server);
  const { id } = await addAssigned(dispatcher, catalogue, tom);
  await asksToBeAbsent(tom, TUESDAY);
  const page = await openAs(dispatcher, { path: `/interventions/${id}`, now });

  await clickButton(page, 'More actions');
  await clickButton(page, /^Reschedule/);
  await page.getByRole('checkbox', { name: 'Tomorrow' }).click();
  await clickButton(page, 'Reschedule');
  await clickButton(page, 'Override and save');
  await expect(page.getByRole('listitem').last()).toContainText(
    /Override for Tom Leroy.*Has asked to be absent/,
  );
});

test('a finished intervention shows its SLA, its report and the visit that failed before', async ({
  server,
  openAs,
}) => {
  const { catalogue, dispatcher, tom } = await openCompany(server);
  const work = await addAssigned(dispatcher, catalogue, tom);
  await driveVisit(server, tom, work, { until: 'onsite' });
  await cantComplete(tom, work, { reason: 'noAccess', photoId: await uploadPhoto(tom) });
  await assign(dispatcher, work, tom);
  await submitReport(tom, await driveVisit(server, tom, work), { notes: 'Replaced the fuse' });
  const page = await openAs(dispatcher, { path: `/interventions/${work.id}`, now });

  await expect(getVisibleText(page, /^Met, 22\sh early$/)).toBeVisible();
  await expect(getVisibleText(page, 'Replaced the fuse', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Could not complete: No access, Photo/ })).toBeVisible();
  await expectAccessible(page);
});

test('a save that comes second keeps what was typed, and leaves the other person’s assignment alone', async ({
  server,
  openAs,
}) => {
  const { admin, catalogue, dispatcher, tom } = await openCompany(server);
  const { id } = await addIntervention(dispatcher, catalogue);
  const page = await openAs(dispatcher, { path: `/interventions/editor?id=${id}`, now });
  await fillIn(page, { Instructions: 'Ask for Claire' });
  await assign(admin, { id }, tom);

  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Someone else changed this');
  await clickButton(page, 'Save');
  await expect(getVisibleText(page, 'Intervention #1 saved', { exact: true })).toBeVisible();
  expect(await admin.api.getIntervention({ params: { id } })).toMatchObject({
    instructions: 'Ask for Claire',
    status: 'assigned',
  });
});

test('a deployment can leave out a requested absence, and made offline it is pending until the server answers', async ({
  server,
  openAs,
}) => {
  const { admin, catalogue, dispatcher, tom, asksToBeAbsent } = await openCompany(server);
  const una = await addTechnician(admin, { displayName: 'Una Berg' });
  for (const { id } of [tom, una]) await addIntervention(admin, catalogue, { technicianId: id });
  await asksToBeAbsent(una, MONDAY);
  const page = await openAs(dispatcher, { ...PHONE, path: '/deploy', now });
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await expect(getVisibleText(page, /absence requested by Una Berg/)).toBeVisible();
  await clickButton(page, 'Leave out');

  await page.context().setOffline(true);
  await clickButton(page, 'Deploy 1 intervention');
  await expect(getVisibleText(page, 'Pending', { exact: true })).toBeVisible();
  await page.context().setOffline(false);
  await expect(getVisibleText(page, '1 assigned and notified', { exact: true })).toBeVisible();
  expect(server.notifications.map(({ userId }) => userId)).toEqual([tom.id]);

  await clickButton(page, 'Done');
  await deployAll(page);
  await clickButton(page, 'Done');
  await expect(getVisibleText(page, 'Nothing to deploy', { exact: true })).toBeVisible();
});
