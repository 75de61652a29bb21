import { createServer } from 'node:net';
import { createThrowAwayDatabase } from '@roundbook/test/support/database';
import { apiAt } from '@roundbook/test/support/people';
import { startTestServer } from '@roundbook/test/support/server';
import { migrations } from '../../../migrations';
import { readConfig } from '../config';

it('names each setting that is missing or wrong', () => {
  expect(() => readConfig({ PORT: 'eighty' })).toThrow(
    'Set DATABASE_URL to the address of a PostgreSQL database, such as postgres://user:password@localhost:5432/roundbook.\n' +
      'Set PORT to a whole number from 0 to 65535.',
  );
  expect(() => readConfig({ DATABASE_URL: 'localhost' })).toThrow('Set DATABASE_URL to the address of');
});

it('says in one sentence what to set when the database does not answer', async () => {
  const hangsUp = createServer((socket) => socket.destroy());
  await new Promise((resolve) => hangsUp.listen(0, '127.0.0.1', resolve));
  const DATABASE_URL = `postgres://someone:secret@127.0.0.1:${hangsUp.address().port}/roundbook`;
  await expect(startTestServer({ env: { DATABASE_URL } })).rejects.toThrow(
    /^Cannot connect to PostgreSQL \(.+\): set DATABASE_URL to its address, .*$/,
  );
  hangsUp.close();
});

it('migrates once when several servers start together, with or without road data', async () => {
  const database = await createThrowAwayDatabase();
  const env = { DATABASE_URL: database.url, ROADS_DIR: `${__dirname}/no-roads-here` };
  const servers = await Promise.all([1, 2, 3].map(() => startTestServer({ env })));
  try {
    expect(await servers[0].services.pool('knex_migrations').pluck('name')).toEqual(Object.keys(migrations));
    expect(await apiAt(servers[1].url).getHealth()).toMatchObject({ status: 'ok', roads: false });
    expect(await apiAt(servers[2].url).getReadiness()).toEqual({ status: 'ready' });
  } finally {
    await Promise.all(servers.map((server) => server.close()));
    await database.drop();
  }
});
