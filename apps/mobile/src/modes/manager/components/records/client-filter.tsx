import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientPicker } from '@/components/pickers/client-picker';
import { useAppNavigation, useParams } from '@/navigation';

/** Keeps its choice in the address, as `clientId`. */
export function ClientFilter(): ReactNode {
  const { t } = useTranslation('setup');
  const navigation = useAppNavigation<'Sites' | 'Contracts'>();
  const { clientId } = useParams<'Sites' | 'Contracts'>();
  return (
    <ClientPicker
      clearable
      label={t('collections.clients.one')}
      placeholder={t('client.all')}
      value={clientId}
      onChange={(id) => navigation.setParams({ clientId: id ?? undefined })}
    />
  );
}
