import { interventionCancellation, type Intervention } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelIntervention, useWithdrawalText } from '../../hooks/use-intervention-actions';
import { Banner, FormSheet, TextField, toast, useAppForm } from '@/components/kit';

const schema = interventionCancellation.omit({ version: true });

export function CancelSheet({ work, onClose }: { work: Intervention; onClose(): void }): ReactNode {
  const { t } = useTranslation('dispatch');
  const cancel = useCancelIntervention();
  const consequence = useWithdrawalText()(work);
  const { id, number } = work;
  const form = useAppForm({
    schema,
    defaultValues: { reason: '' },
    version: work.version,
    async onSubmit(values, { version }) {
      await cancel(id, { ...values, version });
      toast.success(t('detail.cancelled', { number }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('detail.cancelTitle', { number })}
      submitLabel={t('detail.cancel')}
      destructive
      onClose={onClose}
    >
      {consequence ? <Banner tone="warning" message={consequence} /> : null}
      <TextField form={form} name="reason" label={t('detail.cancelReason')} multiline />
    </FormSheet>
  );
}
