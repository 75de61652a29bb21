import { randomUUID } from 'node:crypto';
import { addManager } from '../support/setup';
import { expect, expectAccessible, PHONE, test } from './fixtures';
import { submitSignIn } from './steps/session';

test('a refusal reads "Invalid credentials", and a link survives signing in and a reload', async ({
  server,
  openDevice,
}) => {
  const admin = await server.newCompany();
  const page = await openDevice(PHONE);
  await page.goto(`${admin.serverUrl}/password`);
  await submitSignIn(page, { ...admin.login, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText('Invalid credentials');
  await expect(page.getByText('Contact your company')).toBeVisible();
  await expectAccessible(page);

  await submitSignIn(page, admin.login);
  await expect(page).toHaveTitle('Change password · Roundbook');
  await page.reload();
  await page.getByLabel('Current password').fill('half typed');
  await page.getByRole('button', { name: 'Back' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('a session that ends elsewhere returns to Sign-in', async ({ server, openAs }) => {
  const admin = await server.newCompany();
  const page = await openAs(admin, { path: '/nowhere' });
  await expect(page.getByText('There is nothing at this address')).toBeVisible();
  await admin.api.changePassword({
    body: { currentPassword: admin.login.password, newPassword: 'another long password' },
  });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('the language comes from the device, and a choice outlasts a reload', async ({ server, openDevice }) => {
  const manager = await addManager(await server.newCompany());
  const page = await openDevice({ locale: 'fr-FR' });
  await page.goto(`${manager.serverUrl}/more`);
  await expect(page.getByText('Contactez votre entreprise')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  await page.getByRole('button', { name: 'English' }).click();
  await page.reload();
  await submitSignIn(page, manager.login);
  await expect(page.getByRole('button', { name: 'Language English' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Company code')).toHaveValue(manager.login.companyCode);
  await expect(page).toHaveURL(manager.serverUrl);
});

test('a link to a deleted record explains it and offers no retry', async ({ server, openAs }) => {
  const page = await openAs(await server.newCompany(), { path: `/clients/${randomUUID()}` });

  await expect(page.getByText('It may have been deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeHidden();
});
