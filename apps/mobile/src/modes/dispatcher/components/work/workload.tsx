import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ProgressBar, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { colors } from '@/theme';

interface WorkloadProps {
  loadMin: number;
  capacityMin: number;
  /** Leaves out the length of the day. */
  brief?: boolean;
}

export function Workload({ loadMin, capacityMin, brief }: WorkloadProps): ReactNode {
  const { t } = useTranslation('board');
  const format = useFormat();
  const isOverloaded = loadMin > capacityMin;
  const tone = isOverloaded ? 'danger' : undefined;
  const load = format.duration(loadMin);
  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between gap-1">
        <Text
          variant="caption"
          tabular
          tone={tone}
          numberOfLines={1}
          className={isOverloaded ? 'shrink font-bold' : 'shrink'}
        >
          {brief ? load : t('day.load', { load, capacity: format.duration(capacityMin) })}
        </Text>
        {isOverloaded && <Icon name="error" size={14} color={colors.danger.DEFAULT} />}
      </View>
      <ProgressBar
        value={loadMin / capacityMin}
        tone={tone}
        label={t(isOverloaded ? 'day.overloaded' : 'day.workload')}
      />
    </View>
  );
}
