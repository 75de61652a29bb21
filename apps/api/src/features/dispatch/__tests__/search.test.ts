import { addSite } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { insertInterventions } from '../interventions/insert';
import { openDesk } from './desk';

const server = suiteServer();
let find;

beforeAll(async () => {
  const { admin, api, add, catalogue, school, clinic } = await openDesk(server);
  const church = await addSite(admin, catalogue.client.id, {
    label: 'Presbytère',
    address: '2 rue de l’Église',
  });
  const { id: _, ...first } = await add({ reference: 'PO-2027-00451' });
  await add({ ...school, status: 'draft' });
  await add({ siteId: church.id });
  await server.inCompanyOf(admin, (context) =>
    insertInterventions(context, Array(1100).fill({ ...first, ...clinic, reference: '' })),
  );
  find = async (query) => {
    const { items } = await api.searchInterventions({ query: { limit: 3, ...query } });
    return items.map(({ number }) => number);
  };
});

test.each([
  ['nothing typed, newest first', '', [1103, 1102, 1101]],
  ['its number', '#3', [3]],
  ['its number, before an address that holds the same digits', '2', [2, 3]],
  ['the start of its reference', 'po-2027', [1]],
  ['the end of its reference', '00451', [451, 1]],
  ['its address, whatever the accents', 'EGLISE rue', [3]],
  ['its client and its site together', 'acme school', [2]],
  ['its client', 'acme', [1103, 1102, 1101]],
  ['no wildcard', '%', []],
])('finds by %s', async (_, search, numbers) => {
  expect(await find({ search })).toEqual(numbers);
});

test('pages on from recent matches into old ones', async () => {
  expect(await find({ search: 'acme', offset: 999 })).toEqual([104, 103, 102]);
});

test('narrows to a stage', async () => {
  expect(await find({ search: 'acme', stage: 'draft' })).toEqual([2]);
});
