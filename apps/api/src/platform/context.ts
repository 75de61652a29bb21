import type { SessionCompany, SessionUser, Topic } from '@roundbook/contract';
import type { Instant, Language, Position } from '@roundbook/domain';
import type { Knex } from 'knex';
import type { Logger } from 'pino';
import type { CompanyDb } from './database/company-db';
import type { FileStore } from './file-store';
import type { Hint } from './live/hint-bus';
import type { Notifier } from './notifier';
import type { Passwords } from './passwords';
import type { Roads } from './roads/roads';
import type { Workers } from './workers';

/** What one server process shares between its requests. */
export interface Services {
  /** Not confined to a company: for the platform's own use. */
  pool: Knex;
  /** One connection for short transactions opened during another, which could otherwise exhaust `pool`. */
  nestedPool: Knex;
  roads: Roads;
  files: FileStore;
  workers: Workers;
  passwords: Passwords;
  notifier: Notifier | undefined;
  log: Logger;
  clock(): Instant;
  publish(hint: Hint): void;
  /** Aborted when the process is asked to stop. */
  stopping: AbortSignal;
  /** Starts work that outlives its request. A failure is logged, and shutdown waits for it. */
  inBackground(work: () => Promise<unknown>): void;
}

export interface Company extends SessionCompany {
  depot: Position | null;
}

/** One transaction's view of one company. */
export interface CompanyContext {
  db: CompanyDb;
  company: Company;
  now: Instant;
  language: Language;
  services: Services;
  log: Logger;
  /** Runs once the transaction has committed, before the reply. A failure is logged and undoes nothing. */
  afterCommit(task: () => unknown): void;
  /** After the commit, tells the office's open apps, and these technicians', to refetch. */
  announce(topics: readonly Topic[], technicianIds?: readonly string[]): void;
}

/** A signed-in user's request. */
export interface Context extends CompanyContext {
  actor: SessionUser;
  sessionId: string;
}
