import type { CompanyContext } from '../../../platform/context';
import type { RoadMatrix } from '../../../platform/roads/matrix';

const MATRICES_KEPT = 6;
// Decoding a whole matrix in one go would hold up other requests.
const PIECE_BYTES = 256 * 1024;

export interface StoredMatrix extends RoadMatrix {
  places: string[];
}

function toCells(pieces: Buffer[]): Int32Array {
  const { buffer, byteOffset, length } = Buffer.concat(pieces);
  return new Int32Array(buffer, byteOffset, length / Int32Array.BYTES_PER_ELEMENT);
}

/** Of the company's stored matrices, the one that holds the most of these places. */
export async function closestMatrix(ctx: CompanyContext, places: string[]): Promise<StoredMatrix | null> {
  await ctx.db.lock('road matrices', 'shared');
  const [closest] = await ctx.db.rows<{ id: string; places: string[] }>(
    `select id, places from road_matrices,
       lateral (select count(*) from (select unnest(places) intersect select unnest(cast(:places as text[]))) p) shared
     where company_id = :companyId and roads_version = :version and shared.count > 1
     order by shared.count desc, cardinality(places) limit 1`,
    { version: ctx.services.roads.version, places },
  );
  if (!closest) return null;
  const pieces = await ctx.db.rows<{ seconds: Buffer; metres: Buffer }>(
    `select substr(seconds, first, ${PIECE_BYTES}) as seconds, substr(metres, first, ${PIECE_BYTES}) as metres
     from road_matrices, generate_series(1, octet_length(seconds), ${PIECE_BYTES}) first
     where company_id = :companyId and id = :id order by first`,
    { id: closest.id },
  );
  return {
    places: closest.places,
    seconds: toCells(pieces.map(({ seconds }) => seconds)),
    metres: toCells(pieces.map(({ metres }) => metres)),
  };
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
