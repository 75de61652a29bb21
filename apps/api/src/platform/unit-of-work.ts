import type { Logger } from 'pino';
import { found } from './app-error';
import type { Company, CompanyContext, Services } from './context';
import { inCompanyTransaction } from './database/company-db';
import { isDeadlock } from './database/explain-failure';
import type { TransactionOptions } from './database/transaction';

const DEADLOCK_TRIES = 3;

/** A `Company` from the table `companies c`. */
export const COMPANY_JSON = `json_build_object(
  'id', c.id, 'name', c.name, 'code', c.code, 'timeZone', c.time_zone, 'currency', c.currency,
  'depot', case when c.depot_lat is not null then json_build_object('lat', c.depot_lat, 'lng', c.depot_lng) end)`;

export type UnitOfWork = Omit<CompanyContext, 'company' | 'language'>;

/** Runs `work` in one transaction, again if PostgreSQL ends it to break a deadlock, then what it deferred. */
export async function inUnitOfWork<Result>(
  services: Services,
  companyId: string,
  { log, ...options }: TransactionOptions & { log: Logger },
  work: (unit: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    const deferred: (() => unknown)[] = [];
    try {
      const result = await inCompanyTransaction(
        services.pool,
        companyId,
        (db) =>
          work({
            db,
            services,
            log,
            now: services.clock(),
            afterCommit: (task) => deferred.push(task),
            announce: (topics, technicianIds = []) =>
              deferred.push(() => services.publish({ companyId, topics, technicianIds })),
          }),
        options,
      );
      for (const task of deferred) {
        await Promise.resolve()
          .then(task)
          .catch((err: unknown) => log.error({ err }, 'a task failed after its commit'));
      }
      return result;
    } catch (error) {
      if (!isDeadlock(error) || tries === DEADLOCK_TRIES) throw error;
    }
  }
}

/** A transaction outside any request. Never call it while holding another: the pool could run dry. */
export function inCompany<Result>(
  services: Services,
  companyId: string,
  work: (context: CompanyContext) => Promise<Result>,
): Promise<Result> {
  return inUnitOfWork(services, companyId, { log: services.log }, async (unit) => {
    const [row] = await unit.db.rows<{ company: Company }>(
      `select ${COMPANY_JSON} as company from companies c where c.id = :companyId`,
    );
    return work({ ...unit, company: found(row).company, language: 'en' });
  });
}
