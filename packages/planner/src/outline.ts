import type { Model } from './model';
import type { Prices } from './prices';
import { UNREACHABLE } from './problem';
import type { Route } from './route';

/** A route's jobs seen as one long job, from which its cost on any vehicle follows in constant time. */
export class Outline {
  private route: Route | null = null;
  private revision = -1;
  private firstPlace = 0;
  private lastPlace = 0;
  private duration = 0;
  private latestStart = 0;
  private earliestFinish = 0;
  private lateness = 0;
  private travelCost = 0;

  constructor(private readonly model: Model) {}

  /** Leaves deadlines and move costs out: it picks a change to try, and the solution then judges it. */
  costOn(vehicle: number, route: Route, prices: Prices): number {
    if (route.length === 0) return 0;
    if (route !== this.route || route.revision !== this.revision) this.trace(route);
    const { problem, times, timesInto, costs, costsInto, places, end, endBy, capacity } = this.model;
    const wayOut = problem.vehicles[vehicle].start * places + this.firstPlace;
    const wayHome = end[vehicle] * places + this.lastPlace;
    const arrival = problem.vehicles[vehicle].from + times[wayOut];
    const finish = Math.max(this.earliestFinish, Math.min(arrival, this.latestStart) + this.duration);
    const lateness =
      this.lateness +
      Math.max(0, arrival - this.latestStart) +
      Math.max(0, finish + timesInto[wayHome] - endBy[vehicle]);
    const overload = Math.max(0, route.load - capacity[vehicle]);
    const travelCost = costs[wayOut] + this.travelCost + costsInto[wayHome];
    return travelCost + lateness * prices.lateness + overload * prices.overload;
  }

  private trace(route: Route): void {
    const { times, costs, places, place, earliest, latest, duration } = this.model;
    this.route = route;
    this.revision = route.revision;
    this.firstPlace = this.lastPlace = place[route.jobAt(0)];
    this.duration = this.lateness = this.travelCost = 0;
    this.latestStart = UNREACHABLE;
    this.earliestFinish = -UNREACHABLE;
    for (let position = 0; position < route.length; position++) {
      const job = route.jobAt(position);
      const leg = this.lastPlace * places + place[job];
      const start = Math.max(this.earliestFinish + times[leg], earliest[job]);
      const late = Math.max(0, start - latest[job]);
      this.duration += times[leg] - late;
      this.latestStart = Math.min(this.latestStart, latest[job] - this.duration);
      this.duration += duration[job];
      this.earliestFinish = start - late + duration[job];
      this.lateness += late;
      this.travelCost += costs[leg];
      this.lastPlace = place[job];
    }
  }
}
