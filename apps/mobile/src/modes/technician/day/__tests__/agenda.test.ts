import { agendaOf, foldableCount, nextJobIn } from '../agenda';

const TODAY = '2027-01-12';
const UNSTARTED = {
  status: 'assigned',
  outcome: null,
  travellingAt: null,
  endedAt: null,
  report: null,
  draft: null,
};

const job = (details) => ({ ...UNSTARTED, scheduledDate: TODAY, ...details });
const finished = (at, details) =>
  job({
    status: 'done',
    outcome: 'done',
    travellingAt: at,
    endedAt: at,
    report: { status: 'submitted' },
    ...details,
  });
const agenda = (...jobs) => agendaOf(jobs, TODAY, 'Europe/Paris');

const LAST_WEEK = '2027-01-05T10:00:00.000Z';
const HALF_PAST_MIDNIGHT = '2027-01-11T23:30:00.000Z';

it.each([
  ['today’s work', job(), ['today']],
  ['tomorrow’s work', job({ scheduledDate: '2027-01-13' }), ['upcoming']],
  ['work left from yesterday', job({ scheduledDate: '2027-01-11' }), ['outstanding']],
  ['a forgotten Finish', job({ status: 'working', travellingAt: LAST_WEEK }), ['outstanding']],
  [
    'work begun a day early',
    job({ scheduledDate: '2027-01-13', status: 'onsite', travellingAt: HALF_PAST_MIDNIGHT }),
    ['today'],
  ],
  ['work done just after the company’s midnight', finished(HALF_PAST_MIDNIGHT), ['today']],
  ['old work that is reported', finished(LAST_WEEK), []],
  ['a missing report', finished(LAST_WEEK, { report: null }), ['outstanding']],
  [
    'a report sent back',
    finished(LAST_WEEK, { outcome: 'failed', report: { status: 'draft', returnComment: 'Why?' } }),
    ['outstanding'],
  ],
  ['a report changed since it was submitted', finished(LAST_WEEK, { draft: {} }), ['outstanding']],
  ['a change that the server refused', finished(LAST_WEEK, { needsAttention: true }), ['outstanding']],
  [
    'the draft of cancelled work',
    finished(LAST_WEEK, { outcome: 'cancelled', report: { status: 'draft' } }),
    [],
  ],
])('places %s', (_, work, lists) => {
  expect(['outstanding', 'today', 'upcoming'].filter((list) => agenda(work)[list].length > 0)).toEqual(lists);
});

it('leads to the work under way, or else to the first stop left', () => {
  const [first, second] = [job(), job({ status: 'travelling', travellingAt: HALF_PAST_MIDNIGHT })];
  expect(nextJobIn(agenda(first, second))).toBe(second);
  expect(nextJobIn(agenda(finished(HALF_PAST_MIDNIGHT), first, job()))).toBe(first);
  expect(nextJobIn(agenda(job({ scheduledDate: '2027-01-13' })))).toBeUndefined();
});

it('folds three or more settled stops, and only ahead of something left to do', () => {
  const done = finished(HALF_PAST_MIDNIGHT);
  expect(foldableCount([done, done, done, job(), done])).toBe(3);
  expect(foldableCount([done, done, job()])).toBe(0);
  expect(foldableCount([done, done, done])).toBe(0);
  expect(foldableCount([done, done, { ...done, report: null }, job()])).toBe(0);
});
