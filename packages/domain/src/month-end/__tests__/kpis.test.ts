import { axisMarks, kpiFiguresOf } from '../kpis';

const nothing = {
  visits: 0,
  done: 0,
  slaMet: 0,
  onsiteMin: 0,
  overtimeMin: 0,
  billable: '0.00',
  subcontractCost: '0.00',
};

it('works out ratios from the sums, not from the parts’ ratios', () => {
  const figures = kpiFiguresOf([
    { ...nothing, done: 3, slaMet: 3, onsiteMin: 90, billable: '0.10' },
    { ...nothing, done: 1, slaMet: 0, onsiteMin: 110, billable: '0.20' },
  ]);
  expect(figures).toMatchObject({ done: 4, slaCompliance: 75, averageOnsiteMin: 50, billable: '0.30' });
});

it('has no compliance, rather than 0%, when nothing was done', () => {
  expect(kpiFiguresOf([])).toEqual({ ...nothing, slaCompliance: null, averageOnsiteMin: null });
});

it('never rounds a miss away', () => {
  expect(kpiFiguresOf([{ ...nothing, done: 10_000, slaMet: 9999 }]).slaCompliance).toBe(99.9);
});

it.each([
  [0, [0, 1]],
  [3, [0, 1, 2, 3]],
  [9, [0, 5, 10]],
  [100, [0, 25, 50, 75, 100]],
  [12_340.5, [0, 5000, 10_000, 15_000]],
])('marks an axis up to %d in whole steps', (largest, marks) => {
  expect(axisMarks(largest)).toEqual(marks);
});
