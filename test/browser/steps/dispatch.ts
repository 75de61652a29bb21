import { expect, type Locator, type Page } from '@playwright/test';
import { fillIn, pick, press } from './setup';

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

/** Screens under the top one stay in the page, hidden. */
export function shownText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('link', { name }).or(page.getByRole('tab', { name })).click();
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
  await openTab(page, 'Interventions');
  await press(page, 'New intervention');
  await pick(page, page, 'Site', work.site);
  if (work.contract) await pick(page, page, 'Contract', work.contract);
  await pick(page, page, 'Service', work.service);
  if (work.window) await fillWindow(page, work.window);
  if (work.reference) await fillIn(page, { 'Client’s reference': work.reference });
  if (work.technician) await pick(page, page, 'Technician', work.technician);
  await expect(page.getByRole('button', { name: /^Contract,/ })).toBeVisible();
  await press(page, 'Save as Planned');
  const title = await page.getByRole('heading', { name: /^Intervention #\d+$/ }).innerText();
  return Number(title.split('#')[1]);
}

/** On the Deploy screen: deploys all that it lists. */
export async function deployAll(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await press(page, /^Deploy [\d,]+ intervention/);
}
