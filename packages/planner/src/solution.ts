import { IndexSet } from './index-set';
import type { Model } from './model';
import type { Prices } from './prices';
import { Route } from './route';

/** The plan being worked on. A change is tried, then committed or undone at the cost of the routes touched. */
export class Solution {
  readonly routes: Route[];
  /** The vehicle of each job, or -1. */
  readonly vehicleOf: Int32Array;
  /** The vehicles and the jobs that changed since the last commit. */
  readonly touched: IndexSet;
  readonly moved: IndexSet;
  /** These are as of the last commit. */
  readonly committedVehicleOf: Int32Array;
  readonly unplaced: IndexSet;
  readonly infeasible: IndexSet;
  score = 0;
  travelCost = 0;
  extraCost = 0;
  misses = 0;
  private readonly committedRoutes: Route[];

  constructor(readonly model: Model) {
    const emptyRoutes = (): Route[] => model.problem.vehicles.map((_, vehicle) => new Route(model, vehicle));
    this.routes = emptyRoutes();
    this.committedRoutes = emptyRoutes();
    this.vehicleOf = new Int32Array(model.jobCount).fill(-1);
    this.committedVehicleOf = this.vehicleOf.slice();
    this.touched = new IndexSet(model.vehicleCount);
    this.moved = new IndexSet(model.jobCount);
    this.unplaced = new IndexSet(model.jobCount);
    this.infeasible = new IndexSet(model.vehicleCount);
    model.leftOverPenalty.forEach((penalty, job) => {
      this.unplaced.add(job);
      this.score += penalty;
    });
  }

  /** The yardstick for temperatures and distances, whatever the problem's units. */
  get meanLeg(): number {
    return (this.travelCost + 1) / (this.model.jobCount - this.unplaced.size + 1);
  }

  routeCostChange(prices: Prices): number {
    let change = 0;
    for (let index = 0; index < this.touched.size; index++) {
      const now = this.routes[this.touched.items[index]];
      const before = this.committedRoutes[now.vehicle];
      change += now.cost - before.cost + (prices.penaltyOf(now) - prices.penaltyOf(before));
    }
    return change;
  }

  leftOverChange(): number {
    let change = 0;
    for (let index = 0; index < this.moved.size; index++) {
      const job = this.moved.items[index];
      if (this.committedVehicleOf[job] < 0) change -= this.model.leftOverPenalty[job];
      if (this.vehicleOf[job] < 0) change += this.model.leftOverPenalty[job];
    }
    return change;
  }

  insert(job: number, vehicle: number, position: number): void {
    this.touch(vehicle).insert(job, position);
    this.move(job, vehicle);
  }

  /** Gives a vehicle these jobs. Those that it loses must be released, or assigned to another. */
  assign(vehicle: number, jobs: Int32Array, length: number): void {
    this.touch(vehicle).assign(jobs, length);
    for (let position = 0; position < length; position++) {
      if (this.vehicleOf[jobs[position]] !== vehicle) this.move(jobs[position], vehicle);
    }
  }

  release(job: number): void {
    this.move(job, -1);
  }

  commit(): void {
    this.score += this.leftOverChange();
    for (let index = 0; index < this.touched.size; index++) {
      const now = this.routes[this.touched.items[index]];
      const before = this.committedRoutes[now.vehicle];
      this.score += now.cost - before.cost;
      this.travelCost += now.travelCost - before.travelCost;
      this.extraCost += now.extraCost - before.extraCost;
      this.misses += now.misses - before.misses;
      if (now.feasible) this.infeasible.delete(now.vehicle);
      else this.infeasible.add(now.vehicle);
    }
    for (let index = 0; index < this.moved.size; index++) {
      const job = this.moved.items[index];
      this.committedVehicleOf[job] = this.vehicleOf[job];
      if (this.vehicleOf[job] < 0) this.unplaced.add(job);
      else this.unplaced.delete(job);
    }
    this.moved.clear();
    this.touched.clear();
  }

  undo(): void {
    for (let index = 0; index < this.touched.size; index++) {
      const vehicle = this.touched.items[index];
      const discarded = this.routes[vehicle];
      this.routes[vehicle] = this.committedRoutes[vehicle];
      this.committedRoutes[vehicle] = discarded;
    }
    for (let index = 0; index < this.moved.size; index++) {
      const job = this.moved.items[index];
      this.vehicleOf[job] = this.committedVehicleOf[job];
    }
    this.moved.clear();
    this.touched.clear();
  }

  private touch(vehicle: number): Route {
    if (!this.touched.has(vehicle)) {
      this.touched.add(vehicle);
      const draft = this.committedRoutes[vehicle];
      draft.copyFrom(this.routes[vehicle]);
      this.committedRoutes[vehicle] = this.routes[vehicle];
      this.routes[vehicle] = draft;
    }
    return this.routes[vehicle];
  }

  private move(job: number, vehicle: number): void {
    this.moved.add(job);
    this.vehicleOf[job] = vehicle;
  }
}
