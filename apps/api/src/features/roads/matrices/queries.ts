import type { CompanyContext } from '../../../platform/context';
import type { RoadMatrix } from '../../../platform/roads/matrix';

const MATRICES_KEPT = 6;

export interface StoredMatrix extends RoadMatrix {
  places: string[];
}

function toCells(bytes: Buffer): Int32Array {
  return new Int32Array(new Uint8Array(bytes).buffer);
}

/** Of the company's stored matrices, the one that holds the most of these places. */
export async function closestMatrix(ctx: CompanyContext, places: string[]): Promise<StoredMatrix | null> {
  const [row] = await ctx.db.rows<{ places: string[]; seconds: Buffer; metres: Buffer }>(
    `select places, seconds, metres from road_matrices,
       lateral (select count(*) from (select unnest(places) intersect select unnest(cast(:places as text[]))) p) shared
     where company_id = :companyId and roads_version = :version and shared.count > 1
     order by shared.count desc, cardinality(places) limit 1`,
    { version: ctx.services.roads.version, places },
  );
  return row ? { places: row.places, seconds: toCells(row.seconds), metres: toCells(row.metres) } : null;
}

export async function storeMatrix(
  ctx: CompanyContext,
  { places, seconds, metres }: StoredMatrix,
): Promise<void> {
  await ctx.db.lock('road matrices');
  const oldest = ctx.db
    .table('roadMatrices')
    .select('id')
    .orderBy('createdAt', 'desc')
    .offset(MATRICES_KEPT - 1);
  await ctx.db.table('roadMatrices').whereIn('id', oldest).delete();
  await ctx.db.table('roadMatrices').insert({
    roadsVersion: ctx.services.roads.version,
    places,
    seconds: Buffer.from(seconds.buffer),
    metres: Buffer.from(metres.buffer),
    createdAt: ctx.now,
  });
}
