import type { TemplateScope } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, Field } from '@/components/kit';
import { ClientPicker } from '@/components/pickers/client-picker';
import { ContractPicker } from '@/components/pickers/contract-picker';
import { ServicePicker } from '@/components/pickers/service-picker';

/** Choosing a contract fills in its client, and choosing another client drops the contract. */
export function ScopePickers({
  value,
  onChange,
}: {
  value: TemplateScope;
  onChange(scope: TemplateScope): void;
}): ReactNode {
  const { t } = useTranslation('setup');
  const [client, contract, service] = (['clients', 'contracts', 'services'] as const).map((name) =>
    t(`collections.${name}.one`),
  );
  return (
    <Columns minWidth={170}>
      <Field label={client}>
        <ClientPicker
          clearable
          label={client}
          placeholder={t('template.anyClient')}
          value={value.clientId}
          onChange={(clientId) =>
            onChange({
              ...value,
              clientId,
              contractId: clientId === value.clientId ? value.contractId : null,
            })
          }
        />
      </Field>
      <Field label={contract}>
        <ContractPicker
          clearable
          label={contract}
          placeholder={t('template.anyContract')}
          clientId={value.clientId}
          value={value.contractId}
          onChange={(contractId) => onChange({ ...value, contractId })}
          onPick={(picked) =>
            picked && onChange({ ...value, contractId: picked.id, clientId: picked.clientId })
          }
        />
      </Field>
      <Field label={service}>
        <ServicePicker
          clearable
          label={service}
          placeholder={t('template.anyService')}
          value={value.serviceId}
          onChange={(serviceId) => onChange({ ...value, serviceId })}
        />
      </Field>
    </Columns>
  );
}
