import {
  isSameTemplateVersion,
  type FieldJob,
  type MyWork,
  type PinnedTemplate,
  type SiteFinding,
  type TemplatePin,
} from '@roundbook/contract';
import {
  acceptsStep,
  afterFailure,
  afterStep,
  endedByTechnician,
  groupBy,
  reportPhotoIds,
  reportStatusOn,
  toInstant,
  type Instant,
  type ReportContent,
} from '@roundbook/domain';
import {
  inQueueOrder,
  isPendingWork,
  isReport,
  isUpload,
  visitIdOf,
  type PendingOp,
} from '../queue/pending-op';
import type { OfflineState } from '../storage/local-store';

export interface Job extends FieldJob {
  template: PinnedTemplate | null;
  /** What has been entered and not submitted. */
  draft: ReportContent | null;
  /** The report as it now stands has yet to reach the server. */
  reportPending: boolean;
  pendingCount: number;
  needsAttention: boolean;
}

export type OwnAbsence = MyWork['absences'][number] & { pending: boolean };

/** The stored snapshot as it will be once the queue has drained. */
export interface Work {
  jobs: Job[];
  findings: SiteFinding[];
  absences: OwnAbsence[];
}

function tapTime({ at, clockOffsetMs = 0 }: { at: Instant; clockOffsetMs?: number }): Instant {
  return toInstant(Date.parse(at) + clockOffsetMs);
}

/** The snapshot may already show the operation, so applying it again must change nothing. */
function afterOp(job: FieldJob, op: PendingOp): FieldJob {
  switch (op.entity) {
    case 'postStatusEvent':
      return acceptsStep(job, op.payload.status)
        ? afterStep(job, op.payload.status, tapTime(op.payload))
        : job;
    case 'failVisit':
      return endedByTechnician(job) ? job : afterFailure(job, op.payload.failure.reason, tapTime(op.payload));
    case 'markVisitOpened':
      return op.payload.briefTag === job.briefTag ? { ...job, mark: null } : job;
    case 'saveReportDraft':
    case 'submitReport': {
      if (job.report?.status === 'validated') return job;
      const isSubmission = op.entity === 'submitReport' && op.state !== 'refused';
      const status = reportStatusOn(job, isSubmission ? 'submitted' : 'draft');
      const report: FieldJob['report'] = {
        status,
        content: op.payload.content,
        pendingPhotoIds: job.report?.pendingPhotoIds ?? [],
        returnComment: status === 'submitted' ? null : (job.report?.returnComment ?? null),
      };
      return { ...job, template: op.payload.template, report };
    }
    default:
      return job;
  }
}

/** Drafts and operations carry their whole template, since the snapshot drops a version once it is replaced. */
function wholeTemplate(
  pin: TemplatePin | PinnedTemplate | null,
  { templates }: MyWork,
): PinnedTemplate | null {
  if (!pin || 'fields' in pin) return pin;
  return templates.find((template) => isSameTemplateVersion(template, pin)) ?? null;
}

function absencesOf({ absences }: MyWork, ops: readonly PendingOp[]): OwnAbsence[] {
  const requested = ops.flatMap((op): OwnAbsence[] =>
    op.entity === 'requestAbsence' && op.state !== 'refused' && !absences.some(({ id }) => id === op.id)
      ? [
          {
            ...op.payload,
            id: op.id,
            createdAt: op.createdAt,
            status: 'requested',
            pending: op.state === 'waiting',
          },
        ]
      : [],
  );
  return [...requested, ...absences.map((absence) => ({ ...absence, pending: false }))].sort((a, b) =>
    b.start.localeCompare(a.start),
  );
}

export function workOf({
  snapshot,
  ops,
  drafts,
}: Pick<OfflineState, 'snapshot' | 'ops' | 'drafts'>): Work | null {
  const stored = snapshot.latest?.work;
  if (!stored) return null;
  const queued = inQueueOrder(ops);
  const opsOfVisit = groupBy(queued, visitIdOf);
  const uploads = new Map(queued.filter(isUpload).map((op) => [op.payload.id, op]));

  const jobs = stored.jobs.map((storedJob): Job => {
    const own = opsOfVisit.get(storedJob.visitId) ?? [];
    const { report, ...job } = own.reduce(afterOp, storedJob);
    const draft = report?.status === 'validated' ? undefined : drafts[job.visitId];
    const photoIds = report ? reportPhotoIds(report.content) : [];
    const related = [...own, ...photoIds.flatMap((id) => uploads.get(id) ?? [])];
    const isPending = (id: string): boolean | undefined =>
      uploads.has(id) ? uploads.get(id)?.state !== 'delivered' : report?.pendingPhotoIds.includes(id);
    return {
      ...job,
      template: draft ? draft.template : wholeTemplate(job.template, stored),
      draft: draft?.content ?? null,
      report: report && { ...report, pendingPhotoIds: photoIds.filter(isPending) },
      reportPending: own.some((op) => isReport(op) && op.state !== 'delivered'),
      pendingCount: related.filter(isPendingWork).length,
      needsAttention: related.some(({ state }) => state === 'refused'),
    };
  });
  return { jobs, findings: stored.findings, absences: absencesOf(stored, queued) };
}

export function jobOf(state: OfflineState, visitId: string): Job | undefined {
  return workOf(state)?.jobs.find((job) => job.visitId === visitId);
}
