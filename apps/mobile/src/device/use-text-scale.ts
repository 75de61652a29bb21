import { useWindowDimensions } from 'react-native';

/** The user's text size as a multiple of the default. At least 1: smaller text keeps the default layout. */
export function useTextScale(): number {
  return Math.max(1, useWindowDimensions().fontScale);
}
