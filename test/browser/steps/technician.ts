import { expect, type Locator, type Page } from '@playwright/test';
import { photoBytes } from '../../support/field';
import { getButton, getVisibleText } from './controls';

export const STEPS = ['Start travel', 'Arrived', 'Start work', 'Finish'] as const;

export function jobCards(page: Page): Locator {
  return page.getByTestId('job-card').filter({ visible: true });
}

/** From Home: the first card that shows this text, such as a site's label. */
export async function openJob(page: Page, text: string | RegExp = ''): Promise<void> {
  await jobCards(page).filter({ hasText: text }).first().click();
}

export async function takeSteps(page: Page, ...steps: (typeof STEPS)[number][]): Promise<void> {
  for (const step of steps) {
    await getButton(page, step).click();
    await expect(getButton(page, step)).toBeHidden();
  }
}

/** From Start travel to Finish, on an open intervention. */
export function finishJob(page: Page): Promise<void> {
  return takeSteps(page, ...STEPS);
}

export async function openReport(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Report/ }).click();
}

export async function addPhotos(
  page: Page,
  fieldLabel: string,
  photos: number | Buffer[] = 1,
): Promise<void> {
  const buffers = typeof photos === 'number' ? Array<Buffer>(photos).fill(await photoBytes()) : photos;
  const gallery = getButton(page, `${fieldLabel}, Gallery`);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), gallery.click()]);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await expect(gallery.and(page.locator('[aria-busy=true]'))).toBeHidden();
}

export async function drawSignature(page: Page): Promise<void> {
  const { x, y, width, height } = (await page.getByRole('img', { name: 'Signature pad' }).boundingBox())!;
  const heights = [0.7, 0.2, 0.75, 0.35, 0.6, 0.4];
  for (const [index, share] of heights.entries()) {
    await page.mouse.move(x + (width * (index + 1)) / (heights.length + 1), y + height * share);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export async function sign(page: Page, fieldLabel: string, signerName = 'Claire Martin'): Promise<void> {
  await page.getByLabel(`${fieldLabel}, Signer’s name`, { exact: true }).fill(signerName);
  await getButton(page, `${fieldLabel}, Tap to sign`).click();
  await drawSignature(page);
  await getButton(page, 'Done').click();
}

export async function submitReportForm(page: Page): Promise<void> {
  await getButton(page, 'Submit').click();
  await expect(getButton(page, 'Submit')).toBeHidden();
}

/** From an intervention at phone width, then waits until the server has everything. */
export async function returnHomeSynced(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'All sent')).toBeVisible();
}
