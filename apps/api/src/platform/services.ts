import { toInstant, type Instant } from '@roundbook/domain';
import type { Logger } from 'pino';
import type { Config } from './config';
import type { Services } from './context';
import { connectDatabase } from './database/connect';
import { migrate } from './database/migrate';
import { databaseFileStore } from './file-store';
import { HintBus } from './live/hint-bus';
import { createLogger } from './logger';
import type { Notifier } from './notifier';
import { createPasswords, type Passwords } from './passwords';
import { openRoads, type Roads } from './roads/roads';
import { createWorkers } from './workers';

/** What an entry point hands in. */
export interface Adapters {
  /** The file that worker threads load: `worker.ts`, built or through a loader. */
  workerFile: string;
  notifier?: Notifier;
  roads?: Roads;
  passwords?: Passwords;
  log?: Logger;
  clock?(): Instant;
}

export interface OpenServices {
  services: Services;
  hints: HintBus;
  /** Asks background work to stop, waits for it, then lets go of everything. */
  close(): Promise<void>;
}

export async function openServices(config: Config, adapters: Adapters): Promise<OpenServices> {
  const log = adapters.log ?? createLogger(config.logLevel);
  const pool = await connectDatabase(config.databaseUrl, config.poolSize, log);
  await migrate(pool);
  const nestedPool = await connectDatabase(config.databaseUrl, 1, log);

  const hints = new HintBus(config.databaseUrl, log);
  const stop = new AbortController();
  const running = new Set<Promise<unknown>>();
  const services: Services = {
    pool,
    nestedPool,
    log,
    roads: adapters.roads ?? openRoads(config.roadsDir),
    files: databaseFileStore,
    workers: createWorkers(adapters.workerFile, log),
    passwords: adapters.passwords ?? createPasswords(),
    notifier: adapters.notifier,
    clock: adapters.clock ?? (() => toInstant(Date.now())),
    publish: (hint) => hints.publish(hint),
    stopping: stop.signal,
    inBackground(work) {
      const task = work()
        .catch((err: unknown) => log.error({ err }, 'background work failed'))
        .finally(() => running.delete(task));
      running.add(task);
    },
  };

  async function close(): Promise<void> {
    stop.abort();
    while (running.size > 0) await Promise.all(running);
    await Promise.all([services.workers.close(), services.roads.close(), hints.close()]);
    await Promise.all([pool.destroy(), nestedPool.destroy()]);
  }
  return { services, hints, close };
}
