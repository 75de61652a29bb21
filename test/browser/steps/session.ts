import type { Page } from '@playwright/test';
import type { Login } from '../../support/people';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const DESK = { viewport: { width: 1440, height: 900 } };

export async function submitSignIn(page: Page, { companyCode, username, password }: Login): Promise<void> {
  await page.getByLabel('Company code').fill(companyCode);
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens `path` and signs in through the screen, which then leads to `path`. */
export async function enterApp(
  page: Page,
  { serverUrl, login }: { serverUrl: string; login: Login },
  path = '',
): Promise<void> {
  await page.goto(serverUrl + path);
  await submitSignIn(page, login);
  await page.getByLabel('Company code').waitFor({ state: 'detached' });
}
