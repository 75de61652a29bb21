import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import {
  addMonths,
  atTime,
  canonicalTimeZone,
  dateIn,
  endOfDay,
  endOfMonth,
  minutesBetween,
  startOfDay,
  startOfWeek,
  timeIn,
  toInstant,
} from '../company-time';

const PARIS = 'Europe/Paris';

it('puts a job at 00:30 on 12 January, Paris time, on the 12th', () => {
  const start = atTime('2027-01-12', '00:30', PARIS);
  expect([start, dateIn(start, PARIS), timeIn(start, PARIS)]).toEqual([
    '2027-01-11T23:30:00.000Z',
    '2027-01-12',
    '00:30',
  ]);
});

it.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('gives %s its %i hours', (date, hours) => {
  expect(minutesBetween(startOfDay(date, PARIS), endOfDay(date, PARIS))).toBe(hours * 60);
});

it('keeps every moment inside its own day, in any zone', () => {
  const zones = fc.constantFrom(PARIS, 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati');
  const moments = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) }).map(toInstant);
  fc.assert(
    fc.property(moments, zones, (moment, zone) => {
      const date = dateIn(moment, zone);
      expect(startOfDay(date, zone) <= moment && moment < endOfDay(date, zone)).toBe(true);
    }),
  );
});

it.each([PARIS, 'America/Santiago', 'America/St_Johns', 'Australia/Lord_Howe', 'Europe/London'])(
  'resolves local times as Temporal does around the transitions of %s',
  (zone) => {
    for (const start of ['2027-01-01', '2027-07-01']) {
      const transition = Temporal.PlainDate.from(start).toZonedDateTime(zone).getTimeZoneTransition('next');
      for (let minutes = -150; minutes <= 150; minutes += 10) {
        const local = transition.toPlainDateTime().add({ minutes });
        const [date, time] = local.toString({ smallestUnit: 'minute' }).split('T');
        expect(atTime(date, time, zone)).toBe(toInstant(local.toZonedDateTime(zone).epochMilliseconds));
      }
    }
  },
);

it('converts times without formatToParts, which is unreliable in Hermes on iOS', () => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
  expect(atTime('2027-06-01', '12:00', 'Asia/Kathmandu')).toBe('2027-06-01T06:15:00.000Z');
  expect(timeIn('2027-06-01T06:15:00.000Z', 'UTC')).toBe('06:15');
  expect(formatToParts).not.toHaveBeenCalled();
  formatToParts.mockRestore();
});

it('knows the calendar', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(endOfMonth('2028-02-10')).toBe('2028-02-29');
  expect(startOfWeek('2027-01-10')).toBe('2027-01-04');
});

it('accepts zone names in any case, and no bare offset or abbreviation', () => {
  expect(['europe/paris', '+01:00', 'Europe/Nowhere', 'CET', 'utc'].map(canonicalTimeZone)).toEqual([
    PARIS,
    null,
    null,
    null,
    'UTC',
  ]);
});
