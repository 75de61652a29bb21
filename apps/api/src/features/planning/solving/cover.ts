import {
  capacityMin,
  groupBy,
  obstacleFinder,
  plannableShift,
  sumBy,
  unique,
  workloadMin,
  type Instant,
  type Position,
} from '@roundbook/domain';
import type { Work } from '../../dispatch/interventions/queries';
import type { Round } from '../../dispatch/rounds/read-rounds';

/** The roads between this many stops are measured in a few seconds. */
const STOPS_CONSIDERED = 500;

/** Orders by straight line, which is enough to tell who is worth routing. */
function remoteness({ technician, stops }: Round, { lat, lng }: Position): number {
  const eastward = Math.cos((lat * Math.PI) / 180);
  const passed = [technician.start, ...stops].flatMap((place) => place?.position ?? []);
  return Math.min(360, ...passed.map((place) => Math.hypot(place.lat - lat, (place.lng - lng) * eastward)));
}

/**
 * The rounds of those who could take on some work. In a large company, only the nearest people
 * with time to spare, so that a sick call never waits for every road to be measured.
 */
export function roundsToCoverWith(works: Work[], rounds: Round[], now: Instant): Round[] {
  const countStops = (some: Round[]): number => sumBy(some, ({ stops }) => stops.length);
  if (countStops(rounds) <= STOPS_CONSIDERED) return rounds;

  const shifts = rounds.map(({ technician, day }) => plannableShift(technician, day, now));
  const spareMin = rounds.map(({ technician, stops }) => capacityMin(technician) - workloadMin(stops));
  const candidates = works.flatMap(({ position, ...work }) => {
    if (!position) return [];
    const obstacleIn = obstacleFinder(work);
    return rounds
      .filter((_, index) => spareMin[index] >= work.estimatedDurationMin && !obstacleIn(shifts[index]))
      .map((round) => ({ technicianId: round.technicianId, distance: remoteness(round, position) }))
      .sort((a, b) => a.distance - b.distance)
      .map(({ technicianId }, rank) => ({ technicianId, rank }));
  });

  const byTechnician = groupBy(rounds, ({ technicianId }) => technicianId);
  const taken: Round[] = [];
  for (const technicianId of unique(
    candidates.sort((a, b) => a.rank - b.rank).map((each) => each.technicianId),
  )) {
    if (countStops(taken) >= STOPS_CONSIDERED) break;
    taken.push(...byTechnician.get(technicianId)!);
  }
  return taken;
}
