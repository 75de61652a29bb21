import type { HeldWork } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup, ListRow, StatusChip, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';
import { useAppNavigation } from '@/navigation';

interface HeldWorkListProps {
  title: string;
  work: HeldWork;
  /** Called before another screen opens. */
  onLeave?(): void;
}

/** Each row opens the intervention's assignment. */
export function HeldWorkList({ title, work: { total, items }, onLeave }: HeldWorkListProps): ReactNode {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const navigation = useAppNavigation();

  function reassign(interventionId: string): void {
    onLeave?.();
    navigation.navigate('Assign', { interventionId });
  }

  return (
    <ListGroup title={title}>
      {items.map(({ id, number, status, scheduledStart, clientName, siteLabel, serviceName }) => (
        <ListRow
          key={id}
          title={`${clientName} · ${siteLabel}`}
          subtitle={`${formatInterventionNumber(number)} · ${serviceName}`}
          onPress={() => reassign(id)}
        >
          <View className="mt-1 flex-row flex-wrap items-center gap-2">
            <Text tabular variant="label">
              {format.dateTime(scheduledStart)}
            </Text>
            <StatusChip status={status} />
          </View>
        </ListRow>
      ))}
      {total > items.length && <ListRow title={t('heldWork.more', { count: total - items.length })} />}
    </ListGroup>
  );
}
