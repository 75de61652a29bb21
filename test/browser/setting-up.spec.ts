import { signIn } from '../support/people';
import { PLACES } from '../support/roads';
import { expect, expectAccessible, test } from './fixtures';
import * as steps from './steps/setup';

test('an admin sets a company up through the screens alone', async ({ server, openAs }) => {
  const admin = await server.newCompany();
  const page = await openAs(admin);
  await steps.openConfiguration(page);

  await steps.placeDepot(page, PLACES.depot);
  await steps.createSkill(page, 'Electrical');
  await steps.createService(page, 'Repair', { minutes: 45, skills: ['Electrical'] });
  await steps.createClient(page, 'Acme Retail');
  await steps.createContract(page, 'Maintenance');
  await steps.createSite(page, 'Bakery', '4 Mill Lane', PLACES.bakery);
  await steps.createTemplate(page, 'Visit report', [
    { type: 'Choice', label: 'Condition', options: ['Good', 'Worn'], required: true },
    { type: 'Signature', label: 'Customer' },
  ]);
  const technician = await signIn(
    server.url,
    await steps.createTechnician(page, 'Zoé Le Gall', ['Electrical']),
  );
  const dispatcher = await signIn(server.url, await steps.createAccount(page, 'Dana Weiss', 'Dispatcher'));

  await expect(page.getByText('You are ready to dispatch')).toBeVisible();
  await expectAccessible(page);
  const all = async (list) => (await admin.api[list]({ query: {} })).items;
  const [contract] = await all('listContracts');
  expect(await admin.api.getContract({ params: contract })).toMatchObject({
    clientName: 'Acme Retail',
    slaHours: 24,
    hourlyRate: '60.00',
    overtimeRate: '90.00',
    travelRatePerKm: '0.50',
  });
  expect(await all('listServices')).toMatchObject([
    { defaultDurationMin: 45, requiredSkillNames: ['Electrical'] },
  ]);
  expect(await all('listSites')).toMatchObject([{ label: 'Bakery', ...PLACES.bakery }]);
  expect(await all('listTemplates')).toMatchObject([
    {
      clientId: null,
      fields: [
        { type: 'choice', required: true, options: ['Good', 'Worn'] },
        { type: 'signature', required: false },
      ],
    },
  ]);
  expect(await all('listTechnicians')).toMatchObject([{ id: technician.id, skillNames: ['Electrical'] }]);
  expect([technician.username, dispatcher.role]).toEqual(['zoe.le.gall', 'dispatcher']);
});
