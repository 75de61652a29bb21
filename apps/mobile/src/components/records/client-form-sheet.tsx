import { clientInput, type ApiReply } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordForm, type EditorProps } from './use-record-form';
import { FormSheet, TextField } from '@/components/kit';

export function ClientFormSheet(props: EditorProps<ApiReply<'getClient'>>): ReactNode {
  const { t } = useTranslation('setup');
  const { record, defaults } = props;
  const { form, ...frame } = useRecordForm(
    'Client',
    props,
    clientInput,
    record ?? { name: defaults?.label ?? '', billingRef: '' },
  );
  return (
    <FormSheet {...frame} form={form}>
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
