import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScale } from '@/device/use-text-scale';

/** Equal columns, which wrap where each would be narrower than `minWidth` times the text scale. */
export function Columns({ minWidth = 150, children }: { minWidth?: number; children: ReactNode }): ReactNode {
  const flexBasis = minWidth * useTextScale();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} className="shrink grow" style={{ flexBasis }}>
            {child}
          </View>
        ))}
    </View>
  );
}
