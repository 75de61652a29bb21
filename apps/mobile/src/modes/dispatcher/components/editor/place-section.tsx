import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSoleChoices } from '../../hooks/use-editor-data';
import type { EditorForm } from './editor-values';
import { Columns, SectionCard } from '@/components/kit';
import { ClientField } from '@/components/pickers/client-picker';
import { ContractField } from '@/components/pickers/contract-picker';
import { SiteField } from '@/components/pickers/site-picker';

const CLIENTS_OWN = ['contractId', 'siteId'] as const;

export function PlaceSection({ form, disabled }: { form: EditorForm; disabled: boolean }): ReactNode {
  const { t } = useTranslation('dispatch');
  const soleChoices = useSoleChoices();
  const clientId = useWatch({ control: form.control, name: 'clientId' });
  const field = { form, disabled };

  /** Another client empties what was the last one's, then fills in whatever it has only one of. */
  async function adoptClient(id: string | undefined, picked?: (typeof CLIENTS_OWN)[number]): Promise<void> {
    if (!id || id === clientId) return;
    const others = CLIENTS_OWN.filter((name) => name !== picked);
    form.setValue('clientId', id, { shouldValidate: true });
    for (const name of others) form.setValue(name, '');

    const sole = await soleChoices(id);
    for (const name of others) {
      const choice = sole[name];
      const stillOpen = form.getValues('clientId') === id && !form.getValues(name);
      if (choice && stillOpen) form.setValue(name, choice, { shouldValidate: true });
    }
  }

  return (
    <SectionCard icon="place" tone="cyan" title={t('editor.where')}>
      <Columns minWidth={240}>
        <ClientField
          {...field}
          name="clientId"
          label={t('fields.clientId')}
          onPick={(client) => adoptClient(client?.id)}
        />
        <ContractField
          {...field}
          name="contractId"
          label={t('fields.contractId')}
          clientId={clientId}
          onPick={(contract) => adoptClient(contract?.clientId, 'contractId')}
        />
      </Columns>
      <SiteField
        {...field}
        name="siteId"
        label={t('fields.siteId')}
        clientId={clientId}
        canAdd
        onPick={(site) => adoptClient(site?.clientId, 'siteId')}
      />
    </SectionCard>
  );
}
