import { recordedAbsenceInput } from '@roundbook/contract';
import { MANAGERS, type LocalDate } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TechnicianField } from '../pickers/technician-picker';
import { AbsenceFields } from './absence-fields';
import { useApiMutation } from '@/api';
import { FormSheet, toast, useAppForm } from '@/components/kit';
import { useToday } from '@/hooks';
import { useAppNavigation } from '@/navigation';
import { useIdentity } from '@/stores/session';

interface RecordAbsenceSheetProps {
  technicianId?: string;
  date?: LocalDate;
  onClose(): void;
}

/** When the absence overlaps work, saving goes on to the list of it. */
export function RecordAbsenceSheet({ technicianId, date, onClose }: RecordAbsenceSheetProps): ReactNode {
  const { t } = useTranslation('setup');
  const navigation = useAppNavigation();
  const today = useToday();
  const isManager = MANAGERS.includes(useIdentity().user.role);
  const recordAbsence = useApiMutation('recordAbsence');
  const form = useAppForm({
    schema: recordedAbsenceInput,
    defaultValues: {
      userId: technicianId ?? '',
      type: isManager ? 'leave' : 'sick',
      start: date ?? today,
      end: date ?? today,
    },
    async onSubmit(body) {
      const { id, assignments } = await recordAbsence.mutateAsync({ body });
      toast.success(t('absence.recorded'));
      onClose();
      if (assignments.total > 0) navigation.navigate('Absence', { id });
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('absence.record')}
      subtitle={t(isManager ? 'absence.recordedAsApproved' : 'absence.recordedAsRequested')}
      onClose={onClose}
    >
      <TechnicianField form={form} name="userId" label={t('collections.technicians.one')} />
      <AbsenceFields form={form} />
    </FormSheet>
  );
}
