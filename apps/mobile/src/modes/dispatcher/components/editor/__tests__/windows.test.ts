import { atTime } from '@roundbook/domain';
import { movedToDay, startingWindow } from '../windows';

const PARIS = 'Europe/Paris';
const at = (date, time) => atTime(date, time, PARIS);

test.each([
  ['today while its working day lasts', undefined, '16:59', '2027-01-11'],
  ['tomorrow in the evening', undefined, '17:00', '2027-01-12'],
  ['the day that the board showed', '2027-01-20', '17:00', '2027-01-20'],
  ['no day that is over', '2027-01-04', '09:00', '2027-01-11'],
])('a new intervention starts on %s', (_, asked, time, date) => {
  expect(startingWindow(asked, at('2027-01-11', time), PARIS).plannedStart).toBe(at(date, '08:00'));
});

test('a night window moved onto a change of clocks keeps its times of day', () => {
  const night = { plannedStart: at('2027-03-01', '22:00'), plannedEnd: at('2027-03-02', '06:00') };
  expect(movedToDay(night, '2027-03-27', PARIS)).toEqual({
    plannedStart: at('2027-03-27', '22:00'),
    plannedEnd: at('2027-03-28', '06:00'),
  });
});
