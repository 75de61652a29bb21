import { LIMITS } from '@roundbook/domain';
import { apiAt } from '@roundbook/test/support/people';
import { startTestServer } from '@roundbook/test/support/server';
import { suiteServer } from '@roundbook/test/support/suite-server';

const ALLOWED = LIMITS.signInFailuresPerAccountAndAddress;
const server = suiteServer({ env: { TRUSTED_PROXIES: '1' } });

function statusOf(login, forwardedFor, url = server.url) {
  return apiAt(url, undefined, { 'x-forwarded-for': forwardedFor })
    .signIn({ body: login })
    .then(
      () => 200,
      ({ status }) => status,
    );
}

async function tally(count, attempt) {
  const counts = {};
  for (const status of await Promise.all(Array.from({ length: count }, (_, index) => attempt(index)))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

it.each(['admin', 'nobody'])('stops parallel guesses at "%s" at the limit', async (username) => {
  const { login } = await server.newCompany();
  expect(
    await tally(ALLOWED + 5, () => statusOf({ ...login, username, password: 'guess' }, '192.0.2.1')),
  ).toEqual({ 401: ALLOWED, 429: 5 });
});

it('counts across processes, and believes only the address that our own proxy adds', async () => {
  const { login } = await server.newCompany();
  const second = await startTestServer({ env: { DATABASE_URL: server.databaseUrl, TRUSTED_PROXIES: '1' } });
  const guess = (index) =>
    statusOf(
      { ...login, password: 'guess' },
      `198.51.100.${index}, 192.0.2.2`,
      [server, second][index % 2].url,
    );
  const counts = await tally(ALLOWED + 2, guess).finally(second.close);
  expect(counts).toEqual({ 401: ALLOWED, 429: 2 });
});

it('lets the owner in from elsewhere, and colleagues in from the same address', async () => {
  const [{ login }, colleague] = [await server.newCompany(), await server.newCompany()];
  await tally(ALLOWED, () => statusOf({ ...login, password: 'guess' }, '192.0.2.3'));
  expect(await statusOf(login, '192.0.2.3')).toBe(429);
  expect(await statusOf(login, '192.0.2.4')).toBe(200);
  expect(await statusOf(colleague.login, '192.0.2.3')).toBe(200);
});

it('lets a depot of 200 in from one address, though each mistypes once', async () => {
  const admin = await server.newCompany();
  const passwordHash = await server.services.passwords.hash(admin.login.password);
  const crew = Array.from({ length: 200 }, (_, index) => ({
    username: `t${index}`,
    displayName: 'T',
    role: 'technician',
    passwordHash,
  }));
  await server.inCompanyOf(admin, ({ db }) => db.insertMany('users', crew));
  const arrive = async (index) => {
    const login = { ...admin.login, username: crew[index].username };
    await statusOf({ ...login, password: 'typo' }, '192.0.2.5');
    return statusOf(login, '192.0.2.5');
  };
  expect(await tally(200, arrive)).toEqual({ 200: 200 });
});
