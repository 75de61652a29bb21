import type { Round, RoundStop } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteLines } from '../../hooks/use-round';
import { workPin } from '../work/work-pin';
import { PinMap, type MapPin } from '@/device/map';

interface RoundMapProps {
  round: Round;
  className: string;
  onOpen(stop: RoundStop | undefined): void;
}

export function RoundMap({ round: { start, stops }, className, onOpen }: RoundMapProps): ReactNode {
  const { t } = useTranslation('board');
  const home: MapPin[] = start
    ? [
        {
          id: start.kind,
          position: start.position,
          label: t(`round.start.${start.kind}`),
          tone: 'neutral',
          icon: 'home',
        },
      ]
    : [];
  const pins = [...home, ...stops.flatMap((stop, index) => workPin(stop, index + 1) ?? [])];
  return (
    <PinMap
      label={t('round.map')}
      className={className}
      pins={pins}
      routes={useRouteLines(pins.map(({ position }) => position))}
      onPinPress={(id) => onOpen(stops.find((stop) => stop.id === id))}
    />
  );
}
