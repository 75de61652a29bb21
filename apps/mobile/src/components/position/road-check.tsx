import { position as positionSchema } from '@roundbook/contract';
import { formatPosition, type Position } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { Banner } from '@/components/kit';

const TONES = { onRoad: 'success', offRoad: 'amber', noRoadData: 'neutral' } as const;

function useRoadReach(position: Position | undefined): keyof typeof TONES | undefined {
  return useApiQuery('checkRoadReach', position ? { body: position } : null).data?.reach;
}

interface RoadCheckProps {
  position: Position;
  /** Offered when no road reaches the position, but one would with its two numbers swapped. */
  onCorrect?(position: Position): void;
}

export function RoadCheck({ position, onCorrect }: RoadCheckProps): ReactNode {
  const { t } = useTranslation('setup');
  const swapped = { lat: position.lng, lng: position.lat };
  const reach = useRoadReach(position);
  const swappedReach = useRoadReach(
    reach === 'offRoad' && onCorrect ? positionSchema.safeParse(swapped).data : undefined,
  );
  if (!reach) return null;
  return (
    <Banner
      tone={TONES[reach]}
      message={t(`position.${reach}`, { position: formatPosition(position) })}
      action={
        swappedReach === 'onRoad'
          ? { label: t('position.swap'), icon: 'swap-horiz', onPress: () => onCorrect?.(swapped) }
          : undefined
      }
    />
  );
}
