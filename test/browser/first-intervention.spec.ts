import { execFileSync } from 'node:child_process';
import { addMinutes, sumBy } from '@roundbook/domain';
import { createThrowAwayDatabase } from '../support/database';
import { signIn, TEST_PASSWORD } from '../support/people';
import { PLACES, testRoadsDir } from '../support/roads';
import { REPOSITORY, startServerProcess } from '../support/server-process';
import { DESK, expect, PHONE, test } from './fixtures';
import { assignFromBoard, openRound, recalculate } from './steps/board';
import { createIntervention } from './steps/dispatch';
import { exportInterventions, kpiTile, openReports } from './steps/month-end';
import * as setup from './steps/setup';
import * as field from './steps/technician';

const SITES = [
  ['Bakery', '4 Mill Lane', PLACES.bakery],
  ['School', '6 North Road', PLACES.school],
  ['Clinic', '14 East Street', PLACES.clinic],
];

/** The built server runs on the real clock, so the company is put where it is late morning. */
function morningZone() {
  const hoursWest = new Date().getUTCHours() - 11;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

let database, server;

test.beforeAll(async () => {
  database = await createThrowAwayDatabase();
  server = await startServerProcess({ DATABASE_URL: database.url, ROADS_DIR: await testRoadsDir() });
});

test.afterAll(async () => {
  await server?.stop();
  await database.drop();
});

test('the production build takes an empty company to its first line in the export', async ({ openAs }) => {
  test.slow();
  async function firstSignIn(login, device = DESK) {
    const page = await openAs({ serverUrl: server.url, login }, device);
    await setup.fillIn(page, { 'Current password': login.password, 'New password': TEST_PASSWORD });
    await page.keyboard.press('Enter');
    await expect(page.getByLabel('New password')).toBeHidden();
    return page;
  }

  const flags = `--name Northside --code north --timezone ${morningZone()} --currency EUR --admin ada`;
  const printed = execFileSync('npm', ['run', 'company', '--', ...flags.split(' ')], {
    cwd: REPOSITORY,
    env: { ...process.env, DATABASE_URL: database.url },
    encoding: 'utf8',
  });
  const adminLogin = { companyCode: 'north', username: 'ada', password: printed.trim().split('\n').at(-1) };

  const office = await firstSignIn(adminLogin);
  await setup.openConfiguration(office);
  await setup.placeDepot(office, PLACES.depot);
  await setup.createSkill(office, 'Electrical');
  await setup.createService(office, 'Repair', { minutes: 45, skills: ['Electrical'] });
  await setup.createClient(office, 'Acme Retail');
  await setup.createContract(office, 'Maintenance');
  for (const site of SITES) await setup.createSite(office, ...site);
  await setup.createTemplate(office, 'Visit report', [
    { type: 'Photo', label: 'Result', required: true },
    { type: 'Signature', label: 'Customer', required: true },
  ]);
  const technicianLogin = await setup.createTechnician(office, 'Tom Leroy', ['Electrical']);
  const dispatcherLogin = await setup.createAccount(office, 'Dana Weiss', 'Dispatcher');
  const { api } = await signIn(server.url, { ...adminLogin, password: TEST_PASSWORD });
  const [tom] = (await api.listTechnicians({ query: {} })).items;
  await api.updateTechnician({ params: tom, body: { ...tom, workingWeekdays: [1, 2, 3, 4, 5, 6, 7] } });

  const desk = await firstSignIn(dispatcherLogin);
  for (const [site] of SITES) await createIntervention(desk, { site, service: 'Repair' });
  await desk.getByRole('link', { name: 'Board' }).click();
  for (const [site] of SITES) await assignFromBoard(desk, site, 'Tom Leroy');
  await openRound(desk, 'Tom Leroy');
  const { legs, totals } = await recalculate(desk);
  expect(legs.map(({ km }) => km)).toEqual([2, 3, 5]);
  expect(totals).toEqual({ km: 10, minutes: sumBy(legs, ({ minutes }) => minutes) });

  const phone = await firstSignIn(technicianLogin, PHONE);
  await field.openJob(phone, 'Bakery');
  await field.finishJob(phone);
  await field.openReport(phone);
  await field.addPhotos(phone, 'Result');
  await field.sign(phone, 'Customer');
  await field.submitReportForm(phone);
  await field.returnHomeSynced(phone);

  // The taps took seconds. A correction gives the visit the length of a real one.
  const params = { id: (await api.listReviewQueue({ query: {} })).items[0].visitId };
  const { version, endedAt } = await api.getVisitReview({ params });
  const [travellingAt, onsiteAt, workingAt] = [-75, -70, -65].map((minutes) => addMinutes(endedAt, minutes));
  await api.correctVisit({
    params,
    body: { version, travellingAt, onsiteAt, workingAt, reason: 'Tapped late' },
  });

  // 65 min at 60.00 an hour, and 2 km at 0.50.
  await openReports(office);
  await expect(kpiTile(office, 'Billable amount', '€66.00')).toBeVisible();
  expect(await exportInterventions(office)).toMatchObject([
    { Number: '1', Status: 'Done', 'Billable amount': '66.00' },
    { Number: '2', Status: 'Assigned', 'Billable amount': '0.00' },
    { Number: '3', Status: 'Assigned', 'Billable amount': '0.00' },
  ]);
});
