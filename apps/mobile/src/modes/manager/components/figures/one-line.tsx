import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsDesk } from '@/hooks';

/** Keeps a row of choices on one line, which scrolls from edge to edge of a narrow page. */
export function OneLine({ children }: { children: ReactNode }): ReactNode {
  if (useIsDesk()) return children;
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-4 py-0.5"
      >
        {children}
      </ScrollView>
    </View>
  );
}
