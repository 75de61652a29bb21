import { LIMITS, type Position } from '@roundbook/domain';
import { type Engine, toLocation } from './engine';
import { snapToRoads } from './snap';

/** A matrix's value for a pair that no road joins. */
export const NO_ROUTE = -1;

/** A row for each source: the trip from source `s` to target `t` is at `s * targets.length + t`. */
export interface RoadMatrix {
  seconds: Int32Array;
  metres: Int32Array;
}

interface Table {
  durations: (number | null)[][];
  distances: (number | null)[][];
}

// Small enough to parse without holding up requests, and to stop soon when asked.
const SEARCHES_PER_CALL = 45;
// Each Valhalla thread retains the memory of its largest call.
const MAX_PAIRS_PER_CALL = 30_000;
const TOO_FAR = 154;
// A little over Valhalla's figure, so that it accepts whatever passes here.
const EARTH_RADIUS_KM = 6400;

/** In shared memory, so that worker threads read it without a copy. */
export function emptyMatrix(pairs: number): RoadMatrix {
  const cells = (): Int32Array =>
    new Int32Array(new SharedArrayBuffer(pairs * Int32Array.BYTES_PER_ELEMENT)).fill(NO_ROUTE);
  return { seconds: cells(), metres: cells() };
}

/** One point off the roads would fail a whole call, so those are left out. */
async function indexesOnRoads(engine: Engine, positions: readonly Position[]): Promise<number[]> {
  return (await snapToRoads(engine, positions)).flatMap((snapped, index) => (snapped ? [index] : []));
}

function isWithinReach(from: Position, to: Position): boolean {
  const [a, b, across] = [from.lat, to.lat, to.lng - from.lng].map((degrees) => (degrees * Math.PI) / 180);
  const cosine = Math.sin(a) * Math.sin(b) + Math.cos(a) * Math.cos(b) * Math.cos(across);
  return cosine > Math.cos(LIMITS.legKm / EARTH_RADIUS_KM);
}

function slices(indexes: number[], size: number): number[][] {
  return Array.from({ length: Math.ceil(indexes.length / size) }, (_, slice) =>
    indexes.slice(slice * size, (slice + 1) * size),
  );
}

/** Valhalla runs one search for each point of the shorter side, so that is the side to split. */
function splitIntoBlocks(rows: number[], columns: number[]): [number[], number[]][] {
  const pairsPerSearch = Math.max(rows.length, columns.length);
  const searchCount = Math.min(SEARCHES_PER_CALL, Math.ceil(MAX_PAIRS_PER_CALL / pairsPerSearch));
  return rows.length <= columns.length
    ? slices(rows, searchCount).map((slice) => [slice, columns])
    : slices(columns, searchCount).map((slice) => [rows, slice]);
}

export async function findMatrix(
  engine: Engine,
  sources: readonly Position[],
  targets: readonly Position[],
  signal?: AbortSignal,
  onPairs?: (measured: number) => void,
): Promise<RoadMatrix> {
  const matrix = emptyMatrix(sources.length * targets.length);

  async function fill([rows, columns]: [number[], number[]]): Promise<void> {
    const reply = await engine.bulk((actor) => {
      signal?.throwIfAborted();
      return actor.matrix({
        sources: rows.map((row) => toLocation(sources[row])),
        targets: columns.map((column) => toLocation(targets[column])),
        costing: 'auto',
        verbose: false,
      });
    });
    const { durations, distances }: Table = reply.sources_to_targets;
    rows.forEach((source, row) =>
      columns.forEach((target, column) => {
        const seconds = durations[row][column];
        const km = distances[row][column];
        if (seconds === null || km === null) return;
        matrix.seconds[source * targets.length + target] = seconds;
        matrix.metres[source * targets.length + target] = Math.round(km * 1000);
      }),
    );
    onPairs?.(rows.length * columns.length);
  }

  /** One pair too far apart fails a whole call, so each source then asks for its own targets. */
  async function fillWithinReach(
    [rows, columns]: [number[], number[]],
    error: { code?: number },
  ): Promise<void> {
    if (error.code !== TOO_FAR) throw error;
    for (const row of rows) {
      const near = columns.filter((column) => isWithinReach(sources[row], targets[column]));
      if (near.length > 0) await fill([[row], near]);
    }
  }

  const blocks = splitIntoBlocks(
    await indexesOnRoads(engine, sources),
    await indexesOnRoads(engine, targets),
  );
  await Promise.all(blocks.map((block) => fill(block).catch((error) => fillWithinReach(block, error))));
  return matrix;
}
