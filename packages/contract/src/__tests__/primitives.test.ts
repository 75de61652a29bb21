import { z } from 'zod';
import { instantInput, localDate, moneyInput, typedNumber } from '../primitives';

it.each([
  ['45,50', '45.50'],
  [' 45.5 ', '45.50'],
  ['1 200', '1200.00'],
  [',5', '0.50'],
])('reads the rate "%s" as %s', (typed, amount) => {
  expect(moneyInput.parse(typed)).toBe(amount);
});

it.each(['', '-1', '1,234', '1.234,50', '1e3', 'abc', '100000.01'])('refuses the rate "%s"', (typed) => {
  expect(moneyInput.safeParse(typed).success).toBe(false);
});

it('reads a typed number, and takes a blank for none rather than zero', () => {
  const hours = typedNumber(z.number().min(0));
  expect([hours.parse('7,5'), hours.parse(8), hours.safeParse(' ').success]).toEqual([7.5, 8, false]);
});

it('turns a timestamp into UTC, and refuses one without an offset', () => {
  expect(instantInput.parse('2027-03-27T10:00:00+01:00')).toBe('2027-03-27T09:00:00.000Z');
  expect(instantInput.safeParse('2027-03-27T10:00:00').success).toBe(false);
});

it.each(['2027-02-29', '0000-01-01', '07/01/2027'])('refuses the date %s', (date) => {
  expect(localDate.safeParse(date).success).toBe(false);
});
