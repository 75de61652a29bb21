import type { Locator, Page } from '@playwright/test';

export function getButton(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function clickButton(within: Page | Locator, name: string | RegExp): Promise<void> {
  return getButton(within, name).click();
}

/** Ignores the screens beneath the top one, which stay in the DOM, hidden. */
export function getVisibleText(page: Page, text: string | RegExp, options?: { exact: boolean }): Locator {
  return page.getByText(text, options).filter({ visible: true });
}

/** Clicks the rail's link at desk width, or the tab on a phone. */
export function openDestination(page: Page, name: string): Promise<void> {
  return page.getByRole('link', { name }).or(page.getByRole('tab', { name })).click();
}
