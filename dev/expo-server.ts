import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export function startExpo(port: number, reach: 'localhost' | 'lan'): ChildProcess {
  return spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', String(port), '--host', reach],
    {
      cwd: path.join(__dirname, 'app'),
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_BONJOUR: '0',
        BROWSER: 'none',
        // One bundle, so that every screen still opens when the browser is taken offline.
        EXPO_NO_METRO_LAZY: '1',
        ...process.env,
      },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
}

/** Has the web app bundled before anyone asks for it. */
export async function warmUp(expoUrl: string): Promise<void> {
  let page: Response | undefined;
  while (!(page = await fetch(expoUrl).catch(() => undefined))) await sleep(300);
  for (const [, script] of (await page.text()).matchAll(/<script src="([^"]+)"/g)) {
    await (await fetch(new URL(script, expoUrl))).arrayBuffer();
  }
}
