import { rolloutRename, type Rollout } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRolloutAction } from '../../hooks/use-rollouts';
import { FormSheet, TextField, useAppForm } from '@/components/kit';

export function RenameRolloutSheet({
  rollout: { id, name },
  onClose,
}: {
  rollout: Rollout;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('rollouts');
  const rename = useRolloutAction('rename');
  const form = useAppForm({
    schema: rolloutRename,
    defaultValues: { name },
    onSubmit: (body) => rename.mutateAsync({ params: { id }, body }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('rollout.rename')} onClose={onClose}>
      <TextField form={form} name="name" label={t('work.name')} />
    </FormSheet>
  );
}
