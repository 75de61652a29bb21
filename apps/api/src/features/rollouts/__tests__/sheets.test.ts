import { csvOf, workbookOf } from '@roundbook/test/support/rollouts';
import fc from 'fast-check';
import { AppError } from '../../../platform/app-error';
import { readSheet } from '../sheets/read-sheet';

const read = (file, kind = 'sites', choices = {}) =>
  readSheet({ file, kind, choices, remembered: [], company: { timeZone: 'Europe/Paris', depot: null } });
const CAFE = { label: 'Café du Port', address: '3 Quai Baco, Nantes', position: { lat: 47.21, lng: -1.55 } };

test.each([
  ['commas', 'Name,Address,Lat,Lng\nCafé du Port,"3 Quai Baco, Nantes",47.21,-1.55'],
  [
    'a byte-order mark and quotes',
    '\ufeff"Name","Address","Lat","Lng"\r\n"Café du Port","3 Quai Baco, Nantes","47.21","-1.55"\r\n',
  ],
  [
    'semicolons and decimal commas',
    'NOM;ADRESSE;LONGITUDE;LATITUDE\rCafé du Port;3 Quai Baco, Nantes;-1,55;47,21',
  ],
  [
    'tabs and empty cells',
    'Code\tName\tPhone\tAddress\tGPS\n\tCafé du Port\t\t3 Quai Baco, Nantes\t47.21, -1.55',
  ],
  ['stray spaces', ' Name , Address , Lat , Lng \n Café du Port , "3 Quai Baco, Nantes" , 47.21 , -1.55 '],
  [
    'a title and empty rows',
    'sep=;\nSites, west, 2027\n\nName;Address;GPS\n;;\nCafé du Port;3 Quai Baco, Nantes;47,21 -1,55\n' +
      ';;\n'.repeat(100_000),
  ],
])('a CSV with %s reads like a clean one', async (_, text) => {
  const { rows } = await read(csvOf(text));
  expect(rows.map(({ site, notes }) => [site, notes])).toEqual([[CAFE, []]]);
});

test('rows are numbered as a spreadsheet shows them', async () => {
  const { rows } = await read(
    csvOf('Name;Address', '"Two\nlines";1 Quay', '', '12" pipe yard;"Les Pins" 2 Quay'),
  );
  expect(rows.map(({ row, site }) => [row, site.label])).toEqual([
    [2, 'Two lines'],
    [4, '12" pipe yard'],
  ]);
});

test('a workbook’s list is found behind its cover, with Excel’s own dates, times and numbers', async () => {
  const file = workbookOf({
    Cover: [['Spring rollout'], ['From head office']],
    List: [
      ['Reference', 'Site', 'Date', 'Time', 'Duration', 'Lat', 'Lng'],
      [
        87345496,
        'Mill',
        { serial: 46448 },
        { serial: 0.354166666666666 },
        { serial: 0.0625 },
        47.210000000000001,
        -1.55,
      ],
    ],
  });
  const { layout, rows } = await read(file, 'interventions');
  expect(layout).toMatchObject({ tabs: ['Cover', 'List'], tab: 2, dateQuestion: null });
  expect(rows[0]).toMatchObject({
    site: { position: CAFE.position },
    work: { reference: '87345496', window: { from: '2027-03-02', startTime: '08:30' }, durationMin: 90 },
  });
});

describe('what cannot be read is refused with its cause', () => {
  const withStatedSize = (workbook, bytes) => {
    const header = workbook.indexOf('xl/tab0.xml') - 30;
    workbook.writeUInt32LE(bytes, header + 22);
    return workbook;
  };

  test.each([
    ['Windows-1252', () => Buffer.from('Name\nCafé', 'latin1'), 'sheetNotUtf8'],
    ['UTF-16', () => Buffer.from('\ufeffName\nMill', 'utf16le'), 'sheetNotUtf8'],
    ['nothing', () => csvOf(''), 'sheetEmpty'],
    ['only a header', () => csvOf('Name,Address'), 'sheetEmpty'],
    ['an open quote', () => csvOf('Name,Address', '"Mill,1 Quay', 'Farm,2 Quay'), 'sheetQuoteBroken'],
    [
      'a quote that a later row closes',
      () => csvOf('Name,Address', '"Mill,1 Quay', 'Farm,"2 Quay"'),
      'sheetQuoteBroken',
    ],
    ['20,001 rows', () => csvOf('Name\n' + 'Mill\n'.repeat(20_001)), 'sheetTooLong'],
    ['201 columns', () => csvOf('Name' + ',x'.repeat(200), 'Mill'), 'sheetTooWide'],
    [
      'half a workbook',
      () => workbookOf({ List: [['Name'], ['Mill']] }).subarray(0, 300),
      'workbookUnreadable',
    ],
    [
      'a value in the far corner',
      () => workbookOf({ List: '<row r="30000"><c r="XFD30000"><v>1</v></c></row>' }),
      'sheetTooWide',
    ],
    ['a row past Excel’s last', () => workbookOf({ List: '<row r="2000000000"/>' }), 'sheetTooLong'],
    [
      'a workbook said to unpack to 1 GB',
      () => withStatedSize(workbookOf({ List: [] }), 2 ** 30),
      'workbookTooLarge',
    ],
    [
      'one that unpacks to more than it says',
      () => withStatedSize(workbookOf({ List: ' '.repeat(101 * 2 ** 20) }), 1000),
      'workbookTooLarge',
    ],
  ])('%s', async (_, file, code) => {
    await expect(read(file())).rejects.toMatchObject({ code });
  });

  test('a damaged file is read or refused, and never crashes the reader', async () => {
    const files = [
      csvOf('Name;Date', '"Mill";2/3/2027'),
      workbookOf({
        List: [
          ['Name', 'Date'],
          ['Mill', { serial: 1e15 }],
        ],
      }),
    ];
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 3 });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...files), damage, async (original, changes) => {
        const file = Buffer.from(original);
        for (const [at, byte] of changes) file[at % file.length] = byte;
        await read(file, 'interventions').catch((error) => expect(error).toBeInstanceOf(AppError));
      }),
    );
  });
});
