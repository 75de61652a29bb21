import { contractChange, type Contract } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { asTyped } from '../rates/as-typed';
import { useBackdating } from '../rates/use-backdating';
import { useApi } from '@/api';
import { Columns, DateField, FormSheet, MoneyField, NumberField, TextField } from '@/components/kit';
import { ClientField } from '@/components/pickers/client-picker';
import { useRecordForm, type EditorProps } from '@/components/records/use-record-form';
import { useToday } from '@/hooks';

export function ContractFormSheet(props: EditorProps<Contract>): ReactNode {
  const { t } = useTranslation('setup');
  const { record, defaults } = props;
  const api = useApi();
  const today = useToday();
  const frame = useRecordForm('Contract', props, contractChange, {
    ...(record ?? { clientId: defaults?.clientId ?? '', name: '', startDate: today, endDate: null }),
    slaHours: asTyped(record?.slaHours),
    hourlyRate: asTyped(record?.hourlyRate),
    overtimeRate: asTyped(record?.overtimeRate),
    travelRatePerKm: asTyped(record?.travelRatePerKm),
    effectiveFrom: null,
  });
  const { form, sheet } = useBackdating(
    frame.form,
    record && ((body) => api.previewContractRates({ params: { id: record.id }, body })),
  );

  return (
    <FormSheet {...frame} form={form}>
      <ClientField
        form={form}
        name="clientId"
        label={t('collections.clients.one')}
        disabled={Boolean(record)}
        canAdd
      />
      <TextField form={form} name="name" label={t('records.name')} placeholder={t('contract.example')} />
      <NumberField
        form={form}
        name="slaHours"
        label={t('contract.sla')}
        hint={t('contract.slaHint')}
        unit="h"
      />
      <Columns>
        <DateField form={form} name="startDate" label={t('contract.startDate')} />
        <DateField form={form} name="endDate" label={t('contract.endDate')} optional />
      </Columns>
      <Columns minWidth={140}>
        <MoneyField form={form} name="hourlyRate" label={t('contract.hourlyRate')} per="h" />
        <MoneyField form={form} name="overtimeRate" label={t('contract.overtimeRate')} per="h" />
        <MoneyField form={form} name="travelRatePerKm" label={t('contract.travelRate')} per="km" />
      </Columns>
      {record && (
        <DateField
          form={form}
          name="effectiveFrom"
          label={t('rates.backdate')}
          hint={t('rates.backdateHint')}
          optional
        />
      )}
      {sheet}
    </FormSheet>
  );
}
