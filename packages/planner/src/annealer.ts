import type { Budget } from './budget';
import type { Offspring } from './crossover';
import { fromRounds } from './from-rounds';
import type { Model } from './model';
import type { Plan } from './problem';
import type { Proximity } from './proximity';
import type { Random } from './random';
import { Search } from './search';
import type { Solution } from './solution';
import { TUNING } from './tuning';

const { firstTemperature, offspringTemperature, lastTemperature, coolingDelay, lastHope } = TUNING;
const { initialIterationsPerJobPair, offspringIterationsPerJob, offspringPriceProgress } = TUNING;
const BATCH_SIZE = 50;
/** A run that is stopped at a high temperature is quenched in up to this many iterations per job. */
const QUENCH_ITERATIONS_PER_JOB = 20;
/** Constraints stay hard when the greedy plan leaves more than this share of the jobs unassigned. */
const MAX_UNASSIGNED_SHARE = 0.35;

/** Runs the two cooling schedules: a long one for an initial plan and a short one for an offspring. */
export class Annealer {
  constructor(
    private readonly model: Model,
    private readonly proximity: Proximity,
    private readonly random: Random,
    private readonly budget: Budget,
  ) {}

  /** Starts from the vehicles' current rounds, and cools faster if the budget would end first. */
  createInitialPlan(): Plan {
    const { model, budget } = this;
    const { iterationCount: startIteration, progress: startProgress } = budget;
    const iterationLimit = initialIterationsPerJobPair * model.jobCount ** 2;
    const currentRounds = model.problem.vehicles.map((vehicle) => vehicle.round ?? []);
    const firstSearch = this.startSearch(fromRounds(model, currentRounds));
    if (firstSearch.best.leftOver.length <= MAX_UNASSIGNED_SHARE * model.jobCount)
      relaxConstraints(firstSearch);

    let search = firstSearch;
    let previousProgress = 0;
    let progress = 0;
    while (progress < 1 && !budget.isExhausted) {
      if (needsHardConstraints(search, progress)) search = this.startSearch(restoreFeasibility(search));
      search.prices.adapt(search.solution.routes, progress, progress - previousProgress);
      search.iterate(BATCH_SIZE, getTemperature(firstTemperature, progress ** coolingDelay));
      budget.addIterations(BATCH_SIZE);
      previousProgress = progress;
      progress = Math.max(
        (budget.progress - startProgress) / (1 - startProgress),
        (budget.iterationCount - startIteration) / iterationLimit,
      );
    }

    const lastSearch = this.startSearch(restoreFeasibility(search));
    if (budget.isStopped) {
      lastSearch.iterate(QUENCH_ITERATIONS_PER_JOB * model.jobCount * (1 - progress), lastTemperature);
    }
    return [firstSearch.best, search.best, lastSearch.best].reduce(selectBetterPlan);
  }

  /** Anneals around the offspring's `focusJobs`, at a temperature low enough to keep what it inherited. */
  improveOffspring({ solution, focusJobs, parent }: Offspring): Plan {
    const { proximity, budget } = this;
    const search = new Search(solution, proximity, this.random, focusJobs);
    const canAssignAllJobs = parent.leftOver.every((job) => proximity.vehicles[job].length === 0);
    if (canAssignAllJobs) relaxConstraints(search);
    else search.placeWhatFits();

    const step = BATCH_SIZE / (offspringIterationsPerJob * focusJobs.length);
    for (let progress = 0; progress < 1 && !budget.isExhausted; progress += step) {
      search.prices.adapt(solution.routes, offspringPriceProgress + progress, step);
      search.iterate(BATCH_SIZE, getTemperature(offspringTemperature, progress));
      budget.addIterations(BATCH_SIZE);
    }
    return search.best;
  }

  private startSearch(solution: Solution): Search {
    const search = new Search(solution, this.proximity, this.random);
    search.placeWhatFits();
    return search;
  }
}

const selectBetterPlan = (a: Plan, b: Plan): Plan => (b.score < a.score ? b : a);

function getTemperature(startTemperature: number, progress: number): number {
  return startTemperature * (lastTemperature / startTemperature) ** progress;
}

/** Turns lateness and overload into penalties, then inserts the unassigned jobs. */
function relaxConstraints(search: Search): void {
  const { meanLeg, model } = search.solution;
  const meanLoad = model.load.reduce((sum, load) => sum + load, 1) / model.jobCount;
  search.prices.tolerate(model.costOfTime, meanLeg / meanLoad);
  search.placeWhatFits();
}

function needsHardConstraints({ prices, best }: Search, progress: number): boolean {
  return !prices.strict && (prices.exhausted || (progress >= lastHope && best.leftOver.length > 0));
}

/** The current rounds without the jobs that violate a constraint, or the best rounds if held jobs do. */
function restoreFeasibility({ solution: { model, routes }, best }: Search): Solution {
  const rounds = routes.map((route) => route.jobs());
  const trimmed = fromRounds(model, rounds);
  return trimmed.infeasible.size === 0 ? trimmed : fromRounds(model, best.rounds);
}
