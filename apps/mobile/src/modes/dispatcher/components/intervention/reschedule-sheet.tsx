import { interventionWindow, type Intervention } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReschedule } from '../../hooks/use-intervention-actions';
import { DeadlineNotice } from '../editor/deadline-notice';
import { WindowFields } from '../editor/window-fields';
import { FormSheet, toast, useAppForm } from '@/components/kit';

export function RescheduleSheet({ work, onClose }: { work: Intervention; onClose(): void }): ReactNode {
  const { t } = useTranslation('dispatch');
  const reschedule = useReschedule();
  const form = useAppForm({
    schema: interventionWindow,
    defaultValues: { plannedStart: work.plannedStart, plannedEnd: work.plannedEnd },
    version: work.version,
    async onSubmit(values, { version }) {
      await reschedule(work.id, { ...values, version });
      toast.success(t('detail.rescheduled', { number: work.number }));
      onClose();
    },
  });
  const typed = useWatch({ control: form.control });
  return (
    <FormSheet
      form={form}
      title={t('detail.reschedule')}
      submitLabel={t('detail.reschedule')}
      onClose={onClose}
    >
      <WindowFields form={form} />
      <DeadlineNotice {...work} {...typed} />
    </FormSheet>
  );
}
