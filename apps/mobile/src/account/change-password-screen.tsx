import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordFields, usePasswordForm } from './password-form';
import { Card, FormScreen, Text } from '@/components/kit';
import { useAppNavigation } from '@/navigation';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation('shell');
  const form = usePasswordForm(useAppNavigation().goBack);
  return (
    <FormScreen form={form} submitLabel={t('password.title')}>
      <Card className="gap-4">
        <PasswordFields form={form} />
      </Card>
      <Text variant="secondary" className="px-1">
        {t('password.otherDevices')}
      </Text>
    </FormScreen>
  );
}
