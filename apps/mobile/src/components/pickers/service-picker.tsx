import type { ReactNode } from 'react';
import { asField } from './as-field';
import { RecordPicker, type PickerProps } from './record-picker';
import { useFormat } from '@/hooks';

export function ServicePicker(props: PickerProps<'listServices'>): ReactNode {
  const format = useFormat();
  return (
    <RecordPicker
      {...props}
      endpoint="listServices"
      toOption={({ id, name, defaultDurationMin, requiredSkillNames }) => ({
        value: id,
        label: name,
        detail: [format.duration(defaultDurationMin), ...requiredSkillNames].join(' · '),
      })}
    />
  );
}

export const ServiceField = asField(ServicePicker);
