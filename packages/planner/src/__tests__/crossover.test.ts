import fc from 'fast-check';
import { BestPlan } from '../best-plan';
import { Crossover } from '../crossover';
import { Model } from '../model';
import { createIndividual } from '../population';
import { measureProximity } from '../proximity';
import { Random } from '../random';
import { checkPlan } from './check-plan';
import {
  anyProblemWithGaps,
  anyProblemWithRounds,
  jobAt,
  solveFor,
  straightRoad,
  vehicleAt,
} from './problems';

function crossPlans(problem, parent, donor, seed = 1) {
  const model = new Model(problem);
  const crossover = new Crossover(model, measureProximity(model), new Random(seed));
  const { solution } = crossover.createOffspring(
    createIndividual(parent, model.jobCount),
    createIndividual(donor, model.jobCount),
  );
  return new BestPlan(solution).plan;
}

test('the independent checker accepts the offspring of any two plans', () => {
  const anyProblem = fc.oneof(anyProblemWithGaps, anyProblemWithRounds).filter(({ jobs }) => jobs.length > 0);
  fc.assert(
    fc.property(anyProblem, fc.nat(), (problem, seed) => {
      const offspring = crossPlans(
        problem,
        solveFor(problem, 50, seed),
        solveFor(problem, 50, seed + 1),
        seed,
      );
      expect(checkPlan(problem, offspring)).toEqual([]);
    }),
  );
});

test('a round whose vehicle receives a donated round moves to an idle vehicle', () => {
  const problem = {
    travel: straightRoad(),
    vehicles: [vehicleAt(0), vehicleAt(0)],
    jobs: [10, 11, 90, 91].map((position) => jobAt(position, { vehicles: [0, 1] })),
  };
  const [nearRound, farRound] = [
    [0, 1],
    [2, 3],
  ];
  const offspring = crossPlans(problem, { rounds: [nearRound, farRound] }, { rounds: [farRound, nearRound] });
  expect(offspring.rounds).toEqual([farRound, nearRound]);
});
