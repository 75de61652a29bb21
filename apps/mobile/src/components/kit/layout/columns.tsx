import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Equal columns, which wrap where each would be narrower than `minWidth`. */
export function Columns({ minWidth = 150, children }: { minWidth?: number; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} className="shrink grow" style={{ flexBasis: minWidth }}>
            {child}
          </View>
        ))}
    </View>
  );
}
