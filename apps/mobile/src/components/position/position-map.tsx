import { formatPosition, type Position } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PinMap } from '@/device/map';

export function PositionMap({
  position,
  onPlace,
}: {
  position: Position | null;
  onPlace?(position: Position): void;
}): ReactNode {
  const { t } = useTranslation('setup');
  return (
    <PinMap
      label={t('position.map')}
      className="h-56 rounded-card border border-line"
      pins={position ? [{ id: 'position', position, label: formatPosition(position), tone: 'info' }] : []}
      onPlace={onPlace}
    />
  );
}
