import { noop, onlineManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api';
import { confirm } from '@/components/kit';
import { forgetAddress } from '@/device/page';
import { endSession } from '@/stores/session';

export function useSignOut(): (pendingWork?: number) => Promise<void> {
  const { t } = useTranslation('shell');
  const api = useApi();

  return async (count = 0) => {
    const risks = [
      count > 0 && t('signOut.pending', { count }),
      !onlineManager.isOnline() && t('signOut.offline'),
    ].filter(Boolean);
    const warning = {
      title: t(count > 0 ? 'signOut.pendingTitle' : 'signOut.offlineTitle'),
      message: risks.join(' '),
      confirmLabel: t('signOut.action'),
      destructive: true,
    };
    if (risks.length > 0 && !(await confirm(warning))) return;
    // With no connection the device still forgets the token, which then lapses by itself.
    void api.signOut().catch(noop);
    await endSession('signedOut');
    forgetAddress();
  };
}
