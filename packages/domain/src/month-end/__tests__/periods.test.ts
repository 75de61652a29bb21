import fc from 'fast-check';
import { addDays, datesBetween } from '../..';
import { comparisonPeriod, presetPeriod, seriesStepOf, slicePeriod } from '../periods';

it.each([
  ['today', '2027-03-31', '2027-03-31'],
  ['thisWeek', '2027-03-29', '2027-04-04'],
  ['lastWeek', '2027-03-22', '2027-03-28'],
  ['thisMonth', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['thisQuarter', '2027-01-01', '2027-03-31'],
  ['lastQuarter', '2026-10-01', '2026-12-31'],
  ['thisYear', '2027-01-01', '2027-12-31'],
  ['lastYear', '2026-01-01', '2026-12-31'],
])('on 31 March, %s runs from %s to %s', (preset, from, to) => {
  expect(presetPeriod(preset, '2027-03-31')).toEqual({ from, to });
});

it.each([
  [
    'a past month with the whole month before',
    '2027-03-01',
    '2027-03-31',
    '2027-04-02',
    '2027-02-01',
    '2027-02-28',
  ],
  ['ten days with the ten before', '2027-03-05', '2027-03-14', '2027-04-02', '2027-02-23', '2027-03-04'],
  ['a running month with as many days', '2027-03-01', '2027-03-31', '2027-03-07', '2027-02-01', '2027-02-07'],
  [
    '30 days of March with February alone',
    '2027-03-01',
    '2027-03-31',
    '2027-03-30',
    '2027-02-01',
    '2027-02-28',
  ],
])('compares %s', (_, from, to, today, previousFrom, previousTo) => {
  expect(comparisonPeriod({ from, to }, today)).toEqual({ from: previousFrom, to: previousTo });
});

it('puts each day of a period in exactly one of at most 31 slices', () => {
  fc.assert(
    fc.property(fc.nat(400), fc.nat(730), (start, length) => {
      const period = { from: addDays('2027-01-01', start), to: addDays('2027-01-01', start + length) };
      const slices = slicePeriod(period, seriesStepOf(period));
      expect(slices.length).toBeLessThanOrEqual(31);
      expect(slices.flatMap(({ from, to }) => datesBetween(from, to))).toEqual(
        datesBetween(period.from, period.to),
      );
    }),
  );
});
