import fc from 'fast-check';
import { solve, UNREACHABLE } from '..';

export const solveFor = (problem, iterations = 1000, seed = 1) =>
  solve(problem, { seed, progress: (done) => done / iterations });

/** Places along one road, numbered by their distance from its start. */
export function straightRoad(places = 101) {
  const legs = Int32Array.from({ length: places ** 2 }, (_, leg) =>
    Math.abs(Math.floor(leg / places) - (leg % places)),
  );
  return { places, times: legs, costs: legs };
}

export const vehicleAt = (start, rest = {}) => ({ start, end: null, from: 0, until: 480, ...rest });
export const jobAt = (place, rest = {}) => ({
  place,
  duration: 60,
  earliest: 0,
  latest: 480,
  vehicles: [0],
  ...rest,
});

const PLACES = 8;
const place = fc.nat(PLACES - 1);
const sometimes = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const matrixOf = (leg) =>
  fc
    .array(leg, { minLength: PLACES ** 2, maxLength: PLACES ** 2 })
    .map((legs) => Int32Array.from(legs, (value, index) => (index % (PLACES + 1) === 0 ? 0 : value)));

/** Asymmetric, and with no regard for the triangle inequality. */
export const anyTravel = fc.record({
  places: fc.constant(PLACES),
  times: matrixOf(fc.nat(60)),
  costs: matrixOf(fc.nat(90)),
});

export const anyStop = fc
  .record({
    place,
    duration: fc.integer({ min: 1, max: 90 }),
    earliest: fc.nat(300),
    width: fc.nat(300),
    due: sometimes(fc.nat(600)),
  })
  .map(({ width, ...stop }) => ({ ...stop, latest: stop.earliest + width }));

const anyVehicle = fc.record({
  start: place,
  end: fc.option(place, { freq: 2 }),
  from: fc.nat(100),
  until: fc.integer({ min: 50, max: 700 }),
  mostBusy: sometimes(fc.nat(400)),
  capacity: sometimes(fc.nat(20)),
});

function anyJob(fleet) {
  const details = fc.record({
    vehicles: fc.oneof(fc.constant(fleet), fc.subarray(fleet)),
    load: fc.nat(4),
    weight: sometimes(fc.integer({ min: 1, max: 10 })),
  });
  return fc.tuple(anyStop, details).map(([stop, rest]) => ({ ...stop, ...rest }));
}

export function anyFreshProblem(mostJobs, mostVehicles) {
  return fc.array(anyVehicle, { maxLength: mostVehicles }).chain((vehicles) =>
    fc.record({
      travel: anyTravel,
      vehicles: fc.constant(vehicles),
      jobs: fc.array(anyJob([...vehicles.keys()]), { maxLength: mostJobs, size: 'max' }),
    }),
  );
}

export const anyProblemWithGaps = fc
  .tuple(anyFreshProblem(20, 6), fc.array(fc.tuple(place, place), { minLength: 10, maxLength: 30 }))
  .map(([problem, gaps]) => {
    const [times, costs] = [problem.travel.times.slice(), problem.travel.costs.slice()];
    for (const [from, to] of gaps) {
      if (from !== to) times[from * PLACES + to] = costs[from * PLACES + to] = UNREACHABLE;
    }
    return { ...problem, travel: { places: PLACES, times, costs } };
  });

const anyHome = fc.record({
  vehicle: fc.nat(9),
  hold: fc.constantFrom(undefined, 'kept', 'locked'),
  moveCost: fc.nat(30),
});

/** The rounds are drawn at random, so many already break windows and shifts. */
export const anyProblemWithRounds = fc
  .tuple(anyFreshProblem(20, 6), fc.array(anyHome, { minLength: 20, maxLength: 20 }))
  .map(([{ travel, vehicles, jobs }, homes]) => ({
    travel,
    jobs: jobs.map((job, index) =>
      homes[index].vehicle < vehicles.length ? { ...job, ...homes[index] } : job,
    ),
    vehicles: vehicles.map((vehicle, index) => ({
      ...vehicle,
      round: [...jobs.keys()].filter((job) => homes[job].vehicle === index),
    })),
  }));
