import { useWindowDimensions } from 'react-native';
import { widths } from '@/theme';

export function useIsDesk(): boolean {
  return useWindowDimensions().width >= widths.desk;
}
