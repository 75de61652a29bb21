import { fromRounds } from './from-rounds';
import type { Model } from './model';
import type { Individual } from './population';
import type { Plan } from './problem';
import type { Proximity } from './proximity';
import type { Random } from './random';
import { Route } from './route';
import type { Solution } from './solution';
import { TUNING } from './tuning';

const { maxDonatedShare, maxDonatedJobs, minRemainderShare, minFocusJobs } = TUNING;
const MAX_VEHICLES_TRIED = 20;

export interface Offspring {
  /** Feasible, with every held job assigned. */
  solution: Solution;
  /** The jobs around which it needs improving. */
  focusJobs: number[];
  parent: Plan;
}

/** Route exchange crossover: a cluster of a donor's routes replaces the same jobs in a parent's routes. */
export class Crossover {
  constructor(
    private readonly model: Model,
    private readonly proximity: Proximity,
    private readonly random: Random,
  ) {}

  createOffspring(parent: Individual, donor: Individual): Offspring {
    const { model } = this;
    const centre = this.selectCentre(parent, donor);
    const rounds = this.selectDonatedRounds(donor, centre);
    this.addRemainders(rounds, parent.plan);
    const combined = fromRounds(model, rounds);
    const isValid =
      combined.infeasible.size === 0 && !combined.unplaced.toArray().some((job) => model.held[job]);
    const solution = isValid ? combined : fromRounds(model, parent.plan.rounds);
    return {
      solution,
      focusJobs: this.selectFocusJobs(solution, [parent, donor], centre),
      parent: parent.plan,
    };
  }

  /** A job whose successor differs between the two plans, or any job if they are equal. */
  private selectCentre(parent: Individual, donor: Individual): number {
    const jobs = [...parent.successors.keys()];
    const differingJobs = jobs.filter((job) => parent.successors[job] !== donor.successors[job]);
    return this.random.pickItem(differingJobs.length > 0 ? differingJobs : jobs);
  }

  /** The donor's rounds nearest to `centre`, by vehicle. The other vehicles get an empty round. */
  private selectDonatedRounds({ plan, vehicleOf }: Individual, centre: number): number[][] {
    const rounds = plan.rounds.map((): number[] => []);
    const maxJobCount = Math.min(maxDonatedShare * this.model.jobCount, maxDonatedJobs);
    let remainingJobCount = 1 + this.random.below(maxJobCount);
    for (const job of this.proximity.jobs[centre]) {
      const vehicle = vehicleOf[job];
      if (vehicle < 0 || rounds[vehicle].length > 0) continue;
      rounds[vehicle] = plan.rounds[vehicle];
      remainingJobCount -= rounds[vehicle].length;
      if (remainingJobCount <= 0) break;
    }
    return rounds;
  }

  /** Adds the parent's rounds without the jobs already in `rounds`. One whose vehicle is taken gets another. */
  private addRemainders(rounds: number[][], parent: Plan): void {
    const donatedJobs = new Set(rounds.flat());
    const displacedRounds: number[][] = [];
    parent.rounds.forEach((round, vehicle) => {
      const remainder = round.filter((job) => !donatedJobs.has(job));
      const hasHeldJob = remainder.some((job) => this.model.held[job]);
      if (remainder.length <= minRemainderShare * round.length && !hasHeldJob) return;
      if (rounds[vehicle].length === 0) rounds[vehicle] = remainder;
      else displacedRounds.push(remainder);
    });
    for (const round of displacedRounds.sort((a, b) => b.length - a.length))
      this.assignIdleVehicle(round, rounds);
  }

  /** Gives `round` to the idle vehicle that is eligible for most of its jobs, with the smallest violation. */
  private assignIdleVehicle(round: number[], rounds: number[][]): void {
    const { model } = this;
    const idleVehicles = this.proximity.vehicles[round[0]].filter((vehicle) => rounds[vehicle].length === 0);
    const candidates = Array.from(idleVehicles.subarray(0, MAX_VEHICLES_TRIED), (vehicle) => {
      const jobs = Int32Array.from(round.filter((job) => model.allows(job, vehicle)));
      const route = new Route(model, vehicle);
      route.assign(jobs, jobs.length);
      return route;
    });
    const [best] = candidates.sort(
      (a, b) => b.length - a.length || a.overload - b.overload || a.lateness - b.lateness || a.cost - b.cost,
    );
    if (best) rounds[best.vehicle] = best.jobs();
  }

  /** The jobs that are not on a route inherited intact, padded to `minFocusJobs` with those near `centre`. */
  private selectFocusJobs(solution: Solution, parents: Individual[], centre: number): number[] {
    const changedRounds = solution.routes
      .map((route) => route.jobs())
      .filter((round) => round.length > 0 && !parents.some((parent) => hasRound(parent, round)));
    const focusJobs = new Set([...solution.unplaced.toArray(), ...changedRounds.flat()]);
    for (const job of this.proximity.jobs[centre]) {
      if (focusJobs.size < minFocusJobs) focusJobs.add(job);
    }
    return [...focusJobs];
  }
}

function hasRound({ plan, vehicleOf }: Individual, round: number[]): boolean {
  const vehicle = vehicleOf[round[0]];
  return vehicle >= 0 && plan.rounds[vehicle].join() === round.join();
}
