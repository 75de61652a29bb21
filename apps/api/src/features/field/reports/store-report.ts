import { completeReport, type TemplatePin, type Wording } from '@roundbook/contract';
import {
  reportStatusOn,
  tidyReport,
  withdrawalOf,
  type ReportContent,
  type ReportStatus,
  type TemplateField,
  type Withdrawal,
} from '@roundbook/domain';
import { z } from 'zod';
import { AppError, invalidField } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import { validate } from '../../../platform/validate';
import { replaceReportAttachments } from '../files/attachments';
import { lockOwnVisit } from '../visits/queries';

const UNKNOWN_TEMPLATE: Wording = {
  en: 'This version of the template does not exist',
  fr: 'Cette version du modèle n’existe pas',
};

interface SentReport {
  visitId: string;
  template: TemplatePin | null;
  content: ReportContent;
}

async function pinnedFields({ db }: Context, pin: TemplatePin | null): Promise<TemplateField[]> {
  if (!pin) return [];
  const pinned: { fields: TemplateField[] } | undefined = await db
    .table('template_versions')
    .where({ templateId: pin.id, version: pin.version })
    .first('fields');
  if (!pinned) throw invalidField('template', UNKNOWN_TEMPLATE);
  return pinned.fields;
}

/** A visit has one report, which each sending replaces until a manager validates it. */
export async function storeReport(
  context: Context,
  { visitId, template, content }: SentReport,
  wanted: 'draft' | 'submitted',
): Promise<{ status: ReportStatus; revision: number; withdrawn: Withdrawal | null }> {
  const visit = await lockOwnVisit(context, visitId);
  const fields = await pinnedFields(context, template);
  const status = reportStatusOn(visit, wanted);
  if (status === 'submitted') validate(z.object({ content: completeReport(fields) }), { content });

  const tidy = tidyReport(fields, content);
  const [stored] = await context.db.rows<{ revision: number } | undefined>(
    `insert into reports as r
       (visit_id, intervention_id, template_id, template_version, "values", notes, status, submitted_at)
     values (:visitId, :interventionId, :templateId, :templateVersion, :values, :notes, :status, :submittedAt)
     on conflict (company_id, visit_id) do update set
       template_id = excluded.template_id, template_version = excluded.template_version,
       "values" = excluded."values", notes = excluded.notes, status = excluded.status,
       submitted_at = excluded.submitted_at, revision = r.revision + 1,
       return_comment = case when excluded.status = 'draft' then r.return_comment end
     where r.status <> 'validated'
     returning revision`,
    {
      visitId,
      interventionId: visit.interventionId,
      templateId: template?.id ?? null,
      templateVersion: template?.version ?? null,
      values: JSON.stringify(tidy.values),
      notes: tidy.notes,
      status,
      submittedAt: status === 'submitted' ? context.now : null,
    },
  );
  if (!stored) throw new AppError('reportLocked');
  await replaceReportAttachments(context, visitId, tidy);
  return { status, revision: stored.revision, withdrawn: withdrawalOf(visit) };
}
