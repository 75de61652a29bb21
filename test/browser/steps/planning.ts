import { expect, type Page } from '@playwright/test';
import { clickButton } from './controls';

const PLANNING = { timeout: 90_000 };

export function expectProposal(page: Page): Promise<void> {
  return expect(page.getByRole('heading', { name: /^Proposal for/ })).toBeVisible(PLANNING);
}

/** On the Auto-plan screen: starts a plan with the options shown, and waits for its proposal. */
export async function proposePlan(page: Page): Promise<void> {
  await clickButton(page, 'Propose a plan');
  await expectProposal(page);
}

export async function applyPlan(page: Page): Promise<void> {
  await clickButton(page, 'Apply the plan');
  await expect(page.getByRole('status').filter({ hasText: /^Plan applied$/ })).toBeVisible(PLANNING);
}

/** From the Auto-plan screen to the Deploy screen, with the work pencilled in. */
export async function planAndGoToDeploy(page: Page): Promise<void> {
  await proposePlan(page);
  await applyPlan(page);
  await clickButton(page, 'Go to Deploy');
}
