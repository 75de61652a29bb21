import type { ApiReply } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/kit';
import { useFormat } from '@/hooks';

export function AccountHistory({ history }: Pick<ApiReply<'getUser'>, 'history'>): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const format = useFormat();
  if (history.length === 0) return null;
  return (
    <ListGroup title={t('account.history')}>
      {history.map(({ at, action, role, byName }, index) => (
        <ListRow
          key={index}
          title={t(`account.actions.${action}`, { role: t(`common:roles.${role}`) })}
          subtitle={`${format.date(at)}, ${format.time(at)} · ${byName}`}
        />
      ))}
    </ListGroup>
  );
}
