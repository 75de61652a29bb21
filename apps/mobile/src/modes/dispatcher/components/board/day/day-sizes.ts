import type { ViewStyle } from 'react-native';

/** Where the minutes from `start` to `end` lie along a technician's day. */
export type PlaceMinutes = (start: number, end: number) => ViewStyle;

export interface Timeline {
  textScale: number;
  lastMinute: number;
  /** The present minute, on today's page. */
  now: number | undefined;
}

type Size = 'gutterWidth' | 'headerHeight' | 'minuteHeight' | 'narrowestColumn' | 'lineHeight';

export function daySizes(textScale: number): Record<Size, number> {
  return {
    gutterWidth: 52 * textScale,
    headerHeight: 84 * textScale,
    minuteHeight: 1.2 * textScale,
    narrowestColumn: 144 * textScale,
    lineHeight: 16 * textScale,
  };
}
