import { atTime, decisiveObstacle, obstacleFinder, plannableDays, plannableShift, roundDay } from '../..';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const at = (time, date = MONDAY) => atTime(date, time, 'Europe/Paris');
const tom = {
  id: 'tom',
  active: true,
  employment: 'employee',
  skillIds: [],
  dailyHours: 8,
  workingWeekdays: [1],
  absences: [],
};
const work = {
  technicianId: null,
  subcontracted: false,
  requiredSkillIds: [],
  overriddenSkillIds: [],
  plannedStart: at('08:00'),
  plannedEnd: at('23:30'),
  estimatedDurationMin: 180,
};
const shiftOf = (changes = {}, { start = '08:00', now = at('06:00') } = {}) =>
  plannableShift({ ...tom, ...changes }, roundDay(MONDAY, start, 'Europe/Paris'), now);

test('a skill waived for one technician is still needed of the others', () => {
  const obstacleIn = obstacleFinder({
    ...work,
    technicianId: 'tom',
    requiredSkillIds: ['gas'],
    overriddenSkillIds: ['gas'],
  });
  expect([shiftOf(), shiftOf({ id: 'una' })].map((shift) => obstacleIn(shift))).toEqual([null, 'skills']);
});

test('a night shift is not planned into the next day’s absence', () => {
  const absences = [{ startDate: TUESDAY, endDate: TUESDAY, status: 'requested' }];
  expect(obstacleFinder(work)(shiftOf({}, { start: '22:00' }))).toBeNull();
  expect(obstacleFinder(work)(shiftOf({ absences }, { start: '22:00' }))).toBe('tooLong');
});

test('only what is left of today’s shift is planned', () => {
  expect(obstacleFinder(work)(shiftOf({}, { now: at('12:00') }))).toBeNull();
  expect(obstacleFinder(work)(shiftOf({}, { now: at('14:00') }))).toBe('tooLong');
});

test('the reason given is that of the shift that came nearest to fitting', () => {
  expect(decisiveObstacle(['skills', 'absent', 'dayOff'])).toBe('absent');
  expect(decisiveObstacle(['absent', null])).toBe('full');
  expect(decisiveObstacle([])).toBe('nobody');
});

test.each([
  ['2027-01-04', '2027-01-13', MONDAY, '2027-01-13'],
  ['2027-01-04', '2027-01-05', MONDAY, MONDAY],
  ['2027-03-01', '2027-06-30', '2027-03-01', '2027-03-31'],
])('of %s to %s, one plan covers %s to %s', (from, to, first, last) => {
  expect(plannableDays({ from, to }, MONDAY)).toEqual({ from: first, to: last });
});
