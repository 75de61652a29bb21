import { sumBy } from '../collections';
import { sumMoney, type Money } from './money';

/** Figures that add up from one day or one client to the next. */
export interface KpiSums {
  visits: number;
  done: number;
  slaMet: number;
  /** Of the visits that finished their intervention. */
  onsiteMin: number;
  overtimeMin: number;
  billable: Money;
  subcontractCost: Money;
}

export interface KpiFigures extends KpiSums {
  /** A percentage with one decimal. Null, not 0, when nothing was done. */
  slaCompliance: number | null;
  averageOnsiteMin: number | null;
}

/** Rounding never turns a period with a miss into 100%. */
function complianceOf(slaMet: number, done: number): number {
  const percentage = Math.round((slaMet * 1000) / done) / 10;
  return slaMet < done ? Math.min(percentage, 99.9) : percentage;
}

export function kpiFiguresOf(parts: readonly KpiSums[]): KpiFigures {
  const done = sumBy(parts, (part) => part.done);
  const slaMet = sumBy(parts, (part) => part.slaMet);
  const onsiteMin = sumBy(parts, (part) => part.onsiteMin);
  return {
    visits: sumBy(parts, (part) => part.visits),
    done,
    slaMet,
    onsiteMin,
    overtimeMin: sumBy(parts, (part) => part.overtimeMin),
    billable: sumMoney(parts.map((part) => part.billable)),
    subcontractCost: sumMoney(parts.map((part) => part.subcontractCost)),
    slaCompliance: done === 0 ? null : complianceOf(slaMet, done),
    averageOnsiteMin: done === 0 ? null : Math.round(onsiteMin / done),
  };
}

/** Round marks for a chart's axis, from zero to the first one at or above the largest value. */
export function axisMarks(largest: number): number[] {
  const roughStep = Math.max(1, largest / 4);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    magnitude *
    ([1, 2, 2.5, 5].find(
      (factor) => Number.isInteger(factor * magnitude) && factor * magnitude >= roughStep,
    ) ?? 10);
  return Array.from({ length: Math.max(1, Math.ceil(largest / step)) + 1 }, (_, index) => index * step);
}
