import type { PinnedTemplate } from '@roundbook/contract';
import { reportPhotoIds, sameAnswers, tidyReport, type ReportContent } from '@roundbook/domain';
import { isReport, isUpload } from '../queue/pending-op';
import type { StoredRecord } from '../storage/stored-formats';
import { jobOf, type Job } from './overlay';
import type { WorkParts } from './parts';

export interface ReportActions {
  saveDraft(visitId: string, template: PinnedTemplate | null, content: ReportContent): Promise<void>;
  submit(visitId: string, template: PinnedTemplate | null, content: ReportContent): Promise<void>;
  sendDraft(visitId: string, template: PinnedTemplate | null, content: ReportContent): Promise<void>;
  /** Queues the drafts that nobody will submit, so that they reach the office all the same. */
  sendStrandedDrafts(): Promise<void>;
}

const NOTHING_ENTERED: ReportContent = { values: {}, photos: {}, signatures: {}, notes: '' };

function isStranded(job: Job | undefined): boolean {
  if (!job || job.report?.status === 'validated') return true;
  return job.outcome !== null && job.outcome !== 'done' && job.report?.status !== 'submitted';
}

type Draft = StoredRecord<'drafts'>;

/** As after an autosave that follows Submit, or a kill between queueing a report and deleting its draft. */
function addsNothing({ template, content }: Draft, job: Job | undefined): boolean {
  const awaitsInk = Object.values(content.signatures).some(({ signerName, path }) => signerName && !path);
  return !awaitsInk && sameAnswers(template?.fields ?? [], content, job?.report?.content ?? NOTHING_ENTERED);
}

export function createReportActions({ store, queue, about, queueUploads }: WorkParts): ReportActions {
  async function send(
    entity: 'saveReportDraft' | 'submitReport',
    visitId: string,
    draft: Draft,
  ): Promise<void> {
    const { template, interventionIds, subject } = draft;
    const content = tidyReport(template?.fields ?? [], draft.content);
    const photoIds = reportPhotoIds(content);
    const earlier = jobOf(store.state, visitId)?.report;
    const earlierPhotoIds = earlier ? reportPhotoIds(earlier.content) : [];
    const unsentPhotoIds = photoIds.filter(
      (id) => !earlierPhotoIds.includes(id) || earlier?.pendingPhotoIds.includes(id),
    );
    const supersededIds = Object.values(store.state.ops)
      .filter((op) =>
        isUpload(op)
          ? earlierPhotoIds.includes(op.payload.id) && !photoIds.includes(op.payload.id)
          : isReport(op) && op.state === 'refused' && op.payload.visitId === visitId,
      )
      .map(({ id }) => id);

    await queueUploads(unsentPhotoIds, subject);
    await queue.add({ entity, payload: { visitId, template, content }, interventionIds, subject });
    await store.remove('ops', supersededIds);
    await store.remove('drafts', [visitId]);
    if (supersededIds.length > 0) void queue.send();
  }

  return {
    saveDraft: (visitId, template, content) =>
      store.inTurn(() => {
        const draft = { template, content, ...about(visitId) };
        return addsNothing(draft, jobOf(store.state, visitId))
          ? store.remove('drafts', [visitId])
          : store.save('drafts', { [visitId]: draft });
      }),

    submit: (visitId, template, content) =>
      store.inTurn(() => send('submitReport', visitId, { template, content, ...about(visitId) })),

    sendDraft: (visitId, template, content) =>
      store.inTurn(async () => {
        const draft = { template, content, ...about(visitId) };
        if (!addsNothing(draft, jobOf(store.state, visitId))) await send('saveReportDraft', visitId, draft);
      }),

    sendStrandedDrafts: () =>
      store.inTurn(async () => {
        if (!store.state.snapshot.latest) return;
        for (const [visitId, draft] of Object.entries(store.state.drafts)) {
          const job = jobOf(store.state, visitId);
          if (addsNothing(draft, job)) await store.remove('drafts', [visitId]);
          else if (isStranded(job)) await send('saveReportDraft', visitId, draft);
        }
      }),
  };
}
