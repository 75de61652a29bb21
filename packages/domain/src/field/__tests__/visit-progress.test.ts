import fc from 'fast-check';
import { addMinutes } from '../../company-time';
import { FIELD_STEPS } from '../status-order';
import { correctTapTime } from '../tap-time';
import {
  acceptsStep,
  afterFailure,
  afterStep,
  afterWithdrawal,
  endedByTechnician,
  lastStepAt,
} from '../visit-progress';

const at = (time) => `2027-03-08T${time}:00.000Z`;
const assigned = {
  status: 'assigned',
  outcome: null,
  failureReason: null,
  assignedAt: at('07:00'),
  travellingAt: null,
  onsiteAt: null,
  workingAt: null,
  endedAt: null,
};
const working = {
  ...assigned,
  status: 'working',
  travellingAt: at('08:00'),
  onsiteAt: at('08:30'),
  workingAt: at('08:35'),
};

describe('a visit', () => {
  test('accepts only its next step', () => {
    expect(FIELD_STEPS.filter((step) => acceptsStep(assigned, step))).toEqual(['travelling']);
    expect(FIELD_STEPS.filter((step) => acceptsStep(working, step))).toEqual(['done']);
  });

  test('accepts nothing after Finish or "Can’t complete"', () => {
    for (const ended of [
      afterStep(working, 'done', at('10:00')),
      afterFailure(working, 'other', at('10:00')),
    ])
      expect(FIELD_STEPS.filter((step) => acceptsStep(ended, step))).toEqual([]);
  });

  test('that was finished offline before it was cancelled ends at the Finish', () => {
    const cancelled = afterWithdrawal(working, 'cancelled', at('15:00'));
    expect(afterStep(cancelled, 'done', at('10:00'))).toMatchObject({
      outcome: 'cancelled',
      endedAt: at('10:00'),
    });
  });

  test('keeps its times in order, whatever the phone’s clock says and whenever dispatch withdraws it', () => {
    const event = fc.tuple(
      fc.constantFrom(...FIELD_STEPS, 'failed', 'cancelled'),
      fc.integer({ min: -600, max: 600 }),
    );
    fc.assert(
      fc.property(fc.array(event, { minLength: 10, maxLength: 30 }), (events) => {
        const visit = events.reduce((visit, [kind, error], index) => {
          const now = addMinutes(at('07:00'), index * 20);
          const tapped = correctTapTime(
            { at: addMinutes(now, error), clockOffsetMs: 0 },
            { previous: lastStepAt(visit), now },
          ).at;
          if (kind === 'cancelled') return visit.outcome ? visit : afterWithdrawal(visit, kind, now);
          if (kind === 'failed')
            return endedByTechnician(visit) ? visit : afterFailure(visit, 'other', tapped);
          return acceptsStep(visit, kind) ? afterStep(visit, kind, tapped) : visit;
        }, assigned);
        const times = [
          visit.assignedAt,
          visit.travellingAt,
          visit.onsiteAt,
          visit.workingAt,
          visit.endedAt,
        ].filter(Boolean);
        expect(times).toEqual(times.toSorted());
        expect(visit.endedAt === null).toBe(visit.outcome === null);
      }),
    );
  });
});

describe('the time of a tap', () => {
  const bounds = { previous: at('11:00'), now: at('14:00') };
  const sevenMinutesFast = { at: at('12:05'), clockOffsetMs: -7 * 60_000 };

  test('is corrected by the offset stored with it', () => {
    expect(correctTapTime({ ...sevenMinutesFast, sentAt: at('14:07') }, bounds)).toEqual({
      at: at('11:58'),
      suspect: false,
    });
  });

  test('is suspect when the offset has jumped since', () => {
    expect(correctTapTime({ ...sevenMinutesFast, sentAt: at('14:00') }, bounds)).toEqual({
      at: at('11:58'),
      suspect: true,
    });
  });

  test('is never in the future, nor before the previous event', () => {
    expect(correctTapTime({ at: at('14:01'), clockOffsetMs: 0 }, bounds)).toEqual({
      at: at('14:00'),
      suspect: false,
    });
    expect(correctTapTime({ at: '1970-01-01T00:00:00.000Z', clockOffsetMs: 0 }, bounds)).toEqual({
      at: at('11:00'),
      suspect: true,
    });
  });
});
