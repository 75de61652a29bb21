/* eslint-disable @typescript-eslint/no-require-imports -- tsx/cjs, which runs this from source, does not hook import(). */
type Tasks = Partial<Record<string, (input: never) => unknown>>;

/** Loaded on demand, smallest first: each thread holds its own copy, and a plan starts several threads. */
const TASK_LOADERS: (() => Tasks)[] = [
  () => require('./features/planning/worker-tasks'),
  () => require('./features/rollouts/worker-tasks'),
  () => require('./features/month-end/worker-tasks'),
];

export function runTask({ name, input }: { name: string; input: never }): unknown {
  for (const loadTasks of TASK_LOADERS) {
    const task = loadTasks()[name];
    if (task) return task(input);
  }
  throw new Error(`Unknown worker task: ${name}`);
}
