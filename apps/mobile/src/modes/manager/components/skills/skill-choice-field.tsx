import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SkillFormSheet } from './skill-form-sheet';
import { useField, type BoundFieldProps } from '@/components/kit';
import { SkillsField } from '@/components/pickers/skills-picker';

/** Picks skills, and can add a missing one without leaving the form. */
export function SkillChoiceField<Values extends FieldValues>(props: BoundFieldProps<Values>): ReactNode {
  const { t } = useTranslation('setup');
  const { control } = useField(props);
  const [newName, setNewName] = useState<string | null>(null);
  return (
    <>
      <SkillsField {...props} optional create={{ label: t('collections.skills.add'), onPress: setNewName }} />
      {newName !== null && (
        <SkillFormSheet
          defaults={{ label: newName }}
          onClose={() => setNewName(null)}
          onSaved={({ id }) => control.onChange([...control.value, id])}
        />
      )}
    </>
  );
}
