import type { Page } from '@playwright/test';
import { submitReport } from '../support/field';
import { openBooks, paris } from '../support/month-end';
import { expect, test } from './fixtures';
import { clickButton, getButton, openDestination } from './steps/controls';

const SMALL_PHONE_VIEWPORT = { width: 360, height: 740 };

async function doubleTextSize(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

/** Runs in the page. Returns the visible words that wrap mid-word or overflow a clipping ancestor. */
function findUnreadableWords(): string[] {
  function isClipped(element: Element | null, right: number): boolean {
    if (!element) return right > window.innerWidth;
    const { overflowX, textOverflow } = getComputedStyle(element);
    if (overflowX === 'visible') return isClipped(element.parentElement, right);
    return (
      overflowX === 'hidden' && textOverflow !== 'ellipsis' && right > element.getBoundingClientRect().right
    );
  }

  const words: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (const { 0: word, index } of node.textContent!.matchAll(/[^ \n-]+/g)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
      if (lineCount > 1 || isClipped(node.parentElement, range.getBoundingClientRect().right))
        words.push(word);
    }
  }
  return words;
}

for (const [path, loadedText] of [
  ['/review', 'Acme Retail'],
  ['/reports', 'Interventions terminées par client'],
  ['/reports?section=billing', 'Main-d’œuvre'],
  ['/reports/interventions', 'Acme Retail'],
  ['/configuration', 'Modèles de rapport'],
]) {
  test(`${path} is readable in French with text at 200% on a small phone`, async ({ server, openAs }) => {
    const { admin, technician, work } = await openBooks(server);
    await submitReport(technician, await work('03-15 08:00'));
    const page = await openAs(admin, { viewport: SMALL_PHONE_VIEWPORT, now: paris('03-15 12:00') });
    await page.evaluate(() => localStorage.setItem('roundbook.language', 'fr'));
    await doubleTextSize(page);

    await page.goto(path);
    await expect(page.getByText(loadedText).first()).toBeVisible();

    await expect(page.locator('html')).toHaveCSS('font-size', '32px');
    await expect.poll(() => page.evaluate(findUnreadableWords)).toEqual([]);
  });
}

test('the selected tab’s label doubles with text at 200%', async ({ server, openAs }) => {
  const page = await openAs(await server.newCompany(), { viewport: SMALL_PHONE_VIEWPORT });
  await doubleTextSize(page);

  await page.goto('/configuration');

  const label = page.getByRole('tab').getByText('Configuration');
  await expect(label).toHaveCSS('font-size', '21px');
  await expect(label).toHaveCSS('height', '28px');
});

test('only the selected tab shows its label with text at 200%', async ({ server, openAs }) => {
  const page = await openAs(await server.newCompany(), { viewport: SMALL_PHONE_VIEWPORT });
  await doubleTextSize(page);
  await page.goto('/configuration');

  await openDestination(page, 'Reports');

  await expect(page.getByRole('tab').getByText('Reports')).toBeVisible();
  await expect(page.getByRole('tab').getByText('Configuration')).toBeHidden();
});

test('chart labels double with text at 200%', async ({ server, openAs }) => {
  const { admin, work } = await openBooks(server);
  await work('03-15 08:00');
  const page = await openAs(admin, { viewport: SMALL_PHONE_VIEWPORT, now: paris('03-15 12:00') });
  await doubleTextSize(page);

  await page.goto('/reports');

  const columnChart = page.getByRole('img', { name: 'Interventions done by day' });
  const rankingChart = page.getByRole('group', { name: 'Interventions done by client' });
  await expect(columnChart.getByText('15', { exact: true })).toHaveCSS('font-size', '22px');
  await expect(rankingChart.getByText('0', { exact: true })).toHaveCSS('font-size', '22px');
});

test('a confirmation with a long name keeps its buttons visible with text at 200%', async ({
  server,
  openAs,
}) => {
  const admin = await server.newCompany();
  const client = await admin.api.createClient({
    body: { name: 'Intercommunal Waterworks '.repeat(4).trim() },
  });
  const page = await openAs(admin, { viewport: SMALL_PHONE_VIEWPORT });
  await doubleTextSize(page);

  await page.goto(`/clients/${client.id}`);
  await clickButton(page, 'Delete');

  await expect(getButton(page.getByRole('dialog'), 'Delete')).toBeInViewport({ ratio: 1 });
});
