import { IndexSet } from './index-set';
import type { Plan } from './problem';
import type { Solution } from './solution';

/** Remembers the best feasible state of a solution, copying only the routes that changed since the last. */
export class BestPlan {
  readonly plan: Plan;
  private readonly changed: IndexSet;
  private readonly misses: Int32Array;

  constructor(private readonly solution: Solution) {
    const { routes } = solution;
    this.plan = { rounds: routes.map(() => []), leftOver: [], misses: 0, travelCost: 0, score: Infinity };
    this.changed = new IndexSet(routes.length);
    this.misses = new Int32Array(routes.length);
    routes.forEach((route) => this.changed.add(route.vehicle));
    this.commit();
  }

  /** Commits the solution's pending change, and keeps the result if it is the best yet. */
  commit(): void {
    const { solution, changed, plan, misses } = this;
    for (let index = 0; index < solution.touched.size; index++) changed.add(solution.touched.items[index]);
    solution.commit();
    if (solution.infeasible.size > 0 || solution.score >= plan.score) return;

    for (let index = 0; index < changed.size; index++) {
      const route = solution.routes[changed.items[index]];
      plan.rounds[route.vehicle] = route.jobs();
      plan.misses += route.misses - misses[route.vehicle];
      misses[route.vehicle] = route.misses;
    }
    changed.clear();
    plan.leftOver = [...solution.unplaced.items.subarray(0, solution.unplaced.size)];
    plan.travelCost = solution.travelCost;
    plan.score = solution.score;
  }
}
