import { expect, type Locator, type Page } from '@playwright/test';
import { formatPosition, type Position } from '@roundbook/domain';
import type { Login } from '../../support/people';
import { clickButton, openDestination } from './controls';

// Each step starts and ends on the Configuration screen.

export function topSheet(page: Page): Locator {
  return page.getByRole('dialog').last();
}

export async function fillIn(within: Page | Locator, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values))
    await within.getByLabel(label, { exact: true }).fill(value);
}

export async function pick(page: Page, within: Page | Locator, label: string, choice: string): Promise<void> {
  await clickButton(within, new RegExp(`^${label}(,|$)`));
  await topSheet(page).getByRole('radio', { name: choice }).click();
}

async function pickSkills(page: Page, sheet: Locator, label: string, skills: string[]): Promise<void> {
  if (skills.length === 0) return;
  await clickButton(sheet, label);
  for (const name of skills) await topSheet(page).getByRole('checkbox', { name }).click();
  await clickButton(topSheet(page), 'Done');
}

async function openSheet(page: Page, button: string | RegExp, title: string): Promise<Locator> {
  await clickButton(page, button);
  return page.getByRole('dialog', { name: title });
}

export async function saveSheet(sheet: Locator): Promise<void> {
  await clickButton(sheet, 'Save');
  await expect(sheet).toBeHidden();
}

export async function openConfiguration(page: Page): Promise<void> {
  await openDestination(page, 'Configuration');
}

export async function placeDepot(page: Page, depot: Position): Promise<void> {
  const sheet = await openSheet(page, /^Company settings/, 'Company settings');
  await fillIn(sheet, { Depot: formatPosition(depot) });
  await saveSheet(sheet);
}

export async function createSkill(page: Page, name: string): Promise<void> {
  const sheet = await openSheet(page, 'Add a skill', 'New skill');
  await fillIn(sheet, { Name: name });
  await saveSheet(sheet);
}

export async function createService(
  page: Page,
  name: string,
  { minutes = 60, skills = [] as string[] } = {},
): Promise<void> {
  const sheet = await openSheet(page, 'Add a service', 'New service');
  await fillIn(sheet, { Name: name, 'Usual duration': String(minutes) });
  await pickSkills(page, sheet, 'Required skills', skills);
  await saveSheet(sheet);
}

export async function createClient(page: Page, name: string): Promise<void> {
  const sheet = await openSheet(page, 'Add a client', 'New client');
  await fillIn(sheet, { Name: name });
  await saveSheet(sheet);
}

/** For the company's only client: 60.00 an hour, 90.00 in overtime, 0.50 a km and an SLA of 24 h. */
export async function createContract(page: Page, name: string): Promise<void> {
  const sheet = await openSheet(page, 'Add a contract', 'New contract');
  await fillIn(sheet, {
    Name: name,
    SLA: '24',
    'Hourly rate': '60',
    'Overtime rate': '90.00',
    'Rate per km': '0,50',
  });
  await saveSheet(sheet);
}

/** For the company's only client. */
export async function createSite(
  page: Page,
  label: string,
  address: string,
  position: Position,
): Promise<void> {
  const sheet = await openSheet(page, 'Add a site', 'New site');
  await fillIn(sheet, { 'Site name': label, Address: address, Position: formatPosition(position) });
  await saveSheet(sheet);
}

interface BuiltField {
  type: 'Text' | 'Number' | 'Yes / no' | 'Choice' | 'Photo' | 'Signature';
  label: string;
  required?: boolean;
  options?: string[];
}

/** In the template builder. */
export async function addField(page: Page, { type, label, required, options }: BuiltField): Promise<void> {
  await clickButton(page, `Add a field: ${type}`);
  const card = page.getByRole('group', { name: /^Field \d+$/ }).last();
  await fillIn(card, { Label: label, ...(options && { Options: options.join('\n') }) });
  if (required) await card.getByRole('checkbox', { name: 'Required' }).click();
}

/** The company's default template. */
export async function createTemplate(page: Page, name: string, fields: BuiltField[]): Promise<void> {
  await clickButton(page, 'Create a template');
  await fillIn(page, { Name: name });
  for (const field of fields) await addField(page, field);
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Report templates \d/ })).toBeVisible();
}

/** Reads the sign-in details that are shown once, and closes them. */
export async function takeCredentials(page: Page): Promise<Login> {
  const sheet = page.getByRole('dialog', { name: /^Sign-in details/ });
  const read = (label: string): Promise<string> => sheet.locator(`:text-is("${label}") + *`).innerText();
  const login = {
    companyCode: await read('Company code'),
    username: await read('Username'),
    password: await read('One-time password'),
  };
  await clickButton(sheet, 'Done');
  return login;
}

/** An employee who works every day of the week. */
export async function createTechnician(page: Page, fullName: string, skills: string[] = []): Promise<Login> {
  const sheet = await openSheet(page, 'Add a technician', 'New technician');
  await fillIn(sheet, { 'Full name': fullName });
  await pickSkills(page, sheet, 'Skills', skills);
  for (const name of ['Sat', 'Sun']) await sheet.getByRole('checkbox', { name }).click();
  await clickButton(sheet, 'Create');
  return takeCredentials(page);
}

export async function createAccount(
  page: Page,
  fullName: string,
  role: 'Dispatcher' | 'Manager' | 'Admin',
): Promise<Login> {
  const sheet = await openSheet(page, 'Create an account', 'New account');
  await fillIn(sheet, { 'Full name': fullName });
  await sheet.getByLabel('Role').selectOption({ label: role });
  await clickButton(sheet, 'Create');
  return takeCredentials(page);
}
