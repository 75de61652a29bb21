import { contractChange, type Contract } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { asTyped } from '../rates/as-typed';
import { useBackdating } from '../rates/use-backdating';
import { useApi } from '@/api';
import {
  Columns,
  DateField,
  FormSheet,
  MoneyField,
  NumberField,
  TextField,
  useAppForm,
} from '@/components/kit';
import { ClientField } from '@/components/pickers/client-picker';
import { useSaveRecord, type EditorProps } from '@/components/records/use-save-record';
import { useToday } from '@/hooks';

export function ContractFormSheet(props: EditorProps<Contract>): ReactNode {
  const { t } = useTranslation('setup');
  const { record, defaults, onClose } = props;
  const api = useApi();
  const today = useToday();
  const { form, sheet } = useBackdating(
    useAppForm({
      schema: contractChange,
      defaultValues: {
        ...(record ?? { clientId: defaults?.clientId ?? '', name: '', startDate: today, endDate: null }),
        slaHours: asTyped(record?.slaHours),
        hourlyRate: asTyped(record?.hourlyRate),
        overtimeRate: asTyped(record?.overtimeRate),
        travelRatePerKm: asTyped(record?.travelRatePerKm),
        effectiveFrom: null,
      },
      version: record?.version,
      onSubmit: useSaveRecord('Contract', props),
    }),
    record && ((body) => api.previewContractRates({ params: { id: record.id }, body })),
  );

  return (
    <FormSheet
      form={form}
      title={t(record ? 'collections.contracts.edit' : 'collections.contracts.new')}
      onClose={onClose}
    >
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
