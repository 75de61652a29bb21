import { companyInput, type CompanySettings } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api';
import { Columns, FormSheet, TextField, toast, useAppForm } from '@/components/kit';
import { PositionField, positionText } from '@/components/position/position-field';

export function CompanyFormSheet({
  company,
  onClose,
}: {
  company: CompanySettings;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const update = useApiMutation('updateCompany');
  const form = useAppForm({
    schema: companyInput,
    defaultValues: { ...company, depot: positionText(company.depot) },
    version: company.version,
    async onSubmit(values, { version }) {
      await update.mutateAsync({ body: { ...values, version } });
      toast.success(t('common:words.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('company.title')}
      subtitle={t('company.code', { code: company.code })}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('company.name')} />
      <PositionField form={form} name="depot" label={t('company.depot')} hint={t('company.depotHint')} />
      <Columns minWidth={200}>
        <TextField
          form={form}
          name="timeZone"
          label={t('company.timeZone')}
          hint={t('company.timeZoneHint')}
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="currency"
          label={t('company.currency')}
          hint={t('company.currencyHint')}
          autoCapitalize="characters"
        />
      </Columns>
    </FormSheet>
  );
}
