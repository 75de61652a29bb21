import { once } from 'node:events';
import { jobs } from '@roundbook/api/src/features';
import { readConfig } from '@roundbook/api/src/platform/config';
import { runAsProgram } from '@roundbook/api/src/platform/operator-error';
import { scheduleJobs } from '@roundbook/api/src/platform/scheduler';
import { startServer } from '@roundbook/api/src/server';
import { loadDemo } from './demo/load-demo';
import { districtRoadsDir } from './district';
import { startExpo, warmUp } from './expo-server';
import { freePort } from './free-port';
import { startGateway } from './gateway';
import { createLocalNotifier } from './local-notifier';
import { createDatabase, databaseUrl, onServer } from './postgres';
import { TEST_LOGINS, TEST_PASSWORD } from './test-logins';

const DATABASE = 'roundbook_dev';

function welcome(url: string, timeZone: string): string {
  const logins = TEST_LOGINS.map(
    ({ label, companyCode, username }) =>
      `  ${label.padEnd(15)}${companyCode.padEnd(14)}${username.padEnd(15)}${TEST_PASSWORD}`,
  );
  return [
    `\nRoundbook is running at ${url}\n`,
    `  ${' '.repeat(15)}Company code  Username       Password`,
    ...logins,
    `\nThe demo company keeps the time of ${timeZone}. Ctrl-C stops everything.\n`,
  ].join('\n');
}

runAsProgram(async () => {
  const existing = await onServer(`select from pg_database where datname = '${DATABASE}'`);
  if (existing.length === 0) await createDatabase(DATABASE);
  // The test logins are public knowledge, so only this machine is let in unless HOST says otherwise.
  const {
    port,
    host = 'localhost',
    ...config
  } = readConfig({
    LOG_LEVEL: 'warn',
    ...process.env,
    ROADS_DIR: process.env.ROADS_DIR || (await districtRoadsDir()),
    DATABASE_URL: databaseUrl(DATABASE),
  });

  const { notifier, inbox } = createLocalNotifier();
  const server = await startServer(
    { ...config, host: '127.0.0.1', port: 0 },
    { notifier, pages: inbox, workerFile: require.resolve('@roundbook/api/worker-from-source.js') },
  );
  const expoPort = await freePort();
  const expoUrl = `http://localhost:${expoPort}`;
  await startGateway(port, host, { api: `http://127.0.0.1:${server.port}`, expo: expoUrl });

  const expo = startExpo(expoPort, host === 'localhost' ? 'localhost' : 'lan');
  for (const event of ['exit', 'SIGINT', 'SIGTERM']) process.on(event, () => expo.kill());
  void once(expo, 'exit').then(async ([code]) => {
    await server.close();
    process.exit(code ?? 0);
  });

  console.log('Loading the demo and bundling the app…');
  const [timeZone] = await Promise.all([loadDemo(server.services), warmUp(expoUrl)]);
  scheduleJobs(server.services, jobs);
  console.log(welcome(`http://${host}:${port}`, timeZone));
});
