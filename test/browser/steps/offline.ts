import { expect, type Locator, type Page } from '@playwright/test';

export function offlineStrip(page: Page, message: string | RegExp): Locator {
  return page.getByRole('button', { name: message });
}

/** Whether the service worker is running and holds every file that the page has loaded. */
function hasKeptItsFiles(page: Page): Promise<boolean> {
  return page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    const scripts = Array.from(document.scripts, ({ src }) => src);
    const loaded = performance.getEntriesByType('resource').map(({ name }) => name);
    const needed = ['/', ...scripts, ...loaded.filter((url) => /\/(_expo|assets)\//.test(url))];
    return (await Promise.all(needed.map((url) => caches.match(url)))).every(Boolean);
  });
}

/** Cuts the network, does `meanwhile`, closes the tab and opens the app in a new one, still offline. */
export async function coldStart(page: Page, meanwhile: () => Promise<void>): Promise<Page> {
  const device = page.context();
  const devTools = await device.newCDPSession(page);
  await expect.poll(() => hasKeptItsFiles(page)).toBe(true);
  await devTools.send('Network.clearBrowserCache');
  await device.setOffline(true);
  await meanwhile();

  const reopened = await device.newPage();
  await page.close();
  await reopened.goto('/');
  return reopened;
}
