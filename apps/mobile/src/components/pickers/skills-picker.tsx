import type { ReactNode } from 'react';
import { asField } from './as-field';
import { RecordPicker, type PickerProps } from './record-picker';

export function SkillsPicker(props: PickerProps<'listSkills', string[]>): ReactNode {
  return (
    <RecordPicker
      {...props}
      multiple
      endpoint="listSkills"
      toOption={({ id, name }) => ({ value: id, label: name })}
    />
  );
}

export const SkillsField = asField(SkillsPicker);
