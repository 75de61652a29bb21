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
import { AppError, found, invalidField } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import { validate } from '../../../platform/validate';
import { isTemplateAllowed } from '../../setup/templates/history';
import { replaceReportAttachments } from '../files/attachments';
import { lockOwnVisit } from '../visits/queries';

const WRONG_TEMPLATE: Wording = {
  en: 'Use the report template that applies to this visit',
  fr: 'Utilisez le modèle de rapport qui s’applique à cette visite',
};

interface SentReport {
  visitId: string;
  template: TemplatePin | null;
  content: ReportContent;
}

async function loadPinnedFields(
  { db }: Context,
  visitId: string,
  pin: TemplatePin | null,
): Promise<TemplateField[]> {
  if (!(await isTemplateAllowed(db, visitId, pin))) throw invalidField('template', WRONG_TEMPLATE);
  if (!pin) return [];
  const { fields } = found<{ fields: TemplateField[] }>(
    await db.table('template_versions').where({ templateId: pin.id, version: pin.version }).first('fields'),
  );
  return fields;
}

/** A visit has one report, which each sending replaces until a manager validates it. */
export async function storeReport(
  context: Context,
  { visitId, template, content }: SentReport,
  wanted: 'draft' | 'submitted',
): Promise<{ status: ReportStatus; revision: number; withdrawn: Withdrawal | null }> {
  const visit = await lockOwnVisit(context, visitId);
  const fields = await loadPinnedFields(context, visitId, template);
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
