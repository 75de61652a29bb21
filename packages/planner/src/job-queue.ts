import type { Proximity } from './proximity';
import type { Random } from './random';
import type { Solution } from './solution';

/** Of the jobs left over earlier, only a few near the ruin are tried again. */
const MOST_RETRIED = 4;

/** The jobs to put back, in an order drawn anew each time. */
export class JobQueue {
  length = 0;
  readonly jobs: Int32Array;
  /** Sort keys, lowest first. One that is listed twice is drawn twice as often. */
  private readonly orders: Int32Array[];

  constructor(
    private readonly solution: Solution,
    private readonly proximity: Proximity,
    private readonly random: Random,
  ) {
    const { jobCount, load, duration, earliest, latest } = solution.model;
    this.jobs = new Int32Array(jobCount);
    const any = new Int32Array(jobCount);
    const sizes = load.some((size) => size !== load[0]) ? load : duration;
    const largest = sizes.map((size) => -size);
    const farthest = proximity.remoteness.map((cost) => -cost);
    const narrowest = latest.map((time, job) => time - earliest[job]);
    const last = latest.map((time) => -time);
    const fewestVehicles = any.map((_, job) => proximity.vehicles[job].length);
    const favoured = [any, farthest, farthest, narrowest, fewestVehicles];
    this.orders = [...favoured, ...favoured, largest, earliest, last];
  }

  takeAllByDeadline(): void {
    const { unplaced, model } = this.solution;
    this.length = 0;
    for (let index = 0; index < unplaced.size; index++) this.shuffleIn(unplaced.items[index]);
    this.sortBy(this.orders[this.random.below(this.orders.length)]);
    this.sortBy(model.lastOnTime);
  }

  takeReleased(centre: number): void {
    const { moved, vehicleOf, unplaced } = this.solution;
    this.length = 0;
    if (unplaced.size > 0) this.takeLeftOverNear(centre);
    for (let index = 0; index < moved.size; index++) {
      if (vehicleOf[moved.items[index]] < 0) this.shuffleIn(moved.items[index]);
    }
    this.sortBy(this.orders[this.random.below(this.orders.length)]);
  }

  private takeLeftOverNear(centre: number): void {
    const neighbours = this.proximity.jobs[centre];
    for (let rank = 0; rank < neighbours.length && this.length < MOST_RETRIED; rank++) {
      const job = neighbours[rank];
      if (this.solution.unplaced.has(job) && this.proximity.vehicles[job].length > 0) this.shuffleIn(job);
    }
  }

  private shuffleIn(job: number): void {
    const slot = this.random.below(this.length + 1);
    this.jobs[this.length++] = this.jobs[slot];
    this.jobs[slot] = job;
  }

  /** An insertion sort: stable, and the fastest for a dozen jobs. */
  private sortBy(keys: Int32Array): void {
    const { jobs } = this;
    for (let index = 1; index < this.length; index++) {
      const job = jobs[index];
      let slot = index;
      for (; slot > 0 && keys[jobs[slot - 1]] > keys[job]; slot--) jobs[slot] = jobs[slot - 1];
      jobs[slot] = job;
    }
  }
}
