import { addAssigned, assign } from '@roundbook/test/support/dispatch';
import { tap } from '@roundbook/test/support/field';
import { apiAt } from '@roundbook/test/support/people';
import { PLACES } from '@roundbook/test/support/roads';
import { csvOf } from '@roundbook/test/support/rollouts';
import { addSite, addTechnician } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { openOffice } from './office';

const server = suiteServer();

describe('sites', () => {
  const STOPS = csvOf(
    'Code arrêt;Libellé arrêt;X (WGS84);Y (WGS84);Commune;coordonnees_geographiques',
    '101.0;Pont Rousseau;-172544.1;5973120.8;Rezé;47.1923489534, -1.54936166581',
    '101.0;Pont Rousseau;-172544.1;5973120.8;Rezé;47.1923489534, -1.54936166581',
    '102.0;Trentemoult;;;Rezé;',
  );

  test('a script needs only a token and the file, under any content type', async () => {
    const { dispatcher } = await openOffice(server);
    const reply = await fetch(`${server.url}/api/v1/imports/sites/preview`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${dispatcher.token}`,
        'content-type': 'application/x-www-form-urlencoded',
      },
      body: STOPS,
    });
    expect((await reply.json()).rows).toMatchObject([
      {
        row: 2,
        outcome: 'created',
        siteReference: '101',
        label: 'Pont Rousseau',
        address: 'Rezé',
        lat: 47.192349,
        lng: -1.549362,
      },
      { outcome: 'refused', notes: [{ message: 'The reference 101 is repeated: row 2 already has it' }] },
      { outcome: 'created', lat: null, needsPosition: true },
    ]);
  });

  test('a preview writes nothing, and a sheet confirmed twice at once is imported once', async () => {
    const { api, client } = await openOffice(server);
    const request = { file: STOPS, query: { clientId: client.id } };
    const siteCount = async () => (await api.listSites({ query: {} })).items.length;
    await api.previewSiteImport(request);
    expect(await siteCount()).toBe(3);
    const results = await Promise.all([api.importSites(request), api.importSites(request)]);
    expect(results.map(({ counts }) => counts.created).sort()).toEqual([0, 2]);
    expect(await siteCount()).toBe(5);
  });

  test('a site imported with no address can be given a position', async () => {
    const { api, client } = await openOffice(server);
    await api.importSites({ file: csvOf('Name;Address', 'Mast 12;'), query: { clientId: client.id } });
    const [mast] = (await api.listSites({ query: { search: 'Mast' } })).items;
    expect(
      await api.updateSite({ params: { id: mast.id }, body: { ...mast, ...PLACES.school } }),
    ).toMatchObject({ address: '', ...PLACES.school });
  });

  test('a confirmation is refused when it would no longer do what was previewed', async () => {
    const { api, admin, client } = await openOffice(server);
    const query = { clientId: client.id };
    const { fingerprint } = await api.previewSiteImport({ file: STOPS, query });
    await addSite(admin, client.id, { label: 'Old stop', reference: '101' });
    await expect(api.importSites({ file: STOPS, query: { ...query, fingerprint } })).rejects.toMatchObject({
      status: 409,
      code: 'previewOutdated',
    });
  });

  test('a site that a sheet moves has its travel estimated again', async () => {
    const office = await openOffice(server);
    const { api, admin, client } = office;
    const work = await addAssigned(admin, office, await addTechnician(admin));
    const { lat, lng } = PLACES.clinic;
    await api.importSites({
      file: csvOf('Name;Lat;Lng', `Bakery;${lat};${lng}`),
      query: { clientId: client.id },
    });
    expect((await api.getIntervention({ params: { id: work.id } })).travelKmEst).toBeGreaterThan(
      work.travelKmEst,
    );
  });

  test('corrected columns are remembered for that client only', async () => {
    const { api, client } = await openOffice(server);
    await api.importSites({
      file: csvOf('Filiale;Anschrift', 'Nord;Ring 1'),
      query: { clientId: client.id, columns: 'label,address' },
    });
    const file = csvOf('Anschrift;Filiale', 'Ring 2;Süd');
    expect((await api.previewSiteImport({ file, query: { clientId: client.id } })).rows).toMatchObject([
      { label: 'Süd', address: 'Ring 2' },
    ]);
    expect((await api.previewSiteImport({ file, query: {} })).counts.refused).toBe(1);
  });

  test('refused rows download with their reasons, keep formulas as text, and import once mended', async () => {
    const { api } = await openOffice(server);
    const file = csvOf('Name,Phone,Lat,Lng', 'Mill,,47.2,-1.5', '=Farm,+33 2 40,north,-1.55');
    const refused = new TextDecoder().decode((await api.downloadRefusedSites({ file, query: {} })).bytes);
    expect(refused.trim().split('\r\n')).toEqual([
      'Name,Phone,Lat,Lng,Original row,Why it was refused',
      "'=Farm,'+33 2 40,north,-1.55,3,Lat: “north” is not a position in degrees",
    ]);
    const mended = await api.previewSiteImport({ file: csvOf(refused.replace('north', '47.3')), query: {} });
    expect(mended.rows).toMatchObject([{ outcome: 'created', label: '=Farm', lat: 47.3, lng: -1.55 }]);
  });

  test('a file that is too large, or not UTF-8, is refused with what to do', async () => {
    const { api } = await openOffice(server);
    const preview = (file) => api.previewSiteImport({ file, query: {} });
    await expect(preview(Buffer.alloc(10 * 2 ** 20 + 1))).rejects.toMatchObject({ status: 413 });
    await expect(preview(Buffer.from('Name\nCafé', 'latin1'))).rejects.toMatchObject({
      status: 422,
      message: expect.stringContaining('“CSV UTF-8”'),
    });
  });
});

describe('interventions', () => {
  test.each(['en', 'fr'])('every column of the blank template in %s is recognised', async (language) => {
    const { dispatcher, contract } = await openOffice(server);
    const api = apiAt(server.url, dispatcher.token, { 'accept-language': language });
    const { bytes } = await api.downloadImportTemplate({ params: { kind: 'interventions' } });
    const { columns } = await api.previewInterventionImport({
      file: Buffer.concat([bytes, csvOf('W1')]),
      query: { contractId: contract.id },
    });
    expect(columns.map(({ field }) => field).join(' ')).toBe(
      'reference siteReference label address postcode city lat lng contactName contactPhone accessNotes ' +
        'service date startTime endDate endTime durationMin instructions',
    );
  });

  test('dates that read two ways wait for an answer', async () => {
    const { api, contract, interventions } = await openOffice(server);
    const file = csvOf('Site;Service;Date', 'Bakery;repair;05/04/2027');
    const query = { contractId: contract.id, rolloutName: 'Spring' };
    await expect(api.importInterventions({ file, query })).rejects.toMatchObject({ code: 'dateOrderNeeded' });
    await api.importInterventions({ file, query: { ...query, dateOrder: 'monthFirst' } });
    expect(await interventions()).toMatchObject([
      { status: 'planned', plannedStart: '2027-05-04T06:00:00.000Z', slaDueAt: '2027-05-05T06:00:00.000Z' },
    ]);
  });

  test('version 2 updates by reference, doubles nothing, and leaves started work alone', async () => {
    const { api, admin, contract, service, interventions } = await openOffice(server);
    const query = { contractId: contract.id, serviceId: service.id, rolloutName: 'Spring' };
    const header = 'Reference;Site;Address;Date;Instructions';
    const { rolloutId } = await api.importInterventions({
      query,
      file: csvOf(
        header,
        'W1;Bakery;;2027-03-19;',
        'W2;Mill;9 Hill;2027-03-22;Ring',
        'W3;School;;2027-03-22;',
        ';Clinic;;2027-03-23;',
      ),
    });
    const [started, moved, blocked] = await interventions();
    const technician = await addTechnician(admin);
    for (const work of [started, moved, blocked]) await assign(admin, work, technician);
    await tap(technician, started, 'travelling');
    await admin.api.recordAbsence({
      body: { userId: technician.id, type: 'leave', start: '2027-04-07', end: '2027-04-07' },
    });

    const file = csvOf(
      header,
      'W1;;;2027-04-05;',
      'w2;;;2027-04-06;',
      'W3;;;2027-04-07;',
      ';Clinic;;2027-03-23;',
      'W5;Mill;9 Hill;2027-04-08;',
    );
    const preview = await api.previewInterventionImport({ file, query });
    expect(preview.rolloutName).toBe('Spring');
    expect(preview.rows.map(({ outcome }) => outcome)).toEqual([
      'unchanged',
      'changed',
      'refused',
      'unchanged',
      'created',
    ]);
    expect(preview.rows[2].notes).toMatchObject([
      { message: 'This change cannot be made. Tom Leroy has an approved absence at that time' },
    ]);

    expect(
      await api.importInterventions({ file, query: { ...query, fingerprint: preview.fingerprint } }),
    ).toMatchObject({
      rolloutId,
      counts: { created: 1, changed: 1, unchanged: 2, refused: 1, newSites: 0 },
      unmoved: [],
    });
    expect((await interventions()).map(({ plannedStart }) => plannedStart.slice(5, 10))).toEqual([
      '03-19',
      '04-06',
      '03-22',
      '03-23',
      '04-08',
    ]);
    expect(await api.getIntervention({ params: { id: moved.id } })).toMatchObject({
      status: 'assigned',
      scheduledDate: '2027-04-06',
      instructions: 'Ring',
      slaDueAt: moved.slaDueAt,
    });
  });
});
