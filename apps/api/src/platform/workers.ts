import { availableParallelism } from 'node:os';
import type { TransferListItem } from 'node:worker_threads';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';

type Task = (input: never) => unknown;

/** Runs long computations off the event loop. A task that crashes its thread fails alone. */
export interface Workers {
  /** Call as `run<typeof task>('task', input)`, where `task` is exported by `worker.ts`. */
  run<T extends Task>(
    name: string,
    input: Parameters<T>[0],
    options?: { signal?: AbortSignal; transferList?: TransferListItem[] },
  ): Promise<Awaited<ReturnType<T>>>;
  close(): Promise<void>;
}

export function createWorkers(filename: string, log: Logger): Workers {
  const pool = new Piscina({
    filename,
    name: 'runTask',
    minThreads: 0,
    // A plan takes every core; the spare threads keep imports and PDFs from waiting behind it.
    maxThreads: availableParallelism() + 2,
    idleTimeout: 60_000,
  });
  pool.on('error', (err) => log.error({ err }, 'an idle worker failed'));
  return {
    run: (name, input, options) => pool.run({ name, input }, options as Parameters<Piscina['run']>[1]),
    close: () => pool.destroy(),
  };
}
