import type { Service } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorForm } from './editor-values';
import { Columns, NumberField, SectionCard, TextField } from '@/components/kit';
import { ServiceField } from '@/components/pickers/service-picker';
import { SkillsField } from '@/components/pickers/skills-picker';

export function WorkSection({ form, underWay }: { form: EditorForm; underWay: boolean }): ReactNode {
  const { t } = useTranslation('dispatch');

  function fillFrom(service: Service | undefined): void {
    if (!service) return;
    form.setValue('estimatedDurationMin', service.defaultDurationMin, { shouldValidate: true });
    form.setValue('requiredSkillIds', service.requiredSkillIds);
  }

  return (
    <SectionCard icon="build" tone="violet" title={t('editor.what')}>
      <Columns minWidth={240}>
        <ServiceField
          form={form}
          name="serviceId"
          label={t('fields.serviceId')}
          disabled={underWay}
          onPick={fillFrom}
        />
        <NumberField
          form={form}
          name="estimatedDurationMin"
          label={t('fields.estimatedDurationMin')}
          unit={t('editor.minutes')}
          whole
        />
      </Columns>
      <SkillsField
        form={form}
        name="requiredSkillIds"
        label={t('fields.requiredSkillIds')}
        disabled={underWay}
        optional
      />
      <TextField form={form} name="reference" label={t('fields.reference')} optional />
      <TextField form={form} name="instructions" label={t('fields.instructions')} multiline optional />
    </SectionCard>
  );
}
