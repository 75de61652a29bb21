import { signIn } from '@roundbook/test/support/people';
import { startTestServer } from '@roundbook/test/support/server';
import { districtRoadsDir } from '../../district';
import { TEST_LOGINS, TEST_PASSWORD } from '../../test-logins';
import { loadDemo } from '../load-demo';

it('has a day under way and trouble to deal with, even on a Sunday night', async () => {
  const server = await startTestServer({ env: { ROADS_DIR: await districtRoadsDir() } });
  try {
    await server.setClock('2027-05-02T01:30:00Z');
    await loadDemo(server.services);
    const [technician, , dispatcher, manager, , newcomer] = await Promise.all(
      TEST_LOGINS.map(async (login) => (await signIn(server.url, { ...login, password: TEST_PASSWORD })).api),
    );
    const { work, today } = await technician.getMyWork({ query: {} });
    expect(work.jobs.filter(({ scheduledDate }) => scheduledDate === today).length).toBeGreaterThan(2);
    expect(
      (await dispatcher.listUnassigned({ query: {} })).items.map(({ returnReason }) => returnReason),
    ).toContain('customerAbsent');
    expect((await manager.listReviewQueue({ query: { view: 'attention' } })).items.length).toBeGreaterThan(1);
    expect((await newcomer.listClients({ query: {} })).items).toEqual([]);
    expect(server.notifications).toEqual([]);
  } finally {
    await server.close();
  }
}, 240_000);
