import { hash } from 'node:crypto';
import type { FieldJob, TemplatePin } from '@roundbook/contract';
import { dateIn, type ReportContent } from '@roundbook/domain';
import type { JobRow, ReportRow } from './job-query';

const NO_LONGER_NEEDED = { contactName: '', contactPhone: '', accessNotes: '' };

const BRIEF_TAG_LENGTH = 22;

export function hashValue(value: unknown, length: number): string {
  return hash('sha256', JSON.stringify(value), 'base64url').slice(0, length);
}

function toJobReport({ status, values, notes, returnComment, attachments }: ReportRow): FieldJob['report'] {
  const content: ReportContent = { values, notes, photos: {}, signatures: {} };
  for (const { id, kind, fieldKey, signerName, signaturePath } of attachments) {
    if (kind === 'photo') (content.photos[fieldKey] ??= []).push(id);
    else content.signatures[fieldKey] = { signerName, path: signaturePath };
  }
  const pendingPhotoIds = attachments.filter(({ pending }) => pending).map(({ id }) => id);
  return { status, content, returnComment, pendingPhotoIds };
}

/** Leaves out the scheduled start, which shifts whenever an earlier stop does. */
function briefTagOf(row: JobRow): string {
  const { scheduledDate, plannedStart, plannedEnd, estimatedDurationMin, instructions } = row;
  const what = [row.serviceId, row.skillNames, row.site, instructions];
  return hashValue(
    [...what, scheduledDate, plannedStart, plannedEnd, estimatedDurationMin],
    BRIEF_TAG_LENGTH,
  );
}

function markOf(row: JobRow, briefTag: string): FieldJob['mark'] {
  if (row.outcome) return null;
  if (row.openedTag) return row.openedTag === briefTag ? null : 'changed';
  return row.openedAt || row.travellingAt ? null : 'new';
}

export function toFieldJob(row: JobRow, template: TemplatePin | null, timeZone: string): FieldJob {
  const briefTag = briefTagOf(row);
  const isNoLongerTheirs = row.outcome !== null && row.outcome !== 'done';
  // New keys go first: added after a spread, they cost several times the copy.
  return {
    briefTag,
    mark: markOf(row, briefTag),
    template: template && { id: template.id, version: template.version },
    ...row,
    ...(isNoLongerTheirs && { instructions: '', site: { ...row.site, ...NO_LONGER_NEEDED } }),
    scheduledDate: row.scheduledDate ?? dateIn(row.scheduledStart, timeZone),
    report: row.report && toJobReport(row.report),
  };
}
