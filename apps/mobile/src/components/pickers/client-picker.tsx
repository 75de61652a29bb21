import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientFormSheet } from '../records/client-form-sheet';
import { asField } from './as-field';
import { RecordPicker, type PickerProps } from './record-picker';

export function ClientPicker(props: PickerProps<'listClients'>): ReactNode {
  const { t } = useTranslation('setup');
  return (
    <RecordPicker
      {...props}
      endpoint="listClients"
      adding={{ label: t('collections.clients.add'), Editor: ClientFormSheet }}
      toOption={({ id, name, billingRef }) => ({ value: id, label: name, detail: billingRef })}
    />
  );
}

export const ClientField = asField(ClientPicker);
