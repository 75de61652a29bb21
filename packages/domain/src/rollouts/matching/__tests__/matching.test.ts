import fc from 'fast-check';
import { rowsOf } from '../../sheet/__tests__/sheet-of';
import { planInterventionImport } from '../plan-interventions';
import { planSiteImport } from '../plan-sites';

const site = (id, details) => ({
  id,
  reference: '',
  label: id,
  address: '1 Quay',
  position: null,
  contactName: '',
  contactPhone: '',
  accessNotes: '',
  archived: false,
  ...details,
});
const outcomes = ({ rows }) =>
  rows.map(({ outcome, notes }) => [outcome, ...notes.map(({ code }) => code)].join(' '));

describe('sites', () => {
  const plan = (stored, ...lines) =>
    planSiteImport(rowsOf('sites', 'Code;Name;Address;Contact', ...lines), stored);

  test('a reference finds its site, and a blank cell keeps what is stored', () => {
    const result = plan([site('Bakery', { reference: 'S1', contactName: 'Ana' })], 's1;;2 Quay;');
    expect(result.rows[0].differences).toEqual([{ field: 'address', before: '1 Quay', after: '2 Quay' }]);
    expect(result.changedSites).toEqual([
      site('Bakery', { reference: 'S1', contactName: 'Ana', address: '2 Quay' }),
    ]);
    expect(result.newSites).toEqual([]);
  });

  test('without a reference, label and address find it in any case', () => {
    expect(outcomes(plan([site('Bakery')], ';BAKERY;1 quay;', ';Bakery;9 Hill;'))).toEqual([
      'unchanged',
      'created',
    ]);
  });

  test('a site gains a reference, but one with another reference is another site', () => {
    expect(outcomes(plan([site('Bakery')], 'S1;Bakery;1 Quay;', 'S2;Bakery;1 Quay;'))).toEqual([
      'changed',
      'created',
    ]);
  });

  test('a list with no names finds sites by address, and calls new ones by theirs', () => {
    const result = planSiteImport(rowsOf('sites', 'Address;Contact', '1 Quay;', '9 Hill;'), [site('Bakery')]);
    expect(result).toMatchObject({ changedSites: [], newSites: [{ label: '9 Hill' }] });
  });

  test('a site named after its town is not another site in that town', () => {
    expect(outcomes(plan([], ';Rezé Nord;Rezé;', ';Rezé;Rezé;'))).toEqual(['created', 'created']);
  });

  test('repeats are pointed out, never merged', () => {
    const result = plan(
      [],
      'S1;Bakery;1 Quay;',
      'S1;Clinic;2 Quay;',
      ';School;3 Quay;',
      ';school;3 Quay;Ana',
    );
    expect(outcomes(result)).toEqual([
      'created',
      'refused repeatedReference',
      'created',
      'refused repeatedRow',
    ]);
    expect(result.rows[1].notes[0]).toMatchObject({ value: 'S1', otherRow: 2 });
    expect(result.newSites.map(({ label, contactName }) => label + contactName)).toEqual([
      'Bakery',
      'School',
    ]);
  });

  test('a row that could be two sites, an archived one or none is refused', () => {
    const stored = [
      site('a', { label: 'Kiosk' }),
      site('b', { label: 'Kiosk', address: '2 Quay' }),
      site('Mill', { archived: true }),
    ];
    expect(outcomes(plan(stored, ';Kiosk;;Ana', ';Mill;1 Quay;', 'S9;;;Ana'))).toEqual([
      'refused severalMatches',
      'refused archivedSite',
      'refused missingSite',
    ]);
  });
});

describe('interventions', () => {
  const work = (details) => ({
    id: 'w1',
    contractId: 'c',
    status: 'planned',
    reference: 'W1',
    siteId: 'Bakery',
    serviceId: 'fit',
    plannedStart: '2027-03-22T08:00:00.000Z',
    plannedEnd: '2027-03-23T11:00:00.000Z',
    estimatedDurationMin: 45,
    instructions: 'Ring',
    ...details,
  });
  const plan = (target, ...lines) =>
    planInterventionImport(
      rowsOf(
        'interventions',
        'Reference;Site;Address;Service;Date;Start time;End date;End time;Contact',
        ...lines,
      ),
      {
        contract: { id: 'c', startDate: '2027-01-01', endDate: '2027-12-31' },
        defaults: {},
        services: [
          { id: 'fit', name: 'Fitting', defaultDurationMin: 60, archived: false },
          { id: 'fix', name: 'Dépannage', defaultDurationMin: 30, archived: false },
        ],
        sites: [site('Bakery')],
        work: [],
        timeZone: 'Europe/Paris',
        now: '2027-03-01T09:00:00.000Z',
        ...target,
      },
    );

  test.each([
    ['a date is that working day', '2027-03-29', '03-29T06:00', '03-29T16:00'],
    ['a date and a time are an appointment', '2027-03-22;15h', '03-22T14:00', '03-22T14:00'],
    ['a slot gives both ends', '2027-03-22;8h-12h', '03-22T07:00', '03-22T11:00'],
    ['two dates span days', '2027-03-26;;2027-03-29;12:00', '03-26T07:00', '03-29T10:00'],
    ['a deadline alone opens on the first day', ';;2027-03-12', '03-08T07:00', '03-12T17:00'],
    ['no date takes those of the import', '', '03-08T07:00', '03-10T17:00'],
  ])('%s', (_, cells, start, end) => {
    const defaults = { from: '2027-03-08', to: '2027-03-10', serviceId: 'fix' };
    expect(plan({ defaults }, `;Bakery;;;${cells}`).newWork).toMatchObject([
      { plannedStart: `2027-${start}:00.000Z`, plannedEnd: `2027-${end}:00.000Z`, estimatedDurationMin: 30 },
    ]);
  });

  test('a new date alone moves the window and keeps its hours, across the change of clocks', () => {
    expect(plan({ work: [work()] }, 'w1;;;;2027-03-29').changedWork).toEqual([
      work({ plannedStart: '2027-03-29T07:00:00.000Z', plannedEnd: '2027-03-30T10:00:00.000Z' }),
    ]);
  });

  test.each([
    ['travelling', 'started'],
    ['done', 'started'],
    ['cancelled', 'cancelled'],
  ])('%s work is left alone, and its site too', (status, note) => {
    const result = plan({ work: [work({ status })] }, 'W1;Bakery;9 Hill;;2027-04-06');
    expect(outcomes(result)).toEqual([`unchanged ${note}`]);
    expect(result).toMatchObject({ newWork: [], changedWork: [], newSites: [], changedSites: [] });
  });

  test('a mended address changes the site, and another site moves the work', () => {
    expect(plan({ work: [work()] }, 'W1;Bakery;1 Quay West')).toMatchObject({
      newSites: [],
      changedWork: [],
      changedSites: [{ address: '1 Quay West' }],
    });
    expect(plan({ work: [work()] }, 'W1;Clinic;9 Hill')).toMatchObject({
      changedSites: [],
      changedWork: [{ siteId: 'row 2' }],
    });
  });

  test('without a reference, site, service and date find the work', () => {
    const result = plan(
      { work: [work()] },
      ';Bakery;1 Quay;FITTING;2027-03-22',
      ';Bakery;1 Quay;depannage;2027-03-22',
      ';Bakery;1 Quay;Dépannage;2027-03-22',
    );
    expect(outcomes(result)).toEqual(['unchanged', 'created', 'refused repeatedRow']);
  });

  test('a row with only a deadline finds its work on any later day', () => {
    expect(outcomes(plan({ work: [work()] }, ';Bakery;1 Quay;Fitting;;;2027-03-23'))).toEqual(['unchanged']);
  });

  test('rows share a new site, and the first one has the last word on it', () => {
    const result = plan(
      {},
      'A;Mill;9 Hill;Fitting;2027-03-22;;;;Ana',
      'B;Mill;9 Hill;Fitting;2027-03-22;;;;Ben',
    );
    expect(outcomes(result)).toEqual(['created', 'created siteDetailIgnored']);
    expect(result.newSites).toMatchObject([{ contactName: 'Ana' }]);
  });

  test('a refused row says why, and creates no site', () => {
    const result = plan(
      { work: [work({ contractId: 'other' })] },
      'A;Mill;9 Hill;Painting;2027-03-22',
      'B;Mill;9 Hill;;2027-03-22',
      'C;Mill;9 Hill;Fitting',
      'D;Mill;9 Hill;Fitting;2027-03-22;;2027-03-21',
      'E;Mill;9 Hill;Fitting;2028-01-01',
      'W1;Mill;9 Hill;Fitting;2027-03-22',
    );
    expect(outcomes(result).join().replaceAll('refused ', '')).toBe(
      'unknownService,missingService,missingDate,endsBeforeStart,outsideContract,otherContract',
    );
    expect(result.newSites).toEqual([]);
  });

  test('importing any sheet a second time creates and changes nothing', () => {
    const line = fc
      .tuple(
        fc.constantFrom('', '', 'A', 'B', 'C'),
        fc.constantFrom('Bakery;1 Quay', 'Mill;9 Hill', 'MILL;9 hill', 'Mill;2 Quay'),
        fc.constantFrom('Fitting', 'Dépannage'),
        fc.constantFrom('2027-03-22;;;', '2027-03-22;9h;;', '2027-03-28;2:30;;3:00'),
        fc.constantFrom('', 'Ana', 'Ben'),
      )
      .map((cells) => cells.join(';'));
    fc.assert(
      fc.property(fc.array(line, { minLength: 1, maxLength: 8 }), (lines) => {
        const first = plan({ sites: [] }, ...lines);
        const stored = first.newWork.map((created, index) => work({ ...created, id: `w${index}` }));
        const second = plan({ sites: first.newSites, work: stored }, ...lines);
        expect(second).toMatchObject({ newSites: [], changedSites: [], newWork: [], changedWork: [] });
        expect(second.rows.map(({ outcome }) => outcome)).toEqual(
          first.rows.map(({ outcome }) => outcome.replace('created', 'unchanged')),
        );
      }),
      { numRuns: 100 },
    );
  });
});
