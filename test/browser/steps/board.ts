import { expect, type Locator, type Page } from '@playwright/test';

export function unassignedCard(page: Page, site: string): Locator {
  return page.getByRole('region', { name: 'Unassigned' }).getByRole('button', { name: site });
}

/** A technician's column in the day view, or their row in the week view. */
export function laneOf(page: Page, technician: string): Locator {
  return page.getByRole('region', { name: 'Schedule' }).getByRole('group', { name: technician, exact: true });
}

export function blockOf(page: Page, technician: string, site: string): Locator {
  return laneOf(page, technician).getByRole('button', { name: site });
}

/** Presses Assign, and leaves the answer to the caller. */
export async function tryToAssign(page: Page, site: string, technician: string): Promise<void> {
  await unassignedCard(page, site).click();
  await page.getByRole('radio', { name: technician }).click();
  await page.getByRole('button', { name: `Assign to ${technician}` }).click();
}

export async function assignFromBoard(page: Page, site: string, technician: string): Promise<void> {
  await tryToAssign(page, site, technician);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(unassignedCard(page, site)).toBeHidden();
}

/** Leaves the mouse button down, `below` pixels under the middle of `to`. */
export async function carry(from: Locator, to: Locator, below = 0): Promise<void> {
  const { mouse } = from.page();
  await from.hover();
  await mouse.down();
  const box = await to.boundingBox();
  if (!box) throw new Error('There is nothing to drop on');
  await mouse.move(box.x + box.width / 2, box.y + box.height / 2 + below, { steps: 6 });
}

export async function drag(from: Locator, to: Locator, below = 0): Promise<void> {
  await carry(from, to, below);
  await from.page().mouse.up();
}

export async function openRound(page: Page, technician: string): Promise<void> {
  await page.getByRole('button', { name: `Round of ${technician}` }).click();
}

interface Travel {
  minutes: number;
  km: number;
}

function readTravel(text: string): Travel {
  const figure = (unit: string): number => Number(new RegExp(`([\\d.]+)\\s${unit}\\b`).exec(text)?.[1] ?? 0);
  return { minutes: figure('h') * 60 + figure('min'), km: figure('km') };
}

/** Presses Recalculate in the round planner, and reads its legs and totals off the screen. */
export async function recalculate(page: Page): Promise<{ legs: Travel[]; totals: Travel }> {
  await page.getByRole('button', { name: 'Recalculate' }).click();
  await expect(page.getByText('Round recalculated')).toBeVisible();
  const totals = await page.getByRole('group', { name: 'Day totals' }).innerText();
  return {
    legs: (await page.getByTestId('leg').allInnerTexts()).map(readTravel),
    totals: readTravel(totals.split(/work/i)[0]),
  };
}

export async function openLiveView(page: Page): Promise<void> {
  await page.goto(new URL('/live', page.url()).href);
  await expect(page.getByRole('radiogroup', { name: 'Show' })).toBeVisible();
}

export async function expectLiveStatus(page: Page, site: string, status: string): Promise<void> {
  await expect(page.getByRole('group').getByRole('button', { name: site })).toContainText(status);
}
