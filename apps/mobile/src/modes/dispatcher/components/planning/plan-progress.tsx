import type { PlanRun } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlanAction } from '../../hooks/use-planning';
import { Button, Card, IconDisc, ProgressBar, Screen, Text } from '@/components/kit';
import { useFormat } from '@/hooks';

function Stage({ label, progress }: { label: string; progress: number }): ReactNode {
  const format = useFormat();
  return (
    <View className="gap-2">
      <View className="flex-row justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        <Text variant="secondary" tabular>
          {format.percent(Math.floor(progress * 100))}
        </Text>
      </View>
      <ProgressBar label={label} value={progress} tone={progress >= 1 ? 'success' : 'info'} />
    </View>
  );
}

export function PlanProgress({ run }: { run: PlanRun }): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  const format = useFormat();
  const stop = usePlanAction('stopPlan', run.id);
  const searching = run.status === 'searching';
  const label = searching ? t('progress.keepBest') : t('common:actions.cancel');
  return (
    <Screen footer={<Button variant="secondary" label={label} busy={run.stopRequested} onPress={stop} />}>
      <Card className="gap-6 px-5 py-8">
        <View className="items-center gap-2">
          <IconDisc name="auto-fix-high" size={56} />
          <Text variant="title" role="status" className="pt-1 text-center">
            {t('progress.title')}
          </Text>
          <Text variant="secondary">{format.dateRange(run.request.from, run.request.to)}</Text>
        </View>
        <Stage label={t('progress.measuring')} progress={searching ? 1 : run.progress} />
        <Stage label={t('progress.searching')} progress={searching ? run.progress : 0} />
      </Card>
    </Screen>
  );
}
