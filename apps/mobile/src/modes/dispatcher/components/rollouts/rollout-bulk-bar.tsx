import type { Rollout, RolloutBulkResult } from '@roundbook/contract';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Selection } from '../../hooks/use-rollout-selection';
import { BulkCancelSheet, BulkRescheduleSheet } from './bulk-sheets';
import { UnmovedList } from './unmoved-list';
import { BulkBar, Button, Sheet, toast } from '@/components/kit';

const SHEETS = { rescheduled: BulkRescheduleSheet, cancelled: BulkCancelSheet };

export function RolloutBulkBar({
  rollout,
  selection,
  total,
}: {
  rollout: Rollout;
  selection: Selection;
  total: number;
}): ReactNode {
  const { t } = useTranslation('rollouts');
  const [action, setAction] = useState<keyof typeof SHEETS>('rescheduled');
  const [stage, setStage] = useState<'closed' | 'asking' | RolloutBulkResult>('closed');
  const ActionSheet = SHEETS[action];
  const close = (): void => setStage('closed');

  function leftAloneText({ leftAlone }: RolloutBulkResult): string | undefined {
    return leftAlone > 0 ? t('bulk.leftAlone', { count: leftAlone }) : undefined;
  }

  function ask(chosen: keyof typeof SHEETS): void {
    setAction(chosen);
    setStage('asking');
  }

  function report(result: RolloutBulkResult): void {
    const { changed, unmoved } = result;
    selection.setAll(false);
    if (unmoved.length > 0) return setStage(result);
    close();
    toast.success(t(`bulk.${action}`, { count: changed }), leftAloneText(result));
  }

  return (
    <BulkBar count={selection.count} total={total} onSelectAll={selection.setAll}>
      <View className={clsx('flex-row flex-wrap gap-2', selection.count === 0 && 'hidden tablet:flex')}>
        <Button
          variant="danger"
          label={t('bulk.cancel')}
          disabled={selection.count === 0}
          onPress={() => ask('cancelled')}
          className="shrink grow"
        />
        <Button
          variant="secondary"
          icon="event"
          label={t('bulk.reschedule')}
          disabled={selection.count === 0}
          onPress={() => ask('rescheduled')}
          className="shrink grow"
        />
      </View>
      {stage === 'asking' && (
        <ActionSheet rollout={rollout} selection={selection} onDone={report} onClose={close} />
      )}
      {typeof stage === 'object' && (
        <Sheet
          title={t(`bulk.${action}`, { count: stage.changed })}
          subtitle={leftAloneText(stage)}
          onClose={close}
        >
          <UnmovedList unmoved={stage.unmoved} onOpen={close} />
        </Sheet>
      )}
    </BulkBar>
  );
}
