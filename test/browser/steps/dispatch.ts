import { expect, type Locator, type Page } from '@playwright/test';
import { clickButton, openDestination } from './controls';
import { fillIn, pick } from './setup';

interface NewIntervention {
  /** Choosing it fills in its client, and the contract if the client has only one. */
  site: string;
  service: string;
  contract?: string;
  /** Pencilled in. */
  technician?: string;
  window?: { date: string; from: string; to: string };
  reference?: string;
}

export function fillWindow(
  within: Page | Locator,
  { date, from, to }: NonNullable<NewIntervention['window']>,
): Promise<void> {
  return fillIn(within, {
    'Earliest start: date': date,
    'Earliest start: time': from,
    'Latest start: time': to,
  });
}

/** From any main screen. Saves it as Planned, ends on its detail, and returns its number. */
export async function createIntervention(page: Page, work: NewIntervention): Promise<number> {
  await openDestination(page, 'Interventions');
  await clickButton(page, 'New intervention');
  await pick(page, page, 'Site', work.site);
  if (work.contract) await pick(page, page, 'Contract', work.contract);
  await pick(page, page, 'Service', work.service);
  if (work.window) await fillWindow(page, work.window);
  if (work.reference) await fillIn(page, { 'Client’s reference': work.reference });
  if (work.technician) await pick(page, page, 'Technician', work.technician);
  await expect(page.getByRole('button', { name: /^Contract,/ })).toBeVisible();
  await clickButton(page, 'Save as Planned');
  const title = await page.getByRole('heading', { name: /^Intervention #\d+$/ }).innerText();
  return Number(title.split('#')[1]);
}

/** On the Deploy screen: deploys all that it lists. */
export async function deployAll(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await clickButton(page, /^Deploy [\d,]+ intervention/);
}
