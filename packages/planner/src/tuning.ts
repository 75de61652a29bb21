/**
 * The search's settings, chosen on public instances other than those that the benchmark reports.
 * Costs and temperatures are in mean legs of the current plan, and rates are shares of iterations.
 */
export const TUNING = {
  firstTemperature: 4.5,
  lastTemperature: 0.08,
  /** Above 1, more of the time is spent hot, where the number and the shape of the routes are settled. */
  coolingDelay: 1.4,
  /** In iterations a job. Past this, starting afresh gains more than cooling more slowly. */
  longestCooling: 1200,
  /** Ruining next to the last ruin finds that part of the matrix still in the processor's cache. */
  stayNearbyRate: 0.7,
  /** Making room for a job that is left over, or on a late or overloaded route. */
  leftOverRate: 0.3,
  infeasibleRate: 0.08,

  mostRemoved: 20,
  longestString: 7,
  /** How often a string spares some stops in its middle, and how likely that gap is to grow by one. */
  gapRate: 0.5,
  gapGrowth: 0.9,

  tailExchangeRate: 0.2,
  handOverRate: 0.16,
  handOverAloneRate: 0.04,
  handOverAfterRate: 0.3,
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
  toleranceEnd: 0.6,
  /** With no plan yet that places every job, the search gives up on it at this progress. */
  lastHope: 0.75,
};
