import type { CompanyContext } from '../../../platform/context';
import { inCompanyTransaction } from '../../../platform/database/company-db';

export interface Measure {
  seconds: number;
  metres: number;
}

export async function storedLegs(ctx: CompanyContext, trips: string[]): Promise<Map<string, Measure>> {
  const rows = await ctx.db.rows<Measure & { trip: string }>(
    `select trip, seconds, metres from road_legs
     where company_id = :companyId and roads_version = :version and trip = any (:trips)`,
    { version: ctx.services.roads.version, trips },
  );
  return new Map(rows.map((row) => [row.trip, row]));
}

/** In a transaction of its own and in key order, so that no request waits on the cache's locks. */
export function rememberLegs(ctx: CompanyContext, measured: Map<string, Measure>): void {
  if (measured.size === 0) return;
  const { pool, roads, inBackground } = ctx.services;
  const rows = [...measured]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([trip, { seconds, metres }]) => ({
      roadsVersion: roads.version,
      trip,
      seconds,
      metres,
      createdAt: ctx.now,
    }));
  ctx.afterCommit(() =>
    inBackground(() =>
      inCompanyTransaction(pool, ctx.company.id, (db) =>
        db.insertMany('road_legs', rows, 'on conflict do nothing'),
      ),
    ),
  );
}
