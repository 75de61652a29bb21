import { UNREACHABLE, type Travel } from './problem';

export function longestLeg(costs: Int32Array): number {
  let longest = 1;
  for (let leg = 0; leg < costs.length; leg++) {
    if (costs[leg] > longest && costs[leg] < UNREACHABLE) longest = costs[leg];
  }
  return longest;
}

/** A symmetric matrix is given back as it is, which halves what the processor has to cache. */
export function transposed(matrix: Int32Array, places: number): Int32Array {
  const turned = new Int32Array(matrix.length);
  let symmetric = true;
  for (let from = 0; from < places; from++) {
    for (let to = 0; to < places; to++) {
      turned[from * places + to] = matrix[to * places + from];
      symmetric &&= matrix[from * places + to] === matrix[to * places + from];
    }
  }
  return symmetric ? matrix : turned;
}

/** Adds a last place, no distance from any other, where open rounds end. */
export function withNowhere({ places, times, costs }: Travel): Travel {
  function widened(matrix: Int32Array): Int32Array {
    const wider = new Int32Array((places + 1) ** 2);
    for (let from = 0; from < places; from++) {
      wider.set(matrix.subarray(from * places, (from + 1) * places), from * (places + 1));
    }
    return wider;
  }
  return { places: places + 1, times: widened(times), costs: widened(costs) };
}
