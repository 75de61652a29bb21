import type { Absence } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api';
import { Button, Columns, confirm, toast } from '@/components/kit';

interface DecisionButtonsProps {
  absence: Absence;
  /** The absence was approved, and there is work to reassign. */
  onWorkDisplaced?(): void;
}

export function DecisionButtons({
  absence: { id, userName },
  onWorkDisplaced,
}: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation('setup');
  const approval = useApiMutation('approveAbsence');
  const rejection = useApiMutation('rejectAbsence');

  async function approve(): Promise<void> {
    const { assignments } = await approval.mutateAsync({ params: { id } });
    toast.success(t('absence.approved'));
    if (assignments.total > 0) onWorkDisplaced?.();
  }

  async function reject(): Promise<void> {
    const title = t('absence.rejectTitle', { name: userName });
    if (!(await confirm({ title, confirmLabel: t('absence.reject'), destructive: true }))) return;
    await rejection.mutateAsync({ params: { id } });
    toast.success(t('absence.rejected'));
  }

  return (
    <View className="px-4 pb-4">
      <Columns minWidth={100}>
        <Button compact variant="danger" label={t('absence.reject')} onPress={reject} />
        <Button compact label={t('absence.approve')} onPress={approve} />
      </Columns>
    </View>
  );
}
