import { addIntervention, assign } from '@roundbook/test/support/dispatch';
import { cantComplete, driveVisit } from '@roundbook/test/support/field';
import { APRIL, MARCH, openBooks, paris, readCsv } from '@roundbook/test/support/month-end';
import { apiAt } from '@roundbook/test/support/people';
import { addContract, addSite, addSubcontractor } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();
let admin, technician, catalogue, work;
beforeEach(async () => ({ admin, technician, catalogue, work } = await openBooks(server)));

const kpis = (query) => admin.api.getKpis({ query });
const exported = async (query) => readCsv(await admin.api.exportInterventions({ query }));
const behind = async (select, page) =>
  (await admin.api.listPeriodRows({ query: { ...MARCH, select, ...page } })).items.map(
    ({ number }) => number,
  );

it('counts work done at 22:30 UTC on 31 March in April', async () => {
  await work('03-31 23:00');
  await server.setClock(paris('05-03 09:00'));
  expect(await kpis(MARCH)).toMatchObject({ hasData: false });
  expect((await kpis(APRIL)).series[0]).toMatchObject({ from: '2027-04-01', done: 1, billable: '61.00' });
  expect(await exported(APRIL)).toMatchObject([{ 'Done at': '2027-04-01 00:30' }]);
  expect((await kpis({ from: '2027-05-01', to: '2027-05-31' })).previous).toMatchObject({
    from: '2027-04-01',
    to: '2027-04-03',
    done: 1,
  });
});

it('shows overdue work beside a compliance that ignores it', async () => {
  await addIntervention(admin, catalogue);
  await addIntervention(admin, catalogue, { plannedStart: paris('03-30 08:00'), bookedAhead: true });
  await server.setClock(paris('03-10 08:00'));
  expect(await kpis(MARCH)).toMatchObject({
    hasData: true,
    current: { slaCompliance: null, open: 2, openOverdue: 1 },
  });

  await work('03-15 08:00', { waitMin: 15 });
  expect(await kpis(MARCH)).toMatchObject({
    current: { slaCompliance: 100, openOverdue: 1, averageOnsiteMin: 75 },
    inReview: { visits: 1, flagged: 0, billable: '61.00' },
  });
  expect(await behind('openOverdue')).toEqual([1]);
});

it('gives each period the visits that ended in it, and the finish to one alone', async () => {
  const by = await addSubcontractor(admin);
  const job = await work('03-30 08:00', { by, until: 'onsite' });
  await cantComplete(by, job);
  await server.setClock(paris('04-02 08:00'));
  await assign(admin, job, technician, { date: '2027-04-02' });
  await driveVisit(server, technician, { id: job.id });

  expect(await exported({ ...MARCH, includeInternalCosts: true })).toMatchObject([
    { Status: 'Not completed', Done: '0', 'Billable amount': '0.00', 'Subcontract cost': '17.50' },
  ]);
  expect(await exported({ ...APRIL, includeInternalCosts: true })).toMatchObject([
    { Done: '1', 'SLA met': '0', 'Subcontract cost': '0.00' },
  ]);
  expect(await exported({ from: MARCH.from, to: APRIL.to })).toMatchObject([
    { Visits: '2', Technician: 'Tom Leroy' },
  ]);
});

it('lists the interventions behind each tile, page by page', async () => {
  await work('03-10 08:00', { created: '03-08 08:00' });
  await work('03-11 08:00', { workMin: 500 });
  await work('03-12 08:00', { workMin: 90, by: await addSubcontractor(admin) });
  expect(await behind('done')).toEqual([3, 2, 1]);
  expect(await behind('billable', { offset: 1, limit: 1 })).toEqual([2]);
  expect(await behind('onsite')).toEqual([2, 3, 1]);
  expect(
    await Promise.all(['slaMissed', 'overtime', 'subcontractCost'].map((select) => behind(select))),
  ).toEqual([[1], [2], [3]]);
});

it('narrows figures and files to one client or one contract', async () => {
  const other = await admin.api.createClient({ body: { name: 'Énergie & Cie' } });
  const [contract, site] = [
    await addContract(admin, other.id, { hourlyRate: '40.50' }),
    await addSite(admin, other.id),
  ];
  await work('03-15 08:00');
  await work('03-16 08:00', { workMin: 65, details: { contractId: contract.id, siteId: site.id } });

  expect((await kpis({ ...MARCH, clientId: other.id })).byClient).toMatchObject([
    { clientName: 'Énergie & Cie', billable: '44.88' },
  ]);
  const file = await admin.api.exportInterventions({ query: { ...MARCH, contractId: contract.id } });
  expect(readCsv(file)).toMatchObject([{ Labour: '43.88', 'Travel charge': '1.00' }]);
  expect(file.filename).toMatch(/^interventions-energie-cie-.*2027-03-01_2027-03-31\.csv$/);
});

it('writes a CSV that French Excel reads, with formulas as text and no internal costs', async () => {
  const site = await addSite(admin, catalogue.client.id, {
    label: '=HYPERLINK("x")',
    address: '3, rue de l’Été; bât. "B"',
  });
  await work('03-15 08:00', { by: await addSubcontractor(admin), details: { siteId: site.id } });
  const file = await apiAt(server.url, admin.token, { 'accept-language': 'fr' }).exportInterventions({
    query: MARCH,
  });

  expect([...file.bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(readCsv(file, ';')).toMatchObject([
    { Site: `'=HYPERLINK("x")`, Adresse: site.address, Statut: 'Terminée', 'Montant facturable': '61,00' },
  ]);
  expect(Buffer.from(file.bytes).toString()).not.toMatch(/sous-traitance|52,50/);
});
