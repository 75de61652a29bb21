import type { Plan } from './problem';
import type { Random } from './random';
import { TUNING } from './tuning';

const { minDiversity } = TUNING;

/** A plan, indexed by job. */
export interface Individual {
  plan: Plan;
  /** The vehicle of each job, or -1. */
  vehicleOf: Int32Array;
  /** The job that follows each job, or -1. */
  successors: Int32Array;
}

/** Good plans that differ from each other, sorted by score. */
export class Population {
  private readonly individuals: Individual[] = [];

  constructor(private readonly jobCount: number) {}

  get size(): number {
    return this.individuals.length;
  }

  get bestPlan(): Plan {
    return this.individuals[0].plan;
  }

  addPlan(plan: Plan): void {
    this.setIndividual(this.size, createIndividual(plan, this.jobCount));
  }

  /** Replaces the most similar plan if `plan` is better. Only a plan unlike all others may replace the worst. */
  offerPlan(plan: Plan): void {
    const { individuals } = this;
    const candidate = createIndividual(plan, this.jobCount);
    const distances = individuals.map((individual) => measureDistance(individual, candidate));
    const minDistance = Math.min(...distances);
    const nearestIndex = distances.indexOf(minDistance);
    const worstIndex = this.size - 1;
    if (plan.score < individuals[nearestIndex].plan.score) this.setIndividual(nearestIndex, candidate);
    else if (minDistance >= minDiversity && plan.score < individuals[worstIndex].plan.score) {
      this.setIndividual(worstIndex, candidate);
    }
  }

  /** Two different individuals, unless there is only one. */
  selectParents(random: Random): [Individual, Individual] {
    const firstIndex = random.below(this.size);
    const secondIndex = (firstIndex + 1 + random.below(this.size - 1)) % this.size;
    return [this.individuals[firstIndex], this.individuals[secondIndex]];
  }

  keepBest(count: number): void {
    this.individuals.splice(count);
  }

  private setIndividual(index: number, individual: Individual): void {
    this.individuals[index] = individual;
    this.individuals.sort((a, b) => a.plan.score - b.plan.score);
  }
}

export function createIndividual(plan: Plan, jobCount: number): Individual {
  const vehicleOf = new Int32Array(jobCount).fill(-1);
  const successors = new Int32Array(jobCount).fill(-1);
  plan.rounds.forEach((round, vehicle) =>
    round.forEach((job, index) => {
      vehicleOf[job] = vehicle;
      successors[job] = round[index + 1] ?? -1;
    }),
  );
  return { plan, vehicleOf, successors };
}

/** The share of the jobs whose successor differs. */
function measureDistance(a: Individual, b: Individual): number {
  return (
    a.successors.filter((successor, job) => successor !== b.successors[job]).length / a.successors.length
  );
}
