import type { Account } from '@roundbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LifecycleProps } from '../records/collection';
import { DeleteButton } from '../records/delete-button';
import { CredentialsSheet } from './credentials-sheet';
import { DeactivateSheet } from './deactivate-sheet';
import { useApiMutation } from '@/api';
import { Button, confirm, toast } from '@/components/kit';
import { useIdentity } from '@/stores/session';

/** What an admin can do to someone else's account. */
export function AccountButtons(
  props: LifecycleProps<Pick<Account, 'id' | 'displayName' | 'active'>>,
): ReactNode {
  const { t } = useTranslation('setup');
  const { id, displayName: name, active } = props.record;
  const { user } = useIdentity();
  const [isDeactivating, setDeactivating] = useState(false);
  const passwordReset = useApiMutation('resetUserPassword', { gcTime: 0 });
  const reactivation = useApiMutation('reactivateUser', {
    onSuccess: () => toast.success(t('account.actions.reactivated')),
  });

  async function resetPassword(): Promise<void> {
    const question = { title: t('account.resetTitle', { name }), message: t('account.resetMessage') };
    if (await confirm({ ...question, confirmLabel: t('account.reset') }))
      await passwordReset.mutateAsync({ params: { id } });
  }

  if (user.role !== 'admin' || user.id === id) return null;
  return (
    <>
      {active ? (
        <>
          <Button
            compact
            variant="secondary"
            icon="lock-reset"
            label={t('account.reset')}
            onPress={resetPassword}
          />
          <Button
            compact
            variant="neutral"
            icon="block"
            label={t('account.deactivate')}
            onPress={() => setDeactivating(true)}
          />
        </>
      ) : (
        <Button
          compact
          variant="secondary"
          icon="how-to-reg"
          label={t('account.reactivate')}
          onPress={() => reactivation.mutateAsync({ params: { id } })}
        />
      )}
      <DeleteButton kind="User" name={name} {...props} />
      {isDeactivating && <DeactivateSheet person={props.record} onClose={() => setDeactivating(false)} />}
      {passwordReset.data && <CredentialsSheet issued={passwordReset.data} onClose={passwordReset.reset} />}
    </>
  );
}
