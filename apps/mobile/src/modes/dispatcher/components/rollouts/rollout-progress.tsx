import type { Rollout, RolloutStage } from '@roundbook/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { STATUS_TONES, type Tone } from '@/theme';

export const STAGE_TONES: Record<RolloutStage, Tone> = {
  planned: STATUS_TONES.planned,
  deployed: STATUS_TONES.assigned,
  done: STATUS_TONES.done,
  cancelled: STATUS_TONES.cancelled,
  late: 'danger',
};

const BAR_STAGES = ['done', 'deployed', 'planned'] as const;
// Only what is done is solid, so that the bar agrees with its percentage.
const BAR_FILLS = { done: 'bg-success-edge', deployed: 'bg-info-edge/30', planned: 'bg-line' };

export function RolloutProgress({ progress }: Pick<Rollout, 'progress'>): ReactNode {
  const { t } = useTranslation('rollouts');
  const format = useFormat();
  const total = progress.planned + progress.deployed + progress.done;
  if (total === 0) return <Text variant="label">{t('rollout.allCancelled')}</Text>;

  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <Text tabular variant="label" className="shrink">
          {t('rollout.doneOf', { done: progress.done, total })}
        </Text>
        <Text tabular variant="label">
          {format.percent(Math.floor((100 * progress.done) / total))}
        </Text>
      </View>
      <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {BAR_STAGES.filter((stage) => progress[stage] > 0).map((stage) => (
          <View key={stage} className={clsx('min-w-1', BAR_FILLS[stage])} style={{ flex: progress[stage] }} />
        ))}
      </View>
    </View>
  );
}
