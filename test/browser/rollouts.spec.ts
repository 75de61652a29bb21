import { readFile } from 'node:fs/promises';
import { csvOf } from '../support/rollouts';
import { addDispatcher, createCatalogue } from '../support/setup';
import { expect, expectAccessible, PHONE, test } from './fixtures';
import { clickButton, getVisibleText } from './steps/controls';
import { chooseSheet, continueToPreview, expectCounts } from './steps/rollouts';
import { fillIn, pick, topSheet } from './steps/setup';

const now = '2027-01-08T09:00:00Z';

async function fridayMorning(server) {
  await server.setClock(now);
  const admin = await server.newCompany();
  return { ...(await createCatalogue(admin)), dispatcher: await addDispatcher(admin) };
}

async function describeWork(page, name) {
  await fillIn(page, { Name: name });
  await pick(page, page, 'Contract', 'Maintenance');
  await pick(page, page, 'Service', 'Repair');
}

test('version 2 of a sheet is corrected, questioned and previewed before it is written', async ({
  server,
  openAs,
}) => {
  const { dispatcher, contract } = await fridayMorning(server);
  await dispatcher.api.importInterventions({
    query: { contractId: contract.id, rolloutName: 'Tills' },
    file: csvOf('Ref;Site;Service;Date', 'W1;Bakery;Repair;2027-02-01'),
  });
  const page = await openAs(dispatcher, { path: `/import?contractId=${contract.id}`, now });
  await expectAccessible(page);

  await chooseSheet(page, 'old.csv', Buffer.from('Site\nCafé', 'latin1'));
  await expect(page.getByText('then “CSV UTF-8”')).toBeVisible();
  await clickButton(page, 'Choose another file');
  await chooseSheet(
    page,
    'v2.csv',
    csvOf('Ref;Filiale;Date', 'W1;Bakery;03/02/2027', 'W2;Mill;04/02/2027', 'W2;Farm;05/02/2027'),
  );
  await page.getByLabel('Filiale').selectOption({ label: 'Site name' });
  await page.getByRole('checkbox', { name: 'Day first · 3 Feb 2027' }).click();
  await pick(page, page, 'Service for rows that name none', 'Repair');
  await expectAccessible(page);

  await continueToPreview(page);
  await expectCounts(page, { 'To create': 1, 'To change': 1, Refused: 1, 'Needs a position': 1 });
  await expect(page.getByText('Mon 1 Feb, 08:00 → Wed 3 Feb, 08:00')).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await clickButton(page, 'Download refused rows');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'W2,Farm,05/02/2027,4,The reference W2 is repeated',
  );

  await clickButton(page, 'Import 2 rows');
  await expect(page.getByLabel('Rollout name')).toHaveValue('Tills');
  await expect(page.getByRole('checkbox', { name: 'Booked ahead' })).toBeChecked();
  await clickButton(page, 'Confirm import');
  await expect(page.getByRole('button', { name: 'Auto-plan (2)' })).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Give the sites a position');
  await expect(getVisibleText(page, 'Mill', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, 'Bakery', { exact: true })).toBeHidden();
});

test('a list of sites is dropped on the page and imported', async ({ server, openAs }) => {
  const { dispatcher, client } = await fridayMorning(server);
  const page = await openAs(dispatcher, { path: `/import?kind=sites&clientId=${client.id}`, now });
  const dataTransfer = await page.evaluateHandle(() => {
    const dragged = new DataTransfer();
    dragged.items.add(new File(['Name,Address\nMill,9 Hill'], 'sites.csv'));
    return dragged;
  });
  await page.getByRole('button', { name: 'Choose a file' }).dispatchEvent('drop', { dataTransfer });
  await expect(getVisibleText(page, 'sites.csv', { exact: true })).toBeVisible();
  await clickButton(page, 'Continue');
  await continueToPreview(page);
  await clickButton(page, 'Import 1 row');
  await clickButton(page, 'View the sites');
  await expect(getVisibleText(page, 'Mill', { exact: true })).toBeVisible();
});

test('a rollout is made for chosen sites on a phone, then moved and cut down in bulk', async ({
  server,
  openAs,
}) => {
  const page = await openAs((await fridayMorning(server)).dispatcher, { ...PHONE, path: '/rollouts', now });
  await clickButton(page, 'New rollout');
  await describeWork(page, 'Extinguishers');
  await page.getByRole('radio', { name: 'Some sites' }).click();
  await clickButton(page, 'Sites to visit');
  await topSheet(page).getByRole('checkbox', { name: 'Bakery' }).click();
  await topSheet(page).getByRole('searchbox').fill('north');
  await clickButton(page, 'Add every match');
  await expectAccessible(page);
  await clickButton(page, 'Create 2 interventions');
  await expectCounts(page, { Planned: 2 });
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await clickButton(page, 'Reschedule');
  await clickButton(topSheet(page), 'Reschedule');
  await expect(getVisibleText(page, '18 – 22 Jan 2027', { exact: true })).toBeVisible();

  await page.getByRole('checkbox', { name: '#2 School' }).click();
  await clickButton(page, 'Cancel work');
  await fillIn(page, { Reason: 'Closed for works' });
  await clickButton(page, 'Cancel 1 intervention');
  await expectCounts(page, { Planned: 1, Cancelled: 1 });
  await clickButton(page, 'Back');
  await expect(getVisibleText(page, '1 planned', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('a recurring plan shows its next dates, and is started, paused and removed', async ({
  server,
  openAs,
}) => {
  const page = await openAs((await fridayMorning(server)).dispatcher, { path: '/recurring-plans', now });
  await expect(getVisibleText(page, 'No recurring plans yet', { exact: true })).toBeVisible();
  await clickButton(page, 'New recurring plan');
  await describeWork(page, 'Air filters');
  await expect(getVisibleText(page, 'Every month on the first Monday', { exact: true })).toBeVisible();
  await page.getByLabel('On', { exact: true }).selectOption({ label: 'A fixed date' });
  await page.getByLabel('Day of the month').selectOption({ label: '31st' });
  await expect(
    page.getByRole('img', { name: 'Next dates: 31 Jan 2027, 28 Feb 2027, 31 Mar 2027' }),
  ).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Start the plan');
  await expect(getVisibleText(page, '3 visits planned', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, /^Air filters/);
  await page.getByRole('switch', { name: 'Running' }).click();
  await clickButton(page, 'Save');
  await expect(getVisibleText(page, '3 visits withdrawn', { exact: true })).toBeVisible();

  await clickButton(page, /^Air filters Paused/);
  await clickButton(page, 'Remove the plan');
  await clickButton(page.getByRole('alertdialog').or(page.getByRole('dialog')).last(), 'Remove the plan');
  await expect(getVisibleText(page, 'No recurring plans yet', { exact: true })).toBeVisible();
});

for (const path of ['/rollouts/new', '/recurring-plans/edit']) {
  test(`${path} sends a company with no contract to Configuration`, async ({ server, openAs }) => {
    const page = await openAs(await server.newCompany(), { path });

    await clickButton(page, 'Open Configuration');

    await expect(page).toHaveURL(/\/configuration$/);
  });
}
