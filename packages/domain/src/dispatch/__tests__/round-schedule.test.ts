import fc from 'fast-check';
import { addMinutes, minutesBetween } from '../../company-time';
import { findBestInsertionIndex, insertStop } from '../insertion';
import { inChosenOrder, inOrderTaken, roundDay, scheduleRound, timetableOf } from '../round-schedule';
import { defaultWorkDate, workDateAfterRescheduling } from '../work-date';
import { totalTravelKm, workloadMin } from '../workload';
import { at, between, clock, monday, MONDAY, PARIS, stop, THE_DAY_BEFORE, TUESDAY } from './builders';

const starts = (stops, now = THE_DAY_BEFORE) =>
  scheduleRound(stops, monday, now).map(({ expectedStart }) => clock(expectedStart));
const risks = (stops, now) => scheduleRound(stops, monday, now).map(({ lateRisks }) => lateRisks);

const anyStop = fc
  .record({
    opens: fc.nat(900),
    width: fc.nat(480),
    estimatedDurationMin: fc.integer({ min: 1, max: 180 }),
    travelMinEst: fc.nat(60),
  })
  .map(({ opens, width, ...rest }) =>
    stop(0, {
      ...rest,
      plannedStart: addMinutes(monday.start, opens),
      plannedEnd: addMinutes(monday.start, opens + width),
    }),
  );
const anyRound = fc.array(anyStop, { maxLength: 8 });

describe('scheduled starts', () => {
  test('follow the shift, the travel and the work before', () => {
    expect(starts([stop(1), stop(2, { travelMinEst: 10 })])).toEqual(['08:30', '09:40']);
  });

  test('wait for the window, or for a time chosen on the board', () => {
    expect(starts([stop(1, between('10:00', '12:00')), stop(2, { notBefore: at('14:00') })])).toEqual([
      '10:00',
      '14:00',
    ]);
  });

  test('are on the chosen day of a window that spans several', () => {
    expect(starts([stop(1, { plannedStart: at('15:00', '2027-01-08'), travelMinEst: 0 })])).toEqual([
      '08:00',
    ]);
  });

  test('are never in the past', () => {
    expect(starts([stop(1)], at('11:12'))).toEqual(['11:42']);
  });

  test('come before the shift only for a window that the shift would miss', () => {
    expect(starts([stop(1, between('00:30', '01:30'))])).toEqual(['00:30']);
    expect(starts([stop(1, between('06:00', '12:00'))])).toEqual(['08:30']);
  });

  test('of a past day stay on that day, though its unfinished work is late', () => {
    const [timing] = timetableOf([stop(1)], monday, at('09:00', TUESDAY));
    expect(timing).toMatchObject({ expectedStart: at('08:30'), lateRisks: ['window'] });
  });

  test('count elapsed time on the night that the clocks go forward', () => {
    const night = stop(1, { plannedStart: at('01:30', '2027-03-28'), plannedEnd: at('01:45', '2027-03-28') });
    const [{ expectedEnd }] = scheduleRound([night], roundDay('2027-03-28', '08:00', PARIS), THE_DAY_BEFORE);
    expect(clock(expectedEnd)).toBe('03:30');
  });

  test('always leave room for the work and the travel before, and respect the present and the window', () => {
    fc.assert(
      fc.property(anyRound, fc.nat(1400), (stops, minute) => {
        const now = addMinutes(monday.start, minute);
        scheduleRound(stops, monday, now).forEach(({ expectedStart, expectedEnd }, index, timings) => {
          const freeAt = timings[index - 1]?.expectedEnd ?? now;
          expect(minutesBetween(freeAt, expectedStart)).toBeGreaterThanOrEqual(stops[index].travelMinEst);
          expect(expectedStart >= stops[index].plannedStart).toBe(true);
          expect(minutesBetween(expectedStart, expectedEnd)).toBe(stops[index].estimatedDurationMin);
        });
      }),
    );
  });
});

describe('late risk', () => {
  const working = stop(1, {
    status: 'working',
    travellingAt: at('08:00'),
    onsiteAt: at('08:30'),
    workingAt: at('08:30'),
  });
  const next = stop(2, between('09:00', '10:30'));

  test('reaches later stops as the one under way overruns', () => {
    expect(risks([working, next], at('10:00'))).toEqual([[], []]);
    expect(risks([working, next], at('10:01'))).toEqual([[], ['window']]);
  });

  test('counts a finish exactly at the deadline as a miss', () => {
    expect(risks([stop(1, { slaDueAt: at('09:30') })], at('07:00'))).toEqual([['deadline']]);
    expect(risks([stop(1, { slaDueAt: at('09:31') })], at('07:00'))).toEqual([[]]);
  });

  test('counts the travel already done', () => {
    const travelling = stop(1, {
      ...between('08:00', '09:30'),
      status: 'travelling',
      travellingAt: at('09:00'),
    });
    expect(risks([travelling], at('09:25'))).toEqual([[]]);
  });

  test('is lifted by an early finish, and never marks finished work', () => {
    const done = { ...working, status: 'done', doneAt: at('08:45'), slaDueAt: at('08:00') };
    expect(risks([done, stop(2, between('09:00', '09:20'))], at('08:46'))).toEqual([[], []]);
  });
});

describe('order', () => {
  const numbers = (stops) => stops.map(({ number }) => number);
  const begun = stop(3, { status: 'travelling', travellingAt: at('08:00') });
  const setting = { day: monday, now: THE_DAY_BEFORE, minutes: (_, to) => to.travelMinEst };

  test('puts what the technician has begun first', () => {
    expect(numbers(inOrderTaken([stop(1), stop(2), begun]))).toEqual([3, 1, 2]);
    expect(numbers(inChosenOrder([begun, stop(1), stop(2)], ['stop-2', 'stop-1', 'stop-3']))).toEqual([
      3, 2, 1,
    ]);
    expect(numbers(insertStop([begun], stop(1), 0))).toEqual([3, 1]);
  });

  test('fits a new stop where it is on the way', () => {
    const minutes = (from, to) => 10 * Math.abs((from?.number ?? 0) - to.number);
    expect(findBestInsertionIndex([stop(1), stop(3)], stop(2), { ...setting, minutes })).toBe(1);
  });

  test('puts a new stop first when its deadline needs it', () => {
    expect(findBestInsertionIndex([stop(1)], stop(2, { slaDueAt: at('10:00') }), setting)).toBe(0);
  });

  test('never picks a place that misses more windows than another would', () => {
    fc.assert(
      fc.property(anyRound, anyStop, (stops, added) => {
        const missed = (index) => risks(insertStop(stops, added, index), THE_DAY_BEFORE).flat().length;
        const fewest = Math.min(...[...stops, added].map((_, index) => missed(index)));
        expect(missed(findBestInsertionIndex(stops, added, setting))).toBe(fewest);
      }),
    );
  });
});

describe('the day of the work', () => {
  const week = { scheduledDate: null, plannedStart: at('00:30'), plannedEnd: at('18:00', '2027-01-15') };

  test('is the first left in its window, in the company’s zone', () => {
    expect(defaultWorkDate(week, THE_DAY_BEFORE, PARIS)).toBe(MONDAY);
    expect(defaultWorkDate({ ...week, scheduledDate: MONDAY }, at('07:00', TUESDAY), PARIS)).toBe(TUESDAY);
  });

  test('survives a new window that still holds it', () => {
    expect(workDateAfterRescheduling({ ...week, scheduledDate: TUESDAY }, THE_DAY_BEFORE, PARIS)).toBe(
      TUESDAY,
    );
    expect(workDateAfterRescheduling({ ...week, scheduledDate: '2027-01-18' }, THE_DAY_BEFORE, PARIS)).toBe(
      MONDAY,
    );
  });
});

test('a 60 min job with 30 min of travel in a four-hour window loads 90 min', () => {
  expect(workloadMin([stop(1, between('08:00', '12:00'))])).toBe(90);
});

test('kilometres add up exactly', () => {
  expect(totalTravelKm([{ travelKmEst: 0.1 }, { travelKmEst: 0.2 }])).toBe(0.3);
});
