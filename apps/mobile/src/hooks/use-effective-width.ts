import { useWindowDimensions } from 'react-native';
import { useTextScale } from '@/device/use-text-scale';
import { widths } from '@/theme';

/** The window width that would hold as much text at the default text size. */
function useEffectiveWidth(): number {
  return useWindowDimensions().width / useTextScale();
}

/** True on a phone with large text, where a row has room for a single label. */
export function useIsNarrow(): boolean {
  return useEffectiveWidth() < widths.narrow;
}

/** True when the columns of a table fit side by side. */
export function useCanFitTable(): boolean {
  return useEffectiveWidth() >= widths.desk;
}
