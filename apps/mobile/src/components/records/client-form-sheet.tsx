import { clientInput, type ApiReply } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveRecord, type EditorProps } from './use-save-record';
import { FormSheet, TextField, useAppForm } from '@/components/kit';

export function ClientFormSheet(props: EditorProps<ApiReply<'getClient'>>): ReactNode {
  const { t } = useTranslation('setup');
  const { record, defaults, onClose } = props;
  const form = useAppForm({
    schema: clientInput,
    defaultValues: record ?? { name: defaults?.label ?? '', billingRef: '' },
    version: record?.version,
    onSubmit: useSaveRecord('Client', props),
  });
  return (
    <FormSheet
      form={form}
      title={t(record ? 'collections.clients.edit' : 'collections.clients.new')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('records.name')}
        autoCapitalize="words"
        autoFocus={!record}
      />
      <TextField
        form={form}
        name="billingRef"
        label={t('client.billingRef')}
        hint={t('client.billingRefHint')}
        optional
      />
    </FormSheet>
  );
}
