import { useWindowDimensions } from 'react-native';
import { widths } from '@/theme';

export function useIsPhone(): boolean {
  return useWindowDimensions().width < widths.tablet;
}
