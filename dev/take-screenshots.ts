// Retakes the README's picture: the dispatcher's board beside a technician's phone, on the demo company.
import path from 'node:path';
import { chromium, type Browser, type BrowserContextOptions } from '@playwright/test';
import { runAsProgram } from '@roundbook/api/src/platform/operator-error';
import { DESK, enterApp, PHONE } from '@roundbook/test/browser/steps/session';
import { chromiumOptions } from '@roundbook/test/support/chromium';
import { startWebServer } from '@roundbook/test/support/web-server';
import { loadDemo } from './demo/load-demo';
import { districtRoadsDir } from './district';
import { TEST_PASSWORD } from './test-logins';

const PICTURE = path.join(__dirname, '../docs/board-and-phone.png');

async function firstScreenOf(
  browser: Browser,
  serverUrl: string,
  username: string,
  device: BrowserContextOptions,
): Promise<string> {
  const page = await browser.newPage({ ...device, locale: 'en-GB' });
  await enterApp(page, { serverUrl, login: { companyCode: 'demo', username, password: TEST_PASSWORD } });
  await page.reload({ waitUntil: 'networkidle' });
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
}

runAsProgram(async () => {
  const server = await startWebServer({ env: { ROADS_DIR: await districtRoadsDir() } });
  const browser = await chromium.launch(chromiumOptions());
  try {
    await loadDemo(server.services);
    const frame = await browser.newPage({ viewport: { width: 1900, height: 916 } });
    await frame.setContent(`
      <style>
        body { margin: 0; display: flex; align-items: center; justify-content: space-between }
        img { border: 8px solid dimgray; border-radius: 24px }
      </style>
      ${await firstScreenOf(browser, server.url, 'dispatcher', DESK)}
      ${await firstScreenOf(browser, server.url, 'technician', PHONE)}`);
    await frame.screenshot({ path: PICTURE, omitBackground: true });
  } finally {
    await browser.close();
    await server.close();
  }
});
