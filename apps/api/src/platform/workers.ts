import { availableParallelism } from 'node:os';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';

type Task = (input: never) => unknown;

/** Runs long computations off the event loop. A task that crashes its thread fails alone. */
export interface Workers {
  /** Call as `run<typeof task>('task', input)`, where `task` is exported by `worker.ts`. */
  run<T extends Task>(name: string, input: Parameters<T>[0]): Promise<Awaited<ReturnType<T>>>;
  close(): Promise<void>;
}

export function createWorkers(filename: string, log: Logger): Workers {
  function createPool(): Piscina {
    const created = new Piscina({
      filename,
      name: 'runTask',
      minThreads: 0,
      // A plan takes every core; the spare threads keep imports and PDFs from waiting behind it.
      maxThreads: availableParallelism() + 2,
      idleTimeout: 60_000,
      // By default, the task at the head of the queue moves to its tail whenever no thread is free.
      stricterFIFO: true,
    });
    return created.on('error', (err) => {
      log.error({ err }, 'a worker thread failed outside a task');
      replacePoolIfStalled();
    });
  }

  /** Piscina does not replace a failed thread, so once none is left its queued tasks would never settle. */
  function replacePoolIfStalled(): void {
    if (pool.threads.length > 0 || pool.queueSize === 0) return;
    void pool.destroy();
    pool = createPool();
  }

  let pool = createPool();
  return {
    run: (name, input) => pool.run({ name, input }).finally(replacePoolIfStalled),
    close: () => pool.destroy(),
  };
}
