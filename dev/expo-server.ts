import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export function startExpo(port: number): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', String(port)], {
    cwd: path.join(__dirname, 'app'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...process.env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Has the web app bundled before anyone asks for it. */
export async function warmUp(expoUrl: string): Promise<void> {
  let page: Response | undefined;
  while (!(page = await fetch(expoUrl).catch(() => undefined))) await sleep(300);
  for (const [, script] of (await page.text()).matchAll(/<script src="([^"]+)"/g)) {
    await (await fetch(new URL(script, expoUrl))).arrayBuffer();
  }
}
