import { addIntervention } from '@roundbook/test/support/dispatch';
import { runWhileBlocked } from '@roundbook/test/support/locks';
import { openBooks } from '@roundbook/test/support/month-end';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { insertInterventions } from '../../dispatch/interventions/insert';
import { insertInBulk } from '../bulk-work/insert-in-bulk';

const server = suiteServer();
let admin, catalogue;
beforeEach(async () => void ({ admin, catalogue } = await openBooks(server)));

function createRollout() {
  const { contract, service, sites } = catalogue;
  return admin.api.createRollout({
    body: {
      name: 'Spring',
      contractId: contract.id,
      serviceId: service.id,
      siteIds: [sites[1].id, sites[2].id],
      from: '2027-03-08',
      to: '2027-03-12',
    },
  });
}

const listNumbers = () =>
  server.inCompanyOf(admin, ({ db }) => db.table('interventions').orderBy('number').pluck('number'));

it('lets a dispatcher create an intervention during a bulk insert', async () => {
  const intervention = await runWhileBlocked(server, admin, {
    lockSql: `select from sites where label = 'Clinic' for update`,
    blockedRequest: createRollout,
    concurrentRequest: () => addIntervention(admin, catalogue),
  });
  expect(intervention.number).toBe(3);
});

it('numbers a bulk insert whose own transaction holds the counter', async () => {
  const first = await addIntervention(admin, catalogue);
  const copy = { ...first, id: undefined };
  await server.inCompanyOf(admin, async (context) => {
    await insertInterventions(context, [copy]);
    await insertInBulk(context, [copy, copy]);
  });
  expect(await listNumbers()).toEqual([1, 2, 3, 4]);
});
