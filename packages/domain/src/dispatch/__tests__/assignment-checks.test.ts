import fc from 'fast-check';
import { ASSIGNMENT_WARNING_KINDS, checkAssignment, releaseObstacle } from '../assignment-checks';
import { deployObstacle } from '../deploy-checks';
import { rankCandidates } from '../ranking';
import { at, between, monday, MONDAY, PARIS, stop, technician, THE_DAY_BEFORE, TUESDAY } from './builders';

const setting = {
  now: THE_DAY_BEFORE,
  timeZone: PARIS,
  skillNames: new Map([
    ['e', 'Electrical'],
    ['f', 'Fibre'],
  ]),
};
const away = (status, startDate, endDate = startDate) => ({ absences: [{ status, startDate, endDate }] });

function check(details = {}, profile = {}, { earlier = [], later = [] } = {}) {
  const work = stop(9, details);
  return checkAssignment(
    {
      interventionId: work.id,
      technician: technician(profile),
      day: monday,
      before: [...earlier, ...later],
      after: [...earlier, work, ...later],
      interruptsVisit: false,
    },
    setting,
  );
}

describe('an assignment warns', () => {
  test('of nothing when the technician is skilled and free', () => {
    expect(check({ requiredSkillIds: ['e'] }, { skillIds: ['e'], ...away('rejected', MONDAY) })).toEqual([]);
  });

  test('of missing skills by name, unless they were overridden before', () => {
    expect(check({ requiredSkillIds: ['e', 'f'], overriddenSkillIds: ['f'] })).toEqual([
      { kind: 'missingSkills', skillNames: ['Electrical'] },
    ]);
  });

  test.each([
    ['approved', '2027-01-04', MONDAY, [{ kind: 'absenceApproved' }]],
    ['requested', MONDAY, '2027-01-15', [{ kind: 'absenceRequested' }]],
    ['approved', TUESDAY, TUESDAY, []],
  ])('of an absence by both its ends: %s from %s to %s', (status, from, to, expected) => {
    expect(check({}, away(status, from, to))).toEqual(expected);
  });

  test('of the next day’s absence only when the work runs past midnight', () => {
    expect(check(between('23:00', '23:30'), away('approved', TUESDAY))).toEqual([]);
    expect(check(between('23:01', '23:30'), away('approved', TUESDAY))).toEqual([
      { kind: 'absenceApproved' },
    ]);
  });

  test('of overload above 100%, travel included', () => {
    expect(check({ estimatedDurationMin: 450 })).toEqual([]);
    expect(check({ estimatedDurationMin: 451 })).toEqual([
      { kind: 'overload', loadMin: 481, capacityMin: 480 },
    ]);
  });

  test('of a clash with the stop that holds it up, or that it pushes out', () => {
    const nine = between('09:00', '09:30');
    expect(check(nine, {}, { earlier: [stop(1, nine)] })).toEqual([{ kind: 'clash', numbers: [1] }]);
    expect(check(nine, {}, { later: [stop(2, nine)] })).toEqual([{ kind: 'clash', numbers: [2] }]);
  });

  test('of no clash for windows that overlap but leave room, nor with a stop that was late anyway', () => {
    const lastWeek = { plannedStart: at('08:00', '2027-01-04'), plannedEnd: at('12:00', '2027-01-04') };
    expect(check({}, {}, { earlier: [stop(1)], later: [stop(2, lastWeek)] })).toEqual([]);
  });

  test.each(['2027-01-08', TUESDAY])('of a day outside a window on %s', (date) => {
    expect(check({ plannedStart: at('08:00', date), plannedEnd: at('12:00', date) })).toEqual([
      { kind: 'outsideWindow' },
    ]);
  });

  test('of a day off', () => {
    expect(check({}, { workingWeekdays: [2, 3] })).toEqual([{ kind: 'dayOff' }]);
  });

  test('when the subcontractor flag and the technician’s employment disagree', () => {
    expect(check({ subcontracted: true })).toEqual([{ kind: 'employmentMismatch', employment: 'employee' }]);
    expect(check({}, { employment: 'subcontractor' })).toEqual([
      { kind: 'employmentMismatch', employment: 'subcontractor' },
    ]);
  });
});

test('an override covers only the warnings that it names', () => {
  const warnings = [{ kind: 'dayOff' }, { kind: 'absenceRequested' }];
  expect(releaseObstacle(warnings, ['dayOff'])).toBe('overrideNeeded');
  expect(releaseObstacle(warnings, ['dayOff', 'absenceRequested'])).toBeNull();
});

test('no override gets past an approved absence', () => {
  fc.assert(
    fc.property(fc.subarray([...ASSIGNMENT_WARNING_KINDS]), (overrides) => {
      expect(releaseObstacle([{ kind: 'absenceApproved' }], overrides)).toBe('technicianAbsent');
    }),
  );
});

describe('deploying', () => {
  const work = {
    ...stop(1, { requiredSkillIds: ['e'] }),
    scheduledDate: MONDAY,
    scheduledStart: at('09:00'),
  };
  const skilled = (profile) => technician({ skillIds: ['e'], ...profile });

  test.each([
    ['noTechnician', undefined],
    ['technicianInactive', skilled({ active: false })],
    ['technicianAbsent', skilled(away('approved', MONDAY))],
    ['missingSkills', technician()],
  ])('is stopped by %s', (obstacle, assignee) => {
    expect(deployObstacle(work, assignee, PARIS)).toBe(obstacle);
  });

  test('passes a requested absence and an overridden skill', () => {
    expect(
      deployObstacle({ ...work, overriddenSkillIds: ['e'] }, technician(away('requested', MONDAY)), PARIS),
    ).toBeNull();
  });
});

test('candidates rank by availability and skills, then deadline, then travel and load, in whatever order they come', () => {
  const candidate = (name, details) => ({
    name,
    warnings: [],
    lateRisks: [],
    loadMin: 120,
    capacityMin: 480,
    addedTravelMin: 5,
    ...details,
  });
  const best = [
    candidate('near', {}),
    candidate('near and busy', { loadMin: 400 }),
    candidate('far', { addedTravelMin: 45 }),
    candidate('not routed', { addedTravelMin: null }),
    candidate('too late', { lateRisks: ['deadline'] }),
    candidate('overloaded', { warnings: [{ kind: 'overload' }] }),
    candidate('may be away', { warnings: [{ kind: 'absenceRequested' }] }),
    candidate('unskilled', { warnings: [{ kind: 'missingSkills' }] }),
    candidate('away', { warnings: [{ kind: 'absenceApproved' }] }),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(best, { minLength: best.length }), (shuffled) => {
      expect(rankCandidates(shuffled)).toEqual(best);
    }),
  );
});
