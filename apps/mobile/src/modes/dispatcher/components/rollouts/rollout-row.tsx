import type { RolloutIntervention } from '@roundbook/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Checkbox, Chip, StatusChip, Text, Touchable } from '@/components/kit';
import { useCanFitTable, useFormat } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';

interface RolloutRowProps {
  work: RolloutIntervention;
  selected: boolean;
  onToggle(): void;
  onPress(): void;
}

export function RolloutRow({ work, selected, onToggle, onPress }: RolloutRowProps): ReactNode {
  const { t } = useTranslation('rollouts');
  const format = useFormat();
  const canFitTable = useCanFitTable();
  const { number, siteLabel, scheduledStart, technicianName } = work;
  const title = `${formatInterventionNumber(number)} ${siteLabel}`;

  return (
    <Card flush selected={selected} className="flex-row items-center pl-1">
      <Checkbox hideLabel label={title} value={selected} onChange={onToggle} />
      <Touchable
        onPress={onPress}
        className={clsx(
          'flex-1 py-3 pl-1 pr-4 hover:bg-page active:bg-muted web:!-outline-offset-2',
          canFitTable ? 'flex-row items-center gap-4' : 'gap-1.5',
        )}
      >
        <View className={clsx(canFitTable && 'flex-[3]')}>
          <Text variant="strong">{title}</Text>
          <Text variant="secondary">{[work.reference, work.address].filter(Boolean).join(' · ')}</Text>
        </View>
        <View className={clsx(canFitTable && 'flex-[2]')}>
          <Text tabular variant="label" className="font-medium">
            {scheduledStart
              ? format.dateTime(scheduledStart)
              : format.dateTimeRange(work.plannedStart, work.plannedEnd)}
          </Text>
          <Text variant="secondary">{`${work.serviceName} · ${technicianName ?? t('rollout.noTechnician')}`}</Text>
        </View>
        <View className={clsx('flex-row flex-wrap gap-1.5', canFitTable && 'w-52 justify-end')}>
          {work.late && <Chip tone="danger" label={t('stages.late')} />}
          <StatusChip status={work.status} />
        </View>
      </Touchable>
    </Card>
  );
}
