import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Entrance, EntranceAlert } from './entrance';
import { PasswordFields, usePasswordForm } from './password-form';
import { useSignOut } from './use-sign-out';
import { Button } from '@/components/kit';
import { updateIdentity, useIdentity } from '@/stores/session';

export function FirstPasswordScreen({ issuedPassword }: { issuedPassword: string }): ReactNode {
  const { t } = useTranslation(['shell', 'common']);
  const { user, company } = useIdentity();
  const signOut = useSignOut();
  const form = usePasswordForm(
    () => updateIdentity({ company, user: { ...user, mustChangePassword: false } }),
    issuedPassword,
  );
  return (
    <Entrance title={t('password.firstTitle')} hint={t('password.firstHint', { name: user.displayName })}>
      <PasswordFields dark form={form} />
      <EntranceAlert message={form.failure} />
      <Button
        label={t('common:actions.continue')}
        busy={form.isSaving}
        onPress={form.submit}
        className="mt-2"
      />
      <Button variant="onDark" label={t('signOut.action')} onPress={() => signOut()} />
    </Entrance>
  );
}
