import { reviewFlagsOf } from '../review-flags';

const at = (time, date = '2027-03-15') => new Date(`${date}T${time}Z`).toISOString();
const visit = {
  id: 'a',
  outcome: 'done',
  travellingAt: at('08:00'),
  endedAt: at('10:00'),
  estimatedDurationMin: 60,
  clockSuspect: false,
  km: 12,
  billed: true,
  acceptedFlags: [],
};

it.each([
  ['an ordinary visit', {}, []],
  ['a leg that could not be routed', { km: null }, ['missingDistance']],
  ['a leg of no length', { km: 0 }, []],
  ['a Finish tapped the next morning', { endedAt: at('07:30', '2027-03-16') }, ['forgottenFinish']],
  ['a long job that ran over', { endedAt: at('19:00'), estimatedDurationMin: 480 }, []],
  ['a clock that jumped', { clockSuspect: true }, ['clockSuspect']],
  ['a doubt that a manager accepted', { clockSuspect: true, acceptedFlags: ['clockSuspect'] }, []],
  ['a failed visit', { outcome: 'failed', billed: null }, ['failedVisit']],
  ['work on a cancelled job', { outcome: 'cancelled', billed: null }, ['cancelledWork']],
  ['work before a reassignment', { outcome: 'reassigned', billed: null }, ['reassignedWork']],
  ['a visit that will not be billed', { outcome: 'failed', billed: false, km: null }, []],
])('flags %s', (_, changes, flags) => {
  expect(reviewFlagsOf({ ...visit, ...changes }, [visit])).toEqual(flags);
});

it.each([
  ['09:00', ['overlap']],
  ['09:59:30', []],
  ['10:00', []],
])('with another visit from %s, flags %j', (start, flags) => {
  expect(reviewFlagsOf(visit, [visit, { id: 'b', travellingAt: at(start), endedAt: at('12:00') }])).toEqual(
    flags,
  );
});
