import { readFile } from 'node:fs/promises';
import { csvOf } from '../support/rollouts';
import { addDispatcher, createCatalogue } from '../support/setup';
import { expect, expectAccessible, PHONE, test } from './fixtures';
import { shownText } from './steps/dispatch';
import { chooseSheet, continueToPreview, expectCounts } from './steps/rollouts';
import { fillIn, pick, press, topSheet } from './steps/setup';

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
  await press(page, 'Choose another file');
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
  await press(page, 'Download refused rows');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'W2,Farm,05/02/2027,4,The reference W2 is repeated',
  );

  await press(page, 'Import 2 rows');
  await expect(page.getByLabel('Rollout name')).toHaveValue('Tills');
  await expect(page.getByRole('checkbox', { name: 'Booked ahead' })).toBeChecked();
  await press(page, 'Confirm import');
  await expect(page.getByRole('button', { name: 'Auto-plan (2)' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Give the sites a position');
  await expect(shownText(page, 'Mill')).toBeVisible();
  await expect(shownText(page, 'Bakery')).toBeHidden();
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
  await expect(shownText(page, 'sites.csv')).toBeVisible();
  await press(page, 'Continue');
  await continueToPreview(page);
  await press(page, 'Import 1 row');
  await press(page, 'View the sites');
  await expect(shownText(page, 'Mill')).toBeVisible();
});

test('a rollout is made for chosen sites on a phone, then moved and cut down in bulk', async ({
  server,
  openAs,
}) => {
  const page = await openAs((await fridayMorning(server)).dispatcher, { ...PHONE, path: '/rollouts', now });
  await press(page, 'New rollout');
  await describeWork(page, 'Extinguishers');
  await page.getByRole('radio', { name: 'Some sites' }).click();
  await press(page, 'Sites to visit');
  await topSheet(page).getByRole('checkbox', { name: 'Bakery' }).click();
  await topSheet(page).getByRole('searchbox').fill('north');
  await press(page, 'Add every match');
  await expectAccessible(page);
  await press(page, 'Create 2 interventions');
  await expectCounts(page, { Planned: 2 });
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await press(page, 'Reschedule');
  await press(topSheet(page), 'Reschedule');
  await expect(shownText(page, '18 – 22 Jan 2027')).toBeVisible();

  await page.getByRole('checkbox', { name: '#2 School' }).click();
  await press(page, 'Cancel work');
  await fillIn(page, { Reason: 'Closed for works' });
  await press(page, 'Cancel 1 intervention');
  await expectCounts(page, { Planned: 1, Cancelled: 1 });
  await press(page, 'Back');
  await expect(shownText(page, '1 planned')).toBeVisible();
  await expectAccessible(page);
});

test('a recurring plan shows its next dates, and is started, paused and removed', async ({
  server,
  openAs,
}) => {
  const page = await openAs((await fridayMorning(server)).dispatcher, { path: '/recurring-plans', now });
  await expect(shownText(page, 'No recurring plans yet')).toBeVisible();
  await press(page, 'New recurring plan');
  await describeWork(page, 'Air filters');
  await expect(shownText(page, 'Every month on the first Monday')).toBeVisible();
  await page.getByLabel('On', { exact: true }).selectOption({ label: 'A fixed date' });
  await page.getByLabel('Day of the month').selectOption({ label: '31st' });
  await expect(
    page.getByRole('img', { name: 'Next dates: 31 Jan 2027, 28 Feb 2027, 31 Mar 2027' }),
  ).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Start the plan');
  await expect(shownText(page, '3 visits planned')).toBeVisible();
  await expectAccessible(page);

  await press(page, /^Air filters/);
  await page.getByRole('switch', { name: 'Running' }).click();
  await press(page, 'Save');
  await expect(shownText(page, '3 visits withdrawn')).toBeVisible();

  await press(page, /^Air filters Paused/);
  await press(page, 'Remove the plan');
  await press(page.getByRole('alertdialog').or(page.getByRole('dialog')).last(), 'Remove the plan');
  await expect(shownText(page, 'No recurring plans yet')).toBeVisible();
});
