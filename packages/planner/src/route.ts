import type { Model } from './model';
import { UNREACHABLE } from './problem';
import type { Random } from './random';
import { TUNING } from './tuning';

// A stop is eight numbers side by side. Stop 0 is the vehicle's start, and the one after the last job its end.
const JOB = 0;
const PLACE = 1;
const COST_TO_NEXT = 2;
const EARLIEST_DEPARTURE = 3;
/** Arriving later breaks a window or the shift, here or further on. */
const LATEST_ARRIVAL = 4;
/** Arriving later misses a deadline that is met now, here or further on. */
const LATEST_ON_TIME = 5;
const LATENESS_SO_FAR = 6;
const LATENESS_TO_COME = 7;
const STOP = 8;

const NEVER = 0x3fffffff;
/** Anything longer takes a leg that no road makes. */
const LONGEST_DETOUR = UNREACHABLE / 2;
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
  moveCost = 0;
  /**
   * How far the clock would have to be wound back, in all, to keep every window and the shift.
   * Even a removal can add to it, as road times break the triangle inequality.
   */
  lateness = 0;
  /** Changes whenever the jobs do. */
  revision = 0;
  private readonly until: number = 0;
  private stops = new Int32Array(8 * STOP);

  constructor(
    private readonly model: Model,
    readonly vehicle: number,
  ) {
    const { start, from, until } = model.problem.vehicles[vehicle];
    this.until = Math.min(until, NEVER);
    this.stops[PLACE] = start;
    this.stops[EARLIEST_DEPARTURE] = from;
    this.refresh();
  }

  get cost(): number {
    return this.travelCost + this.moveCost + this.misses * this.model.missPenalty;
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

  insert(job: number, position: number): void {
    this.resize(this.length + 1);
    const { stops } = this;
    const slot = (position + 1) * STOP;
    for (let stop = this.length * STOP; stop > slot; stop -= STOP) {
      stops[stop + JOB] = stops[stop - STOP + JOB];
    }
    stops[slot + JOB] = job;
    this.refresh();
  }

  assign(jobs: Int32Array, length: number): void {
    this.resize(length);
    for (let index = 0; index < length; index++) this.stops[(index + 1) * STOP + JOB] = jobs[index];
    this.refresh();
  }

  copyFrom(other: Route): void {
    this.resize(other.length);
    const { stops } = this;
    const source = other.stops;
    if (source.length <= stops.length) stops.set(source);
    else this.stops = source.slice();
    this.load = other.load;
    this.travelCost = other.travelCost;
    this.misses = other.misses;
    this.moveCost = other.moveCost;
    this.lateness = other.lateness;
  }

  /** Updates `best` if some position here, with `surcharge` added, takes the job for less. */
  offer(job: number, surcharge: number, latenessPrice: number, best: Insertion, random: Random): void {
    const { model, stops, length } = this;
    const { times, timesInto, costs, costsInto } = model;
    const row = model.place[job] * model.places;
    const earliest = model.earliest[job];
    const duration = model.duration[job];
    const latest = this.latestStart(job);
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
      const lateness = stops[before + LATENESS_SO_FAR] + lateHere + lateAfter;
      let cost = surcharge + detour + (lateness - this.lateness) * latenessPrice;
      if (cost >= best.cost) continue;
      if (start > model.lastOnTime[job]) cost += model.missPenalty;
      if (nextArrival > stops[after + LATEST_ON_TIME]) cost += model.missPenalty;
      if (cost >= best.cost || random.chance(blinkRate)) continue;
      best.cost = cost;
      best.vehicle = this.vehicle;
      best.position = position;
      longestDetour = Math.min(LONGEST_DETOUR, cost - surcharge) | 0;
    }
  }

  private latestStart(job: number): number {
    const { model } = this;
    const latest = model.latest[job] - excess(model.latest[job] + model.duration[job] - this.until);
    return model.home[job] === this.vehicle ? Math.max(latest, model.toleratedStart[job]) : latest;
  }

  private resize(length: number): void {
    this.length = length;
    this.revision++;
    if ((length + 2) * STOP <= this.stops.length) return;
    const larger = new Int32Array((length + 8) * STOP);
    larger.set(this.stops);
    this.stops = larger;
  }

  private refresh(): void {
    this.driveForward();
    this.allowBackward();
  }

  private driveForward(): void {
    const { model, stops, vehicle } = this;
    const { times, costs, places, place, earliest, duration, lastOnTime } = model;
    const last = this.length * STOP;
    let at = stops[PLACE];
    let time = stops[EARLIEST_DEPARTURE];
    let lateness = 0;
    let load = 0;
    let travelCost = 0;
    this.misses = this.moveCost = 0;
    for (let stop = STOP; stop <= last; stop += STOP) {
      const job = stops[stop + JOB];
      const leg = at * places + place[job];
      const latest = this.latestStart(job);
      const start = earliest[job] + excess(time + times[leg] - earliest[job]);
      const late = excess(start - latest);
      const missed = start > lastOnTime[job];
      if (missed) this.misses++;
      if (model.home[job] !== vehicle) this.moveCost += model.moveCost[job];
      load += model.load[job];
      travelCost += stops[stop - STOP + COST_TO_NEXT] = costs[leg];
      stops[stop + PLACE] = at = place[job];
      stops[stop + EARLIEST_DEPARTURE] = time = start - late + duration[job];
      stops[stop + LATENESS_SO_FAR] = lateness += late;
      stops[stop + LATEST_ARRIVAL] = latest;
      stops[stop + LATEST_ON_TIME] = missed ? NEVER : lastOnTime[job];
    }
    const wayHome = at * places + model.end[vehicle];
    stops[last + COST_TO_NEXT] = last === 0 ? 0 : costs[wayHome];
    this.load = load;
    this.travelCost = travelCost + stops[last + COST_TO_NEXT];
    this.lateness = last === 0 ? 0 : lateness + excess(time + times[wayHome] - model.endBy[vehicle]);
  }

  private allowBackward(): void {
    const { model, stops, vehicle } = this;
    const { times, places, duration, earliest } = model;
    const end = (this.length + 1) * STOP;
    let next = (stops[end + PLACE] = model.end[vehicle]);
    let latest = (stops[end + LATEST_ARRIVAL] = model.endBy[vehicle]);
    let onTime = (stops[end + LATEST_ON_TIME] = NEVER);
    let lateness = (stops[end + LATENESS_TO_COME] = 0);
    for (let stop = end - STOP; stop > 0; stop -= STOP) {
      const job = stops[stop + JOB];
      const needed = duration[job] + times[stops[stop + PLACE] * places + next];
      latest -= needed + excess(latest - needed - stops[stop + LATEST_ARRIVAL]);
      onTime -= needed + excess(onTime - needed - stops[stop + LATEST_ON_TIME]);
      const late = excess(earliest[job] - latest);
      stops[stop + LATEST_ARRIVAL] = latest += late;
      stops[stop + LATENESS_TO_COME] = lateness += late;
      stops[stop + LATEST_ON_TIME] = onTime;
      next = stops[stop + PLACE];
    }
  }
}
