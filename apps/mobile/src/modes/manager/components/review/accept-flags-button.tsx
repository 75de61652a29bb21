import { flagAcceptance, type FlagAcceptance, type VisitReview } from '@roundbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcceptFlags } from '../../hooks/use-review';
import { Button, FormSheet, TextField, toast, useAppForm } from '@/components/kit';

const acceptanceReason = flagAcceptance.pick({ reason: true });

interface AcceptFlagsProps {
  flags: FlagAcceptance['flags'];
  visit: VisitReview;
  label: string;
}

function AcceptFlagsSheet({
  flags,
  visit,
  label,
  onClose,
}: AcceptFlagsProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation(['monthEnd', 'common']);
  const accept = useAcceptFlags();
  const form = useAppForm({
    schema: acceptanceReason,
    defaultValues: { reason: '' },
    version: visit.version,
    async onSubmit({ reason }, { version }) {
      await accept.mutateAsync({ params: { id: visit.visitId }, body: { version, reason, flags } });
      toast.success(t('history.visit.flagsAccepted'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={label} submitLabel={t('common:actions.confirm')} onClose={onClose}>
      <TextField form={form} name="reason" multiline label={t('decide.reason')} />
    </FormSheet>
  );
}

export function AcceptFlagsButton(props: AcceptFlagsProps): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button compact variant="neutral" label={props.label} onPress={() => setAsking(true)} />
      {asking && <AcceptFlagsSheet {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
