import type { ReactNode } from 'react';
import { asField } from './as-field';
import { RecordPicker, type PickerProps } from './record-picker';

export function TechnicianPicker(props: PickerProps<'listTechnicians'>): ReactNode {
  return (
    <RecordPicker
      {...props}
      endpoint="listTechnicians"
      toOption={({ id, displayName, firm, skillNames }) => ({
        value: id,
        label: displayName,
        detail: [firm, ...skillNames].filter(Boolean).join(' · '),
      })}
    />
  );
}

export const TechnicianField = asField(TechnicianPicker);
