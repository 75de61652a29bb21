import type { Rollout } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RolloutProgress, STAGE_TONES } from './rollout-progress';
import { Card, Chip, Text } from '@/components/kit';
import { useFormat } from '@/hooks';

const CHIP_STAGES = ['late', 'planned', 'deployed'] as const;

export function RolloutCard({ rollout, onPress }: { rollout: Rollout; onPress(): void }): ReactNode {
  const { t } = useTranslation('rollouts');
  const format = useFormat();
  const { name, clientName, contractName, from, to, progress } = rollout;
  const stages = CHIP_STAGES.filter((stage) => progress[stage] > 0);

  return (
    <Card onPress={onPress} className="gap-3 desk:flex-row desk:items-center desk:gap-8">
      <View className="gap-0.5 desk:flex-1">
        <Text variant="heading">{name}</Text>
        <Text variant="secondary">{`${clientName} · ${contractName}`}</Text>
        <Text tabular variant="secondary">
          {format.dateRange(from, to)}
        </Text>
      </View>
      <View className="gap-2.5 desk:flex-1">
        <RolloutProgress progress={progress} />
        {stages.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {stages.map((stage) => (
              <Chip
                key={stage}
                tone={STAGE_TONES[stage]}
                label={t(`stageCounts.${stage}`, { count: progress[stage] })}
              />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}
