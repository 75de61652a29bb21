import type { UnmovedWork } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/kit';
import { formatInterventionNumber } from '@/i18n';
import { useAppNavigation } from '@/navigation';

const MOST_SHOWN = 100;

export function UnmovedList({ unmoved, onOpen }: { unmoved: UnmovedWork[]; onOpen?(): void }): ReactNode {
  const { t } = useTranslation('rollouts');
  const navigation = useAppNavigation();
  if (unmoved.length === 0) return null;

  function open(id: string): void {
    onOpen?.();
    navigation.navigate('Intervention', { id });
  }

  return (
    <ListGroup title={t('bulk.unmoved', { count: unmoved.length })}>
      {unmoved.slice(0, MOST_SHOWN).map(({ id, number, siteLabel, reason }) => (
        <ListRow
          key={id}
          icon="block"
          tone="warning"
          title={`${formatInterventionNumber(number)} ${siteLabel}`}
          subtitle={reason}
          onPress={() => open(id)}
        />
      ))}
      {unmoved.length > MOST_SHOWN && (
        <ListRow title={t('bulk.more', { total: unmoved.length - MOST_SHOWN })} />
      )}
    </ListGroup>
  );
}
