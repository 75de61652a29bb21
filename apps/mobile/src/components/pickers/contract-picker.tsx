import type { ContractSummary } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { asField } from './as-field';
import { RecordPicker, type PickerProps } from './record-picker';
import type { Option } from '@/components/kit';
import { useFormat, useToday } from '@/hooks';

export function ContractPicker({
  clientId,
  ...props
}: PickerProps<'listContracts'> & { clientId?: string | null }): ReactNode {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const today = useToday();

  function toOption({ id, name, clientName, slaHours, endDate }: ContractSummary): Option {
    const facts = [
      !clientId && clientName,
      t('contract.slaOf', { hours: format.number(slaHours, 2) }),
      endDate && endDate < today && t('contract.ended', { date: format.date(endDate) }),
    ];
    return { value: id, label: name, detail: facts.filter(Boolean).join(' · ') };
  }

  return <RecordPicker {...props} endpoint="listContracts" clientId={clientId} toOption={toOption} />;
}

export const ContractField = asField(ContractPicker);
