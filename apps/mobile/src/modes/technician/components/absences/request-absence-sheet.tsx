import { absenceInput } from '@roundbook/contract';
import type { LocalDate } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AbsenceFields } from '@/components/absences/absence-fields';
import { FormSheet, toast, useAppForm } from '@/components/kit';
import { useOffline } from '@/offline';

export function RequestAbsenceSheet({ today, onClose }: { today: LocalDate; onClose(): void }): ReactNode {
  const { t } = useTranslation('technician');
  const { field } = useOffline();
  const form = useAppForm({
    schema: absenceInput,
    defaultValues: { type: 'leave', start: today, end: today },
    async onSubmit(absence) {
      await field.requestAbsence(absence);
      toast.success(t('absences.requested'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('absences.request')} submitLabel={t('absences.send')} onClose={onClose}>
      <AbsenceFields form={form} />
    </FormSheet>
  );
}
