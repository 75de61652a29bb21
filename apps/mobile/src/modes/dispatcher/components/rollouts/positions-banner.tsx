import type { ImportKind } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/kit';
import { useAppNavigation } from '@/navigation';

interface PositionsBannerProps {
  count: number;
  of: ImportKind;
  clientId: string | undefined;
}

export function PositionsBanner({ count, of, clientId }: PositionsBannerProps): ReactNode {
  const { t } = useTranslation('rollouts');
  const navigation = useAppNavigation();
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="wrong-location"
      message={t(`positions.${of}`, { count })}
      action={{
        label: t('positions.place'),
        onPress: () => navigation.navigate('Sites', { clientId, withoutPosition: 'true' }),
      }}
    />
  );
}
