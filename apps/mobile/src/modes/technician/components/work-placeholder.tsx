import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, Screen, SkeletonCards } from '@/components/kit';
import { useAppNavigation } from '@/navigation';
import { useWork } from '@/offline';

/** Stands in for a screen whose work is not on the device: not yet, or not any more. */
export function WorkPlaceholder(): ReactNode {
  const { t } = useTranslation('technician');
  const navigation = useAppNavigation();
  const { work, error, refresh } = useWork();
  const goHome = { label: t('job.backHome'), onPress: () => navigation.navigate('Home') };
  return (
    <Screen>
      {work && (
        <EmptyState icon="search-off" title={t('job.gone')} hint={t('job.goneHint')} action={goHome} />
      )}
      {!work && (error ? <ErrorState error={error} onRetry={refresh} /> : <SkeletonCards />)}
    </Screen>
  );
}
