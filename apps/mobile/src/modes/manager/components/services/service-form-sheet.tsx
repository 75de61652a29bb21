import { serviceInput, type Service } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, NumberField, TextField, useAppForm } from '@/components/kit';
import { SkillsField } from '@/components/pickers/skills-picker';
import { useSaveRecord, type EditorProps } from '@/components/records/use-save-record';

export function ServiceFormSheet(props: EditorProps<Service>): ReactNode {
  const { t } = useTranslation('setup');
  const { record, onClose } = props;
  const form = useAppForm({
    schema: serviceInput,
    defaultValues: record ?? { name: '', defaultDurationMin: '60', requiredSkillIds: [] },
    version: record?.version,
    onSubmit: useSaveRecord('Service', props),
  });
  return (
    <FormSheet
      form={form}
      title={t(record ? 'collections.services.edit' : 'collections.services.new')}
      onClose={onClose}
    >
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
