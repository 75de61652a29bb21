import fc from 'fast-check';
import { columnsToRemember, matchColumns, unusablePositionHeaders } from '../column-match';
import { HEADER_NAMES } from '../header-names';
import { askDateOrder } from '../read-table';
import { rowsOf, tableOf } from './sheet-of';

const columnsOf = (kind, ...lines) =>
  matchColumns(tableOf(...lines), kind, [])
    .map((field) => field ?? '')
    .join();

describe('finding the table', () => {
  test('skips titles, group names, empty rows, a repeated header and a total', () => {
    const table = tableOf(
      'Site list',
      '',
      'Site;;Position',
      'Name;Address;Lat;Lng',
      'A;1 Quay;1;2',
      ';;;',
      'Name;Address;Lat;Lng',
      'B;2 Quay;3;4',
      'Total;;4;6',
    );
    expect(table.headerRow).toBe(4);
    expect(table.rows.map(({ row }) => row)).toEqual([5, 8]);
  });

  test('skips a row of units, and ruled lines', () => {
    const table = tableOf('Site;Date;Duration', ';jj/mm/aaaa;(min)', '---;---;---', 'A;2027-03-02;30');
    expect(table.rows.map(({ row }) => row)).toEqual([4]);
  });

  test('keeps a last site that is called Total', () => {
    expect(tableOf('Name;Address', 'Esso;1 Quay', 'Total;2 Quay').rows).toHaveLength(2);
  });

  test('takes the first full row for the header when it knows none of its words', () => {
    expect(tableOf('Filialen', 'Filiale;Straße;Ort', 'Magasin;Ring 1;Bonn').headerRow).toBe(2);
  });
});

describe('matching columns', () => {
  test.each([
    [
      'sites',
      'Ref;Site name;Street;Postcode;Town;Lat;Long',
      'siteReference,label,address,postcode,city,lat,lng',
    ],
    ['sites', ' NOM DU LIEU ;code;type;Adresse;longitude;latitude', 'label,siteReference,,address,lng,lat'],
    [
      'sites',
      'Code postal;Code magasin;Nom du contact;Nom;Tél.;Digicode',
      'postcode,siteReference,contactName,label,contactPhone,accessNotes',
    ],
    ['sites', 'Client name;Email address;siteName;address_1;address_2', ',,label,address,addressExtra'],
    [
      'interventions',
      'N° de commande;Code site;Site;Prestation;Date de début;Date de fin;Durée (h)',
      'reference,siteReference,label,service,date,endDate,durationHours',
    ],
    [
      'interventions',
      'Order no.;Store;Planned date;Start time;End time;Duration (min);Notes',
      'reference,label,date,startTime,endTime,durationMin,instructions',
    ],
  ])('%s: %s', (kind, header, fields) => {
    expect(columnsOf(kind, header)).toBe(fields);
  });

  test('the cells settle what a vague header means', () => {
    expect(columnsOf('interventions', 'Site;Start;End', 'A;2027-03-02;2027-03-05')).toBe(
      'label,date,endDate',
    );
    expect(columnsOf('interventions', 'Site;Start;End', 'A;08:00;12:00')).toBe('label,startTime,endTime');
    expect(columnsOf('sites', 'Name;Location', 'A;47.2, -1.5')).toBe('label,position');
    expect(columnsOf('sites', 'Location;Address', 'Bakery;1 Quay')).toBe('label,address');
    expect(columnsOf('sites', 'Name;GPS (lon, lat)', 'A;-1.5, 47.2')).toBe('label,positionLngFirst');
    expect(columnsOf('sites', 'Name;GPS', 'A;-122.4, 37.8')).toBe('label,positionLngFirst');
  });

  test('a pair is longitude first when only that puts it in the company’s part of the world', () => {
    const fieldOf = (cell) =>
      matchColumns(tableOf('Name;GPS', `A;${cell}`), 'sites', [], { lat: 48.8, lng: 2.3 })[1];
    expect(['-1.55, 47.21', '47.21, -1.55', '-21.1, 55.5'].map(fieldOf)).toEqual([
      'positionLngFirst',
      'position',
      'position',
    ]);
  });

  test('metres are never taken for degrees, whatever the header says', () => {
    const table = tableOf('Libellé Arrêt;Commune;X (WGS84);Y (WGS84)', 'Nord;Rezé;-172544.1;5973120.8');
    const match = matchColumns(table, 'sites', []);
    expect(match).toEqual(['label', 'city', null, null]);
    expect(unusablePositionHeaders(table, match)).toEqual(['X (WGS84)', 'Y (WGS84)']);
  });

  test('a correction is remembered by header, wherever the column moves', () => {
    const remembered = columnsToRemember(
      ['Filiale', 'Name', 'Extra'],
      ['label', null, null],
      [null, 'label', null],
    );
    const table = tableOf('name;Address;FILIALE ', 'x;y;z');
    expect(matchColumns(table, 'sites', remembered)).toEqual([null, 'address', 'label']);
  });

  test('no field goes to two columns, and any sheet can be read', () => {
    const names = Object.values(HEADER_NAMES).flatMap(({ anywhere }) => anywhere.split(', '));
    const cell = fc.oneof(
      fc.constantFrom(...names, '', '47.2', '1/2/2027', '__proto__'),
      fc.string({ unit: 'binary' }),
    );
    const line = fc.array(cell, { maxLength: 8 }).map((cells) => cells.join(';'));
    fc.assert(
      fc.property(fc.array(line, { maxLength: 5 }), (lines) => {
        const fields = matchColumns(tableOf(...lines), 'interventions', []).filter(Boolean);
        expect(new Set(fields).size).toBe(fields.length);
        expect(JSON.stringify(rowsOf('interventions', ...lines))).not.toContain('\\u0000');
      }),
    );
  });
});

describe('reading rows', () => {
  test('builds an address from its parts, without saying the town twice', () => {
    const rows = rowsOf(
      'sites',
      'Nom;Adresse;CP;Ville',
      'A;Route de Nantes;;Nantes',
      'B;1 Quai Baco, 44000 Nantes;44000.0;Nantes',
      'C;;;Rezé',
      'D;2 Quai Baco 44000 Nantes;;NANTES',
    );
    expect(rows.map(({ site }) => site.address)).toEqual([
      'Route de Nantes, Nantes',
      '1 Quai Baco, 44000 Nantes',
      'Rezé',
      '2 Quai Baco 44000 Nantes',
    ]);
  });

  test('codes formatted as amounts keep all their digits', () => {
    const rows = rowsOf('sites', 'Code;Name;Postcode', '12,000;A;44.000', '12 000,00;B;44 000');
    for (const { site } of rows) expect(site).toMatchObject({ reference: '12000', address: '44000' });
  });

  test('notes what it cannot read', () => {
    const rows = rowsOf(
      'sites',
      'Code;Name;Lat;Lng',
      '12.0;A;0;0',
      '8.73E+07;B;;',
      '3;C;47.2;',
      '4;D;north;1',
      '5;E;47;2;-1;5',
      `6;${'F'.repeat(121)};;`,
    );
    expect(rows[0].site).toEqual({ reference: '12', label: 'A' });
    expect(rows.map(({ notes }) => notes.map(({ code }) => code).join())).toEqual([
      '',
      'roundedReference',
      'halfPosition',
      'unreadablePosition',
      'extraCells',
      'tooLong',
    ]);
  });

  test('asks about day and month only when the sheet does not settle it', () => {
    const question = (...dates) => askDateOrder(tableOf('Date', ...dates), ['date'], undefined);
    expect(question('2027-03-02', '03/03/2027')).toBeNull();
    expect(question('02/03/2027', '15/03/2027').answer).toBe('dayFirst');
    expect(question('02/03/2027')).toEqual({
      row: 2,
      text: '02/03/2027',
      dayFirst: '2027-03-02',
      monthFirst: '2027-02-03',
      answer: null,
    });
    expect(rowsOf('interventions', 'Site;Date', 'A;02/03/2027')[0].notes[0].code).toBe('ambiguousDate');
  });
});
