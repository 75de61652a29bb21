import { passwordChange, type ApiRequest } from '@roundbook/contract';
import { LIMITS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api';
import { PasswordField, toast, useAppForm, type AppForm } from '@/components/kit';

type Passwords = ApiRequest<'changePassword'>['body'];
type PasswordForm = AppForm<Passwords, Passwords>;

export function usePasswordForm(onChanged: () => unknown, currentPassword = ''): PasswordForm {
  const { t } = useTranslation('shell');
  const api = useApi();
  return useAppForm({
    schema: passwordChange,
    defaultValues: { currentPassword, newPassword: '' },
    async onSubmit(body) {
      await api.changePassword({ body });
      toast.success(t('password.changed'));
      await onChanged();
    },
  });
}

export function PasswordFields(props: { form: PasswordForm; dark?: boolean }): ReactNode {
  const { t } = useTranslation('shell');
  return (
    <>
      <PasswordField
        {...props}
        name="currentPassword"
        label={t('password.current')}
        autoComplete="current-password"
      />
      <PasswordField
        {...props}
        name="newPassword"
        label={t('password.new')}
        hint={t('password.rule', { length: LIMITS.passwordMinLength })}
        autoComplete="new-password"
      />
    </>
  );
}
