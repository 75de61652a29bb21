import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { readCsv } from '../../support/month-end';
import { openDestination } from './controls';

export async function openReports(page: Page): Promise<void> {
  await openDestination(page, 'Reports');
}

/** The tile, if it shows exactly this figure. */
export function kpiTile(page: Page, label: string, figure: string): Locator {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(label, { exact: true }) })
    .filter({ has: page.getByText(figure, { exact: true }) });
}

export async function download(page: Page, button: string): Promise<{ name: string; bytes: Buffer }> {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name: button }).click();
  const file = await started;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** From Reports: the rows of the period's CSV. */
export async function exportInterventions(
  page: Page,
  { internalCosts = false } = {},
): Promise<Record<string, string>[]> {
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  if (internalCosts) await page.getByRole('checkbox', { name: 'Include internal costs' }).click();
  const file = await download(page, 'Export CSV');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  return readCsv(file);
}
