import { availableParallelism } from 'node:os';
import type { Workers } from '../../../platform/workers';
import type { Ground, loadPlanner, SearchControls, searchPlan } from './search-tasks';
import { everyWork, type Arrangement, type Situation } from './situation';

const MOST_THREADS = 6;
/** Each thread holds its own copy of the travel times, so a very large plan takes fewer. */
const MAX_MATRIX_CELLS = 3_000_000;
const JOBS_WORTH_A_THREAD = 30;
const JOBS_IN_ONE_SECOND = 260;
const DEFAULT_SECONDS = { min: 1, max: 10 };

let threadsSearching = 0;

/** The default grows faster than the job count, as a larger plan needs more iterations per job. */
function getSearchSeconds({ situation }: Ground): number {
  const seconds = (everyWork(situation).length / JOBS_IN_ONE_SECOND) ** 1.5;
  return situation.request.seconds ?? Math.max(DEFAULT_SECONDS.min, Math.min(seconds, DEFAULT_SECONDS.max));
}

/** Each free core but one, which is left to answer requests. */
function getThreadCount(situation: Situation): number {
  const freeCoreCount = availableParallelism() - 1 - threadsSearching;
  const limitByJobs = Math.ceil(everyWork(situation).length / JOBS_WORTH_A_THREAD);
  const limitByMemory = Math.floor(MAX_MATRIX_CELLS / situation.positions.length ** 2);
  return Math.max(1, Math.min(MOST_THREADS, freeCoreCount, limitByMemory, limitByJobs));
}

/** Call it while the matrix is being measured, so that the search does not wait for thread startup. */
export async function startSearchThreads(workers: Workers, situation: Situation): Promise<void> {
  await Promise.all(
    Array.from({ length: getThreadCount(situation) }, () =>
      workers.run<typeof loadPlanner>('loadPlanner', undefined),
    ),
  );
}

/** Searches with a different seed on each thread. */
export async function searchInParallel(
  workers: Workers,
  ground: Ground,
  controls: SearchControls,
): Promise<Arrangement> {
  const threads = getThreadCount(ground.situation);
  const seconds = getSearchSeconds(ground);
  threadsSearching += threads;
  try {
    const searches = Array.from({ length: threads }, (_, seed) =>
      workers.run<typeof searchPlan>('searchPlan', { ...ground, ...controls, seed, seconds }),
    );
    const findings = await Promise.all(searches);
    return findings.reduce((best, each) => (each.score < best.score ? each : best)).arrangement;
  } finally {
    // If one thread crashed, the others must not search on.
    Atomics.store(controls.stop, 0, 1);
    threadsSearching -= threads;
  }
}
