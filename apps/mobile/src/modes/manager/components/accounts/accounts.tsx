import type { Account, ApiReply } from '@roundbook/contract';
import { ADMINS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Collection } from '../records/collection';
import { SummaryLine } from '../records/summary-line';
import { AccountButtons } from './account-buttons';
import { AccountDetails } from './account-details';
import { AccountFormSheet } from './account-form-sheet';
import { AccountHistory } from './account-history';
import { NewAccountSheet } from './new-account-sheet';
import { Tag } from '@/components/kit';
import { useIdentity } from '@/stores/session';

function AccountLine({ record }: { record: Account }): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const { user } = useIdentity();
  return (
    <SummaryLine facts={[t(`common:roles.${record.role}`), record.username]}>
      {record.id === user.id && <Tag tone="info" label={t('account.you')} />}
      {!record.active && <Tag tone="amber" icon="block" label={t('account.deactivated')} />}
      {record.mustChangePassword && <Tag icon="vpn-key" label={t('account.invited')} />}
    </SummaryLine>
  );
}

export const accounts: Collection<Account, ApiReply<'getUser'>> = {
  kind: 'User',
  name: 'users',
  icon: 'manage-accounts',
  isPeople: true,
  creators: ADMINS,
  titleOf: ({ displayName }) => displayName,
  Summary: AccountLine,
  Details: ({ record }) => (
    <>
      <AccountDetails record={record} />
      <AccountHistory history={record.history} />
    </>
  ),
  Lifecycle: AccountButtons,
  Editor: ({ record, onClose, onSaved }) =>
    record ? (
      <AccountFormSheet account={record} onClose={onClose} />
    ) : (
      <NewAccountSheet onClose={onClose} onCreated={onSaved} />
    ),
};
