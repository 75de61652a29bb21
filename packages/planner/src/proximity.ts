import type { Model } from './model';
import { UNREACHABLE } from './problem';

const NEIGHBOURS = 150;
const PACKING = 2 ** 20;

/** What lies near each job, nearest first. */
export interface Proximity {
  /** Starts with the job itself. */
  jobs: Int32Array[];
  /** The vehicles that may take the job, by the cost of a trip for it alone. */
  vehicles: Int32Array[];
  /** The cost of the cheapest such trip. */
  remoteness: Int32Array;
}

export function measureProximity(model: Model): Proximity {
  const everyJob = model.problem.jobs.map((_, job) => job);
  const everyVehicle = model.problem.vehicles.map((_, vehicle) => vehicle);
  const buffer = new Float64Array(Math.max(model.jobCount, model.vehicleCount));
  const vehicles = everyJob.map((job) => {
    const eligible = everyVehicle.filter((vehicle) => model.allows(job, vehicle));
    return findNearest(eligible, eligible.length, buffer, (vehicle) => soloCost(model, job, vehicle));
  });
  const longestShift = Math.max(...model.problem.vehicles.map(({ from, until }) => until - from));
  return {
    jobs: everyJob.map((job) =>
      findNearest(everyJob, NEIGHBOURS, buffer, (other) => separation(model, job, other, longestShift)),
    ),
    vehicles,
    remoteness: Int32Array.from(vehicles, (near, job) => (near.length ? soloCost(model, job, near[0]) : 0)),
  };
}

function soloCost(model: Model, job: number, vehicle: number): number {
  const row = model.place[job] * model.places;
  return model.costsInto[row + model.problem.vehicles[vehicle].start] + model.costs[row + model.end[vehicle]];
}

/** Two jobs that are more than a shift apart in time never share a route, however close their places. */
function separation(model: Model, job: number, other: number, longestShift: number): number {
  const { costs, costsInto, places, place, earliest, latest } = model;
  if (job === other) return 0;
  if (Math.max(earliest[other] - latest[job], earliest[job] - latest[other]) > longestShift)
    return UNREACHABLE;
  const leg = place[job] * places + place[other];
  return 1 + Math.min(costs[leg], costsInto[leg]);
}

/** Sorts distance and item packed into one number, which is several times faster than a comparator. */
function findNearest(
  items: number[],
  count: number,
  buffer: Float64Array,
  distance: (item: number) => number,
): Int32Array {
  const keys = buffer.subarray(0, items.length);
  for (let index = 0; index < items.length; index++) {
    keys[index] = distance(items[index]) * PACKING + items[index];
  }
  keys.sort();
  const sorted = new Int32Array(Math.min(count, items.length));
  for (let index = 0; index < sorted.length; index++) sorted[index] = keys[index] % PACKING;
  return sorted;
}
