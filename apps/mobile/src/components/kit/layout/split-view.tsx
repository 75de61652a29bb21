import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScale } from '@/device/use-text-scale';
import { useIsDesk } from '@/hooks';

interface SplitViewProps {
  list: ReactNode;
  /** Shown at desk width only. On a phone, a row opens a screen or a sheet instead. */
  detail: ReactNode;
  listWidth?: number;
}

export function SplitView({ list, detail, listWidth = 400 }: SplitViewProps): ReactNode {
  const isDesk = useIsDesk();
  const textScale = useTextScale();
  // Once shown, the detail stays mounted, so that rotating a tablet does not reset a form opened from it.
  const [isDetailMounted, setDetailMounted] = useState(isDesk);
  if (isDesk && !isDetailMounted) setDetailMounted(true);
  return (
    <View className="flex-1 flex-row bg-page">
      <View
        className="border-line desk:max-w-[50%] desk:border-r"
        style={{ width: isDesk ? listWidth * textScale : '100%' }}
      >
        {list}
      </View>
      {isDetailMounted && (
        <View aria-hidden={!isDesk} className={isDesk ? 'flex-1' : 'w-0 overflow-hidden web:hidden'}>
          {detail}
        </View>
      )}
    </View>
  );
}
