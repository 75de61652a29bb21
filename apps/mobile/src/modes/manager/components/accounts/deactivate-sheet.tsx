import type { Account } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountDetails } from './account-details';
import { useApiMutation, useApiQuery } from '@/api';
import { Banner, Button, QueryView, Sheet, Text, toast } from '@/components/kit';

export function DeactivateSheet({
  person,
  onClose,
}: {
  person: Pick<Account, 'id' | 'displayName'>;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const params = { id: person.id };
  const account = useApiQuery('getUser', { params }, { staleTime: 0 });
  const deactivation = useApiMutation('deactivateUser');
  const openWork = account.data?.openWork.total ?? 0;

  async function deactivate(): Promise<void> {
    await deactivation.mutateAsync({ params });
    toast.success(t('account.actions.deactivated'));
    onClose();
  }

  return (
    <Sheet
      title={t('account.deactivateTitle', { name: person.displayName })}
      onClose={onClose}
      footer={
        <>
          <Button variant="neutral" label={t('common:actions.cancel')} onPress={onClose} />
          <Button
            variant="danger"
            label={t('account.deactivate')}
            disabled={!account.data}
            onPress={deactivate}
          />
        </>
      }
    >
      <Text>{t('account.deactivateMessage')}</Text>
      {openWork > 0 && <Banner tone="amber" message={t('account.stillHolds', { count: openWork })} />}
      <QueryView query={account}>
        {(record) => <AccountDetails record={record} onLeave={onClose} />}
      </QueryView>
    </Sheet>
  );
}
