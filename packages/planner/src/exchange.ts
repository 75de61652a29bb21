import { Outline } from './outline';
import type { Prices } from './prices';
import type { Proximity } from './proximity';
import type { Random } from './random';
import type { Route } from './route';
import type { Solution } from './solution';

const VEHICLES_TRIED = 100;

/** Moves whole parts of routes between vehicles, which removing a few stops at a time never achieves. */
export class Exchange {
  private readonly first: Int32Array;
  private readonly second: Int32Array;
  private readonly outlines: Outline[];

  constructor(
    private readonly solution: Solution,
    private readonly proximity: Proximity,
    private readonly prices: Prices,
    private readonly random: Random,
  ) {
    this.first = new Int32Array(solution.model.jobCount);
    this.second = new Int32Array(solution.model.jobCount);
    this.outlines = solution.routes.map(() => new Outline(solution.model));
  }

  /** Exchanges what follows the two cuts, if each vehicle may take the other's part. */
  tails(vehicleA: number, cutA: number, vehicleB: number, cutB: number): void {
    const { solution, first, second } = this;
    const a = solution.routes[vehicleA];
    const b = solution.routes[vehicleB];
    if (!this.mayTake(vehicleA, b, cutB) || !this.mayTake(vehicleB, a, cutA)) return;
    const firstLength = join(first, a, cutA, b, cutB);
    const secondLength = join(second, b, cutB, a, cutA);
    solution.assign(vehicleA, first, firstLength);
    solution.assign(vehicleB, second, secondLength);
  }

  /** Exchanges whole routes with the vehicle that suits best, unless that adds `margin` or more. */
  handOver(vehicle: number, margin: number): void {
    const { routes } = this.solution;
    const route = routes[vehicle];
    if (route.length === 0) return;
    const candidates = this.proximity.vehicles[route.jobAt(this.random.below(route.length))];
    const ownCost = this.costOn(vehicle, route);
    let partner = -1;
    let lowest = margin;
    for (let rank = Math.min(candidates.length, VEHICLES_TRIED) - 1; rank >= 0; rank--) {
      const other = routes[candidates[rank]];
      const changeThere = this.costOn(other.vehicle, route) - ownCost;
      if (changeThere >= margin || other === route) continue;
      const changeHere = this.costOn(vehicle, other) - other.travelCost - this.prices.penaltyOf(other);
      const change = changeThere + changeHere + this.random.fraction();
      if (change < lowest && this.mayTake(vehicle, other, 0) && this.mayTake(other.vehicle, route, 0)) {
        lowest = change;
        partner = other.vehicle;
      }
    }
    if (partner >= 0) this.tails(vehicle, 0, partner, 0);
  }

  /** Looks for a better vehicle for each changed route that is late or overloaded. */
  handOverInfeasible(): void {
    const { routes, touched } = this.solution;
    for (let index = touched.size - 1; index >= 0; index--) {
      if (!routes[touched.items[index]].feasible) this.handOver(touched.items[index], 0);
    }
  }

  private costOn(vehicle: number, route: Route): number {
    return this.outlines[route.vehicle].costOn(vehicle, route, this.prices);
  }

  private mayTake(vehicle: number, route: Route, from: number): boolean {
    for (let position = from; position < route.length; position++) {
      if (!this.solution.model.allows(route.jobAt(position), vehicle)) return false;
    }
    return true;
  }
}

function join(jobs: Int32Array, head: Route, headEnd: number, tail: Route, tailStart: number): number {
  let length = 0;
  for (let position = 0; position < headEnd; position++) jobs[length++] = head.jobAt(position);
  for (let position = tailStart; position < tail.length; position++) jobs[length++] = tail.jobAt(position);
  return length;
}
