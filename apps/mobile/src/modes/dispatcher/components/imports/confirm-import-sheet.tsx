import { importRollout } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PreviewedImport } from '../../hooks/use-import';
import { FormSheet, TextField, ToggleField, useAppForm } from '@/components/kit';

export function ConfirmImportSheet({
  session,
  preview,
  onClose,
}: PreviewedImport & { onClose(): void }): ReactNode {
  const { t } = useTranslation('rollouts');
  const form = useAppForm({
    schema: importRollout,
    defaultValues: { rolloutName: session.rolloutName, bookedAhead: true },
    onSubmit: (rollout) => session.confirm(rollout),
  });
  return (
    <FormSheet
      form={form}
      title={t('confirm.title', { count: preview.counts.created })}
      submitLabel={t('confirm.submit')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="rolloutName"
        label={t('confirm.name')}
        hint={t(preview.rolloutName ? 'confirm.joins' : 'confirm.nameHint')}
      />
      <ToggleField
        form={form}
        name="bookedAhead"
        look="checkbox"
        label={t('work.bookedAhead')}
        hint={t('work.bookedAheadHint')}
      />
    </FormSheet>
  );
}
