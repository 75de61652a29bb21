import { addMinutes, atTime } from '@roundbook/domain';
import fc from 'fast-check';
import { clockTime, DAY_MIN, layOutBlocks, minuteOn, snapToQuarter } from '../day-layout';

const PARIS = 'Europe/Paris';
const DATE = '2027-03-08';
const stop = (start, minutes) => {
  const scheduledStart = addMinutes(atTime(DATE, '00:00', PARIS), start);
  return { scheduledStart, scheduledEnd: addMinutes(scheduledStart, minutes) };
};

it.each(['2027-03-28', '2027-10-31'])('puts 09:00 on the 09:00 line when the clocks change on %s', (date) => {
  expect(clockTime(minuteOn(date, atTime(date, '09:00', PARIS), PARIS))).toBe('09:00');
});

it('drops work on a quarter of an hour within the day', () => {
  expect([-20, 487, 488, 1500].map(snapToQuarter).map(clockTime)).toEqual([
    '00:00',
    '08:00',
    '08:15',
    '23:45',
  ]);
});

it('narrows only the blocks that overlap', () => {
  const blocks = layOutBlocks([stop(480, 60), stop(500, 60), stop(560, 60)], DATE, PARIS, DAY_MIN);
  expect(blocks.map(({ track, tracks }) => `${track + 1}/${tracks}`)).toEqual(['1/2', '2/2', '1/1']);
});

it('never hides a block behind another or outside the grid', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.integer({ min: -200, max: 1600 }), fc.nat(300))), (spans) => {
      const blocks = layOutBlocks(
        spans.map(([start, minutes]) => stop(start, minutes)),
        DATE,
        PARIS,
        DAY_MIN,
      );
      expect(blocks).toHaveLength(spans.length);
      return blocks.every(
        (a) =>
          a.start >= 0 &&
          a.end <= DAY_MIN &&
          blocks.every(
            (b) =>
              a === b ||
              a.end <= b.start ||
              b.end <= a.start ||
              (a.track !== b.track && a.tracks === b.tracks),
          ),
      );
    }),
  );
});
