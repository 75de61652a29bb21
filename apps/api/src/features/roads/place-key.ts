import type { Position } from '@roundbook/domain';

/** The same for positions within ten centimetres of each other. */
export function placeKey({ lat, lng }: Position): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}
