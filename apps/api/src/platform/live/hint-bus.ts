import { setTimeout as sleep } from 'node:timers/promises';
import type { Topic } from '@roundbook/contract';
import { groupBy, unique } from '@roundbook/domain';
import { Client } from 'pg';
import type { Logger } from 'pino';
import { IMPATIENT } from '../database/connect';

export interface Hint {
  companyId: string;
  topics: readonly Topic[];
  technicianIds: readonly string[];
}

export interface HintListener {
  onHint(hint: Hint): void;
  /** The bus was down for a while, so anything may have changed unannounced. */
  onGap(): void;
}

const CHANNEL = 'roundbook_live';
const GATHER_MS = 20;
const RECONNECT_MS = 1000;
// NOTIFY carries at most 8,000 bytes.
const IDS_PER_NOTICE = 150;

function toNotices(hints: Hint[]): string[] {
  return [...groupBy(hints, ({ companyId, topics }) => `${companyId} ${topics}`).values()].flatMap(
    (alike) => {
      const ids = unique(alike.flatMap(({ technicianIds }) => technicianIds));
      return Array.from({ length: Math.ceil(ids.length / IDS_PER_NOTICE) || 1 }, () =>
        JSON.stringify({ ...alike[0], technicianIds: ids.splice(0, IDS_PER_NOTICE) }),
      );
    },
  );
}

/** Passes hints to every server process, this one included, over a connection of its own. */
export class HintBus {
  private client: Client | undefined;
  private outbox: Hint[] = [];
  private sending = Promise.resolve();
  private closed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly log: Logger,
  ) {}

  async listen(listener: HintListener): Promise<void> {
    const client = new Client({
      connectionString: this.databaseUrl,
      ...IMPATIENT,
    });
    client.on('error', (err) => this.log.warn({ err }, 'live updates lost their database connection'));
    client.on('notification', ({ payload }) => listener.onHint(JSON.parse(payload!)));
    await client.connect();
    await client.query(`listen ${CHANNEL}`).catch(async (error: unknown) => {
      await client.end();
      throw error;
    });
    if (this.closed) return client.end();
    client.once('end', () => this.reconnect(listener));
    this.client = client;
  }

  publish(hint: Hint): void {
    if (this.outbox.push(hint) === 1) setTimeout(() => this.flush(), GATHER_MS);
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.flush();
    await this.client?.end();
  }

  /** pg wants one query at a time on a connection. */
  private flush(): Promise<void> {
    return (this.sending = this.sending.then(() => this.sendOutbox()));
  }

  private async sendOutbox(): Promise<void> {
    if (!this.client) return;
    const notices = toNotices(this.outbox.splice(0));
    if (notices.length === 0) return;
    await this.client
      .query('select pg_notify($1, notice) from unnest($2::text[]) notice', [CHANNEL, notices])
      .catch((err: unknown) => this.log.warn({ err }, 'live updates were not sent'));
  }

  private async reconnect(listener: HintListener): Promise<void> {
    this.client = undefined;
    while (!this.closed && !this.client) {
      await sleep(RECONNECT_MS);
      await this.listen(listener).then(
        () => listener.onGap(),
        (err: unknown) => this.log.debug({ err }, 'the database is still away'),
      );
    }
    // The other processes noticed no gap, so they still need what was announced meanwhile.
    await this.flush();
  }
}
