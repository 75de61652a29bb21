import path from 'node:path';
import { jobs } from './features';
import { readConfig } from './platform/config';
import { webApp } from './platform/http/web-app';
import { loadNotifier } from './platform/notifier';
import { runAsProgram } from './platform/operator-error';
import { scheduleJobs } from './platform/scheduler';
import { startServer } from './server';

runAsProgram(async () => {
  const config = readConfig(process.env);
  const { port, services, close } = await startServer(config, {
    workerFile: path.join(__dirname, 'worker.js'),
    pages: webApp(path.join(__dirname, '../../mobile/dist'), { googleMaps: config.googleMaps }),
    notifier: config.notifierModule ? await loadNotifier(config.notifierModule) : undefined,
  });
  scheduleJobs(services, jobs);

  const { log, roads } = services;
  log.info({ port }, `Roundbook is listening on port ${port}`);
  if (!roads.available) {
    log.warn(
      `No road data in ${config.roadsDir}, so no travel is estimated. Build it with: npm run roads -- FILE.osm.pbf`,
    );
  }

  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  log.info('Finishing the requests under way');
  await close();
  // The operator's Notifier may hold connections of its own.
  process.exit(0);
});
