import type { Model } from './model';
import { UNREACHABLE } from './problem';
import type { Random } from './random';
import { TUNING } from './tuning';

// A stop is these numbers side by side. Stop 0 is the vehicle's start, and the one after the last job its end.
const JOB = 0;
const PLACE = 1;
const COST_TO_NEXT = 2;
const TIME_TO_NEXT = 3;
const LATEST_START = 4;
const EARLIEST_DEPARTURE = 5;
const LATENESS_SO_FAR = 6;
const LATENESS_TO_COME = 7;
// Arriving after these, here or further on: breaks a window or the shift; misses a deadline; delays a held job.
const LATEST_ARRIVAL = 8;
const LATEST_ON_TIME = 9;
const LATEST_UNDELAYED = 10;
const STOP = 11;

const NEVER = 0x3fffffff;
/** Anything longer takes a leg that no road makes. */
const LONGEST_DETOUR = UNREACHABLE / 2;
const NO_JOBS = new Int32Array();
const { blinkRate } = TUNING;

/** The larger of a number and zero, with no branch for the processor to guess wrong. */
const excess = (value: number): number => value & ~(value >> 31);

/** The cheapest position found so far for one job. */
export interface Insertion {
  cost: number;
  vehicle: number;
  position: number;
}

/** One vehicle's jobs, with the times that let an insertion be tried in constant time. */
export class Route {
  length = 0;
  load = 0;
  travelCost = 0;
  misses = 0;
  extraCost = 0;
  /**
   * How far the clock would have to be wound back, in all, to keep every window, the shift and its hours.
   * Even a removal can add to it, as road times break the triangle inequality.
   */
  lateness = 0;
  /** Changes whenever the jobs do. */
  revision = 0;
  private busy = 0;
  private onlyHeldJobs = true;
  private stops = new Int32Array(8 * STOP);

  constructor(
    private readonly model: Model,
    readonly vehicle: number,
  ) {
    const { start, from } = model.problem.vehicles[vehicle];
    this.stops[PLACE] = start;
    this.stops[EARLIEST_DEPARTURE] = from;
    this.assign(NO_JOBS, 0);
  }

  get cost(): number {
    return this.travelCost + this.extraCost + this.misses * this.model.missPenalty;
  }

  get overload(): number {
    return excess(this.load - this.model.capacity[this.vehicle]);
  }

  get feasible(): boolean {
    return this.lateness === 0 && this.overload === 0;
  }

  jobAt(position: number): number {
    return this.stops[(position + 1) * STOP + JOB];
  }

  jobs(): number[] {
    const jobs = [];
    for (let position = 0; position < this.length; position++) jobs.push(this.jobAt(position));
    return jobs;
  }

  positionOf(job: number): number {
    let position = 0;
    while (this.jobAt(position) !== job) position++;
    return position;
  }

  /** The first job that ends after this time, or else the last. */
  positionAt(time: number): number {
    let position = 0;
    while (position < this.length - 1 && this.stops[(position + 1) * STOP + EARLIEST_DEPARTURE] <= time)
      position++;
    return position;
  }

  insert(job: number, position: number): void {
    const stop = (position + 1) * STOP;
    this.resize(this.length + 1);
    this.stops.copyWithin(stop + STOP, stop, (this.length + 1) * STOP);
    this.travelCost -= this.stops[stop - STOP + COST_TO_NEXT];
    this.busy -= this.stops[stop - STOP + TIME_TO_NEXT];
    this.putJob(stop, job);
    this.addLegInto(stop + STOP);
    this.refresh(stop, stop);
  }

  assign(jobs: Int32Array, length: number): void {
    this.resize(length);
    const { model, stops, vehicle } = this;
    const end = (length + 1) * STOP;
    this.onlyHeldJobs = true;
    this.load = this.busy = this.travelCost = stops[COST_TO_NEXT] = stops[TIME_TO_NEXT] = 0;
    for (let position = 0; position < length; position++) this.putJob((position + 1) * STOP, jobs[position]);
    stops[end + PLACE] = model.end[vehicle];
    stops[end + LATEST_ARRIVAL] = model.endBy[vehicle];
    stops[end + LATENESS_TO_COME] = 0;
    stops[end + LATEST_ON_TIME] = stops[end + LATEST_UNDELAYED] = NEVER;
    if (length > 0) this.addLegInto(end);
    this.refresh(STOP, end - STOP);
  }

  copyFrom(other: Route): void {
    this.resize(other.length);
    const { stops } = this;
    const source = other.stops;
    if (source.length <= stops.length) stops.set(source);
    else this.stops = source.slice();
    this.load = other.load;
    this.busy = other.busy;
    this.onlyHeldJobs = other.onlyHeldJobs;
    this.travelCost = other.travelCost;
    this.misses = other.misses;
    this.extraCost = other.extraCost;
    this.lateness = other.lateness;
  }

  /** Updates `best` if some position here, with `surcharge` added, takes the job for less. */
  offer(job: number, surcharge: number, latenessPrice: number, best: Insertion, random: Random): void {
    const { model, stops, length } = this;
    const { times, timesInto, costs, costsInto } = model;
    const row = model.place[job] * model.places;
    const earliest = model.earliest[job];
    const duration = model.duration[job];
    const latest = model.latestStart(job, this.vehicle);
    const onlyHeldJobs = this.onlyHeldJobs && model.isHeldBy(job, this.vehicle);
    const spare = model.busyLimit(this.vehicle, onlyHeldJobs) - this.busy - duration;
    let longestDetour = Math.min(LONGEST_DETOUR, best.cost - surcharge) | 0;
    for (let position = 0; position <= length; position++) {
      const before = position * STOP;
      const after = before + STOP;
      const legIn = row + stops[before + PLACE];
      const legOut = row + stops[after + PLACE];
      const detour = costsInto[legIn] + costs[legOut] - stops[before + COST_TO_NEXT];
      if (detour > longestDetour) continue;

      const start = earliest + excess(stops[before + EARLIEST_DEPARTURE] + timesInto[legIn] - earliest);
      const lateHere = excess(start - latest);
      const nextArrival = start - lateHere + duration + times[legOut];
      const lateAfter = excess(nextArrival - stops[after + LATEST_ARRIVAL]) + stops[after + LATENESS_TO_COME];
      const overtime = excess(timesInto[legIn] + times[legOut] - stops[before + TIME_TO_NEXT] - spare);
      const lateness = stops[before + LATENESS_SO_FAR] + lateHere + lateAfter + overtime;
      let cost = surcharge + detour + (lateness - this.lateness) * latenessPrice;
      if (cost >= best.cost) continue;
      if (model.hasPreferences) {
        if (start > model.lastOnTime[job]) cost += model.missPenalty;
        if (start - lateHere > model.latest[job]) cost += model.windowMissPenalty;
        if (nextArrival > stops[after + LATEST_ON_TIME]) cost += model.missPenalty;
        if (nextArrival > stops[after + LATEST_UNDELAYED]) cost += model.delayCost * (length - position);
      }
      if (cost >= best.cost || random.chance(blinkRate)) continue;
      best.cost = cost;
      best.vehicle = this.vehicle;
      best.position = position;
      longestDetour = Math.min(LONGEST_DETOUR, cost - surcharge) | 0;
    }
  }

  private putJob(stop: number, job: number): void {
    this.stops[stop + JOB] = job;
    this.stops[stop + PLACE] = this.model.place[job];
    this.stops[stop + LATEST_START] = this.model.latestStart(job, this.vehicle);
    this.load += this.model.load[job];
    this.busy += this.model.duration[job];
    this.onlyHeldJobs &&= this.model.isHeldBy(job, this.vehicle);
    this.addLegInto(stop);
  }

  private addLegInto(stop: number): void {
    const { model, stops } = this;
    const leg = stops[stop - STOP + PLACE] * model.places + stops[stop + PLACE];
    this.busy += stops[stop - STOP + TIME_TO_NEXT] = model.times[leg];
    this.travelCost += stops[stop - STOP + COST_TO_NEXT] = model.costs[leg];
  }

  private resize(length: number): void {
    this.length = length;
    this.revision++;
    if ((length + 2) * STOP <= this.stops.length) return;
    const larger = new Int32Array((length + 8) * STOP);
    larger.set(this.stops);
    this.stops = larger;
  }

  /** Brings the times up to date after the stops from `first` to `last` changed. */
  private refresh(first: number, last: number): void {
    this.driveFrom(first);
    this.allowBackFrom(last);
    if (this.model.hasPreferences) this.weighPreferences();
  }

  private driveFrom(first: number): void {
    const { model, stops } = this;
    const { earliest, duration } = model;
    const end = (this.length + 1) * STOP;
    let time = stops[first - STOP + EARLIEST_DEPARTURE];
    let lateness = stops[first - STOP + LATENESS_SO_FAR];
    for (let stop = first; stop < end; stop += STOP) {
      const job = stops[stop + JOB];
      const start = earliest[job] + excess(time + stops[stop - STOP + TIME_TO_NEXT] - earliest[job]);
      const late = excess(start - stops[stop + LATEST_START]);
      stops[stop + EARLIEST_DEPARTURE] = time = start - late + duration[job];
      stops[stop + LATENESS_SO_FAR] = lateness += late;
    }
    const lateHome = excess(time + stops[end - STOP + TIME_TO_NEXT] - stops[end + LATEST_ARRIVAL]);
    const overtime = excess(this.busy - model.busyLimit(this.vehicle, this.onlyHeldJobs));
    this.lateness = this.length === 0 ? 0 : lateness + lateHome + overtime;
  }

  private allowBackFrom(last: number): void {
    const { stops } = this;
    const { duration, earliest } = this.model;
    let latest = stops[last + STOP + LATEST_ARRIVAL];
    let lateness = stops[last + STOP + LATENESS_TO_COME];
    for (let stop = last; stop > 0; stop -= STOP) {
      const job = stops[stop + JOB];
      latest -= duration[job] + stops[stop + TIME_TO_NEXT];
      latest -= excess(latest - stops[stop + LATEST_START]);
      const late = excess(earliest[job] - latest);
      stops[stop + LATEST_ARRIVAL] = latest += late;
      stops[stop + LATENESS_TO_COME] = lateness += late;
    }
  }

  private weighPreferences(): void {
    const { model, stops, vehicle } = this;
    let onTime = NEVER;
    let undelayed = NEVER;
    this.misses = this.extraCost = 0;
    for (let stop = this.length * STOP; stop > 0; stop -= STOP) {
      const job = stops[stop + JOB];
      const start = stops[stop + EARLIEST_DEPARTURE] - model.duration[job];
      const needed = model.duration[job] + stops[stop + TIME_TO_NEXT];
      onTime -= needed;
      undelayed -= needed;
      this.extraCost += model.extraCostOf(job, vehicle);
      if (start > model.lastOnTime[job]) this.misses++;
      else onTime = Math.min(onTime, model.lastOnTime[job]);
      if (model.isHeldBy(job, vehicle)) {
        if (start > model.latest[job]) this.extraCost += model.windowMissPenalty;
        else if (model.toleratedStart[job] > model.latest[job]) onTime = Math.min(onTime, model.latest[job]);
        if (start > model.toleratedStart[job]) this.extraCost += model.delayCost;
        else undelayed = Math.min(undelayed, model.toleratedStart[job]);
      }
      stops[stop + LATEST_ON_TIME] = onTime;
      stops[stop + LATEST_UNDELAYED] = undelayed;
    }
  }
}
