import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsDesk } from '@/hooks';

interface SplitViewProps {
  list: ReactNode;
  /** Shown at desk width only. On a phone, a row opens a screen or a sheet instead. */
  detail: ReactNode;
  listWidth?: number;
}

export function SplitView({ list, detail, listWidth = 400 }: SplitViewProps): ReactNode {
  const isDesk = useIsDesk();
  return (
    <View className="flex-1 flex-row bg-page">
      <View
        className="border-line desk:max-w-[50%] desk:border-r"
        style={{ width: isDesk ? listWidth : '100%' }}
      >
        {list}
      </View>
      {isDesk && <View className="flex-1">{detail}</View>}
    </View>
  );
}
