import fc from 'fast-check';
import { addDays, atTime } from '../../../company-time';
import { windowClock } from '../../window-clock';
import { dueRecurringVisits, nextRecurrenceDates, recurrenceDates, recurrenceWindow } from '../recurrence';

const timeZone = 'Europe/Paris';
const at = (date, time = '09:00') => ({ now: atTime(date, time, timeZone), timeZone });
const weekly = (...weekdays) => ({ frequency: 'weekly', weekdays });
const plan = (rhythm, details) => ({
  rhythm,
  startDate: '2027-01-01',
  endDate: null,
  startTime: '15:00',
  endTime: '16:00',
  windowDays: 1,
  leadDays: 14,
  siteIds: ['a'],
  contract: { startDate: '2026-01-01', endDate: null },
  ...details,
});
const due = (recurring, existing, clock) =>
  dueRecurringVisits(
    recurring,
    existing.map((date) => ({ siteId: 'a', date })),
    clock,
  ).map(({ date }) => date);

test.each([
  [
    'the 31st falls on a short month’s last day',
    { frequency: 'monthly', month: 1, on: { day: 31 } },
    '2027-01-31 2027-02-28 2027-03-31 2027-04-30',
  ],
  [
    'the 30th is never the 31st',
    { frequency: 'monthly', month: 1, on: { day: 30 } },
    '2027-01-30 2027-02-28 2027-03-30 2027-04-30',
  ],
  [
    'the first Monday of each quarter',
    { frequency: 'quarterly', month: 5, on: { week: 'first', weekday: 1 } },
    '2027-02-01 2027-05-03 2027-08-02 2027-11-01',
  ],
  [
    'the last Friday, twice a year',
    { frequency: 'halfYearly', month: 4, on: { week: 'last', weekday: 5 } },
    '2027-04-30 2027-10-29 2028-04-28 2028-10-27',
  ],
  [
    '29 February',
    { frequency: 'yearly', month: 2, on: { day: 29 } },
    '2027-02-28 2028-02-29 2029-02-28 2030-02-28',
  ],
  [
    'fortnights count from the first visit',
    { frequency: 'fortnightly', weekdays: [1] },
    '2027-01-04 2027-01-18 2027-02-01 2027-02-15',
  ],
])('%s', (_, rhythm, dates) => {
  expect(nextRecurrenceDates(plan(rhythm), at('2026-12-20'), 4).join(' ')).toBe(dates);
});

test('every Monday at 15:00 is 15:00 on both sides of the change of clocks', () => {
  const mondays = plan(weekly(1));
  const starts = due(mondays, [], at('2027-03-19')).map(
    (date) => windowClock(timeZone).toPlanned(recurrenceWindow(mondays, date)).plannedStart,
  );
  expect(starts).toEqual(['2027-03-22T14:00:00.000Z', '2027-03-29T13:00:00.000Z']);
});

test('"every Monday" switched on on a Friday makes no Friday job', () => {
  expect(due(plan(weekly(1), { startDate: '2027-03-19' }), [], at('2027-03-19'))).toEqual([
    '2027-03-22',
    '2027-03-29',
  ]);
});

test('today counts until its window closes, by the company’s clock', () => {
  expect(due(plan(weekly(1)), [], at('2027-03-22', '00:30'))[0]).toBe('2027-03-22');
  expect(due(plan(weekly(1)), [], at('2027-03-22', '16:00'))[0]).toBe('2027-03-29');
});

test('neither a visit nor its window passes the contract’s end', () => {
  const ending = plan(weekly(1), {
    windowDays: 5,
    contract: { startDate: '2026-01-01', endDate: '2027-03-23' },
  });
  expect(due(ending, [], at('2027-03-19'))).toEqual(['2027-03-22']);
  expect(recurrenceWindow(ending, '2027-03-22').to).toBe('2027-03-23');
});

test('a visit left on the old day stands for its week, but a day that is added is made', () => {
  expect(due(plan(weekly(2)), ['2027-03-22'], at('2027-03-19'))).toEqual(['2027-03-30']);
  expect(due(plan(weekly(1, 2)), ['2027-03-22'], at('2027-03-19'))).toEqual([
    '2027-03-23',
    '2027-03-29',
    '2027-03-30',
  ]);
});

test('a monthly plan made yearly still makes this year’s visit', () => {
  const yearly = plan({ frequency: 'yearly', month: 4, on: { day: 1 } });
  expect(due(yearly, ['2027-03-01'], at('2027-03-19'))).toEqual(['2027-04-01']);
});

test('run at any intervals within the lead, a plan makes each of its dates once', () => {
  const rhythms = fc.oneof(
    fc.record({
      frequency: fc.constantFrom('weekly', 'fortnightly'),
      weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    }),
    fc.record({
      frequency: fc.constantFrom('monthly', 'quarterly'),
      month: fc.integer({ min: 1, max: 12 }),
      on: fc.record({ day: fc.integer({ min: 1, max: 31 }) }),
    }),
  );
  fc.assert(
    fc.property(rhythms, fc.array(fc.nat(14), { maxLength: 10 }), (rhythm, gaps) => {
      const made = [];
      let today = '2027-01-01';
      for (const gap of [0, ...gaps])
        made.push(...due(plan(rhythm), made, at((today = addDays(today, gap)))));
      expect(made).toEqual(recurrenceDates(plan(rhythm), '2027-01-01', addDays(today, 14)));
    }),
    { numRuns: 30 },
  );
});
