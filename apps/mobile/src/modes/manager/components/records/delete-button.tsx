import { ApiError, type RecordKind } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Identified, LifecycleProps } from './collection';
import { useApiMutation } from '@/api';
import { Button, confirm, toast } from '@/components/kit';

interface DeleteButtonProps extends LifecycleProps<Identified> {
  kind: RecordKind | 'User';
  name: string;
}

export function DeleteButton({ kind, name, record, onDeleted }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const deletion = useApiMutation(`delete${kind}`);
  const label = t('common:actions.delete');

  async function askAndDelete(): Promise<void> {
    const question = { title: t('records.deleteTitle', { name }), message: t('records.deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: label, destructive: true }))) return;
    try {
      await deletion.mutateAsync({ params: { id: record.id } });
    } catch (error) {
      const hasHistory = kind === 'User' && error instanceof ApiError && error.code === 'inUse';
      return toast.error(hasHistory ? t('account.inUse') : error);
    }
    toast.success(t('records.deleteDone'));
    onDeleted();
  }

  return <Button compact variant="danger" icon="delete-outline" label={label} onPress={askAndDelete} />;
}
