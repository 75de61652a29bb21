import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../content/card';

export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={clsx('animate-pulse rounded-tag bg-line', className)} />;
}

export function SkeletonCards({ count = 3 }: { count?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('words.loading')} className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row justify-between">
            <Skeleton className="h-4 w-24" />
            <Skeleton className="h-4 w-16" />
          </View>
          <Skeleton className="h-5 w-3/5" />
          <Skeleton className="h-3.5 w-4/5" />
        </Card>
      ))}
    </View>
  );
}
