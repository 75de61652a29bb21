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

const { stayNearbyRate, leftOverRate, infeasibleRate } = TUNING;
const { tailExchangeRate, handOverRate, handOverAloneRate, handOverAfterRate, handOverSlack } = TUNING;
const NEXT_CENTRE_AMONG = 20;

/** Simulated annealing over ruin and recreate, starting from a feasible solution. */
export class Search {
  readonly prices = new Prices();
  private readonly ruin: Ruin;
  private readonly exchange: Exchange;
  private readonly queue: JobQueue;
  private readonly recreate: Recreate;
  private readonly record: BestPlan;
  private centre: number;

  constructor(
    readonly solution: Solution,
    private readonly proximity: Proximity,
    private readonly random: Random,
    /** The jobs around which routes are ruined. */
    private readonly focusJobs: readonly number[] = [...solution.vehicleOf.keys()],
  ) {
    this.centre = focusJobs[0];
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

  iterate(iterations: number, temperature: number): void {
    const { solution, random, prices } = this;
    const meanMargin = temperature * solution.meanLeg;
    for (let iteration = 0; iteration < iterations; iteration++) {
      // Drawn first, so that a change that is sure to be refused can be abandoned half-way.
      const margin = -meanMargin * Math.log(1 - random.fraction());
      const accepted =
        this.change(margin) && solution.routeCostChange(prices) + solution.leftOverChange() <= margin;
      if (accepted) this.record.commit();
      else solution.undo();
    }
  }

  private change(margin: number): boolean {
    const { solution, random } = this;
    const troubleRate = solution.unplaced.size > 0 ? leftOverRate : infeasibleRate;
    if (solution.unplaced.size + solution.infeasible.size > 0 && random.chance(troubleRate)) {
      this.centre = this.jobInTrouble();
      this.ruin.makeRoomFor(this.centre);
      return this.rebuild(margin);
    }
    this.centre = random.chance(stayNearbyRate) ? this.nearbyJob() : random.pickItem(this.focusJobs);
    if (solution.vehicleOf[this.centre] >= 0 && random.chance(handOverAloneRate)) {
      this.exchange.handOver(solution.vehicleOf[this.centre], margin);
      return true;
    }
    this.ruin.around(this.centre);
    return this.rebuild(margin);
  }

  private jobInTrouble(): number {
    const { unplaced, infeasible, routes } = this.solution;
    const trouble = this.random.below(unplaced.size + infeasible.size);
    if (trouble < unplaced.size) return unplaced.items[trouble];
    const route = routes[infeasible.items[trouble - unplaced.size]];
    return route.jobAt(this.random.below(route.length));
  }

  private nearbyJob(): number {
    const neighbours = this.proximity.jobs[this.centre];
    return neighbours[this.random.below(Math.min(NEXT_CENTRE_AMONG, neighbours.length))];
  }

  private rebuild(margin: number): boolean {
    const { solution, exchange, random, centre } = this;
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
