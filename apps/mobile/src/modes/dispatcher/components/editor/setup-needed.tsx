import { MANAGERS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/kit';
import { useAppNavigation } from '@/navigation';
import { useIdentity } from '@/stores/session';

export function SetupNeeded(): ReactNode {
  const { t } = useTranslation('dispatch');
  const navigation = useAppNavigation();
  const { user } = useIdentity();
  const configure = {
    label: t('editor.openConfiguration'),
    onPress: () => navigation.navigate('Configuration'),
  };
  return (
    <Screen>
      <EmptyState
        icon="tune"
        title={t('editor.needsSetup')}
        hint={t('editor.needsSetupHint')}
        action={MANAGERS.includes(user.role) ? configure : undefined}
      />
    </Screen>
  );
}
