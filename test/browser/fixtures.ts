import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Person } from '../support/people';
import type { TestServer } from '../support/server';
import { startWebServer } from '../support/web-server';
import { DESK, enterApp } from './steps/session';

export { expect };
export { DESK, PHONE } from './steps/session';

interface Fixtures {
  /** A new device, at desk width unless told otherwise. A console error or warning fails the test. */
  openDevice(options?: BrowserContextOptions): Promise<Page>;
  /** A new device with this person signed in. With `now`, its clock starts from that moment. */
  openAs(
    person: Pick<Person, 'serverUrl' | 'login'>,
    options?: BrowserContextOptions & { path?: string; now?: string },
  ): Promise<Page>;
}

// Chromium's own remarks: on refusals and outages that a test provokes, and on drawing without a GPU.
const BROWSER_NOISE = /Failed to load resource|WebSocket connection to|GL Driver|software WebGL/;

export const test = base.extend<Fixtures & { server: TestServer }, { workerServer: TestServer }>({
  workerServer: [
    async ({ browserName: _ }, provide) => {
      const server = await startWebServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  async server({ workerServer }, provide) {
    await provide(workerServer);
    workerServer.notifications.length = 0;
    await workerServer.setClock(null);
  },

  async openDevice({ browser }, provide) {
    const devices: BrowserContext[] = [];
    const complaints: string[] = [];
    await provide(async (options) => {
      const device = await browser.newContext({ ...DESK, ...options });
      devices.push(device);
      device.on('weberror', (failure) => complaints.push(String(failure.error().stack)));
      device.on('console', (line) => {
        if (['error', 'warning'].includes(line.type()) && !BROWSER_NOISE.test(line.text()))
          complaints.push(line.text());
      });
      return device.newPage();
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(complaints).toEqual([]);
  },

  async openAs({ openDevice }, provide) {
    await provide(async (person, { path, now, ...options } = {}) => {
      const page = await openDevice({ baseURL: person.serverUrl, ...options });
      if (now) await page.clock.setSystemTime(now);
      await enterApp(page, person, path);
      return page;
    });
  },
});

export async function expectAccessible(page: Page): Promise<void> {
  // The default mode opens a second page to merge the results of cross-origin frames, and the app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    grave.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    ),
  ).toEqual([]);
}
