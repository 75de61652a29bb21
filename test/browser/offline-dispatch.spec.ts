import { addIntervention } from '../support/dispatch';
import { addDispatcher, addTechnician, createCatalogue } from '../support/setup';
import { expect, expectAccessible, test } from './fixtures';
import { getVisibleText } from './steps/controls';
import { deployAll } from './steps/dispatch';
import { goOffline, offlineStrip, restartApp } from './steps/offline';

test('a deployment made offline outlasts a restart, and its result is handed back', async ({
  server,
  openAs,
}) => {
  const now = '2027-01-11T06:00:00Z';
  await server.setClock(now);
  const admin = await server.newCompany();
  const catalogue = await createCatalogue(admin);
  const { id: technicianId } = await addTechnician(admin);
  const work = await addIntervention(admin, catalogue, { technicianId });
  await addIntervention(admin, catalogue);
  const page = await openAs(await addDispatcher(admin), { path: '/deploy', now });
  await expect(getVisibleText(page, 'Ready', { exact: true })).toBeVisible();

  await goOffline(page);
  await deployAll(page);
  await expect(offlineStrip(page, 'You are offline · 1 change pending')).toBeVisible();

  await restartApp(page);
  await offlineStrip(page, 'You are offline · 1 change pending').click();
  await expect(page.getByRole('dialog')).toContainText('Deployment of 2 interventions');
  expect((await admin.api.getIntervention({ params: work })).status).toBe('planned');

  await page.context().setOffline(false);
  await expect(page.getByRole('dialog')).toContainText('Assigned: 1 · Failed: 1');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByRole('dialog')).toContainText('Everything has been sent');
});
