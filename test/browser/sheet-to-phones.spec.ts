import { gridPosition } from '../support/roads';
import { workbookOf } from '../support/rollouts';
import { addDispatcher, addTechnician, createCatalogue } from '../support/setup';
import { expect, PHONE, test } from './fixtures';
import { clickButton, getVisibleText } from './steps/controls';
import { deployAll } from './steps/dispatch';
import { planAndGoToDeploy } from './steps/planning';
import { chooseSheet, continueToPreview, expectCounts } from './steps/rollouts';
import { pick } from './steps/setup';
import { jobCards } from './steps/technician';

const now = '2027-01-11T06:00:00Z';
const MONDAY_IN_EXCEL = 46_398;

const ROWS = Array.from({ length: 300 }, (_, index) => {
  const { lat, lng } = gridPosition(index % 20, Math.floor(index / 20));
  const day = { serial: MONDAY_IN_EXCEL + (index % 3) };
  return [`WO-${index}`, `Store ${index}`, `${index + 1} High Street`, lng, lat, 'repair', day, 20];
});
const SHEET = workbookOf({
  Terminaux: [
    ['Remplacement des terminaux'],
    [],
    ['N° commande', 'Magasin', 'Adresse', 'Longitude', 'Latitude', 'Prestation', 'Date', 'Durée'],
    ...ROWS,
  ],
});

test('a 300-row sheet goes through import, Auto-plan and Deploy to technicians’ Home screens', async ({
  server,
  openAs,
}) => {
  test.slow();
  await server.setClock(now);
  const admin = await server.newCompany();
  await createCatalogue(admin);
  const technicians = await Promise.all(
    ['Ana', 'Ben', 'Cleo', 'Dev', 'Eva', 'Finn'].map((displayName) => addTechnician(admin, { displayName })),
  );
  const desk = await openAs(await addDispatcher(admin), { path: '/import', now });

  await pick(desk, desk, 'Contract', 'Maintenance');
  await chooseSheet(desk, 'Card terminals.xlsx', SHEET);
  await continueToPreview(desk);
  await expectCounts(desk, { 'To create': 300, Refused: 0 });
  await clickButton(desk, 'Import 300 rows');
  await clickButton(desk, 'Confirm import');
  await clickButton(desk, 'Auto-plan (300)');
  await planAndGoToDeploy(desk);
  await deployAll(desk);
  await expect(getVisibleText(desk, '300 assigned and notified', { exact: true })).toBeVisible();

  const jobsOfEach = await Promise.all(
    technicians.map(async ({ api }) => (await api.getMyWork({ query: {} })).work.jobs),
  );
  expect(
    jobsOfEach
      .flat()
      .map(({ reference }) => reference)
      .sort(),
  ).toEqual(ROWS.map(([reference]) => reference).sort());

  const rounds = await Promise.all(
    technicians.map(({ id }) => admin.api.getRound({ params: { technicianId: id, date: '2027-01-11' } })),
  );
  for (const round of rounds.filter(({ stops }) => stops.length > 0).slice(0, 2)) {
    const phone = await openAs(technicians[rounds.indexOf(round)], { ...PHONE, now });
    await expect(jobCards(phone).first()).toContainText(round.stops[0].address);
  }

  await desk.getByRole('link', { name: 'Rollouts' }).click();
  await expect(desk.getByRole('button', { name: /^Card terminals/ })).toContainText('300 deployed');
});
