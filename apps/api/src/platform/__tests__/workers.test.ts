import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { createLogger } from '../logger';
import { createWorkers } from '../workers';

const WORKER_SOURCE = `exports.runTask = ({ name, input }) => (name === 'crash' ? process.exit(1) : input);`;
const BROKEN_SOURCE = `throw new Error('cannot load');`;
let directory, workerFile, workers;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'roundbook-workers-'));
  workerFile = path.join(directory, 'worker.js');
  writeFileSync(workerFile, WORKER_SOURCE);
  workers = createWorkers(workerFile, createLogger('silent'));
});

afterEach(async () => {
  await workers.close();
  rmSync(directory, { recursive: true });
});

it('rejects a task when the worker file cannot be loaded', async () => {
  writeFileSync(workerFile, BROKEN_SOURCE);
  await expect(workers.run('echo', 1)).rejects.toThrow();
});

it('runs tasks again once the worker file can be loaded', async () => {
  writeFileSync(workerFile, BROKEN_SOURCE);
  await Promise.allSettled([workers.run('echo', 1)]);
  writeFileSync(workerFile, WORKER_SOURCE);
  expect(await workers.run('echo', 2)).toBe(2);
});

it('settles queued tasks when every thread crashes', async () => {
  const taskCount = availableParallelism() + 4;
  const results = await Promise.allSettled(Array.from({ length: taskCount }, () => workers.run('crash')));
  expect(results.map(({ status }) => status)).toEqual(Array(taskCount).fill('rejected'));
});
