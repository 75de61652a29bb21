import type { PinnedTemplate } from '@roundbook/contract';
import { reportPhotoIds, tidyReport, type ReportContent } from '@roundbook/domain';
import { isUpload, visitIdOf } from '../queue/pending-op';
import type { StoredRecord } from '../storage/stored-formats';
import { jobOf, type Job } from './overlay';
import type { WorkParts } from './parts';

export interface ReportActions {
  saveDraft(visitId: string, template: PinnedTemplate | null, content: ReportContent): Promise<void>;
  submit(visitId: string, template: PinnedTemplate | null, content: ReportContent): Promise<void>;
  /** Queues the drafts that nobody will submit, so that they reach the office all the same. */
  sendStrandedDrafts(): Promise<void>;
}

const NOTHING_ENTERED: ReportContent = { values: {}, photos: {}, signatures: {}, notes: '' };

function isStranded(job: Job | undefined): boolean {
  if (!job || job.report?.status === 'validated') return true;
  return job.outcome !== null && job.outcome !== 'done' && job.report?.status !== 'submitted';
}

export function createReportActions({ store, queue, about, queueUploads }: WorkParts): ReportActions {
  async function send(
    entity: 'saveReportDraft' | 'submitReport',
    visitId: string,
    { template, content: entered, ...subject }: StoredRecord<'drafts'>,
  ): Promise<void> {
    const content = tidyReport(template?.fields ?? [], entered);
    const earlier = jobOf(store.state, visitId)?.report;
    const earlierPhotoIds = earlier ? reportPhotoIds(earlier.content) : [];
    const photoIds = reportPhotoIds(content);
    const superseded = Object.values(store.state.ops).filter((op) =>
      isUpload(op)
        ? earlierPhotoIds.includes(op.payload.id) && !photoIds.includes(op.payload.id)
        : op.state === 'refused' && 'content' in op.payload && visitIdOf(op) === visitId,
    );

    await queueUploads(
      photoIds.filter((id) => !earlierPhotoIds.includes(id) || earlier?.pendingPhotoIds.includes(id)),
      subject.subject,
    );
    await queue.add({ entity, payload: { visitId, template, content }, ...subject });
    await store.remove(
      'ops',
      superseded.map(({ id }) => id),
    );
    await store.remove('drafts', [visitId]);
    if (superseded.length > 0) void queue.send();
  }

  return {
    saveDraft: (visitId, template, content) =>
      store.inTurn(() => {
        const sent = jobOf(store.state, visitId)?.report?.content ?? NOTHING_ENTERED;
        const [before, after] = [sent, content].map((each) =>
          JSON.stringify(tidyReport(template?.fields ?? [], each)),
        );
        const hasSignerOnly = Object.values(content.signatures).some(
          ({ signerName, path }) => signerName && !path,
        );
        return before === after && !hasSignerOnly
          ? store.remove('drafts', [visitId])
          : store.save('drafts', { [visitId]: { template, content, ...about(visitId) } });
      }),

    submit: (visitId, template, content) =>
      store.inTurn(() => send('submitReport', visitId, { template, content, ...about(visitId) })),

    sendStrandedDrafts: () =>
      store.inTurn(async () => {
        if (!store.state.snapshot.latest) return;
        for (const [visitId, draft] of Object.entries(store.state.drafts))
          if (isStranded(jobOf(store.state, visitId))) await send('saveReportDraft', visitId, draft);
      }),
  };
}
