import { useWindowDimensions } from 'react-native';

/** The user's text size as a multiple of the default. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
