import { fromRounds } from './from-rounds';
import { Model } from './model';
import type { Plan, Problem } from './problem';
import { measureProximity, type Proximity } from './proximity';
import { Random } from './random';
import { Search } from './search';
import type { Solution } from './solution';
import { TUNING } from './tuning';

const { firstTemperature, lastTemperature, coolingDelay, longestCooling, lastHope } = TUNING;
const ITERATIONS_BETWEEN_REPORTS = 50;
/** A search that is stopped while still hot is cooled at once, in up to this many iterations a job. */
const FINISHING_ITERATIONS = 20;
const MENDING_ITERATIONS = 5000;
/** When a first plan leaves more than this share over, there is no hope of placing everything. */
const HOPELESS_SHARE = 0.25;

interface SolveOptions {
  seed: number;
  /**
   * Called about every millisecond. Returns how much of the caller's budget, of time or of
   * iterations, is spent: the search cools as that goes from 0 to 1, and stops at 1.
   */
  progress: (iterations: number) => number;
}

/** Places as many jobs as it can, then avoids missed deadlines, then cuts travel. */
export function solve(problem: Problem, { seed, progress }: SolveOptions): Plan {
  const model = new Model(problem);
  const proximity = measureProximity(model);
  const random = new Random(seed);
  const plans: Plan[] = [];
  let iterations = 0;
  let spent = 0;
  do {
    const [iterationsBefore, spentBefore] = [iterations, spent];
    const plan = anneal(model, proximity, random, (done) => {
      iterations = iterationsBefore + done;
      spent = progress(iterations);
      return Math.max((spent - spentBefore) / (1 - spentBefore), done / (longestCooling * model.jobCount));
    });
    plans.push(plan);
  } while (spent < 1 && model.jobCount > 0);
  return plans.reduce(better);
}

/** One cooling, from the vehicles' current rounds. */
function anneal(
  model: Model,
  proximity: Proximity,
  random: Random,
  progressAfter: SolveOptions['progress'],
): Plan {
  const searchFrom = (solution: Solution): Search => {
    const started = new Search(solution, proximity, random);
    started.placeWhatFits();
    return started;
  };

  const currentRounds = model.problem.vehicles.map((vehicle) => vehicle.round ?? []);
  const first = searchFrom(fromRounds(model, currentRounds));
  if (model.jobCount === 0) return first.best;
  if (first.best.leftOver.length <= HOPELESS_SHARE * model.jobCount) bendRules(first);

  let search = first;
  let spent = 0;
  for (let iterations = 0; ; iterations += ITERATIONS_BETWEEN_REPORTS) {
    const progress = progressAfter(iterations);
    if (progress >= 1) break;
    if (mustKeepRules(search, progress)) search = searchFrom(madeFeasible(search));
    search.prices.adapt(search.solution.routes, progress, progress - spent);
    search.iterate(ITERATIONS_BETWEEN_REPORTS, temperatureAt(progress));
    spent = progress;
  }

  const finish = searchFrom(madeFeasible(search));
  finish.iterate(FINISHING_ITERATIONS * model.jobCount * (1 - spent), lastTemperature);
  return [first.best, search.best, finish.best].reduce(better);
}

/** Fits rounds to a problem that changed a little, moving few jobs. Null if their held jobs no longer fit. */
export function mend(problem: Problem, rounds: Plan['rounds']): Plan | null {
  const model = new Model(problem);
  const search = new Search(fromRounds(model, rounds), measureProximity(model), new Random(0));
  for (let tries = 0; search.solution.infeasible.size > 0; tries++) {
    if (tries === MENDING_ITERATIONS) return null;
    search.iterate(1, 0);
  }
  search.placeWhatFits();
  return search.best;
}

const better = (a: Plan, b: Plan): Plan => (b.score < a.score ? b : a);

function temperatureAt(progress: number): number {
  return firstTemperature * (lastTemperature / firstTemperature) ** (progress ** coolingDelay);
}

function bendRules(search: Search): void {
  const { meanLeg, model } = search.solution;
  const meanLoad = model.load.reduce((sum, load) => sum + load, 1) / model.jobCount;
  search.prices.tolerate(model.costOfTime, meanLeg / meanLoad);
  search.placeWhatFits();
}

function mustKeepRules({ prices, best }: Search, progress: number): boolean {
  return !prices.strict && (prices.exhausted || (progress >= lastHope && best.leftOver.length > 0));
}

/** The search's current rounds less the jobs that break a rule, or its best ones if held jobs do. */
function madeFeasible({ solution: { model, routes }, best }: Search): Solution {
  const rounds = routes.map((route) => route.jobs());
  const trimmed = fromRounds(model, rounds);
  return trimmed.infeasible.size === 0 ? trimmed : fromRounds(model, best.rounds);
}
