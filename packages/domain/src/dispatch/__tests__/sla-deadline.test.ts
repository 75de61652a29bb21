import { slaDueAt, windowPastDeadline } from '../sla-deadline';
import { at, between } from './builders';

const terms = {
  createdAt: at('10:00', '2027-03-27'),
  slaHours: 24,
  bookedAhead: false,
  plannedStart: at('08:00', '2027-05-03'),
  plannedEnd: at('12:00', '2027-05-03'),
};

test('the deadline counts elapsed hours from creation, across a change of clocks', () => {
  expect(slaDueAt(terms)).toBe(at('11:00', '2027-03-28'));
});

test('an SLA may hold part of an hour', () => {
  expect(slaDueAt({ ...terms, slaHours: 1.1 })).toBe(at('11:06', '2027-03-27'));
});

test('work booked ahead is due its SLA after its window opens', () => {
  expect(slaDueAt({ ...terms, bookedAhead: true })).toBe(at('08:00', '2027-05-04'));
});

test('work booked ahead is due when its window closes, if that is later', () => {
  const plannedEnd = at('18:00', '2027-05-07');
  expect(slaDueAt({ ...terms, bookedAhead: true, plannedEnd })).toBe(plannedEnd);
});

test.each([
  ['13:01', 'none'],
  ['13:00', 'part'],
  ['09:01', 'part'],
  ['09:00', 'all'],
])('of a morning window for an hour of work due at %s, %s is too late', (due, expected) => {
  expect(
    windowPastDeadline({ ...between('08:00', '12:00'), estimatedDurationMin: 60, slaDueAt: at(due) }),
  ).toBe(expected);
});
