import type { Route } from './route';
import { TUNING } from './tuning';

const { lowestLatenessPrice, lowestOverloadPrice, priceAgility, toleratedShare, toleranceEnd } = TUNING;
/** More than placing any job could gain. */
const FORBIDDEN = 1e15;
const HIGHEST_RISE = 1000;
const LARGEST_STEP = 0.3;

/**
 * What a unit of lateness or overload costs. Passing through plans that break a rule a little
 * reaches good ones that tight windows and shifts would otherwise wall off.
 */
export class Prices {
  lateness = FORBIDDEN;
  overload = FORBIDDEN;
  private lowest = { lateness: FORBIDDEN, overload: FORBIDDEN };

  get strict(): boolean {
    return this.lateness === FORBIDDEN;
  }

  /** Even the highest price has not been enough to keep the rules. */
  get exhausted(): boolean {
    const { lowest } = this;
    return this.lateness >= lowest.lateness * HIGHEST_RISE || this.overload >= lowest.overload * HIGHEST_RISE;
  }

  tolerate(costOfTime: number, costOfLoad: number): void {
    this.lateness = lowestLatenessPrice * costOfTime;
    this.overload = lowestOverloadPrice * costOfLoad;
    this.lowest = { lateness: this.lateness, overload: this.overload };
  }

  penaltyOf(route: Route): number {
    return route.lateness * this.lateness + route.overload * this.overload;
  }

  /** Raises a price while too many routes break its rule, and lowers it otherwise. */
  adapt(routes: readonly Route[], progress: number, advance: number): void {
    if (this.strict) return;
    let [used, late, overloaded] = [0, 0, 0];
    for (const route of routes) {
      if (route.length > 0) used++;
      if (route.lateness > 0) late++;
      if (route.overload > 0) overloaded++;
    }
    const tolerated = used * toleratedShare * Math.max(0, 1 - progress / toleranceEnd);
    const step = Math.exp(Math.min(LARGEST_STEP, priceAgility * advance));
    const adapted = (price: number, lowest: number, breaches: number): number =>
      breaches > tolerated ? Math.min(price * step, lowest * HIGHEST_RISE) : Math.max(price / step, lowest);
    this.lateness = adapted(this.lateness, this.lowest.lateness, late);
    this.overload = adapted(this.overload, this.lowest.overload, overloaded);
  }
}
