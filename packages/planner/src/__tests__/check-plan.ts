import { UNREACHABLE, type Plan, type Problem, type Vehicle } from '../problem';

interface Drive {
  starts: number[];
  back: number;
  cost: number;
  load: number;
  busy: number;
}

function drive({ travel, jobs }: Problem, vehicle: Vehicle, round: readonly number[]): Drive {
  const result: Drive = { starts: [], back: vehicle.from, cost: 0, load: 0, busy: 0 };
  let at = vehicle.start;
  function goTo(place: number): void {
    result.back += travel.times[at * travel.places + place];
    result.busy += travel.times[at * travel.places + place];
    result.cost += travel.costs[at * travel.places + place];
    at = place;
  }
  for (const { place, earliest, duration, load = 0 } of round.map((job) => jobs[job])) {
    goTo(place);
    const start = Math.max(result.back, earliest);
    result.starts.push(start);
    result.back = start + duration;
    result.busy += duration;
    result.load += load;
  }
  if (vehicle.end !== null && round.length > 0) goTo(vehicle.end);
  return result;
}

function roundFaults(problem: Problem, index: number, round: number[]): string[] {
  const { jobs, vehicles } = problem;
  const vehicle = vehicles[index];
  const held = (vehicle.round ?? []).filter((job) => jobs[job].hold);
  const [before, after] = [held, round].map((order) => drive(problem, vehicle, order));
  const locked = (order: number[]): string => order.filter((job) => jobs[job].hold === 'locked').join();

  const faults = round.flatMap((job, position) => {
    const start = after.starts[position];
    if (held.includes(job) && start <= before.starts[held.indexOf(job)]) return [];
    if (!held.includes(job) && !jobs[job].vehicles.includes(index)) return `may not take job ${job}`;
    if (start > jobs[job].latest) return `is late for job ${job}`;
    return start + jobs[job].duration > vehicle.until ? `does job ${job} after its shift` : [];
  });
  if (after.back > Math.max(vehicle.until, before.back)) faults.push('ends after its shift');
  if (after.load > Math.max(vehicle.capacity ?? Infinity, before.load)) faults.push('is overloaded');
  const toleratedBusy = round.every((job) => held.includes(job)) ? before.busy : 0;
  if (after.busy > Math.max(vehicle.mostBusy ?? Infinity, toleratedBusy)) faults.push('works too long');
  if (after.cost >= UNREACHABLE) faults.push('takes a leg that no road makes');
  if (locked(round) !== locked(held)) faults.push('changes its locked jobs');
  return faults.map((fault) => `vehicle ${index} ${fault}`);
}

/** Everything wrong with a plan, worked out with none of the solver's code. */
export function checkPlan(problem: Problem, plan: Plan): string[] {
  const { jobs, vehicles } = problem;
  const faults = plan.rounds.flatMap((round, vehicle) => roundFaults(problem, vehicle, round));
  const listed = [...plan.rounds.flat(), ...plan.leftOver].sort((a, b) => a - b);
  if (listed.join() !== [...jobs.keys()].join()) faults.push('a job is missing or listed twice');
  if (plan.leftOver.some((job) => jobs[job].hold)) faults.push('a held job is left over');

  let [cost, misses] = [0, 0];
  plan.rounds.forEach((round, vehicle) => {
    const driven = drive(problem, vehicles[vehicle], round);
    cost += driven.cost;
    misses += round.filter(
      (job, at) => driven.starts[at] + jobs[job].duration >= (jobs[job].due ?? Infinity),
    ).length;
  });
  if (cost !== plan.travelCost) faults.push(`the cost is ${cost}, not ${plan.travelCost}`);
  if (misses !== plan.misses) faults.push(`${misses} deadlines are missed, not ${plan.misses}`);
  return faults;
}
