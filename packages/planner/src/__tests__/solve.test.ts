import fc from 'fast-check';
import { mend, solve } from '..';
import { Annealer } from '../annealer';
import { checkPlan } from './check-plan';
import {
  anyFreshProblem,
  anyProblemWithGaps,
  anyProblemWithRounds,
  anyTravel,
  jobAt,
  solveFor,
  straightRoad,
  vehicleAt,
} from './problems';

const travel = straightRoad();
const EITHER = { vehicles: [0, 1] };

describe('the independent checker accepts every plan', () => {
  test.each([
    ['of an empty day', anyFreshProblem(25, 8)],
    ['when some places have no road between them', anyProblemWithGaps],
    ['when vehicles already have rounds, even impossible ones', anyProblemWithRounds],
  ])('%s, however early it is stopped', (_, anyProblem) => {
    fc.assert(
      fc.property(anyProblem, fc.nat(), fc.nat(600), (problem, seed, stopAt) => {
        let iterationCount = 0;
        const plan = solve(problem, {
          seed,
          progress(count) {
            iterationCount = count;
            return count / 400;
          },
          isStopped: () => iterationCount >= stopAt,
        });
        expect(checkPlan(problem, plan)).toEqual([]);
      }),
    );
  });

  test('that is mended after travel times change', () => {
    fc.assert(
      fc.property(anyFreshProblem(20, 5), anyTravel, (problem, newTravel) => {
        const changed = { ...problem, travel: newTravel };
        expect(checkPlan(changed, mend(changed, solveFor(problem, 100).rounds))).toEqual([]);
      }),
    );
  });

  test('but not one that is late, or gives a job to the wrong vehicle', () => {
    const problem = {
      travel,
      vehicles: [vehicleAt(0)],
      jobs: [jobAt(50, { latest: 10 }), jobAt(50, { vehicles: [] })],
    };
    expect(checkPlan(problem, { rounds: [[0, 1]], leftOver: [], misses: 0, travelCost: 50 })).toEqual([
      'vehicle 0 is late for job 0',
      'vehicle 0 may not take job 1',
    ]);
  });
});

test('the same seed and number of iterations give the same plan', () => {
  fc.assert(
    fc.property(anyProblemWithRounds, fc.nat(), (problem, seed) => {
      expect(solveFor(problem, 200, seed)).toEqual(solveFor(problem, 200, seed));
    }),
    { numRuns: 10 },
  );
});

describe('when not everything fits', () => {
  const vehicles = [vehicleAt(0, { until: 130 })];

  test('two jobs are placed rather than one', () => {
    const jobs = [jobAt(1, { duration: 120, due: 500 }), jobAt(2, { due: 600 }), jobAt(3, { due: 700 })];
    expect(solveFor({ travel, vehicles, jobs }).leftOver).toEqual([0]);
  });

  test('unless the one weighs more', () => {
    const jobs = [jobAt(1, { duration: 120, weight: 3 }), jobAt(2), jobAt(3)];
    expect(solveFor({ travel, vehicles, jobs }).rounds).toEqual([[0]]);
  });

  test('the nearest deadline wins, even if it is farther away and already missed', () => {
    const jobs = [jobAt(1, { duration: 80, due: 600 }), jobAt(50, { due: 20 })];
    expect(solveFor({ travel, vehicles, jobs }).rounds).toEqual([[1]]);
  });

  test('a kept job stays, though two others could take its place', () => {
    const jobs = [jobAt(1, { duration: 120, hold: 'kept' }), jobAt(2), jobAt(3)];
    expect(solveFor({ travel, vehicles: [{ ...vehicles[0], round: [0] }], jobs }).rounds).toEqual([[0]]);
  });
});

test('a deadline is met at the price of a detour, and finishing on the dot is a miss', () => {
  const planWith = (due) =>
    solveFor({ travel, vehicles: [vehicleAt(0)], jobs: [jobAt(10), jobAt(40, { due })] });
  expect(planWith(161)).toMatchObject({ rounds: [[0, 1]], misses: 0, travelCost: 40 });
  expect(planWith(160)).toMatchObject({ rounds: [[1, 0]], misses: 0, travelCost: 70 });
});

test('a job leaves its vehicle only to save more than its move costs', () => {
  const vehicles = [vehicleAt(0, { round: [0] }), vehicleAt(50)];
  const planWith = (moveCost) => solveFor({ travel, vehicles, jobs: [jobAt(40, { ...EITHER, moveCost })] });
  expect(planWith(29).rounds).toEqual([[], [0]]);
  expect(planWith(31).rounds).toEqual([[0], []]);
});

test('two full rounds that each suit the other vehicle are exchanged', () => {
  const jobs = [0, 1].flatMap((side) =>
    Array.from({ length: 15 }, (_, step) => jobAt(side ? 1 + step : 99 - step, { ...EITHER, duration: 25 })),
  );
  const [far, near] = [0, 15].map((first) => Array.from({ length: 15 }, (_, step) => first + step));
  const vehicles = [vehicleAt(0, { round: far.toReversed() }), vehicleAt(100, { round: near.toReversed() })];
  expect(solveFor({ travel, vehicles, jobs }, 3000).rounds).toEqual([near, far]);
});

test('a held job is delayed only to save more than its delay costs', () => {
  const problem = {
    travel,
    vehicles: [vehicleAt(0, { round: [0] })],
    jobs: [jobAt(40, { hold: 'locked' }), jobAt(10)],
  };
  expect(solveFor({ ...problem, delayCost: 29 }).rounds).toEqual([[1, 0]]);
  expect(solveFor({ ...problem, delayCost: 31 }).rounds).toEqual([[0, 1]]);
});

describe('a kept job that starts after its window', () => {
  const jobs = [
    jobAt(10, { hold: 'locked', latest: 10 }),
    jobAt(10, { ...EITHER, hold: 'kept', latest: 60 }),
  ];
  const solveWithColleagueAt = (start) =>
    solveFor({ travel, vehicles: [vehicleAt(0, { round: [0, 1] }), vehicleAt(start)], jobs });

  test('moves to a vehicle that arrives within it, despite the detour', () => {
    expect(solveWithColleagueAt(70).rounds).toEqual([[0], [1]]);
  });

  test('stays when no vehicle arrives within it', () => {
    expect(solveWithColleagueAt(71).rounds).toEqual([[0, 1], []]);
  });
});

test('of two like vehicles, the one whose stops cost less is used', () => {
  const vehicles = [vehicleAt(0, { stopCost: 1 }), vehicleAt(0)];
  expect(solveFor({ travel, vehicles, jobs: [jobAt(10, EITHER), jobAt(20, EITHER)] }).rounds).toEqual([
    [],
    [0, 1],
  ]);
});

test('a day that only just fits is filled completely', () => {
  const durations = [
    [200, 280],
    [100, 150, 230],
    [90, 120, 130, 140],
    [170, 310],
    [60, 110, 310],
    [240, 240],
  ];
  const vehicles = durations.map(() => vehicleAt(0));
  const jobs = durations
    .flat()
    .map((duration, index) =>
      jobAt(0, { duration, due: 1000 + ((index * 7) % 16), vehicles: [...vehicles.keys()] }),
    );
  expect(solveFor({ travel, vehicles, jobs }, 5000).leftOver).toEqual([]);
});

test('a stopped search creates no further initial plans', () => {
  const createInitialPlan = jest.spyOn(Annealer.prototype, 'createInitialPlan');
  const problem = { jobs: [jobAt(1), jobAt(2)], vehicles: [vehicleAt(0)], travel };

  solve(problem, { seed: 1, progress: () => 0, isStopped: () => true });

  expect(createInitialPlan).toHaveBeenCalledTimes(1);
});
