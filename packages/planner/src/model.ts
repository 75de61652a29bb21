import { longestLeg, transposed, withNowhere } from './matrices';
import { UNREACHABLE, type Job, type Problem } from './problem';

/** The problem as flat arrays. */
export class Model {
  readonly jobCount: number;
  readonly vehicleCount: number;
  readonly places: number;
  readonly times: Int32Array;
  readonly costs: Int32Array;
  /** Transposed, so that the legs into a place lie side by side in memory too. */
  readonly timesInto: Int32Array;
  readonly costsInto: Int32Array;

  readonly place: Int32Array;
  readonly duration: Int32Array;
  readonly earliest: Int32Array;
  readonly latest: Int32Array;
  /** The last start that meets the job's deadline. */
  readonly lastOnTime: Int32Array;
  readonly load: Int32Array;
  readonly locked: Int32Array;
  readonly held: Int32Array;
  /** The vehicle that has the job before planning, or -1. */
  readonly home: Int32Array;
  /** A start that a held job may always have on its home vehicle. */
  readonly toleratedStart: Int32Array;

  readonly end: Int32Array;
  /** Like `capacity`, stretched where a vehicle's held jobs need it. */
  readonly endBy: Int32Array;
  readonly capacity: Int32Array;

  /** Roughly what a unit of travel time costs. */
  readonly costOfTime: number;
  readonly missPenalty: number;
  /** For a held job that starts after its window: more than a missed deadline, less than an unassigned job. */
  readonly windowMissPenalty: number;
  readonly leftOverPenalty: Float64Array;
  readonly delayCost: number;
  /** Whether anything but travel has a cost. */
  readonly hasPreferences: boolean;
  private readonly moveCost: Int32Array;
  private readonly stopCost: Int32Array;
  private readonly mostBusy: Int32Array;
  private readonly toleratedBusy: Int32Array;
  private readonly until: Int32Array;
  private readonly eligible: Uint8Array;

  constructor(readonly problem: Problem) {
    const { jobs, vehicles } = problem;
    this.jobCount = jobs.length;
    this.vehicleCount = vehicles.length;
    const travel = vehicles.some(({ end }) => end === null) ? withNowhere(problem.travel) : problem.travel;
    this.places = travel.places;
    this.times = travel.times;
    this.costs = travel.costs;
    this.timesInto = transposed(travel.times, travel.places);
    this.costsInto = travel.costs === travel.times ? this.timesInto : transposed(travel.costs, travel.places);

    this.place = Int32Array.from(jobs, (job) => job.place);
    this.duration = Int32Array.from(jobs, (job) => job.duration);
    this.earliest = Int32Array.from(jobs, (job) => clampTime(job.earliest));
    this.latest = Int32Array.from(jobs, (job) => clampTime(job.latest));
    this.lastOnTime = Int32Array.from(jobs, (job) => clampTime(dueOf(job) - job.duration - 1));
    this.load = Int32Array.from(jobs, (job) => job.load ?? 0);
    this.moveCost = Int32Array.from(jobs, (job) => job.moveCost ?? 0);
    this.stopCost = Int32Array.from(vehicles, (vehicle) => vehicle.stopCost ?? 0);
    this.locked = Int32Array.from(jobs, (job) => Number(job.hold === 'locked'));
    this.held = Int32Array.from(jobs, (job) => Number(job.hold !== undefined));
    this.delayCost = problem.delayCost ?? 0;
    this.hasPreferences =
      jobs.some((job) => job.due !== undefined) ||
      vehicles.some((vehicle) => vehicle.round || vehicle.stopCost);
    const dearestLeg = longestLeg(travel.costs);
    this.costOfTime = dearestLeg / longestLeg(travel.times);
    this.missPenalty =
      4 * (dearestLeg + 2 * this.delayCost + Math.max(0, ...this.moveCost, ...this.stopCost));
    this.windowMissPenalty = 2 * this.missPenalty;
    this.leftOverPenalty = leftOverPenalties(jobs, this.missPenalty);

    this.end = Int32Array.from(vehicles, (vehicle) => vehicle.end ?? travel.places - 1);
    this.until = Int32Array.from(vehicles, (vehicle) => clampTime(vehicle.until));
    this.endBy = this.until.slice();
    this.mostBusy = Int32Array.from(vehicles, (vehicle) => vehicle.mostBusy ?? UNREACHABLE);
    this.toleratedBusy = this.mostBusy.slice();
    this.capacity = Int32Array.from(vehicles, (vehicle) => vehicle.capacity ?? UNREACHABLE);

    this.eligible = new Uint8Array(jobs.length * vehicles.length);
    jobs.forEach((job, index) => {
      if (job.hold !== 'locked') job.vehicles.forEach((vehicle) => this.allow(index, vehicle));
    });
    this.home = new Int32Array(jobs.length).fill(-1);
    this.toleratedStart = new Int32Array(jobs.length).fill(-UNREACHABLE);
    vehicles.forEach((_, vehicle) => this.recordRound(vehicle));
  }

  allows(job: number, vehicle: number): boolean {
    return this.eligible[job * this.vehicleCount + vehicle] === 1;
  }

  latestStart(job: number, vehicle: number): number {
    const latest = Math.min(this.latest[job], this.until[vehicle] - this.duration[job]);
    return this.home[job] === vehicle ? Math.max(latest, this.toleratedStart[job]) : latest;
  }

  isHeldBy(job: number, vehicle: number): boolean {
    return this.held[job] === 1 && this.home[job] === vehicle;
  }

  /** A round that is too long may stay so, but takes on nothing else until it is short enough. */
  busyLimit(vehicle: number, onlyHeldJobs: boolean): number {
    return onlyHeldJobs ? this.toleratedBusy[vehicle] : this.mostBusy[vehicle];
  }

  extraCostOf(job: number, vehicle: number): number {
    return this.stopCost[vehicle] + (this.home[job] === vehicle ? 0 : this.moveCost[job]);
  }

  private allow(job: number, vehicle: number): void {
    this.eligible[job * this.vehicleCount + vehicle] = 1;
  }

  private recordRound(vehicle: number): void {
    const { start, from, round = [] } = this.problem.vehicles[vehicle];
    let at = start;
    let time = from;
    let load = 0;
    let busy = 0;
    for (const job of round) {
      this.home[job] = vehicle;
      if (!this.held[job]) continue;
      this.allow(job, vehicle);
      const travelTime = this.times[at * this.places + this.place[job]];
      time = Math.max(time + travelTime, this.earliest[job]);
      this.toleratedStart[job] = time;
      time += this.duration[job];
      busy += travelTime + this.duration[job];
      load += this.load[job];
      at = this.place[job];
    }
    if (!round.some((job) => this.held[job])) return;
    const wayHome = this.times[at * this.places + this.end[vehicle]];
    this.endBy[vehicle] = Math.max(this.endBy[vehicle], time + wayHome);
    this.toleratedBusy[vehicle] = Math.max(this.mostBusy[vehicle], busy + wayHome);
    this.capacity[vehicle] = Math.max(this.capacity[vehicle], load);
  }
}

const dueOf = (job: Job): number => job.due ?? Infinity;

const clampTime = (time: number): number => Math.max(-UNREACHABLE / 2, Math.min(time, UNREACHABLE / 2));

/** One more job placed outweighs any choice between deadlines, and a nearer deadline outweighs a miss. */
function leftOverPenalties(jobs: readonly Job[], missPenalty: number): Float64Array {
  const farthestFirst = [...new Set(jobs.map(dueOf))].sort((a, b) => b - a);
  const urgency = new Map(farthestFirst.map((due, rank) => [due, rank]));
  return Float64Array.from(
    jobs,
    (job) => 4 * missPenalty * (4 * urgency.size * (job.weight ?? 1) + urgency.get(dueOf(job))!),
  );
}
