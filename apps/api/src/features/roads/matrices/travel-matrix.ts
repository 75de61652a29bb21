import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Position } from '@roundbook/domain';
import type { Services } from '../../../platform/context';
import { emptyMatrix, type RoadMatrix } from '../../../platform/roads/matrix';
import { inCompany } from '../../../platform/unit-of-work';
import { placeKey } from '../place-key';
import { closestMatrix, storeMatrix } from './queries';

// A smaller matrix is quicker to compute than a large one is to read.
const FEWEST_PLACES_STORED = 50;
const ROWS_AT_A_STRETCH = 100;
const LEFT_OUT = -1;

interface Watch {
  signal?: AbortSignal;
  onProgress?(share: number): void;
}

/** Copies a block into these rows and columns of a square matrix. */
async function paste(
  matrix: RoadMatrix,
  block: RoadMatrix,
  rows: number[],
  columns: number[],
): Promise<void> {
  const size = Math.sqrt(matrix.seconds.length);
  for (const [row, source] of rows.entries()) {
    if (row % ROWS_AT_A_STRETCH === 0) await letOthersRun();
    if (source === LEFT_OUT) continue;
    columns.forEach((target, column) => {
      if (target === LEFT_OUT) return;
      matrix.seconds[source * size + target] = block.seconds[row * columns.length + column];
      matrix.metres[source * size + target] = block.metres[row * columns.length + column];
    });
  }
}

/**
 * The trips between these distinct positions, computing only those that the closest stored matrix lacks.
 * It can take many seconds and opens its own transactions, so call it outside any.
 */
export async function travelMatrix(
  services: Services,
  companyId: string,
  positions: readonly Position[],
  { signal, onProgress }: Watch = {},
): Promise<RoadMatrix> {
  const { roads } = services;
  const size = positions.length;
  if (!roads.available || size < FEWEST_PLACES_STORED) return roads.matrix(positions, positions, signal);

  const places = positions.map(placeKey);
  const indexOf = new Map(places.map((place, index) => [place, index]));
  const matrix = emptyMatrix(size * size);

  const stored = await inCompany(services, companyId, (ctx) => closestMatrix(ctx, places));
  const storedIndexes = stored?.places.map((place) => indexOf.get(place) ?? LEFT_OUT) ?? [];
  if (stored) await paste(matrix, stored, storedIndexes, storedIndexes);

  const every = [...places.keys()];
  const known = new Set(storedIndexes.filter((index) => index !== LEFT_OUT));
  const added = every.filter((index) => !known.has(index));
  if (added.length === 0) return matrix;

  let measured = 0;
  function count(pairs: number): void {
    measured += pairs;
    onProgress?.(measured / (size ** 2 - known.size ** 2));
  }
  async function compute(rows: number[], columns: number[]): Promise<void> {
    if (rows.length === 0) return;
    const [sources, targets] = [rows, columns].map((indexes) => indexes.map((index) => positions[index]));
    await paste(matrix, await roads.matrix(sources, targets, signal, count), rows, columns);
  }
  await Promise.all([compute(added, every), compute([...known], added)]);
  await inCompany(services, companyId, (ctx) => storeMatrix(ctx, { places, ...matrix }));
  return matrix;
}
