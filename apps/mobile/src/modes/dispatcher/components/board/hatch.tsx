import { useId, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { colors } from '@/theme';

/** Unavailable time. It fills its parent, unless `style` says otherwise. */
export function Hatch({ strong, style }: { strong?: boolean; style?: ViewStyle }): ReactNode {
  const id = useId();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0"
      style={[{ backgroundColor: strong ? colors.muted : colors.page }, style]}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={10} height={10} patternUnits="userSpaceOnUse">
            <Path
              d="M-1 1l2-2M0 10L10 0M9 11l2-2"
              stroke={strong ? colors.line.strong : colors.line.DEFAULT}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
