import {
  addMinutes,
  daysBetween,
  isDeployed,
  LIMITS,
  obstacleFinder,
  plannableShift,
  type PlannableShift,
} from '@roundbook/domain';
import type { Job, Problem } from '@roundbook/planner';
import type { Work } from '../../dispatch/interventions/queries';
import { freedomOf, type Freedom } from './freedom';
import { openRound, type OpenStop } from './open-round';
import type { RoadTable } from './road-table';
import { everyWork, type Arrangement, type Situation } from './situation';

/** Work that falls due within a day of the plan's end outweighs this many jobs that can wait. */
const PRESSING_WEIGHT = 10;
const PRESSING_MIN = 24 * 60;

/** In seconds of driving. To cover an absence, others' work changes hands only if that lets more be placed. */
const MOVE_COSTS = { pencilled: 30, deployed: 600, inCover: 36_000 };

const DELAY_COSTS = { inPlan: 120, inCover: 1800 };
/** Other things being equal, work is done sooner rather than later. */
const COST_OF_A_DAY_LATER = 10;

const HOLDS: Record<Freedom, Job['hold']> = {
  fixed: 'locked',
  delayable: 'locked',
  movable: 'kept',
  free: undefined,
};

interface PosedProblem {
  /** Less its travel, which is large and not always needed. */
  problem: Omit<Problem, 'travel'>;
  /** The work that is planned afresh. */
  freeIds: Set<string>;
  toArrangement(rounds: number[][]): Arrangement;
  toRounds(arrangement: Arrangement): number[][];
}

function shiftsFor(work: Work, shifts: PlannableShift[], { request }: Situation): number[] {
  if (work.status === 'draft' || !work.position) return [];
  const obstacleIn = obstacleFinder(work);
  return [...shifts.keys()].filter(
    (index) => shifts[index].technician.id !== request.coverTechnicianId && !obstacleIn(shifts[index]),
  );
}

function moveCostOf({ work, freedom }: OpenStop, { request }: Situation): number {
  if (request.coverTechnicianId) return freedom === 'free' ? 0 : MOVE_COSTS.inCover;
  return isDeployed(work.status) || work.pinned ? MOVE_COSTS.deployed : MOVE_COSTS.pencilled;
}

/** States a situation in the solver's terms. */
export function poseProblem(situation: Situation, roads: RoadTable): PosedProblem {
  const { rounds, waiting, now, end, request } = situation;
  const clock = (moment: number): number => (moment - Date.parse(end)) / 1000;
  const pressingUntil = addMinutes(end, PRESSING_MIN);
  const shifts = rounds.map(({ technician, day }) => plannableShift(technician, day, now));
  const eligible = new Map(everyWork(situation).map((work) => [work, shiftsFor(work, shifts, situation)]));
  const openRounds = rounds.map((round, index) =>
    openRound(round, shifts[index], now, (stop) =>
      freedomOf(stop, shifts[index], situation, eligible.get(stop)!.length > 0),
    ),
  );

  const newJob = (work: Work): Job => ({
    place: roads.placeOf(work.position),
    duration: work.estimatedDurationMin * 60,
    earliest: Math.ceil(clock(Date.parse(work.plannedStart))),
    latest: Math.ceil(clock(Date.parse(work.plannedEnd))),
    due: Math.ceil(clock(Date.parse(work.slaDueAt))),
    weight: work.slaDueAt < pressingUntil ? PRESSING_WEIGHT : 1,
    load: 1,
    vehicles: eligible.get(work)!,
  });

  function existingJob(stop: OpenStop): Job {
    const { work, freedom, start } = stop;
    const job = { ...newJob(work), hold: HOLDS[freedom], moveCost: moveCostOf(stop, situation) };
    if (freedom === 'free') return job;
    const current = Math.ceil(clock(start));
    const opening = work.notBefore ? Math.max(job.earliest, clock(Date.parse(work.notBefore))) : job.earliest;
    return {
      ...job,
      earliest: Math.min(opening, current),
      latest: freedom === 'fixed' ? current : job.latest,
    };
  }

  const openStops = openRounds.flatMap(({ open }) => open);
  const ids = [...openStops.map(({ work }) => work), ...waiting].map(({ id }) => id);
  const jobOf = new Map(ids.map((id, job) => [id, job]));
  const vehicles = openRounds.map(({ settled, open, origin, from, spareMin }, index) => ({
    start: roads.placeOf(origin),
    end: roads.placeOf(null),
    from: Math.ceil(clock(from)),
    until: Math.floor(clock(shifts[index].end)),
    mostBusy: spareMin * 60,
    capacity: LIMITS.stopsPerRound - settled.length,
    stopCost: COST_OF_A_DAY_LATER * daysBetween(request.from, rounds[index].date),
    round: open.map(({ work }) => jobOf.get(work.id)!),
  }));
  const delayCost = request.coverTechnicianId ? DELAY_COSTS.inCover : DELAY_COSTS.inPlan;
  const jobs = [...openStops.map(existingJob), ...waiting.map(newJob)];
  return {
    problem: { vehicles, jobs, delayCost },
    freeIds: new Set(ids.filter((_, job) => !jobs[job].hold)),
    toArrangement: (planned) =>
      openRounds.map(({ settled }, index) => [
        ...settled.map(({ id }) => id),
        ...planned[index].map((job) => ids[job]),
      ]),
    toRounds: (arrangement) => arrangement.map((round) => round.flatMap((id) => jobOf.get(id) ?? [])),
  };
}
