import * as monthEndTasks from './features/month-end/worker-tasks';
import * as planningTasks from './features/planning/worker-tasks';
import * as rolloutTasks from './features/rollouts/worker-tasks';

const tasks: Record<string, (input: never) => unknown> = {
  ...monthEndTasks,
  ...planningTasks,
  ...rolloutTasks,
};

export function runTask({ name, input }: { name: string; input: never }): unknown {
  return tasks[name](input);
}
