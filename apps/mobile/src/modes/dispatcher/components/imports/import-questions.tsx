import { DATE_ORDERS, type ImportNoteCode } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PreviewedImport } from '../../hooks/use-import';
import { ChipRow, DateRangePicker, Field, FilterChip, SectionCard } from '@/components/kit';
import { ServicePicker } from '@/components/pickers/service-picker';
import { useFormat } from '@/hooks';

/** What the sheet leaves open. Nothing is shown for a sheet that says it all. */
export function ImportQuestions({ session: { choices, choose }, preview }: PreviewedImport): ReactNode {
  const { t } = useTranslation('rollouts');
  const format = useFormat();
  const { serviceId, from, to, dateOrder } = choices;
  const someRow = (wanted: ImportNoteCode): boolean =>
    preview.rows.some(({ notes }) => notes.some(({ code }) => code === wanted));

  const dateQuestion = dateOrder || !preview.dateQuestion?.answer ? preview.dateQuestion : null;
  const asksService = Boolean(serviceId) || someRow('missingService');
  const asksDates =
    Boolean(from) ||
    someRow('missingDate') ||
    (asksService && !preview.columns.some(({ field }) => field === 'date' || field === 'endDate'));
  if (!dateQuestion && !asksService && !asksDates) return null;

  return (
    <SectionCard icon="help-outline" tone="warning" title={t('questions.title')}>
      {dateQuestion && (
        <Field label={t('questions.dateOrder', dateQuestion)} hint={t('questions.dateOrderHint')}>
          <ChipRow label={t('questions.dateOrder', dateQuestion)}>
            {DATE_ORDERS.map((order) => (
              <FilterChip
                key={order}
                label={[t(`questions.${order}`), dateQuestion[order] && format.date(dateQuestion[order])]
                  .filter(Boolean)
                  .join(' · ')}
                selected={dateOrder === order}
                onPress={() => choose({ dateOrder: order })}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      {asksService && (
        <Field label={t('questions.service')}>
          <ServicePicker
            clearable
            label={t('questions.service')}
            value={serviceId}
            onChange={(id) => choose({ serviceId: id ?? undefined })}
          />
        </Field>
      )}
      {asksDates && (
        <Field label={t('questions.dates')}>
          <DateRangePicker
            looking="ahead"
            label={t('questions.dates')}
            value={from && to ? { from, to } : null}
            onChange={choose}
            onClear={() => choose({ from: undefined, to: undefined })}
          />
        </Field>
      )}
    </SectionCard>
  );
}
