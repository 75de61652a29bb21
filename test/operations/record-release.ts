// Adds this version's database to those that every later version must open.
import { writeFileSync } from 'node:fs';
import { runAsProgram } from '@roundbook/api/src/platform/operator-error';
import { version } from '../../package.json';
import { startTestServer } from '../support/server';
import { dump } from './postgres-tools';
import { fillSmallCompany } from './small-company';

runAsProgram(async () => {
  const server = await startTestServer();
  await fillSmallCompany(server);
  const forAnyRoleAndPsql = dump(server.databaseUrl)
    .replace(/FOR SELECT TO \S+/g, 'FOR SELECT TO CURRENT_USER')
    .replace(/^(--.*|\\(un)?restrict .*)?\n/gm, '');
  writeFileSync(`${__dirname}/released/${version}.sql`, forAnyRoleAndPsql);
  await server.close();
});
