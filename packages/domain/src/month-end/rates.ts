import type { Instant } from '../company-time';
import type { Employment } from '../vocabulary';
import type { Money } from './money';

export interface BillingRates {
  hourlyRate: Money;
  overtimeRate: Money;
  travelRatePerKm: Money;
}

export interface WorkingTerms {
  employment: Employment;
  firm: string;
  dailyHours: number;
  subcontractRate: Money | null;
}

export type RateHistory<Rates> = readonly (Rates & { effectiveFrom: Instant })[];

/** The latest change in effect by then. The first one also covers whatever came before it. */
function inEffectAt<Rates>(history: RateHistory<Rates>, moment: Instant): Rates {
  const oldestFirst = [...history].sort((a, b) => a.effectiveFrom.localeCompare(b.effectiveFrom));
  return oldestFirst.findLast(({ effectiveFrom }) => effectiveFrom <= moment) ?? oldestFirst[0];
}

export function billingRatesAt(history: RateHistory<BillingRates>, moment: Instant): BillingRates {
  const { hourlyRate, overtimeRate, travelRatePerKm } = inEffectAt(history, moment);
  return { hourlyRate, overtimeRate, travelRatePerKm };
}

export function workingTermsAt(history: RateHistory<WorkingTerms>, moment: Instant): WorkingTerms {
  const { employment, firm, dailyHours, subcontractRate } = inEffectAt(history, moment);
  return { employment, firm, dailyHours, subcontractRate };
}
