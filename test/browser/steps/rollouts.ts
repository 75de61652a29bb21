import { expect, type Page } from '@playwright/test';
import { clickButton } from './controls';

/** From the Import screen, once its client or contract is chosen, to the sheet's columns. */
export async function chooseSheet(page: Page, name: string, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, /Choose a(nother)? file/);
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  await expect(page.getByRole('button', { name })).toBeVisible();
  await clickButton(page, 'Continue');
}

export async function continueToPreview(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'What each column holds' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).not.toHaveAttribute('aria-busy', 'true');
  await clickButton(page, 'Continue');
}

/** The tiles of a preview or a rollout. */
export async function expectCounts(page: Page, counts: Record<string, number>): Promise<void> {
  for (const [label, count] of Object.entries(counts))
    await expect(page.getByRole('checkbox', { name: `${count} ${label}`, exact: true })).toBeVisible();
}
