import { serviceInput, type Service } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, NumberField, TextField } from '@/components/kit';
import { SkillsField } from '@/components/pickers/skills-picker';
import { useRecordForm, type EditorProps } from '@/components/records/use-record-form';

export function ServiceFormSheet(props: EditorProps<Service>): ReactNode {
  const { t } = useTranslation('setup');
  const { record } = props;
  const { form, ...frame } = useRecordForm(
    'Service',
    props,
    serviceInput,
    record ?? { name: '', defaultDurationMin: '60', requiredSkillIds: [] },
  );
  return (
    <FormSheet {...frame} form={form}>
      <TextField
        form={form}
        name="name"
        label={t('records.name')}
        placeholder={t('service.example')}
        autoFocus={!record}
      />
      <NumberField form={form} name="defaultDurationMin" label={t('service.duration')} unit="min" whole />
      <SkillsField optional canAdd form={form} name="requiredSkillIds" label={t('service.skills')} />
    </FormSheet>
  );
}
