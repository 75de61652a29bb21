import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, 'localhost');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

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
