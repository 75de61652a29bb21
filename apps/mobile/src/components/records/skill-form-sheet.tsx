import { skillInput, type Skill } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveRecord, type EditorProps } from './use-save-record';
import { FormSheet, TextField, useAppForm } from '@/components/kit';

export function SkillFormSheet(props: EditorProps<Skill>): ReactNode {
  const { t } = useTranslation('setup');
  const { record, defaults, onClose } = props;
  const form = useAppForm({
    schema: skillInput,
    defaultValues: record ?? { name: defaults?.label ?? '' },
    version: record?.version,
    onSubmit: useSaveRecord('Skill', props),
  });
  return (
    <FormSheet
      form={form}
      title={t(record ? 'collections.skills.edit' : 'collections.skills.new')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('records.name')}
        hint={t('collections.skills.hint')}
        autoFocus
      />
    </FormSheet>
  );
}
