import { addSubcontractor, addTechnician, createCatalogue } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();
const CURRENCY_IN_USE = {
  status: 400,
  fields: [{ path: 'currency', message: expect.stringContaining('must stay EUR') }],
};
let admin;

beforeEach(async () => {
  admin = await server.newCompany({ currency: 'EUR' });
});

async function changeCurrency(currency) {
  return admin.api.updateCompany({ body: { ...(await admin.api.getCompany()), currency } });
}

describe('the company’s currency', () => {
  it('can change while no rate is stored', async () => {
    await addTechnician(admin);
    expect(await changeCurrency('GBP')).toMatchObject({ currency: 'GBP' });
  });

  it('cannot change once a contract exists', async () => {
    await createCatalogue(admin);
    await expect(changeCurrency('GBP')).rejects.toMatchObject(CURRENCY_IN_USE);
  });

  it('cannot change once a subcontractor has a rate', async () => {
    await addSubcontractor(admin);
    await expect(changeCurrency('GBP')).rejects.toMatchObject(CURRENCY_IN_USE);
  });
});
