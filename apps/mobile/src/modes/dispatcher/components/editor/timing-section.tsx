import type { Intervention } from '@roundbook/contract';
import { slaDueAt, slaDueAtAfterEdit } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSlaHours } from '../../hooks/use-editor-data';
import { DeadlineNotice } from './deadline-notice';
import { editorSchema, type EditorForm } from './editor-values';
import { WindowFields } from './window-fields';
import { SectionCard, ToggleField } from '@/components/kit';
import { useNow } from '@/hooks';

interface Props {
  form: EditorForm;
  edited?: Intervention;
}

function ResultingDeadline({ form, edited }: Props): ReactNode {
  const now = useNow();
  const {
    contractId,
    plannedStart,
    plannedEnd,
    bookedAhead = false,
    estimatedDurationMin,
  } = useWatch({ control: form.control });
  const slaHours = useSlaHours(contractId);
  if (!contractId || !slaHours || !plannedStart || !plannedEnd) return null;
  const terms = { contractId, slaHours, bookedAhead, plannedStart, plannedEnd };
  return (
    <DeadlineNotice
      {...terms}
      slaDueAt={edited ? slaDueAtAfterEdit(edited, terms) : slaDueAt({ ...terms, createdAt: now })}
      estimatedDurationMin={editorSchema.shape.estimatedDurationMin.safeParse(estimatedDurationMin).data ?? 0}
    />
  );
}

export function TimingSection({ form, edited }: Props): ReactNode {
  const { t } = useTranslation('dispatch');
  return (
    <SectionCard icon="event" title={t('editor.when')}>
      <WindowFields form={form} />
      <ToggleField
        form={form}
        name="bookedAhead"
        label={t('fields.bookedAhead')}
        hint={t('editor.bookedAheadHint')}
      />
      <ResultingDeadline form={form} edited={edited} />
    </SectionCard>
  );
}
