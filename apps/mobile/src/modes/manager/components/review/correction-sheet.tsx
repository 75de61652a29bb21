import { visitCorrection, type VisitReview } from '@roundbook/contract';
import { VISIT_MOMENTS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCorrectVisit } from '../../hooks/use-review';
import { asTyped } from '../rates/as-typed';
import { DateTimeField, FormSheet, NumberField, TextField, toast, useAppForm } from '@/components/kit';

const correction = visitCorrection.omit({ version: true });

export function CorrectionSheet({ visit, onClose }: { visit: VisitReview; onClose(): void }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const correct = useCorrectVisit();
  const { travellingAt, onsiteAt, workingAt, endedAt, entry, outcome } = visit;
  const form = useAppForm({
    schema: correction,
    defaultValues: { travellingAt, onsiteAt, workingAt, endedAt, km: asTyped(entry?.km) || null, reason: '' },
    version: visit.version,
    async onSubmit(values, { version }) {
      await correct.mutateAsync({ params: { id: visit.visitId }, body: { ...values, version } });
      toast.success(t('history.visit.corrected'));
      onClose();
    },
  });
  const moments = VISIT_MOMENTS.filter((moment) => outcome === null || visit[moment] !== null);

  return (
    <FormSheet
      form={form}
      title={t('decide.correctTitle')}
      subtitle={t('decide.correctHint')}
      onClose={onClose}
    >
      {moments.map((moment) => (
        <DateTimeField key={moment} form={form} name={moment} label={t(`visit.${moment}`)} />
      ))}
      {entry && <NumberField form={form} name="km" nullable unit="km" label={t('visit.km')} />}
      <TextField form={form} name="reason" multiline label={t('decide.reason')} />
    </FormSheet>
  );
}
