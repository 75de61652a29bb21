import type { Round } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Workload } from '../work/workload';
import { Card, Text } from '@/components/kit';
import { useFormat } from '@/hooks';

export function RoundTotals({ round: { totals } }: { round: Round }): ReactNode {
  const { t } = useTranslation('board');
  const format = useFormat();
  const figures = [
    [t('round.travel'), format.duration(totals.travelMin)],
    [t('round.distance'), format.km(totals.travelKm)],
    [t('round.work'), format.duration(totals.workMin)],
  ];
  return (
    <Card className="gap-3">
      <View
        role="group"
        aria-label={t('round.totals')}
        className="flex-row flex-wrap justify-between gap-x-3 gap-y-2"
      >
        {figures.map(([label, value]) => (
          <View key={label}>
            <Text variant="overline">{label}</Text>
            <Text variant="heading" tabular>
              {value}
            </Text>
          </View>
        ))}
      </View>
      <Workload {...totals} />
    </Card>
  );
}
