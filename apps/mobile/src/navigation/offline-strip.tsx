import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Strip } from '@/components/kit';
import { useIsOnline } from '@/hooks';

export function OfflineStrip(): ReactNode {
  const { t } = useTranslation();
  return !useIsOnline() && <Strip icon="cloud-off" message={t('offline')} />;
}
