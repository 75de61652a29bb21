import type { ReactNode } from 'react';
import { asField } from './as-field';
import { RecordPicker, type PickerProps } from './record-picker';

export function ClientPicker(props: PickerProps<'listClients'>): ReactNode {
  return (
    <RecordPicker
      {...props}
      endpoint="listClients"
      toOption={({ id, name, billingRef }) => ({ value: id, label: name, detail: billingRef })}
    />
  );
}

export const ClientField = asField(ClientPicker);
