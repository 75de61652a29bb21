import { setTimeout as sleep } from 'node:timers/promises';
import type { TestServer } from './server';

const POLL_INTERVAL_MS = 10;
const BLOCKED_BY_THIS_TRANSACTION =
  'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';

interface Interleaving<Result> {
  /** Takes a lock that `blockedRequest` needs. */
  lockSql: string;
  blockedRequest(): Promise<unknown>;
  concurrentRequest(): Promise<Result>;
}

/** Completes `concurrentRequest` while `blockedRequest` is paused inside its transaction, then resumes that. */
export async function runWhileBlocked<Result>(
  server: TestServer,
  company: { companyId: string },
  { lockSql, blockedRequest, concurrentRequest }: Interleaving<Result>,
): Promise<Result> {
  const { blocked, result } = await server.inCompanyOf(company, async ({ db }) => {
    await db.rows(lockSql);
    const request = blockedRequest();
    while ((await db.rows(BLOCKED_BY_THIS_TRANSACTION)).length === 0) await sleep(POLL_INTERVAL_MS);
    return { blocked: request, result: await concurrentRequest() };
  });
  await blocked;
  return result;
}
