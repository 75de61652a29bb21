import { EventEmitter, once } from 'node:events';
import { Client } from 'pg';
import { createThrowAwayDatabase } from '../../../../../test/support/database';
import { HintBus } from '../live/hint-bus';

it('sends what was announced while its connection was down', async () => {
  const database = await createThrowAwayDatabase();
  const events = new EventEmitter();
  const bus = new HintBus(database.url, { warn: () => events.emit('down') });
  const operator = new Client(database.url);
  try {
    await bus.listen({ onHint: (hint) => events.emit('hint', hint), onGap: () => {} });
    await operator.connect();
    await Promise.all([
      once(events, 'down'),
      operator.query(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'`,
      ),
    ]);
    const hint = { companyId: 'northside', topics: ['skills'], technicianIds: [] };
    bus.publish(hint);
    expect(await once(events, 'hint')).toEqual([hint]);
  } finally {
    await Promise.all([bus.close(), operator.end()]);
    await database.drop();
  }
});
