import { rolloutCancellation, rolloutMove, type Rollout, type RolloutBulkResult } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Selection } from '../../hooks/use-rollout-selection';
import { useRolloutAction } from '../../hooks/use-rollouts';
import {
  Banner,
  Columns,
  DateField,
  FormSheet,
  NumberField,
  SegmentedField,
  TextField,
  useAppForm,
} from '@/components/kit';

interface BulkSheetProps {
  rollout: Rollout;
  selection: Selection;
  onDone(result: RolloutBulkResult): void;
  onClose(): void;
}

const MOVES = ['later', 'earlier', 'dates'] as const;

export function BulkRescheduleSheet({
  rollout: { id, from, to },
  selection,
  onDone,
  onClose,
}: BulkSheetProps): ReactNode {
  const { t } = useTranslation(['rollouts', 'common']);
  const reschedule = useRolloutAction('reschedule');
  const aWeekLater = { by: 'later', days: 7, from, to } as const;
  const form = useAppForm({
    schema: rolloutMove,
    defaultValues: aWeekLater,
    onSubmit: (move) =>
      reschedule.mutateAsync({ params: { id }, body: { ...selection.request, move } }).then(onDone),
  });
  const by = useWatch({ control: form.control, name: 'by' });

  return (
    <FormSheet
      form={form}
      title={t('bulk.rescheduleTitle', { count: selection.count })}
      submitLabel={t('bulk.reschedule')}
      onClose={onClose}
    >
      <SegmentedField
        form={form}
        name="by"
        label={t('bulk.move')}
        options={MOVES.map((value) => ({ value, label: t(`bulk.moves.${value}`) }))}
      />
      {by === 'dates' ? (
        <Columns>
          <DateField form={form} name="from" label={t('common:dates.from')} />
          <DateField form={form} name="to" label={t('common:dates.to')} />
        </Columns>
      ) : (
        <NumberField whole form={form} name="days" label={t('bulk.days')} />
      )}
      <Banner message={t('bulk.rescheduleHint')} />
    </FormSheet>
  );
}

export function BulkCancelSheet({ rollout: { id }, selection, onDone, onClose }: BulkSheetProps): ReactNode {
  const { t } = useTranslation('rollouts');
  const cancel = useRolloutAction('cancel');
  const form = useAppForm({
    schema: rolloutCancellation,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) =>
      cancel.mutateAsync({ params: { id }, body: { ...selection.request, reason } }).then(onDone),
  });
  const title = t('bulk.cancelTitle', { count: selection.count });

  return (
    <FormSheet destructive form={form} title={title} submitLabel={title} onClose={onClose}>
      <TextField form={form} name="reason" label={t('bulk.reason')} />
      <Banner tone="warning" message={t('bulk.cancelHint')} />
    </FormSheet>
  );
}
