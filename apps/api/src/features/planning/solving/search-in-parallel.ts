import { availableParallelism } from 'node:os';
import type { Workers } from '../../../platform/workers';
import type { Ground, SearchControls, searchPlan } from './search-tasks';
import { everyWork, type Arrangement } from './situation';

const MOST_THREADS = 6;
/** Each thread holds its own copy of the travel times, so a very large plan takes fewer. */
const MOST_PAIRS_HELD = 5_000_000;
const JOBS_WORTH_A_THREAD = 30;
const JOBS_PER_SECOND = 160;
const DEFAULT_SECONDS = { least: 1, most: 10 };

let threadsSearching = 0;

function secondsFor({ situation }: Ground): number {
  const { least, most } = DEFAULT_SECONDS;
  return (
    situation.request.seconds ??
    Math.max(least, Math.min(everyWork(situation).length / JOBS_PER_SECOND, most))
  );
}

/** Searches with a different seed on each free core but one, which is left to answer requests. */
export async function searchInParallel(
  workers: Workers,
  ground: Ground,
  controls: SearchControls,
): Promise<Arrangement> {
  const freeCores = availableParallelism() - 1 - threadsSearching;
  const worthStarting = Math.ceil(everyWork(ground.situation).length / JOBS_WORTH_A_THREAD);
  const copies = Math.floor(MOST_PAIRS_HELD / ground.situation.positions.length ** 2);
  const threads = Math.max(1, Math.min(MOST_THREADS, freeCores, copies, worthStarting));
  const seconds = secondsFor(ground);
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
