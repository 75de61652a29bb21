import { LIMITS } from '@roundbook/domain';
import { apiAt } from '@roundbook/test/support/people';
import { followPlan } from '@roundbook/test/support/planning';
import { gridPosition } from '@roundbook/test/support/roads';
import { startTestServer } from '@roundbook/test/support/server';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { MONDAY } from '../../dispatch/__tests__/desk';
import { travelMatrix } from '../../roads/matrices/travel-matrix';
import { openPlanningDesk } from './planning-desk';

const server = suiteServer();
const ONE_DAY = { from: MONDAY, to: MONDAY };
let desk;
beforeEach(async () => void (desk = await openPlanningDesk(server)));
afterEach(() => jest.restoreAllMocks());

const sql = (text) => server.inCompanyOf(desk.admin, ({ db }) => db.rows(text));

async function addMany(count) {
  await desk.add({ estimatedDurationMin: 5 });
  const columns =
    'client_id, contract_id, service_id, site_id, status, planned_start, planned_end, estimated_duration_min, created_at, sla_due_at';
  await sql(
    `insert into interventions (number, ${columns}) select copy, ${columns} from interventions, generate_series(2, ${count}) copy`,
  );
}

const addRunHeard = (secondsAgo) =>
  sql(`insert into plan_runs (created_at, request, heard_at)
       values (now(), '${JSON.stringify(ONE_DAY)}', now() - interval '${secondsAgo} seconds') returning id`);

test('a plan started on one process is followed, stopped early and applied from another', async () => {
  await addMany(400);
  const other = await startTestServer({
    env: { DATABASE_URL: server.databaseUrl },
    clock: server.services.clock,
  });
  try {
    const elsewhere = { ...desk.dispatcher, api: apiAt(other.url, desk.dispatcher.token) };
    const run = await desk.api.startPlan({ body: { ...ONE_DAY, seconds: LIMITS.planSeconds } });
    await followPlan(elsewhere, run, ({ status, progress }) => status === 'searching' && progress > 0);
    await expect(elsewhere.api.applyPlan({ params: run })).rejects.toMatchObject({ code: 'planNotReady' });
    await elsewhere.api.stopPlan({ params: run });
    expect(await followPlan(elsewhere, run)).toMatchObject({ status: 'ready', stopRequested: true });
    expect(await elsewhere.api.applyPlan({ params: run })).toMatchObject({ pencilled: 190, skipped: [] });
  } finally {
    await other.close();
  }
});

test('a crash fails one plan only', async () => {
  await desk.add();
  jest.spyOn(server.services.log, 'error').mockImplementation();
  jest.spyOn(server.services.workers, 'run').mockRejectedValueOnce(new Error('The thread died'));
  expect((await desk.plan()).status).toBe('failed');
  expect((await desk.plan()).status).toBe('ready');
});

test('a run whose process died is seen as failed', async () => {
  const [run] = await addRunHeard(60);
  expect((await desk.api.getPlan({ params: run })).status).toBe('failed');
});

test('a day with nothing to plan gives an empty proposal', async () => {
  expect((await desk.plan()).proposal).toMatchObject({ moves: [], leftOver: [] });
});

describe('a plan is refused', () => {
  test('past the limit of jobs', async () => {
    await addMany(LIMITS.planJobs + 1);
    await expect(desk.plan()).rejects.toMatchObject({ code: 'planHasTooManyJobs' });
  });

  test('while too many others run', async () => {
    for (let count = 0; count < LIMITS.plansAtOnce; count++) await addRunHeard(0);
    await expect(desk.plan()).rejects.toMatchObject({ code: 'tooManyPlans' });
  });

  test('for a past day, too many days, or someone who is no technician', async () => {
    await expect(desk.plan({ from: '2027-01-10' })).rejects.toMatchObject({ code: 'dayInPast' });
    await expect(desk.plan({ to: '2027-02-11' })).rejects.toMatchObject({ code: 'invalidInput' });
    await expect(desk.plan({ coverTechnicianId: desk.admin.id })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});

test('roads measured for one plan are not measured again for the next', async () => {
  const { services } = server;
  const positions = Array.from({ length: 52 }, (_, index) =>
    gridPosition(index % 10, Math.floor(index / 10)),
  );
  const first = await travelMatrix(services, desk.admin.companyId, positions.slice(0, 50));
  const measure = jest.spyOn(services.roads, 'matrix');
  const second = await travelMatrix(services, desk.admin.companyId, positions.toReversed());
  expect(measure.mock.calls.map(([sources, targets]) => sources.length * targets.length)).toEqual([
    2 * 52,
    50 * 2,
  ]);
  expect(second.metres[51 * 52 + 2]).toBe(first.metres[49]);
  expect(Math.min(...second.seconds)).toBe(0);
});
