import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components/kit';

const BLOCKS = ['h-20', 'h-32', 'h-14', 'h-24'];

export function BoardSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('words.loading')}
      className="flex-1 flex-row gap-3 overflow-hidden bg-card p-4"
    >
      {Array.from({ length: 10 }, (_, column) => (
        <View key={column} className="w-36 gap-3">
          <Skeleton className="mb-6 h-10" />
          {[0, 1, 2].map((block) => (
            <Skeleton key={block} className={BLOCKS[(column + block) % BLOCKS.length]} />
          ))}
        </View>
      ))}
    </View>
  );
}
