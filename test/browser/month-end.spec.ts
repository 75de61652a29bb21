import { cantComplete, SIGNATURE, submitReport, tap, uploadPhoto } from '../support/field';
import { openBooks, paris, readCsv } from '../support/month-end';
import { addSubcontractor, addTemplate, field } from '../support/setup';
import { expect, expectAccessible, PHONE, test } from './fixtures';
import { getButton } from './steps/controls';
import { download, kpiTile, openReports } from './steps/month-end';

test('a manager works the review queue down to nothing', async ({ server, openAs }) => {
  const { admin, technician, work } = await openBooks(server);
  await addTemplate(admin, { fields: [field('after', 'photo'), field('client', 'signature')] });
  const first = await work('03-15 07:00');
  const content = { photos: { after: [await uploadPhoto(technician)] }, signatures: { client: SIGNATURE } };
  await submitReport(technician, first, content);
  await submitReport(technician, await work('03-15 09:00'));
  await cantComplete(technician, await work('03-16 08:00', { until: 'onsite' }));
  await submitReport(technician, await work('03-17 08:00', { until: 'working' }));
  await submitReport(technician, await work('03-18 08:00'));

  const page = await openAs(admin, { path: '/review', now: paris('03-18 12:00') });
  const clickLastButton = (name: string | RegExp) => getButton(page, name).last().click();
  await expect(page.getByText('Signed by Claire Martin')).toBeVisible();
  await expect(page.getByAltText('Photo 1 of 1')).toHaveJSProperty('naturalWidth', 64);
  await expectAccessible(page);
  await clickLastButton(/Photo 1 of 1/);
  await expect(page.getByRole('dialog').getByAltText('Photo 1 of 1')).toBeVisible();
  await clickLastButton('Close');
  expect((await download(page, 'PDF for the client')).bytes.toString('latin1', 0, 5)).toBe('%PDF-');

  await submitReport(technician, first, { ...content, notes: 'Second thoughts' });
  await expect(page.getByText('Second thoughts')).toBeVisible();
  await clickLastButton('I have read it');
  await clickLastButton('Validate');

  await expect(page.getByRole('heading', { name: '#2 Acme Retail' })).toBeVisible();
  await clickLastButton('Send back');
  await page.getByLabel('What should Tom Leroy change?').fill('The signature is missing');
  await clickLastButton('Send back');
  await clickLastButton('Accept without a report');
  await page.getByLabel('Reason').fill('He has left the company');
  await clickLastButton('Confirm');

  await expect(page.getByText('Customer absent')).toBeVisible();
  await clickLastButton('Bill the client');

  await clickLastButton('Enter the finish time');
  await page.getByLabel('Finish: date').fill('2027-03-17');
  await page.getByLabel('Finish: time').fill('08:00');
  await page.getByLabel('Reason').fill('Confirmed by the client');
  await clickLastButton('Save');
  await expect(page.getByText('Cannot be before the previous step')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Finish: time').fill('10:00');
  await clickLastButton('Save');
  await expect(page.getByRole('group', { name: 'Billable' })).toContainText('€91.00');

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await clickLastButton('Validate 2 reports');
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await clickLastButton('See the figures');
  await expect(kpiTile(page, 'Billable amount', '€274.00')).toBeVisible();
});

test('a manager reads the statements, closes the month and reopens it for a late visit', async ({
  server,
  openAs,
}) => {
  const { admin, technician, work } = await openBooks(server);
  await work('03-15 08:00', { workMin: 510, by: await addSubcontractor(admin) });
  const late = await work('03-31 08:00', { until: 'working' });
  await server.setClock(paris('04-01 07:00'));

  const page = await openAs(admin, { now: paris('04-01 07:00') });
  const dialog = page.getByRole('dialog').last();
  await openReports(page);
  await expect(page.getByText('No data for this period')).toBeVisible();

  await page.getByRole('link', { name: 'Month closing' }).click();
  const march = page.getByRole('group', { name: 'March 2027' });
  await march.getByRole('button', { name: 'Close the month' }).click();
  await dialog.getByRole('button', { name: 'Close the month' }).click();
  await expect(march).toContainText('Closed by');
  await tap(technician, late, 'done', { at: paris('03-31 09:30') });
  await expect(march).toContainText('1 late arrival');
  await expectAccessible(page);

  await march.getByRole('button', { name: 'Figures' }).click();
  await page.getByRole('radio', { name: 'Billing' }).click();
  await expect(page.getByRole('group', { name: 'Acme Retail' })).toContainText(
    /ACME-001.*€510\.00€30\.00€1\.00€541\.00/,
  );
  expect(readCsv(await download(page, 'Export CSV'))).toMatchObject([
    { 'Billing reference': 'ACME-001', 'Billable amount': '541.00' },
  ]);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Subcontracting' }).click();
  await expect(page.getByRole('group', { name: 'Okafor Electrics' })).toContainText('€315.00');
  await page.getByRole('radio', { name: 'Hours' }).click();
  await page.getByRole('button', { name: 'Sam Okafor' }).click();
  await expect(dialog.getByRole('group', { name: 'Mon 15 Mar' })).toContainText(/9\sh1\sh$/);
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'See which' }).click();
  await march.getByRole('button', { name: 'See the list' }).click();
  await expect(dialog).toContainText(/New visit€61\.00/);
  await dialog.getByRole('button', { name: 'Reopen' }).click();
  await page
    .getByRole('dialog', { name: 'Reopen March 2027?' })
    .getByRole('button', { name: 'Reopen' })
    .click();
  await march.getByRole('button', { name: 'Figures' }).click();
  await expect(kpiTile(page, 'Billable amount', '€602.00')).toBeVisible();
});

test('Select all in the review queue includes the pages that are not loaded yet', async ({
  server,
  openAs,
}) => {
  const { admin, technician, work } = await openBooks(server);
  for (let day = 10; day < 30; day++) await submitReport(technician, await work(`03-${day} 08:00`));
  const page = await openAs(admin, { viewport: { width: 390, height: 500 }, now: paris('03-29 12:00') });
  // A smaller page size saves creating hundreds of visits.
  await page.route('**/api/v1/review?*', (route) => {
    const url = new URL(route.request().url());
    url.searchParams.set('limit', '15');
    return route.continue({ url: url.href });
  });
  await page.getByRole('tab', { name: 'Review' }).click();

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Validate 20 reports' }).click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test('an open month links to its visits in review', async ({ server, openAs }) => {
  const { admin, work } = await openBooks(server);
  await work('03-15 08:00');
  const page = await openAs(admin, { path: '/month-closing', now: paris('03-15 12:00') });

  await page.getByRole('group', { name: 'March 2027' }).getByRole('button', { name: 'Review' }).click();

  await expect(page.getByRole('heading', { name: '#1 Acme Retail' })).toBeVisible();
});

test('a KPI’s list scrolls its selected filter into view on a phone', async ({ server, openAs }) => {
  const path = '/reports/interventions?select=billable';
  const page = await openAs(await server.newCompany(), { ...PHONE, path });

  await expect(page.getByRole('checkbox', { name: 'Billable' })).toBeInViewport();
});

test('a statement can be exported when the KPI request fails', async ({ server, openAs }) => {
  const { admin, work } = await openBooks(server);
  await work('03-15 08:00');
  const page = await openAs(admin, { now: paris('03-15 12:00') });
  await page.route(/\/kpis\?/, (route) => route.fulfill({ status: 500 }));

  await page.goto('/reports?section=billing');

  expect((await download(page, 'Export CSV')).bytes.toString()).toContain('Acme Retail');
});
