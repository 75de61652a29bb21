import Decimal from 'decimal.js';
import { NO_MONEY, roundMoney, subtractMoney, type Money } from './money';
import type { BillingRates, WorkingTerms } from './rates';

export interface PriceableVisit extends BillingRates, WorkingTerms {
  travelMin: number;
  workMin: number;
  overtimeMin: number;
  /** Null while the distance is missing. */
  km: number | null;
  /** Null while a manager has yet to say whether an unfinished visit is billed. */
  billed: boolean | null;
}

export interface VisitPrice {
  labour: Money;
  overtimePremium: Money;
  travel: Money;
  billable: Money;
  subcontractCost: Money;
}

type Bill = Omit<VisitPrice, 'subcontractCost'>;

const NO_BILL: Bill = { labour: NO_MONEY, overtimePremium: NO_MONEY, travel: NO_MONEY, billable: NO_MONEY };

/** Dividing last keeps an exact half cent exact. */
function fromRateMinutes(rateMinutes: Decimal): Money {
  return roundMoney(rateMinutes.dividedBy(60));
}

/** The parts are steps between rounded running totals, so they add up to the total rounded once. */
function billOf(visit: PriceableVisit): Bill {
  const work = new Decimal(visit.hourlyRate).times(visit.workMin);
  const premium = new Decimal(visit.overtimeRate).minus(visit.hourlyRate).times(visit.overtimeMin);
  const distance = new Decimal(visit.travelRatePerKm).times(visit.km ?? 0).times(60);

  const labour = fromRateMinutes(work);
  const withPremium = fromRateMinutes(work.plus(premium));
  const billable = fromRateMinutes(work.plus(premium).plus(distance));
  return {
    labour,
    overtimePremium: subtractMoney(withPremium, labour),
    travel: subtractMoney(billable, withPremium),
    billable,
  };
}

function subcontractCostOf({ employment, subcontractRate, travelMin, workMin }: PriceableVisit): Money {
  if (employment !== 'subcontractor' || subcontractRate === null) return NO_MONEY;
  return fromRateMinutes(new Decimal(subcontractRate).times(travelMin + workMin));
}

export function priceVisit(visit: PriceableVisit): VisitPrice {
  return { ...(visit.billed ? billOf(visit) : NO_BILL), subcontractCost: subcontractCostOf(visit) };
}
