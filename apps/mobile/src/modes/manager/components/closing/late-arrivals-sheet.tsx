import type { LateArrival } from '@roundbook/contract';
import type { LocalDate } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLateArrivals } from '../../hooks/use-month-closing';
import { Button, ListGroup, ListRow, QueryView, Sheet, Tag, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';
import { useAppNavigation } from '@/navigation';

function LateArrivalRow({ arrival, onPress }: { arrival: LateArrival; onPress(): void }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const format = useFormat();
  const { frozen, reopened } = arrival;
  const amounts =
    reopened && [frozen, reopened].flatMap((figures) => (figures ? format.money(figures.billable) : []));
  return (
    <ListRow
      title={`${formatInterventionNumber(arrival.number)} ${arrival.clientName}`}
      subtitle={`${arrival.technicianName} · ${format.dateTime(arrival.endedAt)}`}
      onPress={onPress}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
        <Tag tone="amber" label={t(`closing.kinds.${arrival.kind}`)} />
        {amounts && (
          <Text variant="label" tabular>
            {amounts.join(' → ')}
          </Text>
        )}
        <Text variant="caption">{t('closing.received', { date: format.dateTime(arrival.receivedAt) })}</Text>
      </View>
    </ListRow>
  );
}

interface LateArrivalsSheetProps {
  month: LocalDate;
  onReopen(): Promise<void>;
  onClose(): void;
}

export function LateArrivalsSheet({ month, onReopen, onClose }: LateArrivalsSheetProps): ReactNode {
  const { t } = useTranslation(['monthEnd', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const arrivals = useLateArrivals(month);

  function open({ visitId }: LateArrival): void {
    onClose();
    navigation.navigate('VisitReview', { id: visitId });
  }

  return (
    <Sheet
      title={t('closing.lateTitle')}
      subtitle={format.date(month, 'month')}
      onClose={onClose}
      footer={
        <Button icon="lock-open" label={t('closing.reopen')} onPress={() => onReopen().then(onClose)} />
      }
    >
      <QueryView query={arrivals}>
        {(items) => (
          <ListGroup>
            {items.map((arrival) => (
              <LateArrivalRow
                key={arrival.kind + arrival.visitId}
                arrival={arrival}
                onPress={() => open(arrival)}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {arrivals.hasMore && (
        <Button
          variant="link"
          label={t('common:actions.showMore')}
          busy={arrivals.isLoadingMore}
          onPress={arrivals.loadMore}
        />
      )}
    </Sheet>
  );
}
