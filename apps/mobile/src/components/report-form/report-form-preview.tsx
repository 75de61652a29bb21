import { withBlankAnswers, type TemplateField } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ReportFields } from './report-fields';

interface PreviewProps {
  fields: readonly TemplateField[];
}

function TrialForm({ fields }: PreviewProps): ReactNode {
  return <ReportFields host={useForm({ defaultValues: withBlankAnswers(fields) })} fields={fields} />;
}

/** The technician's form, to try out. Its answers start afresh when a field comes, goes or changes type. */
export function ReportFormPreview({ fields }: PreviewProps): ReactNode {
  const shape = fields.map(({ key, type }) => `${key}:${type}`).sort();
  return <TrialForm key={shape.join()} fields={fields} />;
}
