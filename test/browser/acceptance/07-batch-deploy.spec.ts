import { addIntervention } from '../../support/dispatch';
import { addDispatcher, addTechnician, createCatalogue } from '../../support/setup';
import { expect, expectAccessible, test } from '../fixtures';
import { getVisibleText } from '../steps/controls';
import { deployAll } from '../steps/dispatch';

const MONDAY = '2027-01-11';
const now = '2027-01-11T06:00:00Z';

test('Batch deploy', async ({ server, openAs }) => {
  await server.setClock(now);
  const admin = await server.newCompany();
  const catalogue = await createCatalogue(admin);
  const tom = await addTechnician(admin);
  const una = await addTechnician(admin, { displayName: 'Una Berg' });
  await admin.api.recordAbsence({ body: { userId: una.id, type: 'leave', start: MONDAY, end: MONDAY } });
  const planned = [];
  for (const { id } of [tom, tom, tom, tom, una])
    planned.push(await addIntervention(admin, catalogue, { technicianId: id }));
  const page = await openAs(await addDispatcher(admin), { path: '/deploy', now });
  await expect(getVisibleText(page, 'Ready', { exact: true })).toHaveCount(4);
  await expectAccessible(page);

  await deployAll(page);

  await expect(getVisibleText(page, '4 assigned and notified', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: '1 failed' })).toBeVisible();
  await expect(getVisibleText(page, 'Approved absence', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reassign #5' })).toBeVisible();
  await expectAccessible(page);
  const told = server.notifications.filter(({ message }) => message.startsWith('New intervention'));
  expect(told.map(({ userId }) => userId)).toEqual(Array(4).fill(tom.id));
  expect(await admin.api.getIntervention({ params: planned[4] })).toMatchObject(planned[4]);
});
