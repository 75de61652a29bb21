import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SkillFormSheet } from '../records/skill-form-sheet';
import { asField } from './as-field';
import { RecordPicker, type PickerProps } from './record-picker';

function SkillsPicker(props: PickerProps<'listSkills', string[]>): ReactNode {
  const { t } = useTranslation('setup');
  return (
    <RecordPicker
      {...props}
      multiple
      endpoint="listSkills"
      adding={{ label: t('collections.skills.add'), Editor: SkillFormSheet }}
      toOption={({ id, name }) => ({ value: id, label: name })}
    />
  );
}

export const SkillsField = asField(SkillsPicker);
