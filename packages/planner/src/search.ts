import { BestPlan } from './best-plan';
import { Exchange } from './exchange';
import { JobQueue } from './job-queue';
import { Prices } from './prices';
import type { Plan } from './problem';
import type { Proximity } from './proximity';
import type { Random } from './random';
import { Recreate } from './recreate';
import { Ruin } from './ruin';
import type { Solution } from './solution';
import { TUNING } from './tuning';

const { firstTemperature, lastTemperature, coolingDelay, stayNearbyRate, troubleRate, tailExchangeRate } =
  TUNING;
const { handOverRate, handOverAloneRate, handOverAfterRate, handOverSlack } = TUNING;
const NEXT_CENTRE_AMONG = 20;

/** Simulated annealing over ruin and recreate, starting from a feasible solution. */
export class Search {
  readonly prices = new Prices();
  private readonly ruin: Ruin;
  private readonly exchange: Exchange;
  private readonly queue: JobQueue;
  private readonly recreate: Recreate;
  private readonly record: BestPlan;
  private centre = 0;

  constructor(
    readonly solution: Solution,
    private readonly proximity: Proximity,
    private readonly random: Random,
  ) {
    this.ruin = new Ruin(solution, proximity, random);
    this.exchange = new Exchange(solution, proximity, this.prices, random);
    this.queue = new JobQueue(solution, proximity, random);
    this.recreate = new Recreate(solution, proximity, this.prices, random);
    this.record = new BestPlan(solution);
  }

  get best(): Plan {
    return this.record.plan;
  }

  placeWhatFits(): void {
    this.queue.takeAllByDeadline();
    this.recreate.run(this.queue, Infinity);
    this.record.commit();
  }

  /** The further the search has progressed, from 0 to 1, the less worsening it accepts. */
  iterate(iterations: number, progress: number): void {
    const { solution, random, prices } = this;
    const temperature =
      solution.meanLeg *
      firstTemperature *
      (lastTemperature / firstTemperature) ** (progress ** coolingDelay);
    for (let iteration = 0; iteration < iterations; iteration++) {
      // Drawn first, so that a change that is sure to be refused can be abandoned half-way.
      const margin = -temperature * Math.log(1 - random.fraction());
      this.centre = this.nextCentre();
      const accepted =
        this.change(margin) && solution.routeCostChange(prices) + solution.leftOverChange() <= margin;
      if (accepted) this.record.commit();
      else solution.undo();
    }
  }

  private nextCentre(): number {
    const { random } = this;
    const { unplaced, infeasible, routes, model } = this.solution;
    if (unplaced.size + infeasible.size > 0 && random.chance(troubleRate)) {
      const trouble = random.below(unplaced.size + infeasible.size);
      if (trouble < unplaced.size) return unplaced.items[trouble];
      const route = routes[infeasible.items[trouble - unplaced.size]];
      return route.jobAt(random.below(route.length));
    }
    if (!random.chance(stayNearbyRate)) return random.below(model.jobCount);
    return this.proximity.jobs[this.centre][random.below(Math.min(NEXT_CENTRE_AMONG, model.jobCount))];
  }

  private change(margin: number): boolean {
    const { solution, exchange, random, centre } = this;
    if (solution.vehicleOf[centre] >= 0 && random.chance(handOverAloneRate)) {
      exchange.handOver(solution.vehicleOf[centre], margin);
      return true;
    }
    this.ruin.around(centre);
    this.exchangeRuinedRoutes();
    this.queue.takeReleased(centre);
    if (!random.chance(handOverAfterRate)) return this.recreate.run(this.queue, margin);

    const recreated = this.recreate.run(this.queue, margin + handOverSlack * solution.meanLeg);
    if (recreated) exchange.handOverInfeasible();
    return recreated;
  }

  /** Ruined routes have the slack to take each other's parts, and recreating then mends the joins. */
  private exchangeRuinedRoutes(): void {
    const { solution, exchange, random } = this;
    const { touched } = solution;
    const first = touched.items[0];
    if (touched.size > 1 && random.chance(tailExchangeRate)) {
      const second = touched.items[1 + random.below(touched.size - 1)];
      exchange.tails(first, this.ruin.cuts[first], second, this.ruin.cuts[second]);
      exchange.handOverInfeasible();
    }
    if (touched.size > 0 && random.chance(handOverRate)) exchange.handOver(first, solution.meanLeg);
  }
}
