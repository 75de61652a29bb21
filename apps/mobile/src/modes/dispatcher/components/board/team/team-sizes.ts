type Size = 'widestName' | 'rulerHeight' | 'rowHeight' | 'minuteWidth';

export function teamSizes(textScale: number): Record<Size, number> {
  return {
    widestName: 244 * textScale,
    rulerHeight: 28 * textScale,
    rowHeight: 42 * textScale,
    minuteWidth: 1.4 * textScale,
  };
}
