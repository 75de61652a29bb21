import { accountInput, type Account } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleField } from './role-field';
import { useApiMutation } from '@/api';
import { FormSheet, TextField, toast, useAppForm } from '@/components/kit';

export function AccountFormSheet({ account, onClose }: { account: Account; onClose(): void }): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const update = useApiMutation('updateUser');
  const form = useAppForm({
    schema: accountInput,
    defaultValues: account,
    version: account.version,
    async onSubmit(values, { version }) {
      await update.mutateAsync({ params: { id: account.id }, body: { ...values, version } });
      toast.success(t('common:words.saved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('collections.users.edit')} onClose={onClose}>
      <TextField form={form} name="displayName" label={t('account.fullName')} autoCapitalize="words" />
      <TextField
        form={form}
        name="username"
        label={t('account.username')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <RoleField form={form} name="role" label={t('account.role')} />
    </FormSheet>
  );
}
