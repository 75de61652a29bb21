import type { Page } from '@playwright/test';
import { jobFor, tap } from '../support/field';
import { addTechnician, addTemplate, field } from '../support/setup';
import { expect, expectAccessible } from './fixtures';
import { getButton, getVisibleText } from './steps/controls';
import { MORNING, test } from './steps/field-day';
import { goOffline, offlineStrip, restartApp } from './steps/offline';
import { submitSignIn } from './steps/session';
import { addPhotos, jobCards, openJob, openReport, submitReportForm, takeSteps } from './steps/technician';

async function askToSignOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, 'Sign out').click();
}

test('a cold start with no network opens the jobs, the form and its draft', async ({ day }) => {
  await addTemplate(day.admin, { fields: [field('serial'), field('after', 'photo')] });
  const work = await day.assign();
  const page = await day.openPhone();
  await expect(jobCards(page)).toHaveCount(1);

  await goOffline(page);
  await openJob(page);
  await openReport(page);
  await page.getByRole('textbox', { name: 'Serial' }).fill('A-1');
  await addPhotos(page, 'After');
  await expect(page.locator('img[src^="blob:"]')).toBeVisible();

  await restartApp(page);
  await openJob(page);
  await openReport(page);
  await expect(page.getByRole('textbox', { name: 'Serial' })).toHaveValue('A-1');
  await expect(page.locator('img[src^="blob:"]')).toBeVisible();
  await submitReportForm(page);
  await expect(offlineStrip(page, 'You are offline · 2 changes pending')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => day.reportOf(work))
    .toMatchObject({ values: { serial: 'A-1' }, attachments: [{ pending: false }] });
});

test('taps that wait 13 hours and meet a 401 arrive after sign-in, with their own times', async ({
  day,
  server,
}) => {
  const work = await day.assign();
  const page = await day.openPhone();
  await openJob(page);
  await page.context().setOffline(true);
  await takeSteps(page, 'Start travel', 'Arrived', 'Start work');
  await expect(offlineStrip(page, '3 changes pending')).toBeVisible();

  server.idleFor(13 * 60);
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'the work saved on this device is kept')).toBeVisible();
  await restartApp(page);
  await expect(page.getByLabel('Company code')).toHaveValue(day.tom.login.companyCode);
  await submitSignIn(page, day.tom.login);

  const visit = () =>
    server.inCompanyOf(day.tom, ({ db }) => db.table('visits').where({ id: work.visitId }).first());
  await expect.poll(visit).toMatchObject({ status: 'working' });
  expect((await visit()).workingAt.slice(0, 13)).toBe(MORNING.slice(0, 13));
});

test('sign-out warns of unsent work and wipes the jobs, and the next person neither sees nor sends it', async ({
  day,
}) => {
  const work = await day.assign({ instructions: 'The key is under the mat' });
  const ana = await addTechnician(day.admin, { displayName: 'Ana Silva' });
  const page = await day.openPhone();
  await openJob(page);
  await page.context().setOffline(true);
  await takeSteps(page, 'Start travel');
  await getButton(page, 'Back').click();

  await askToSignOut(page);
  await expect(page.getByRole('dialog')).toContainText('1 change has not reached the server');
  await expect(page.getByRole('dialog')).toContainText('You will need a signal to sign in again');
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('under the mat');

  await page.context().setOffline(false);
  await submitSignIn(page, ana.login);
  await expect(getVisibleText(page, 'No interventions today')).toBeVisible();
  await askToSignOut(page);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await jobFor(day.tom, work)).status).toBe('assigned');

  await submitSignIn(page, day.tom.login);
  await expect.poll(() => jobFor(day.tom, work)).toMatchObject({ status: 'travelling' });
});

test('two tabs share one queue and one session', async ({ day }) => {
  const work = await day.assign();
  const first = await day.openPhone();
  await openJob(first);
  const second = await first.context().newPage();
  await second.goto(`/jobs/${work.visitId}`);
  await expect(getButton(second, 'Start travel')).toBeVisible();

  await first.context().setOffline(true);
  await takeSteps(first, 'Start travel');
  await takeSteps(second, 'Arrived');
  for (const tab of [first, second]) await expect(offlineStrip(tab, '2 changes pending')).toBeVisible();
  await first.context().setOffline(false);
  for (const tab of [first, second]) {
    await expect(offlineStrip(tab, /offline|pending|attention/)).toBeHidden();
    await expect(getButton(tab, 'Start work')).toBeVisible();
  }
  await expect.poll(() => jobFor(day.tom, work)).toMatchObject({ status: 'onsite' });

  await getButton(first, 'Back').click();
  await askToSignOut(first);
  await expect(getButton(second, 'Sign in')).toBeVisible();
});

test('a refused change says why, and holds back its own job until it is discarded', async ({ day }) => {
  const work = await day.assign();
  const page = await day.openPhone();
  await openJob(page);
  await page.context().setOffline(true);
  await takeSteps(page, 'Start travel', 'Arrived');
  await tap(day.tom, work, 'travelling');
  await page.context().setOffline(false);

  await offlineStrip(page, '1 change needs attention').click();
  await expect(getVisibleText(page, 'This step does not follow the last one')).toBeVisible();
  await expect(getVisibleText(page, 'Waits for a change that needs attention')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('dialog', { name: 'Discard this change?' }), 'Discard').click();
  await expect.poll(() => jobFor(day.tom, work)).toMatchObject({ status: 'onsite' });
});
