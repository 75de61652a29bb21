import { technicianChange, type Technician } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackdating } from '../rates/use-backdating';
import { ProfileFields, typedProfile } from './profile-fields';
import { useApi, useApiMutation } from '@/api';
import { DateField, FormSheet, TextField, toast, useAppForm } from '@/components/kit';

export function TechnicianFormSheet({
  technician,
  onClose,
}: {
  technician: Technician;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const api = useApi();
  const update = useApiMutation('updateTechnician');
  const params = { id: technician.id };
  const { form, sheet } = useBackdating(
    useAppForm({
      schema: technicianChange,
      defaultValues: { ...typedProfile(technician), effectiveFrom: null },
      version: technician.version,
      async onSubmit(values, { version }) {
        await update.mutateAsync({ params, body: { ...values, version } });
        toast.success(t('common:words.saved'));
        onClose();
      },
    }),
    (body) => api.previewTechnicianRates({ params, body }),
  );

  return (
    <FormSheet form={form} title={t('collections.technicians.edit')} onClose={onClose}>
      <TextField form={form} name="displayName" label={t('account.fullName')} autoCapitalize="words" />
      <ProfileFields form={form} />
      <DateField
        form={form}
        name="effectiveFrom"
        label={t('rates.backdateTerms')}
        hint={t('rates.backdateHint')}
        optional
      />
      {sheet}
    </FormSheet>
  );
}
