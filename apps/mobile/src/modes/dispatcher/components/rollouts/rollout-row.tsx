import type { RolloutIntervention } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Checkbox, Chip, StatusChip, Text, Touchable } from '@/components/kit';
import { useFormat } from '@/hooks';

interface RolloutRowProps {
  work: RolloutIntervention;
  selected: boolean;
  onToggle(): void;
  onPress(): void;
}

export function RolloutRow({ work, selected, onToggle, onPress }: RolloutRowProps): ReactNode {
  const { t } = useTranslation('rollouts');
  const format = useFormat();
  const { number, siteLabel, scheduledStart, technicianName } = work;
  const title = t('rollout.numbered', { number, siteLabel });

  return (
    <Card flush selected={selected} className="flex-row items-center pl-1">
      <Checkbox hideLabel label={title} value={selected} onChange={onToggle} />
      <Touchable
        onPress={onPress}
        className="flex-1 gap-1.5 py-3 pl-1 pr-4 hover:bg-page active:bg-muted web:!-outline-offset-2 tablet:flex-row tablet:items-center tablet:gap-4"
      >
        <View className="tablet:flex-[3]">
          <Text variant="strong">{title}</Text>
          <Text variant="secondary">{[work.reference, work.address].filter(Boolean).join(' · ')}</Text>
        </View>
        <View className="tablet:flex-[2]">
          <Text tabular variant="label" className="font-medium">
            {scheduledStart
              ? format.dateTime(scheduledStart)
              : format.dateTimeRange(work.plannedStart, work.plannedEnd)}
          </Text>
          <Text variant="secondary">{`${work.serviceName} · ${technicianName ?? t('rollout.noTechnician')}`}</Text>
        </View>
        <View className="flex-row flex-wrap gap-1.5 tablet:w-28 desk:w-52 tablet:justify-end">
          {work.late && <Chip tone="danger" label={t('stages.late')} />}
          <StatusChip status={work.status} />
        </View>
      </Touchable>
    </Card>
  );
}
