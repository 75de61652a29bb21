import { addAssigned } from '@roundbook/test/support/dispatch';
import { driveVisit, tap } from '@roundbook/test/support/field';
import {
  addDispatcher,
  addSubcontractor,
  changeContract,
  changeTechnician,
  createCatalogue,
} from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();
let admin, catalogue, contract, technician;
beforeEach(async () => {
  await server.setClock('2027-03-01T07:00:00Z');
  admin = await server.newCompany();
  catalogue = await createCatalogue(admin);
  contract = catalogue.contract;
  technician = await addSubcontractor(admin);
});

/** 30 min and 2 km of travel, then an hour's work: 61.00 to bill and 52.50 to pay. */
async function visitOn(date, plan = {}) {
  await server.setClock(`${date}T08:00:00Z`);
  return driveVisit(server, technician, await addAssigned(admin, catalogue, technician), plan);
}

const figures = (column) =>
  server.inCompanyOf(admin, ({ db }) => db.table('time_entries').orderBy('endedAt').pluck(column));

describe('a contract’s rates', () => {
  it('are read with a decimal comma, and overtime is never the cheaper one', async () => {
    expect(await changeContract(admin, contract.id, { hourlyRate: '45,5' })).toMatchObject({
      hourlyRate: '45.50',
    });
    await expect(changeContract(admin, contract.id, { overtimeRate: '45.49' })).rejects.toMatchObject({
      fields: [{ path: 'overtimeRate' }],
    });
  });

  it('gain a line of history only when they change', async () => {
    await changeContract(admin, contract.id, { name: 'Renamed' });
    const { rateHistory } = await changeContract(admin, contract.id, { hourlyRate: '70' });
    expect(rateHistory).toMatchObject([
      { hourlyRate: '70.00', effectiveFrom: '2027-03-01T07:00:00.000Z' },
      { hourlyRate: '60.00' },
    ]);
  });

  it('leave an earlier visit at the old rate, even when its Finish arrives after the rise', async () => {
    const visit = await visitOn('2027-03-02', { until: 'working' });
    await server.setClock('2027-03-02T12:00:00Z');
    await changeContract(admin, contract.id, { hourlyRate: '70' });
    await tap(technician, visit, 'done', { at: '2027-03-02T09:30:00Z' });
    await visitOn('2027-03-03');
    expect(await figures('billable')).toEqual(['61.00', '71.00']);
  });

  it('re-price from the day that they are backdated to, exactly as previewed', async () => {
    await visitOn('2027-03-02');
    await visitOn('2027-03-03');
    const change = { hourlyRate: '70', effectiveFrom: '2027-03-03' };

    const preview = await admin.api.previewContractRates({
      params: contract,
      body: { ...contract, ...change },
    });
    expect(preview).toMatchObject({ visits: 1, before: { billable: '61.00' }, after: { billable: '71.00' } });
    expect(await figures('billable')).toEqual(['61.00', '61.00']);
    expect(await admin.api.getContract({ params: contract })).toEqual(contract);

    await changeContract(admin, contract.id, change);
    expect(await figures('billable')).toEqual(['61.00', '71.00']);
  });

  it('replace a mistyped change when backdated over it, and cannot start in the future', async () => {
    await changeContract(admin, contract.id, { hourlyRate: '7' });
    const mend = (effectiveFrom) => changeContract(admin, contract.id, { hourlyRate: '70', effectiveFrom });
    await expect(mend('2027-03-02')).rejects.toMatchObject({ fields: [{ path: 'effectiveFrom' }] });
    expect((await mend('2027-03-01')).rateHistory).toMatchObject([
      { hourlyRate: '70.00', effectiveFrom: '2027-02-28T23:00:00.000Z' },
      { hourlyRate: '60.00' },
    ]);
  });
});

describe('a technician’s terms', () => {
  it('need a rate for a subcontractor, and keep none for an employee', async () => {
    await expect(changeTechnician(admin, technician.id, { subcontractRate: ' ' })).rejects.toMatchObject({
      fields: [{ path: 'subcontractRate' }],
    });
    expect(await changeTechnician(admin, technician.id, { employment: 'employee' })).toMatchObject({
      firm: '',
      subcontractRate: null,
    });
  });

  it('re-price past visits only when backdated', async () => {
    await visitOn('2027-03-02');
    await server.setClock('2027-03-05T08:00:00Z');
    await changeTechnician(admin, technician.id, { subcontractRate: '40' });
    expect(await figures('subcontract_cost')).toEqual(['52.50']);
    await changeTechnician(admin, technician.id, { effectiveFrom: '2027-03-01' });
    expect(await figures('subcontract_cost')).toEqual(['60.00']);
  });
});

it('sends no rate to a dispatcher', async () => {
  const { api } = await addDispatcher(admin);
  const lists = [await api.listContracts({ query: {} }), await api.listTechnicians({ query: {} })];
  expect(lists.map(({ items }) => items.length)).toEqual([1, 1]);
  expect(JSON.stringify(lists)).not.toMatch(/rate|60\.00|35\.00/i);
  await expect(api.getTechnician({ params: technician })).rejects.toMatchObject({ status: 403 });
});
