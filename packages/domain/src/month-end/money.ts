import Decimal from 'decimal.js';

/** An amount as text with two decimals, so that no float ever holds it. */
export type Money = string;

export const NO_MONEY: Money = '0.00';

export function roundMoney(amount: Decimal.Value): Money {
  return new Decimal(amount).toFixed(2, Decimal.ROUND_HALF_UP);
}

export function sumMoney(amounts: readonly Money[]): Money {
  return roundMoney(amounts.reduce((sum, amount) => sum.plus(amount), new Decimal(0)));
}

export function subtractMoney(amount: Money, taken: Money): Money {
  return roundMoney(new Decimal(amount).minus(taken));
}
