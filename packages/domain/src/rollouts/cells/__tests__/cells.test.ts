import fc from 'fast-check';
import { addDays } from '../../../company-time';
import { provenDateOrder, readCellDate } from '../cell-date';
import { readCellCoordinate, readCellPosition } from '../cell-position';
import { cellLine, cellParagraphs, looseKey } from '../cell-text';
import { readCellDuration, readCellSlot, readCellTime } from '../cell-time';

const date = (cell) => readCellDate(cell, 'Europe/Paris');

describe('text', () => {
  test.each(['', ' ', '-', '–', 'n/a', 'N/A', '#N/A', '#REF!', '#DIV/0!', 'NULL'])(
    '"%s" says nothing',
    (cell) => {
      expect(cellLine(cell)).toBe('');
    },
  );

  test('loses stray spaces and invisible characters, and keeps accents whole', () => {
    expect(cellLine(' Cafe\u0301\u00a0du \n Port\0')).toBe('Café du Port');
    expect(cellParagraphs('Gate 4\r\nCode  1234 ')).toBe('Gate 4\nCode 1234');
    expect(cellLine("'+33 2 40 00 00 00")).toBe('+33 2 40 00 00 00');
  });

  test('matches whatever the case, accents and punctuation, in any script', () => {
    expect(looseKey('12, RUE DE L’ÉGLISE')).toBe(looseKey("12 rue de l'eglise"));
    expect(looseKey('Sacré-Cœur')).toBe('sacre coeur');
    expect(looseKey('東京')).not.toBe(looseKey('大阪'));
  });
});

describe('dates', () => {
  test.each([
    '2027-03-02',
    '2027/3/2',
    '20270302',
    '2 Mar 2027',
    '2-Mar-27',
    'Mar 2, 2027',
    'March 2nd, 2027',
    'Tuesday, 2nd of March 2027',
    'mardi 2 mars 2027',
    'mar. 2 mars 2027',
    '2027-03-02 00:00:00',
    '46448',
    '46448.0',
  ])('%s is 2 March', (cell) => {
    expect(date(cell)).toEqual({ dayFirst: '2027-03-02', monthFirst: '2027-03-02' });
  });

  test.each([
    ['1er août 2027', '2027-08-01'],
    ['3 févr. 2027', '2027-02-03'],
    ['14 juil. 27', '2027-07-14'],
    ['5 SEPT 2027', '2027-09-05'],
  ])('%s is %s', (cell, day) => expect(date(cell).dayFirst).toBe(day));

  test.each([
    '2027-03-02 14:30',
    '2027-03-02T14:30:00',
    '2027-03-02T13:30:00Z',
    '2 mars 2027 à 14h30',
    'Mar 2, 2027, 2:30 PM',
    '46448,6041666',
  ])('%s is 14:30 on 2 March in Paris', (cell) => {
    expect(date(cell)).toMatchObject({ dayFirst: '2027-03-02', time: '14:30' });
  });

  test.each([
    '2027-02-29',
    '31/04/2027',
    '13/13/2027',
    '2 jui 2027',
    '02/03',
    '1999-03-02',
    'soon',
    '2027-02-30T10:00Z',
  ])('%s is no date', (cell) => expect(date(cell)).toBeNull());

  test('only a day past the 12th proves which comes first', () => {
    expect(date('02/03/2027')).toEqual({ dayFirst: '2027-03-02', monthFirst: '2027-02-03' });
    expect(provenDateOrder(['02/03/2027', '4.3.27'].map(date))).toBeNull();
    expect(provenDateOrder(['02/03/2027', '25/03/2027'].map(date))).toBe('dayFirst');
    expect(provenDateOrder(['3/2/2027', '3/25/2027'].map(date))).toBe('monthFirst');
    expect(provenDateOrder(['25/3/2027', '3/25/2027'].map(date))).toBeNull();
  });

  test('every day reads back from every spelling', () => {
    fc.assert(
      fc.property(fc.nat(36_000), fc.constantFrom('en-GB', 'en-US', 'fr-FR'), (days, locale) => {
        const day = addDays('2000-01-01', days);
        for (const dateStyle of ['short', 'medium', 'long', 'full']) {
          const cell = new Date(day).toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
          expect([cell, date(cell)?.[locale === 'en-US' ? 'monthFirst' : 'dayFirst']]).toEqual([cell, day]);
        }
      }),
    );
  });
});

describe('times and durations', () => {
  test.each(['08:30', '8:30:00', '8h30', '8 H 30', '8.30', '0830', '8:30 a.m.', '0,354166667'])(
    '%s is 08:30',
    (cell) => {
      expect(readCellTime(cell)).toBe('08:30');
    },
  );

  test('noon, midnight and slots', () => {
    expect(['12 pm', '12 AM', '24:00', '14h', '25:00', '13 pm', '8:75', '8.5'].map(readCellTime)).toEqual([
      '12:00',
      '00:00',
      '23:59',
      '14:00',
      null,
      null,
      null,
      null,
    ]);
    expect(readCellSlot('8h à 12h30')).toEqual({ start: '08:00', end: '12:30' });
    expect(readCellSlot('8h - late')).toBeNull();
  });

  test.each(['90', '90.0', '90 min', '1h30', '1 h 30 min', '1:30', '01:30:00', '1,5 h', '1.5 hours', '9e1'])(
    '%s is 90 minutes',
    (cell) => expect(readCellDuration(cell, 'minutes')).toBe(90),
  );

  test('a bare fraction is a duration only in a column of hours', () => {
    expect(readCellDuration('1,5', 'hours')).toBe(90);
    expect(readCellDuration('1,5', 'minutes')).toBeNull();
    expect(readCellDuration('1,000', 'minutes')).toBe(1000);
  });
});

describe('positions', () => {
  test.each([
    '-1.555172',
    '-1,555172',
    '−1.555172',
    '(1.555172)',
    '1.555172-',
    '-1.555172E+00',
    '1.555172 W',
    '-1.55517249',
  ])('%s is the longitude -1.555172', (cell) => expect(readCellCoordinate(cell, 'lng')).toBe(-1.555172));

  test.each([
    ['47.218998, -1.555172', false],
    ['47,218998; -1,555172', false],
    ['-1.555172, 47.218998', true],
    ['[-1.555172,47.218998]', true],
    ['POINT (-1.555172 47.218998)', false],
  ])('%s is in Nantes', (cell, longitudeFirst) => {
    expect(readCellPosition(cell, longitudeFirst)).toEqual({ lat: 47.218998, lng: -1.555172 });
  });

  test('metres are not degrees, and one number is not two', () => {
    expect(readCellCoordinate('364722.91', 'lng')).toBeNull();
    expect(readCellPosition('6479654.17, 364722.91', false)).toBeNull();
    expect(readCellPosition('47,21', true)).toBeNull();
  });
});

test('any cell is read to a valid value or to null', () => {
  const pieces = [...'0123456789 -/.,:hTZ+e()°', '2027', '12', '31', 'mar', 'pm', 'min', '99999', '\0', '😀'];
  const cells = fc.array(fc.constantFrom(...pieces), { maxLength: 9 }).map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.oneof(cells, fc.string({ unit: 'binary' })), (raw) => {
      const cell = cellLine(raw);
      const day = date(cell)?.dayFirst;
      if (day) expect(addDays(day, 0)).toBe(day);
      expect(readCellSlot(cell)?.start ?? '00:00').toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
      expect(Number.isNaN(readCellDuration(cell, 'hours'))).toBe(false);
      expect(Math.abs(readCellCoordinate(cell, 'lat') ?? 0)).toBeLessThanOrEqual(90);
      expect(Math.abs(readCellPosition(cell, true)?.lat ?? 0)).toBeLessThanOrEqual(90);
    }),
    { numRuns: 2000 },
  );
});
