import { skillInput, type Skill } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordForm, type EditorProps } from './use-record-form';
import { FormSheet, TextField } from '@/components/kit';

export function SkillFormSheet(props: EditorProps<Skill>): ReactNode {
  const { t } = useTranslation('setup');
  const { record, defaults } = props;
  const { form, ...frame } = useRecordForm(
    'Skill',
    props,
    skillInput,
    record ?? { name: defaults?.label ?? '' },
  );
  return (
    <FormSheet {...frame} form={form}>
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
