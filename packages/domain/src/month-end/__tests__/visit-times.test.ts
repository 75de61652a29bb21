import { alignVisitMoments, checkVisitMoments, visitDurations } from '../visit-times';

const at = (time) => time && `2027-03-15T${time}:00.000Z`;
const moments = (travelling, onsite, working, ended) => ({
  travellingAt: at(travelling),
  onsiteAt: at(onsite),
  workingAt: at(working),
  endedAt: at(ended),
});

it.each([
  ['finished', moments('08:00', '08:30', '08:40', '10:00'), { travelMin: 30, workMin: 80, onsiteMin: 90 }],
  [
    'ended at the door',
    moments('08:00', '08:30', null, '08:45'),
    { travelMin: 30, workMin: 0, onsiteMin: 15 },
  ],
  ['ended on the road', moments('08:00', null, null, '08:20'), { travelMin: 20, workMin: 0, onsiteMin: 0 }],
])('times a visit that %s', (_, visit, durations) => {
  expect(visitDurations(visit)).toEqual(durations);
});

it.each([
  [moments('08:00', '08:00', '08:00', '12:00'), true, []],
  [moments('08:00', null, null, '08:20'), false, []],
  [moments('08:00', '08:30', null, '09:00'), true, [{ moment: 'workingAt', problem: 'missing' }]],
  [moments('08:00', null, '08:30', '09:00'), false, [{ moment: 'onsiteAt', problem: 'missing' }]],
  [moments('08:00', null, null, '07:00'), false, [{ moment: 'endedAt', problem: 'beforePrevious' }]],
  [moments('08:00', '08:30', '08:40', '12:01'), true, [{ moment: 'endedAt', problem: 'inFuture' }]],
])('checks corrected times %j', (visit, finished, problems) => {
  expect(checkVisitMoments(visit, finished, at('12:00'))).toEqual(problems);
});

it('takes a typed minute to mean the tap within it, when that keeps the steps in order', () => {
  const onsiteAt = '2027-03-15T08:30:40.000Z';
  expect(alignVisitMoments({ ...moments('08:00', null, '08:30', '08:29'), onsiteAt })).toMatchObject({
    workingAt: onsiteAt,
    endedAt: at('08:29'),
  });
});
