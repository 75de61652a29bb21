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

/** Cuts the network, and leaves the service worker as the only source of the app's files. */
export async function goOffline(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await expect.poll(() => hasKeptItsFiles(page)).toBe(true);
  await devTools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
}

export async function restartApp(page: Page): Promise<void> {
  await page.goto('about:blank');
  await page.goto('/');
}
