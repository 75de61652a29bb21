const DEFAULT_FONT_SIZE_PX = 16;

// Read once, because getComputedStyle forces a style recalculation.
const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;

export function useTextScale(): number {
  return Math.max(1, textScale);
}
