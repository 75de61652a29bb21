import type { Proximity } from './proximity';
import type { Random } from './random';
import type { Route } from './route';
import type { Solution } from './solution';
import { TUNING } from './tuning';

const { mostRemoved, longestString, gapRate, gapGrowth } = TUNING;
const MOST_RIVALS = 4;
const SHORT_STRING = 3;

/** Removes strings of consecutive stops, to be put back better. */
export class Ruin {
  /** Where the string began in each route just ruined, by vehicle. */
  readonly cuts: Int32Array;
  private readonly spared: Int32Array;

  constructor(
    private readonly solution: Solution,
    private readonly proximity: Proximity,
    private readonly random: Random,
  ) {
    this.cuts = new Int32Array(solution.model.vehicleCount);
    this.spared = new Int32Array(solution.model.jobCount);
  }

  /** Ruins the routes that pass nearest to a job. */
  around(centre: number): void {
    const { solution, random } = this;
    const neighbours = this.proximity.jobs[centre];
    let wanted = 1 + random.below(mostRemoved);
    for (let rank = 0; rank < neighbours.length && wanted > 0; rank++) {
      const job = neighbours[rank];
      const vehicle = solution.vehicleOf[job];
      if (vehicle < 0 || solution.touched.has(vehicle) || solution.model.locked[job]) continue;
      const route = solution.routes[vehicle];
      wanted -= this.removeString(route, route.positionOf(job), longestString);
    }
  }

  /** Ruins routes that a job may join, however far off, at about the time that it needs. */
  makeRoomFor(job: number): void {
    const { solution, random } = this;
    const { earliest, latest } = solution.model;
    const vehicles = this.proximity.vehicles[job];
    const own = solution.vehicleOf[job] >= 0 && solution.routes[solution.vehicleOf[job]];
    if (own) this.removeString(own, own.positionOf(job), SHORT_STRING);
    for (let count = 1 + random.below(MOST_RIVALS); count > 0 && vehicles.length > 0; count--) {
      const route = solution.routes[vehicles[random.below(vehicles.length)]];
      if (route.length === 0 || solution.touched.has(route.vehicle)) continue;
      this.removeString(
        route,
        route.positionAt(earliest[job] + random.below(latest[job] - earliest[job])),
        SHORT_STRING,
      );
    }
  }

  /** Returns the length drawn. */
  private removeString(route: Route, through: number, longest: number): number {
    const { solution, random, spared } = this;
    const length = 1 + random.below(Math.min(route.length, longest));
    const gap = this.drawGap(length, route.length - length);
    const span = length + gap;
    const lowest = Math.max(0, through - span + 1);
    const first = lowest + random.below(Math.min(through, route.length - span) - lowest + 1);
    const gapStart = first + 1 + random.below(length - 1);
    let count = 0;
    for (let position = 0; position < route.length; position++) {
      const job = route.jobAt(position);
      const inString = position >= first && position < first + span;
      const inGap = position >= gapStart && position < gapStart + gap;
      if (inString && !inGap && !solution.model.locked[job]) solution.release(job);
      else spared[count++] = job;
    }
    solution.assign(route.vehicle, spared, count);
    this.cuts[route.vehicle] = first;
    return length;
  }

  private drawGap(length: number, room: number): number {
    if (length === 1 || room === 0 || !this.random.chance(gapRate)) return 0;
    let gap = 1;
    while (gap < room && this.random.chance(gapGrowth)) gap++;
    return gap;
  }
}
