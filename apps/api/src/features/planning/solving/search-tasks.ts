import { compareKeys } from '@roundbook/domain';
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

export interface Finding {
  arrangement: Arrangement;
  /** Lower is better. */
  rank: number[];
}

export function bestFinding(findings: Finding[]): Finding {
  return findings.reduce((best, finding) => (compareKeys(finding.rank, best.rank) < 0 ? finding : best));
}

/** A cover that delays nobody's work is searched for too, and is preferred if it achieves as much. */
export function searchPlan(input: Ground & SearchControls & { seed: number; seconds: number }): Finding {
  const { situation, matrix, seed, seconds, stop, progress } = input;
  const roads = new RoadTable(situation.positions, matrix);
  const passes = situation.request.coverTechnicianId ? [true, false] : [false];
  const findings = passes.map((inGapsOnly, pass) => {
    const startedAt = performance.now();
    const { problem, toArrangement } = poseProblem(situation, roads, inGapsOnly);
    const enough =
      FEWEST_ITERATIONS +
      ITERATIONS_PER_PAIR_OF_JOBS *
        problem.jobs.length *
        problem.jobs.filter(({ hold }) => hold !== 'locked').length;
    const { rounds, score, travelCost } = solve(problem, {
      seed,
      progress(iterations) {
        const spent = Math.max(
          iterations / enough,
          ((performance.now() - startedAt) * passes.length) / (seconds * 1000),
        );
        progress[0] = Math.max(progress[0], (pass + Math.min(spent, 1)) / passes.length);
        return Atomics.load(stop, 0) ? 1 : spent;
      },
    });
    return { arrangement: toArrangement(rounds), rank: [score - travelCost, pass, travelCost] };
  });
  return bestFinding(findings);
}

export function mendPlan({
  situation,
  matrix,
  arrangement,
}: Ground & { arrangement: Arrangement }): Arrangement {
  const { problem, toArrangement, toRounds } = poseProblem(
    situation,
    new RoadTable(situation.positions, matrix),
  );
  const mended = mend(problem, toRounds(arrangement));
  return mended ? toArrangement(mended.rounds) : arrangement;
}
