import { tap } from '@roundbook/test/support/field';
import { runWhileBlocked } from '@roundbook/test/support/locks';
import { APRIL, MARCH, openBooks, paris } from '@roundbook/test/support/month-end';
import { changeContract } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();
const BACKDATED_RATE = { hourlyRate: '70.00', effectiveFrom: MARCH.from };
let admin, technician, catalogue, work;
beforeEach(async () => void ({ admin, technician, catalogue, work } = await openBooks(server)));

const getBillable = async (query) => (await admin.api.getKpis({ query })).current.billable;

it('accepts a Finish while old visits are being repriced, and reprices it too', async () => {
  await work('03-02 08:00');
  const visit = await work('03-15 08:00', { until: 'working' });
  await server.setClock(paris('03-15 09:30'));

  await runWhileBlocked(server, admin, {
    lockSql: 'select from time_entries for update',
    blockedRequest: () => changeContract(admin, catalogue.contract.id, BACKDATED_RATE),
    concurrentRequest: () => tap(technician, visit, 'done'),
  });
  expect(await getBillable(MARCH)).toBe('142.00');
});

describe('with March closed', () => {
  beforeEach(async () => {
    for (const start of ['03-15 08:00', '04-01 08:00', '04-09 08:00']) await work(start);
    await admin.api.closeMonth({ params: { month: MARCH.from } });
  });

  it('previews closed and open visits separately', async () => {
    const { contract } = catalogue;
    const body = { ...contract, ...BACKDATED_RATE };
    expect(await admin.api.previewContractRates({ params: contract, body })).toMatchObject({
      closedVisits: 1,
      visits: 2,
      before: { billable: '122.00' },
      after: { billable: '142.00' },
      items: [{ number: 3 }, { number: 2 }],
    });
  });

  it('reprices only April', async () => {
    await changeContract(admin, catalogue.contract.id, BACKDATED_RATE);
    expect([await getBillable(MARCH), await getBillable(APRIL)]).toEqual(['61.00', '142.00']);
  });
});
