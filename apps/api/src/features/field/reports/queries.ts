import { endpoints, urlOf, type VisitReport } from '@roundbook/contract';
import type { CompanyContext } from '../../../platform/context';
import { ATTACHMENTS_JSON, type StoredAttachment } from '../files/attachments';

/** The `TemplatePin` of the table `reports r`, or null. */
export const TEMPLATE_PIN_JSON = `case when r.template_id is not null
  then json_build_object('id', r.template_id, 'version', r.template_version) end`;

/** The `PinnedTemplate` of the table `reports r`, or null. */
const PINNED_TEMPLATE_JSON = `(
  select json_build_object('id', t.template_id, 'version', t.version, 'name', t.name, 'fields', t.fields)
  from template_versions t
  where (t.company_id, t.template_id, t.version) = (r.company_id, r.template_id, r.template_version))`;

type ReportRow = Omit<VisitReport, 'attachments' | 'pendingPhotos' | 'photoPaths' | 'signaturePath'> & {
  attachments: StoredAttachment[];
};

export async function reportsOfVisits(
  { db }: Pick<CompanyContext, 'db'>,
  visitIds: readonly string[],
): Promise<VisitReport[]> {
  const rows = await db.rows<ReportRow>(
    `select r.id, r.visit_id, r.intervention_id, r."values", r.notes, r.status, r.revision, r.submitted_at,
       r.validated_at, r.return_comment, ${PINNED_TEMPLATE_JSON} as template, ${ATTACHMENTS_JSON} as attachments
     from reports r where r.company_id = :companyId and r.visit_id = any(:visitIds)`,
    { visitIds },
  );
  return rows.map((row) => {
    const pathsOf = (kind: StoredAttachment['kind']): string[] =>
      row.attachments
        .filter((attachment) => attachment.kind === kind && !attachment.pending)
        .map(({ id }) => urlOf(endpoints.getFile, { params: { id } }));
    return {
      ...row,
      pendingPhotos: row.attachments.filter(({ pending }) => pending).length,
      photoPaths: pathsOf('photo'),
      signaturePath: pathsOf('signature')[0] ?? null,
    };
  });
}
