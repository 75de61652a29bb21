import { IndexSet } from './index-set';
import type { Plan } from './problem';
import type { Solution } from './solution';

/** Remembers the best feasible state of a solution, copying only the routes that changed since the last. */
export class BestPlan {
  plan: Plan = { rounds: [], leftOver: [], misses: 0, travelCost: 0, extraCost: 0, score: Infinity };
  private readonly changed: IndexSet;

  constructor(private readonly solution: Solution) {
    this.changed = new IndexSet(solution.routes.length);
    solution.routes.forEach((route) => this.changed.add(route.vehicle));
    this.commit();
  }

  /** Commits the solution's pending change, and keeps the result if it is the best yet. */
  commit(): void {
    const { solution, changed } = this;
    for (let index = 0; index < solution.touched.size; index++) changed.add(solution.touched.items[index]);
    solution.commit();
    if (solution.infeasible.size === 0 && solution.score < this.plan.score) this.keep();
  }

  private keep(): void {
    const { routes, unplaced, misses, travelCost, extraCost, score } = this.solution;
    const { rounds } = this.plan;
    for (const vehicle of this.changed.toArray()) rounds[vehicle] = routes[vehicle].jobs();
    this.changed.clear();
    this.plan = { rounds, leftOver: unplaced.toArray(), misses, travelCost, extraCost, score };
  }
}
