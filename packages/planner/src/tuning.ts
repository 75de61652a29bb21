/**
 * The search's settings, chosen on public instances other than those that the benchmark reports.
 * Costs and temperatures are in mean legs of the current plan, and rates are shares of iterations.
 */
export const TUNING = {
  firstTemperature: 4.5,
  lastTemperature: 0.08,
  /** Above 1, more of the time is spent hot, where the number and the shape of the routes are settled. */
  coolingDelay: 1.4,

  /** An initial plan gets this many iterations times the square of the job count. */
  initialIterationsPerJobPair: 0.8,
  /** Initial plans are added until this share of the budget is spent. The rest goes to offspring. */
  initialBudgetShare: 0.35,
  offspringTemperature: 0.65,
  offspringIterationsPerJob: 40,
  /** The progress at which an offspring joins the schedule of `toleranceEnd`. */
  offspringPriceProgress: 0.3,
  minFocusJobs: 30,
  /** Limits on the jobs that an offspring inherits from its donor. */
  maxDonatedShare: 0.5,
  maxDonatedJobs: 150,
  /** A parent's round is dissolved when the donor takes all but this share of its jobs. */
  minRemainderShare: 0.3,
  /** The share of successors in which a plan must differ from all others to replace the worst. */
  minDiversity: 0.12,

  /** Ruining next to the last ruin finds that part of the matrix still in the processor's cache. */
  stayNearbyRate: 0.6,
  /** Making room for a job that is left over, or on a late or overloaded route. */
  leftOverRate: 0.3,
  infeasibleRate: 0.08,

  mostRemoved: 15,
  longestString: 7,
  /** How often a string spares some stops in its middle, and how likely that gap is to grow by one. */
  gapRate: 0.5,
  gapGrowth: 0.9,

  tailExchangeRate: 0.15,
  handOverRate: 0.16,
  handOverAloneRate: 0.08,
  handOverAfterRate: 0.7,
  handOverSlack: 2,

  /** How often the best position so far is overlooked, so that recreating is not always greedy. */
  blinkRate: 0.01,
  nearbyJobs: 30,
  nearbyBases: 2,
  /** Routes stop being tried once their nearest job is this much too far to beat the best position. */
  reach: 1,
  everyRouteRate: 0.02,
  newRouteRate: 0.06,

  lowestLatenessPrice: 6,
  lowestOverloadPrice: 1,
  priceAgility: 40,
  /** The share of routes that may be late or overloaded at first, and the progress by which none may. */
  toleratedShare: 0.3,
  toleranceEnd: 0.5,
  /** With no plan yet that places every job, the search gives up on it at this progress. */
  lastHope: 0.75,
};
