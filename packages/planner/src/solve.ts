import { Annealer } from './annealer';
import { BestPlan } from './best-plan';
import { Budget, type BudgetOptions } from './budget';
import { Crossover } from './crossover';
import { fromRounds } from './from-rounds';
import { Model } from './model';
import { Population } from './population';
import type { Plan, Problem } from './problem';
import { measureProximity } from './proximity';
import { Random } from './random';
import { Search } from './search';
import { Solution } from './solution';
import { TUNING } from './tuning';

const { initialBudgetShare } = TUNING;
const MAX_POPULATION_SIZE = 30;
const MENDING_ITERATIONS = 5000;

interface SolveOptions extends BudgetOptions {
  seed: number;
}

/** Places as many jobs as it can, then avoids missed deadlines, then cuts travel. */
export function solve(problem: Problem, options: SolveOptions): Plan {
  const model = new Model(problem);
  if (model.jobCount === 0) return new BestPlan(new Solution(model)).plan;

  const proximity = measureProximity(model);
  const random = new Random(options.seed);
  const budget = new Budget(options);
  const annealer = new Annealer(model, proximity, random, budget);
  const crossover = new Crossover(model, proximity, random);
  const population = new Population(model.jobCount);
  do {
    population.addPlan(annealer.createInitialPlan());
  } while (
    !budget.isStopped &&
    budget.progress < initialBudgetShare &&
    population.size < MAX_POPULATION_SIZE
  );

  const initialSize = population.size;
  const evolutionShare = 1 - budget.progress;
  while (!budget.isExhausted) {
    // The population shrinks to one, so that the last iterations go to the best plan.
    population.keepBest(Math.ceil(1 + ((initialSize - 1) * (1 - budget.progress)) / evolutionShare));
    const [parent, donor] = population.selectParents(random);
    population.offerPlan(annealer.improveOffspring(crossover.createOffspring(parent, donor)));
  }
  return population.bestPlan;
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
