import type { JobQueue } from './job-queue';
import type { Prices } from './prices';
import type { Proximity } from './proximity';
import type { Random } from './random';
import type { Insertion } from './route';
import type { Solution } from './solution';
import { TUNING } from './tuning';

const { nearbyJobs, nearbyBases, reach, everyRouteRate, newRouteRate } = TUNING;
const MOST_ROUTES_TRIED = 250;

/** Puts jobs back one by one, each at the cheapest position in the routes that pass near it. */
export class Recreate {
  private readonly best: Insertion = { cost: Infinity, vehicle: -1, position: 0 };
  /** The turn in which each vehicle was last offered a job, so that none is asked twice. */
  private readonly offeredIn: Int32Array;
  private turn = 0;

  constructor(
    private readonly solution: Solution,
    private readonly proximity: Proximity,
    private readonly prices: Prices,
    private readonly random: Random,
  ) {
    this.offeredIn = new Int32Array(solution.model.vehicleCount);
  }

  /** Gives up, and returns false, as soon as the changes since the last commit must add more than `margin`. */
  run({ jobs, length }: JobQueue, margin: number): boolean {
    const { solution, best } = this;
    const { leftOverPenalty, missPenalty, held } = solution.model;
    let budget = margin - solution.routeCostChange(this.prices) - solution.leftOverChange();
    for (let index = 0; index < length; index++) budget += leftOverPenalty[jobs[index]];

    for (let index = 0; index < length; index++) {
      const job = jobs[index];
      this.turn++;
      best.cost = Math.min(budget, leftOverPenalty[job]);
      best.vehicle = -1;
      if (index === 0 && this.random.chance(newRouteRate)) this.offerToAnIdleVehicle(job);
      if (best.vehicle < 0) this.offerNearby(job);
      if (best.cost >= missPenalty || this.random.chance(everyRouteRate)) this.offerWidely(job);
      if (best.vehicle >= 0) {
        solution.insert(job, best.vehicle, best.position);
        budget -= best.cost;
      } else {
        budget -= leftOverPenalty[job];
        if (budget < 0 || held[job]) return false;
      }
    }
    return true;
  }

  private offerNearby(job: number): void {
    const { solution, proximity, best, offeredIn, turn } = this;
    const { touched, vehicleOf, committedVehicleOf } = solution;
    const { costs, place, places } = solution.model;
    // Its last route is the likeliest, and a good position found early rules most others out cheaply.
    if (committedVehicleOf[job] >= 0) this.offer(job, committedVehicleOf[job]);
    for (let index = 0; index < touched.size; index++) this.offer(job, touched.items[index]);

    const neighbours = proximity.jobs[job];
    const count = Math.min(nearbyJobs, neighbours.length);
    const slack = reach * solution.meanLeg;
    for (let rank = 1; rank < count; rank++) {
      const vehicle = vehicleOf[neighbours[rank]];
      if (vehicle < 0 || offeredIn[vehicle] === turn) continue;
      if (2 * costs[place[job] * places + place[neighbours[rank]]] - slack > best.cost) break;
      this.offer(job, vehicle);
    }

    if (proximity.remoteness[job] - slack > best.cost) return;
    const vehicles = proximity.vehicles[job];
    for (let rank = 0; rank < nearbyBases && rank < vehicles.length; rank++) this.offer(job, vehicles[rank]);
    if (proximity.remoteness[job] < best.cost) this.offerToAnIdleVehicle(job);
  }

  private offerToAnIdleVehicle(job: number): void {
    const vehicles = this.proximity.vehicles[job];
    const count = Math.min(vehicles.length, MOST_ROUTES_TRIED);
    for (let rank = 0; rank < count; rank++) {
      const vehicle = vehicles[rank];
      if (this.solution.routes[vehicle].length > 0) continue;
      this.offer(job, vehicle);
      if (this.best.vehicle === vehicle) return;
    }
  }

  private offerWidely(job: number): void {
    const vehicles = this.proximity.vehicles[job];
    const count = Math.min(vehicles.length, MOST_ROUTES_TRIED);
    const first = this.random.below(vehicles.length);
    for (let rank = 0; rank < count; rank++) this.offer(job, vehicles[(first + rank) % vehicles.length]);
  }

  private offer(job: number, vehicle: number): void {
    const { model, routes } = this.solution;
    if (this.offeredIn[vehicle] === this.turn) return;
    this.offeredIn[vehicle] = this.turn;
    if (!model.allows(job, vehicle)) return;
    const route = routes[vehicle];
    const overload = Math.max(0, route.load + model.load[job] - model.capacity[vehicle]) - route.overload;
    const extraCost = model.hasPreferences ? model.extraCostOf(job, vehicle) : 0;
    const surcharge = overload * this.prices.overload + extraCost;
    if (surcharge > 0 && surcharge >= this.best.cost) return;
    route.offer(job, surcharge, this.prices.lateness, this.best, this.random);
  }
}
