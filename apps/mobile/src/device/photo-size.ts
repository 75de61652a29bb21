interface Size {
  width: number;
  height: number;
}

// Enough to read a serial plate, and little enough for a weak signal.
const LONGEST_SIDE = 1600;
export const PHOTO_QUALITY = 0.7;

export function shrunkSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
