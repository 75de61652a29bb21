import { noop } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api';
import { confirm } from '@/components/kit';
import { forgetAddress } from '@/device/page';
import { endSession } from '@/stores/session';

export function useSignOut(): (pendingWork?: number) => Promise<void> {
  const { t } = useTranslation('shell');
  const api = useApi();

  return async (count = 0) => {
    const warning = {
      title: t('signOut.pendingTitle'),
      message: t('signOut.pending', { count }),
      confirmLabel: t('signOut.action'),
      destructive: true,
    };
    if (count > 0 && !(await confirm(warning))) return;
    // With no connection the device still forgets the token, which then lapses by itself.
    void api.signOut().catch(noop);
    await endSession('signedOut');
    forgetAddress();
  };
}
