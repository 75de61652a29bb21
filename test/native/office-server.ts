// A process of its own, since the server cannot run among React Native's globals. It ends with its parent.
import { once } from 'node:events';
import { addIntervention } from '../support/dispatch';
import { openBooks } from '../support/month-end';
import { startTestServer } from '../support/server';

async function main(): Promise<void> {
  const server = await startTestServer();
  try {
    const { admin, catalogue, work } = await openBooks(server);
    await work('03-10 08:00');
    await addIntervention(admin, catalogue);
    const session = { token: admin.token, ...(await admin.api.getMe()) };
    process.send?.({ url: server.url, now: server.services.clock(), session });
    await once(process, 'disconnect');
  } finally {
    await server.close();
  }
}

void main();
