import { createLogger } from '@roundbook/api/src/platform/logger';
import { endpoints } from '@roundbook/contract';
import { assembleCast } from '../endpoints/cast';
import { addAssigned } from '../support/dispatch';
import { jobFor } from '../support/field';
import { apiAt } from '../support/people';
import { PLACES } from '../support/roads';
import { startTestServer } from '../support/server';
import { addSite } from '../support/setup';
import { suiteServer } from '../support/suite-server';

const logLines = [];
const server = suiteServer({
  log: createLogger('debug', { write: (line) => logLines.push(line) }),
  notifier: { notify: () => Promise.reject(new Error('The push service is down')) },
});

it('logs each request under the id that it returns, and never a token, a password or a position', async () => {
  const { admin, catalogue } = await assembleCast(await server.newCompany());
  await server.services.pool.raw(`alter table sites add check (label <> 'Breaks the insert')`);
  await expect(
    addSite(admin, catalogue.client.id, { label: 'Breaks the insert', ...PLACES.clinic }),
  ).rejects.toMatchObject({ code: 'internal' });
  const reply = await fetch(`${server.url}/api/v1/sites?search=${PLACES.clinic.lng}`, {
    headers: { authorization: `Bearer ${admin.token}` },
  });
  await admin.api.getMe();

  expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      req: { id: reply.headers.get('x-request-id'), method: 'GET', path: '/api/v1/sites' },
      res: { status: 200 },
    }),
  );
  const log = logLines.join('');
  expect(log).toContain('violates check constraint');
  for (const secret of [admin.token.split('.')[1], admin.login.password, String(PLACES.clinic.lng)])
    expect(log).not.toContain(secret);
});

it('keeps an assignment when the Notifier fails', async () => {
  const { dispatcher, technician, catalogue } = await assembleCast(await server.newCompany());
  const work = await addAssigned(dispatcher, catalogue, technician);
  expect(await jobFor(technician, work)).toMatchObject({ status: 'assigned' });
  expect(logLines.join('')).toContain('The push service is down');
});

it('finishes a request under way before it stops, and takes no new one', async () => {
  const admin = await server.newCompany();
  const leaving = await startTestServer({ env: { DATABASE_URL: server.databaseUrl } });
  const api = apiAt(leaving.url, admin.token);
  const obstacle = await server.services.pool.transaction();
  await obstacle.raw('lock table skills');

  const started = new Promise((resolve) => leaving.services.pool.once('query', resolve));
  const underWay = api.createSkill({ body: { name: 'Fibre' } });
  await started;
  const stopped = leaving.close();
  await expect(api.getHealth()).rejects.toThrow('fetch failed');
  await obstacle.commit();

  expect(await underWay).toMatchObject({ name: 'Fibre' });
  await stopped;
});

it('describes every endpoint in its OpenAPI document', async () => {
  const { paths } = await apiAt(server.url).getOpenApi();
  const described = Object.values(paths).flatMap((path) =>
    Object.values(path).map(({ operationId }) => operationId),
  );
  expect(described.sort()).toEqual(Object.keys(endpoints).sort());
  expect(paths['/sessions'].post.requestBody.content['application/json'].schema.required).toEqual([
    'companyCode',
    'username',
    'password',
  ]);
});
