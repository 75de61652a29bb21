import { formatFor } from '../format';

const english = formatFor('en', 'Europe/Paris', 'EUR');
const french = formatFor('fr', 'Europe/Paris', 'EUR');
const plain = (text) => text.replace(/\s/g, ' ');

it('puts a job at 00:30 on the company’s date', () => {
  expect(english.dateTime('2027-01-11T23:30:00.000Z')).toBe('Tue 12 Jan, 00:30');
});

it('never shifts a calendar date by a time zone', () => {
  expect(formatFor('en', 'Pacific/Honolulu', 'USD').date('2027-01-12')).toBe('12 Jan 2027');
});

it.each([
  ['2027-01-18', '2027-01-22', '18 – 22 Jan 2027'],
  ['2027-01-25', '2027-02-05', '25 Jan – 5 Feb 2027'],
  ['2026-01-18', '2027-01-22', '18 Jan 2026 – 22 Jan 2027'],
])('formats the date range from %s to %s as %s', (from, to, expected) => {
  expect(english.dateRange(from, to)).toBe(expected);
});

it('names the days of a range only when it spans several', () => {
  expect(english.timeRange('2027-03-27T07:00:00.000Z', '2027-03-27T11:00:00.000Z')).toBe('08:00 – 12:00');
  expect(english.timeRange('2027-03-27T21:00:00.000Z', '2027-03-28T04:00:00.000Z')).toBe(
    'Sat 27 Mar, 22:00 – Sun 28 Mar, 06:00',
  );
});

it.each([
  [0, '0 min'],
  [59.6, '1 h'],
  [95, '1 h 35 min'],
  [-20, '−20 min'],
])('words %d minutes as %s', (minutes, words) => {
  expect(plain(english.duration(minutes))).toBe(words);
});

it('writes figures as each language does', () => {
  expect([english.money('1234.50'), english.km(12.34), english.percent(75)].map(plain)).toEqual([
    '€1,234.50',
    '12.3 km',
    '75%',
  ]);
  expect([french.money('1234.50'), french.km(12.34), french.percent(75)].map(plain)).toEqual([
    '1 234,50 €',
    '12,3 km',
    '75 %',
  ]);
});
