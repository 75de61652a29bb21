import type { ApiReply } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeldWorkList } from '../held-work/held-work-list';
import { Fact, Facts, SectionCard } from '@/components/kit';
import { useFormat } from '@/hooks';

export function AccountDetails({
  record,
  onLeave,
}: {
  record: ApiReply<'getUser'>;
  onLeave?(): void;
}): ReactNode {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const { username, mustChangePassword, lastSyncAt, role, openWork } = record;
  return (
    <>
      <SectionCard icon="login" tone="violet" title={t('account.signIn')}>
        <Facts>
          <Fact label={t('account.username')} value={username} />
          <Fact
            label={t('account.password')}
            value={t(mustChangePassword ? 'account.passwordIssued' : 'account.passwordOwn')}
          />
          <Fact
            label={t('account.lastSync')}
            value={lastSyncAt ? `${format.date(lastSyncAt)}, ${format.time(lastSyncAt)}` : t('account.never')}
          />
          {role === 'technician' && (
            <Fact label={t('account.openWork')} value={t('account.openCount', { count: openWork.total })} />
          )}
        </Facts>
      </SectionCard>
      {openWork.total > 0 && <HeldWorkList title={t('account.openWork')} work={openWork} onLeave={onLeave} />}
    </>
  );
}
