import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export interface RootViewProps {
  /** Called whenever the person touches, types or scrolls. */
  onActivity(): void;
  children: ReactNode;
}

export function RootView({ onActivity, children }: RootViewProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <View className="flex-1 bg-night" onTouchStart={onActivity}>
        {children}
      </View>
    </GestureHandlerRootView>
  );
}
