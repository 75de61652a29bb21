import { mend, solve } from '@roundbook/planner';
import type { RoadMatrix } from '../../../platform/roads/matrix';
import { poseProblem } from './pose-problem';
import { RoadTable } from './road-table';
import type { Arrangement, Situation } from './situation';

/** A small plan is as good as it gets long before its time is up. */
const ITERATIONS_PER_PAIR_OF_JOBS = 40;
const FEWEST_ITERATIONS = 1000;

export interface Ground {
  situation: Situation;
  matrix: RoadMatrix;
}

/** One number each, in memory that the threads share. */
export interface SearchControls {
  stop: Int32Array;
  progress: Float32Array;
}

/** A no-op task: running it makes a worker thread load this module. */
export function loadPlanner(): void {}

export function searchPlan(input: Ground & SearchControls & { seed: number; seconds: number }): {
  arrangement: Arrangement;
  score: number;
} {
  const { situation, matrix, seed, seconds, stop, progress } = input;
  const startedAt = performance.now();
  const roads = new RoadTable(situation.positions, matrix);
  const { problem, toArrangement } = poseProblem(situation, roads);
  const movable = problem.jobs.filter(({ hold }) => hold !== 'locked');
  const enough = FEWEST_ITERATIONS + ITERATIONS_PER_PAIR_OF_JOBS * problem.jobs.length * movable.length;
  const { rounds, score } = solve(
    { ...problem, travel: roads.toTravel() },
    {
      seed,
      progress(iterations) {
        const threadProgress = Math.max(
          iterations / enough,
          (performance.now() - startedAt) / (seconds * 1000),
        );
        progress[0] = Math.min(1, threadProgress);
        return threadProgress;
      },
      isStopped: () => Atomics.load(stop, 0) === 1,
    },
  );
  return { arrangement: toArrangement(rounds), score };
}

export function mendPlan({
  situation,
  matrix,
  arrangement,
}: Ground & { arrangement: Arrangement }): Arrangement {
  const roads = new RoadTable(situation.positions, matrix);
  const { problem, toArrangement, toRounds } = poseProblem(situation, roads);
  const mended = mend({ ...problem, travel: roads.toTravel() }, toRounds(arrangement));
  return mended ? toArrangement(mended.rounds) : arrangement;
}
