import type { Job, Travel } from './problem';
import { solve } from './solve';

export const EXACT_STOPS = 12;
const ITERATIONS_PER_STOP = 300;

export interface Tour {
  travel: Travel;
  start: number;
  from: number;
  stops: readonly Pick<Job, 'place' | 'duration' | 'earliest' | 'latest' | 'due'>[];
}

interface TourOrder {
  /** Indexes into the tour's stops. */
  order: number[];
  /** Whether no better order exists, rather than none was found. */
  exact: boolean;
}

/** The first stops of an order, and where they leave the technician. */
interface Path {
  order: number[];
  place: number;
  time: number;
  windowsMissed: number;
  deadlinesMissed: number;
  cost: number;
}

/** Orders every stop: fewest windows missed, then fewest deadlines, then least travel. A tie changes nothing. */
export function bestOrder(tour: Tour): TourOrder {
  const exact = tour.stops.length <= EXACT_STOPS;
  const current = drive(tour, [...tour.stops.keys()]);
  return { order: best([current, exact ? enumerate(tour) : search(tour)]).order, exact };
}

const compare = (a: Path, b: Path): number =>
  a.windowsMissed - b.windowsMissed || a.deadlinesMissed - b.deadlinesMissed || a.cost - b.cost;

const best = (paths: Path[]): Path => paths.reduce((a, b) => (compare(b, a) < 0 ? b : a));

const dominates = (a: Path, b: Path): boolean =>
  a.place === b.place && a.time <= b.time && compare(a, b) <= 0;

function extend({ travel, stops }: Tour, path: Path, stop: number): Path {
  const { place, earliest, latest, duration, due = Infinity } = stops[stop];
  const leg = path.place * travel.places + place;
  const start = Math.max(path.time + travel.times[leg], earliest);
  return {
    order: [...path.order, stop],
    place,
    time: start + duration,
    windowsMissed: path.windowsMissed + Number(start > latest),
    deadlinesMissed: path.deadlinesMissed + Number(start + duration >= due),
    cost: path.cost + travel.costs[leg],
  };
}

function drive(tour: Tour, order: number[]): Path {
  const outset = {
    order: [],
    place: tour.start,
    time: tour.from,
    windowsMissed: 0,
    deadlinesMissed: 0,
    cost: 0,
  };
  return order.reduce<Path>((path, stop) => extend(tour, path, stop), outset);
}

/** For each set of stops visited, keeps the paths that no other beats in both time and quality. */
function enumerate(tour: Tour): Path {
  const pathsBySet = Array.from({ length: 1 << tour.stops.length }, (): Path[] => []);
  pathsBySet[0].push(drive(tour, []));
  pathsBySet.forEach((paths, visited) => {
    for (const stop of tour.stops.keys()) {
      const next = visited | (1 << stop);
      if (next === visited) continue;
      for (const path of paths) {
        const longer = extend(tour, path, stop);
        if (pathsBySet[next].some((rival) => dominates(rival, longer))) continue;
        pathsBySet[next] = [...pathsBySet[next].filter((rival) => !dominates(longer, rival)), longer];
      }
    }
  });
  return best(pathsBySet.at(-1)!);
}

/** The solver orders the stops whose windows can be kept, and the rest go where they do least harm. */
function search(tour: Tour): Path {
  const { rounds, leftOver } = solve(
    {
      travel: tour.travel,
      vehicles: [{ start: tour.start, end: null, from: tour.from, until: Infinity }],
      jobs: tour.stops.map((stop) => ({ ...stop, vehicles: [0] })),
    },
    { seed: 1, progress: (iterations) => iterations / (ITERATIONS_PER_STOP * tour.stops.length) },
  );
  const withStop = ({ order }: Path, stop: number): Path =>
    best([...order, stop].map((_, position) => drive(tour, order.toSpliced(position, 0, stop))));
  return leftOver.reduce(withStop, drive(tour, rounds[0]));
}
