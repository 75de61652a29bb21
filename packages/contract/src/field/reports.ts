import { OFFICE, REPORT_STATUSES, TECHNICIANS } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, id, instant, version } from '../primitives';
import { templateField } from '../setup/templates';
import { reportContent } from './report-content';
import { visitOperation, visitReceipt } from './visits';

export const templatePin = z.object({ id, version });
export type TemplatePin = z.output<typeof templatePin>;

export function isSameTemplateVersion(template: TemplatePin, pin: TemplatePin | null): boolean {
  return template.id === pin?.id && template.version === pin.version;
}

/** One version of a template, which never changes. */
export const pinnedTemplate = templatePin.extend({
  name: z.string(),
  fields: z.array(templateField),
});
export type PinnedTemplate = z.output<typeof pinnedTemplate>;

export const reportValue = z.union([z.string(), z.number(), z.boolean()]);

/** `id` is also its file's: a JPEG for a photo, a PNG for a signature. */
const reportAttachment = z.object({
  id,
  kind: z.enum(['photo', 'signature']),
  fieldKey: z.string(),
  signerName: z.string(),
  pending: z.boolean(),
});
export type ReportAttachment = z.output<typeof reportAttachment>;

export const visitReport = z.object({
  id,
  visitId: id,
  interventionId: id,
  /** Null for a report of notes only. */
  template: pinnedTemplate.nullable(),
  values: z.record(z.string(), reportValue),
  notes: z.string(),
  attachments: z.array(reportAttachment),
  pendingPhotos: z.int(),
  photoPaths: z.array(z.string()),
  signaturePath: z.string().nullable(),
  status: z.enum(REPORT_STATUSES),
  revision: version,
  submittedAt: instant.nullable(),
  validatedAt: instant.nullable(),
  returnComment: z.string().nullable(),
});
export type VisitReport = z.output<typeof visitReport>;

const reportOperation = visitOperation.extend({ template: templatePin.nullable(), content: reportContent });
const reportReceipt = visitReceipt.extend({ status: z.enum(REPORT_STATUSES), revision: version });

export const visitReportEndpoints = {
  saveReportDraft: endpoint({
    method: 'POST',
    path: '/field/report-drafts',
    summary: 'Store the unfinished report of your own visit',
    roles: TECHNICIANS,
    replayable: true,
    body: reportOperation,
    response: reportReceipt,
    changes: ['reports'],
  }),
  submitReport: endpoint({
    method: 'POST',
    path: '/field/reports',
    summary: 'Submit the report of your own visit. It stays a draft if dispatch has withdrawn the visit',
    roles: TECHNICIANS,
    replayable: true,
    body: reportOperation,
    response: reportReceipt,
    changes: ['reports'],
  }),
  getVisitReport: endpoint({
    method: 'GET',
    path: '/visits/:id/report',
    summary: 'A visit’s report with its template and attachments, or null if there is none yet',
    roles: OFFICE,
    params: byId,
    response: z.object({ report: visitReport.nullable() }),
    reads: ['reports'],
  }),
};
