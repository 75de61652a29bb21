import { Population } from '../population';
import { Random } from '../random';

const ASCENDING = [[0, 1, 2, 3]];
const DESCENDING = [[3, 2, 1, 0]];
let population;

beforeEach(() => {
  population = new Population(4);
  population.addPlan({ rounds: DESCENDING, score: 30 });
  population.addPlan({ rounds: ASCENDING, score: 10 });
});

const getScores = () => new Set(population.selectParents(new Random(1)).map(({ plan }) => plan.score));

test('a better plan replaces the most similar one', () => {
  population.offerPlan({ rounds: ASCENDING, score: 5 });
  expect(getScores()).toEqual(new Set([5, 30]));
});

test('a worse copy of the best plan is rejected', () => {
  population.offerPlan({ rounds: ASCENDING, score: 20 });
  expect(getScores()).toEqual(new Set([10, 30]));
});

test('a plan unlike all others replaces the worst', () => {
  population.offerPlan({ rounds: [[2, 3, 0, 1]], score: 20 });
  expect(getScores()).toEqual(new Set([10, 20]));
});
