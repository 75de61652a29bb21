import { addAssigned } from '../support/dispatch';
import { driveVisit } from '../support/field';
import { signIn } from '../support/people';
import { PLACES } from '../support/roads';
import { addDispatcher, addTechnician, changeContract, createCatalogue } from '../support/setup';
import { expect, expectAccessible, PHONE, test } from './fixtures';
import { clickButton } from './steps/controls';
import { fillIn, openConfiguration, pick, saveSheet, takeCredentials, topSheet } from './steps/setup';

test('the site form names what is wrong, checks the roads and keeps what was typed', async ({
  server,
  openAs,
}) => {
  const admin = await server.newCompany();
  await createCatalogue(admin);
  const page = await openAs(await addDispatcher(admin), { ...PHONE, path: '/sites' });
  await expect(page.getByText('4 Mill Lane')).toBeVisible();
  await clickButton(page, 'Add a site');
  const sheet = page.getByRole('dialog', { name: 'New site' });

  await fillIn(sheet, { 'Site name': 'Farm', Address: 'Far Lane', Position: 'https://maps.app.goo.gl/x' });
  await clickButton(sheet, 'Save');
  await expect(sheet.getByText('This link holds no coordinates')).toBeVisible();

  await fillIn(sheet, { Position: '2,182 47,14' });
  await expect(sheet.getByText('No known road reaches 2.182, 47.14')).toBeVisible();
  await expectAccessible(page);
  await clickButton(sheet, 'Swap latitude and longitude');
  await expect(sheet.getByText('47.14, 2.182 is reachable by road')).toBeVisible();

  await page.route('**/api/v1/sites', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await clickButton(sheet, 'Save');
  await expect(sheet.getByText('The server did not answer')).toBeVisible();
  await clickButton(sheet, 'Close');
  await clickButton(page, 'Keep editing');
  await saveSheet(sheet);

  await expect(page.getByText('Far Lane')).toBeVisible();
  expect((await admin.api.listSites({ query: { search: 'farm' } })).items).toMatchObject([PLACES.farm]);
});

test('a site is placed by a tap on the map', async ({ server, openAs }) => {
  const admin = await server.newCompany();
  const [site] = (await createCatalogue(admin)).sites;
  const page = await openAs(admin, { path: `/sites/${site.id}` });

  await clickButton(page, 'Edit');
  const sheet = page.getByRole('dialog', { name: 'Edit site' });
  await clickButton(sheet, 'Place it on the map');
  await sheet.getByLabel('47.05, 2.0764').waitFor();
  await sheet.getByLabel('Map of the position').click({ position: { x: 60, y: 30 } });
  await saveSheet(sheet);

  const moved = await admin.api.getSite({ params: site });
  expect(moved.lat).toBeGreaterThan(PLACES.bakery.lat);
  expect(moved.lng).toBeLessThan(PLACES.bakery.lng);
});

test('a record is searched for, archived, restored and deleted', async ({ server, openAs }) => {
  const admin = await server.newCompany();
  for (const name of ['Électricité', 'Gas']) await admin.api.createSkill({ body: { name } });
  const page = await openAs(admin, { path: '/skills' });
  const card = (name: string) => page.getByRole('button', { name });

  await page.getByRole('searchbox').fill('ELEC');
  await expect(card('Gas')).toBeHidden();
  await card('Électricité').click();
  await clickButton(page, 'Archive');
  await expect(card('Électricité')).toBeHidden();
  await clickButton(page, 'Restore');
  await expect(card('Électricité')).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, 'Delete');
  await clickButton(topSheet(page), 'Delete');
  await expect(page.getByText('Nothing matches')).toBeVisible();
});

test('a backdated rate is previewed, and survives someone else’s save', async ({ server, openAs }) => {
  await server.setClock('2027-03-02T08:00:00Z');
  const admin = await server.newCompany();
  const catalogue = await createCatalogue(admin);
  const technician = await addTechnician(admin);
  await driveVisit(server, technician, await addAssigned(admin, catalogue, technician));
  const page = await openAs(admin, { path: `/contracts/${catalogue.contract.id}` });

  await clickButton(page, 'Edit');
  const sheet = page.getByRole('dialog', { name: 'Edit contract' });
  await fillIn(sheet, { 'Hourly rate': '45,50' });
  await changeContract(admin, catalogue.contract.id, { slaHours: 8 });
  await clickButton(sheet, 'Save');
  await expect(sheet.getByText('Someone else changed this')).toBeVisible();
  await expect(sheet.getByLabel('SLA')).toHaveValue('8');

  await fillIn(sheet, { 'Backdate the rates to': '2027-03-01' });
  await clickButton(sheet, 'Save');
  const preview = page.getByRole('dialog', { name: 'Re-price 1 visit?' });
  await expect(preview.getByText('€61.00 → €46.50', { exact: true })).toBeVisible();
  await clickButton(preview, 'Save and re-price');
  await expect(page.getByText('From 1 Mar 2027')).toBeVisible();
  await expectAccessible(page);
});

test('an admin resets a password, and sees open work before deactivating', async ({ server, openAs }) => {
  const admin = await server.newCompany();
  const technician = await addTechnician(admin);
  await addAssigned(admin, await createCatalogue(admin), technician);
  const page = await openAs(admin, { path: '/accounts' });

  await clickButton(page, /^Tom Leroy/);
  await clickButton(page, 'Reset password');
  await clickButton(topSheet(page), 'Reset password');
  const { api } = await signIn(server.url, await takeCredentials(page));

  await clickButton(page, 'Deactivate');
  await expect(topSheet(page).getByText('1 intervention stays theirs')).toBeVisible();
  await expect(topSheet(page).getByText('Last sync')).toBeVisible();
  await expectAccessible(page);
  await clickButton(topSheet(page), 'Deactivate');
  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
  await expect(api.getMe()).rejects.toMatchObject({ code: 'userDeactivated' });
});

test('approving a sick call lists the work to reassign', async ({ server, openAs }) => {
  const now = '2027-03-02T07:00:00Z';
  await server.setClock(now);
  const admin = await server.newCompany();
  const technician = await addTechnician(admin);
  await addTechnician(admin, { displayName: 'Ana Ruiz' });
  const work = await addAssigned(admin, await createCatalogue(admin), technician);
  const dispatcher = await addDispatcher(admin);
  await dispatcher.api.recordAbsence({
    body: { userId: technician.id, type: 'sick', start: '2027-03-02', end: '2027-03-03' },
  });
  const page = await openAs(admin, { ...PHONE, now, path: '/absence-approvals' });

  await clickButton(page, 'Record an absence');
  const sheet = page.getByRole('dialog', { name: 'Record an absence' });
  await pick(page, sheet, 'Technician', 'Ana Ruiz');
  await saveSheet(sheet);
  await expect(page.getByText('Also away: Ana Ruiz')).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, 'Approve');
  await expect(page.getByRole('heading', { name: 'To reassign' })).toBeVisible();
  await clickButton(page, /^Acme Retail · Bakery/);
  await expect(page).toHaveURL(new RegExp(work.id));
});

test('the company form says beside the currency why it cannot change', async ({ server, openAs }) => {
  const admin = await server.newCompany();
  await createCatalogue(admin);
  const page = await openAs(admin);
  await openConfiguration(page);
  await clickButton(page, /^Company settings/);
  const sheet = topSheet(page);

  await fillIn(sheet, { Currency: 'GBP' });
  await clickButton(sheet, 'Save');
  await expect(sheet.getByText('the currency must stay EUR')).toBeVisible();
  await expect(sheet.getByLabel('Currency', { exact: true })).toHaveAttribute('aria-invalid', 'true');
});

test('the rail marks Accounts when an account is opened by its URL', async ({ server, openAs }) => {
  const admin = await server.newCompany();
  const page = await openAs(admin, { path: `/accounts/${admin.id}` });

  await expect(page.getByRole('link', { name: 'Accounts' })).toHaveAttribute('aria-current', 'page');
});
