import type { Rollout } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RolloutNextSteps } from './rollout-next-steps';
import { RolloutProgress } from './rollout-progress';
import { Actions, Card, IconDisc, Text } from '@/components/kit';
import { useFormat } from '@/hooks';

export function RolloutOverview({ rollout }: { rollout: Rollout }): ReactNode {
  const format = useFormat();
  const { name, clientName, contractName, from, to, progress } = rollout;
  return (
    <Card className="gap-4">
      <View className="gap-4 tablet:flex-row tablet:flex-wrap tablet:items-center">
        <View className="flex-row items-center gap-3 tablet:min-w-64 tablet:flex-1">
          <View className="hidden tablet:flex">
            <IconDisc name="rocket-launch" size={44} />
          </View>
          <View className="flex-1">
            <Text variant="heading" role="heading">
              {name}
            </Text>
            <Text variant="secondary">{`${clientName} · ${contractName}`}</Text>
            <Text variant="secondary">{format.dateRange(from, to)}</Text>
          </View>
        </View>
        {progress.planned > 0 && (
          <Actions>
            <RolloutNextSteps rollout={rollout} />
          </Actions>
        )}
      </View>
      <RolloutProgress progress={progress} />
    </Card>
  );
}
