import type { MapBounds } from '@roundbook/contract';
import type { Position } from '@roundbook/domain';

export const FRAME_PADDING = 36;

// A few streets, so that a lone pin is not shown at the closest zoom.
const MARGIN_DEGREES = 0.003;

export function frameAround(positions: readonly Position[]): MapBounds {
  const lats = positions.map(({ lat }) => lat);
  const lngs = positions.map(({ lng }) => lng);
  return {
    south: Math.max(-90, Math.min(...lats) - MARGIN_DEGREES),
    north: Math.min(90, Math.max(...lats) + MARGIN_DEGREES),
    west: Math.min(...lngs) - MARGIN_DEGREES,
    east: Math.max(...lngs) + MARGIN_DEGREES,
  };
}
