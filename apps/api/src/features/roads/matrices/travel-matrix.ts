import type { Position } from '@roundbook/domain';
import type { Services } from '../../../platform/context';
import { emptyMatrix, type RoadMatrix } from '../../../platform/roads/matrix';
import { inCompany } from '../../../platform/unit-of-work';
import { placeKey } from '../place-key';
import { closestMatrix, storeMatrix } from './queries';

// A smaller matrix is quicker to compute than a large one is to read.
const FEWEST_PLACES_STORED = 50;

/** Copies a block into a square matrix. A row or column whose index is undefined is left out. */
function paste(
  matrix: RoadMatrix,
  size: number,
  block: RoadMatrix,
  rows: (number | undefined)[],
  columns: (number | undefined)[],
): void {
  rows.forEach((source, row) =>
    columns.forEach((target, column) => {
      if (source === undefined || target === undefined) return;
      matrix.seconds[source * size + target] = block.seconds[row * columns.length + column];
      matrix.metres[source * size + target] = block.metres[row * columns.length + column];
    }),
  );
}

/**
 * The trips between all these positions, computing only those that no stored matrix holds.
 * It can take many seconds and opens its own transactions, so call it outside any.
 */
export async function travelMatrix(
  services: Services,
  companyId: string,
  positions: readonly Position[],
  signal?: AbortSignal,
): Promise<RoadMatrix> {
  const { roads } = services;
  const size = positions.length;
  if (!roads.available || size < FEWEST_PLACES_STORED) return roads.matrix(positions, positions, signal);

  const places = positions.map(placeKey);
  const indexOf = new Map(places.map((place, index) => [place, index]));
  const matrix = emptyMatrix(size * size);

  const stored = await inCompany(services, companyId, (ctx) => closestMatrix(ctx, places));
  const storedIndexes = stored?.places.map((place) => indexOf.get(place)) ?? [];
  if (stored) paste(matrix, size, stored, storedIndexes, storedIndexes);

  async function compute(rows: number[], columns: number[]): Promise<void> {
    const [sources, targets] = [rows, columns].map((indexes) => indexes.map((index) => positions[index]));
    paste(matrix, size, await roads.matrix(sources, targets, signal), rows, columns);
  }

  const distinct = [...indexOf.values()];
  const known = new Set(storedIndexes.filter((index) => index !== undefined));
  const added = distinct.filter((index) => !known.has(index));
  if (added.length > 0) await Promise.all([compute(added, distinct), compute([...known], added)]);
  if (distinct.length < size)
    fillRepeats(
      matrix,
      places.map((place, index) => indexOf.get(place) ?? index),
    );
  if (added.length > 0)
    await inCompany(services, companyId, (ctx) => storeMatrix(ctx, { places, ...matrix }));
  return matrix;
}

/** Gives a position that appears several times the trips of the one copy that was computed. */
function fillRepeats(matrix: RoadMatrix, copies: number[]): void {
  const size = copies.length;
  copies.forEach((source, row) =>
    copies.forEach((target, column) => {
      matrix.seconds[row * size + column] = matrix.seconds[source * size + target];
      matrix.metres[row * size + column] = matrix.metres[source * size + target];
    }),
  );
}
