import type { Model } from './model';
import { Solution } from './solution';

/** A solution with these rounds, less the jobs that break a rule and are not held. */
export function fromRounds(model: Model, rounds: readonly (readonly number[])[]): Solution {
  const solution = new Solution(model);
  rounds.forEach((jobs, vehicle) => {
    const round = jobs.filter((job) => model.allows(job, vehicle));
    solution.assign(vehicle, Int32Array.from(round), round.length);
    if (!keepIfFeasible(solution, vehicle)) assignWhatFits(solution, vehicle, round);
  });
  return solution;
}

function assignWhatFits(solution: Solution, vehicle: number, round: readonly number[]): void {
  const { held } = solution.model;
  const heldJobs = Int32Array.from(round.filter((job) => held[job]));
  solution.assign(vehicle, heldJobs, heldJobs.length);
  solution.commit();
  let position = 0;
  for (const job of round) {
    if (!held[job]) solution.insert(job, vehicle, position);
    if (held[job] || keepIfFeasible(solution, vehicle)) position++;
  }
}

function keepIfFeasible(solution: Solution, vehicle: number): boolean {
  const { feasible } = solution.routes[vehicle];
  if (feasible) solution.commit();
  else solution.undo();
  return feasible;
}
