import { setImmediate as nextTurn } from 'node:timers/promises';
import { createLane } from '../lane';

it('runs tasks in order, never more at once than its width, and outlives their failures', async () => {
  const lane = createLane(2);
  const started = [];
  let running = 0;
  const results = await Promise.allSettled(
    [0, 1, 2, 3, 4].map((task) =>
      lane(async () => {
        started.push({ task, alongside: running++ });
        await nextTurn();
        running--;
        if (task < 2) throw new Error('failed');
      }),
    ),
  );
  expect(started.map(({ task }) => task)).toEqual([0, 1, 2, 3, 4]);
  expect(Math.max(...started.map(({ alongside }) => alongside))).toBe(1);
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
});
