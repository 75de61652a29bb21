import { addIntervention, assign, cancel } from '../support/dispatch';
import { addDispatcher, addTechnician, createCatalogue } from '../support/setup';
import { expect, expectAccessible, PHONE, test } from './fixtures';
import { blockOf, laneOf, openRound } from './steps/board';
import { clickButton, getVisibleText } from './steps/controls';
import { deployAll } from './steps/dispatch';
import { applyPlan, expectProposal, proposePlan } from './steps/planning';

const MONDAY = '2027-01-11';
const now = '2027-01-11T06:00:00Z';

/** Tom has called in sick, and he alone has Fibre. */
async function mondayMorning(server) {
  await server.setClock(now);
  const admin = await server.newCompany();
  const catalogue = await createCatalogue(admin);
  const fibre = await admin.api.createSkill({ body: { name: 'Fibre' } });
  const tom = await addTechnician(admin, { skillIds: [fibre.id] });
  const una = await addTechnician(admin, { displayName: 'Una Berg' });
  const dispatcher = await addDispatcher(admin);
  await dispatcher.api.recordAbsence({ body: { userId: tom.id, type: 'sick', start: MONDAY, end: MONDAY } });
  const add = (details) =>
    addIntervention(admin, catalogue, { plannedEnd: '2027-01-11T15:00:00Z', ...details });
  const works = [];
  for (const { id } of catalogue.sites) works.push(await add({ siteId: id }));
  return { dispatcher, tom, una, fibre, works, add };
}

test('a day is planned from the board, looked over, applied and deployed', async ({ server, openAs }) => {
  const { dispatcher, fibre, works, add } = await mondayMorning(server);
  await add({ requiredSkillIds: [fibre.id] });
  const page = await openAs(dispatcher, { now });
  await clickButton(page, 'Auto-plan');
  await expect(page.getByRole('switch', { name: 'Deployed work may move' })).not.toBeChecked();
  await expectAccessible(page);

  await proposePlan(page);
  await page.reload();
  await expect(
    getVisibleText(page, 'Needs Fibre; the only technician with it is absent', { exact: true }),
  ).toBeVisible();
  await expect(getVisibleText(page, '10 km', { exact: true })).toBeVisible();
  await expect(laneOf(page, 'Una Berg')).toContainText('Clinic');
  await expectAccessible(page);

  await cancel(dispatcher, works[2]);
  await clickButton(page, 'Apply the plan');
  await expect(
    getVisibleText(page, '2 interventions pencilled in, ready to deploy', { exact: true }),
  ).toBeVisible();
  await expect(getVisibleText(page, 'It was cancelled', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, 'Go to Deploy');
  await deployAll(page);
  await expect(getVisibleText(page, '2 assigned and notified', { exact: true })).toBeVisible();
});

test('a sick call is covered from a phone', async ({ server, openAs }) => {
  const { dispatcher, tom, una, works } = await mondayMorning(server);
  for (const work of works) await assign(dispatcher, work, tom);
  const page = await openAs(dispatcher, { ...PHONE, now });
  await clickButton(page, /^Cover/);
  await expectProposal(page);
  await expectAccessible(page);
  await applyPlan(page);

  await expect(
    getVisibleText(page, '3 interventions reassigned and notified', { exact: true }),
  ).toBeVisible();
  await clickButton(page, 'Open the board');
  await expect(blockOf(page, una.displayName, 'Bakery')).toBeVisible();
});

test('a round is put in its best order', async ({ server, openAs }) => {
  const { dispatcher, una, works } = await mondayMorning(server);
  for (const work of works) await assign(dispatcher, work, una, { index: 0 });
  const page = await openAs(dispatcher, { now });
  await openRound(page, 'Una Berg');
  await clickButton(page, 'Best order');
  await expect(page.getByRole('dialog')).toContainText('Was 18 km', { timeout: 30_000 });
  await expectAccessible(page);
  await clickButton(page, 'Use this order');

  await expect(page.getByRole('group', { name: 'Day totals' })).toContainText('10 km');
  await clickButton(page, 'Best order');
  await expect(getVisibleText(page, 'This is already the best order', { exact: true })).toBeVisible();
});
