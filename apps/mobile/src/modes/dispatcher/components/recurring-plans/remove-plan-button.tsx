import type { RecurringPlan } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveRecurringPlan } from '../../hooks/use-recurring-plans';
import { Button, confirm, toast } from '@/components/kit';

export function RemovePlanButton({
  plan: { id, name },
  onRemoved,
}: {
  plan: RecurringPlan;
  onRemoved(): void;
}): ReactNode {
  const { t } = useTranslation('rollouts');
  const removal = useRemoveRecurringPlan();
  const label = t('plan.remove');

  async function remove(): Promise<void> {
    const question = { title: t('plan.removeTitle', { name }), message: t('plan.removeHint') };
    if (!(await confirm({ ...question, confirmLabel: label, destructive: true }))) return;
    const { withdrawn } = await removal.mutateAsync({ params: { id } });
    toast.success(t('plan.removed'), t('plan.visits.withdrawn', { count: withdrawn }));
    onRemoved();
  }

  return (
    <Button
      variant="danger"
      icon="delete-outline"
      label={label}
      onPress={remove}
      className="tablet:self-start"
    />
  );
}
