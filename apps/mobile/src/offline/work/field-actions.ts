import type { VisitFailure } from '@roundbook/contract';
import { acceptsStep, endedByTechnician, toInstant, type FieldStep, type Position } from '@roundbook/domain';
import type { Payload } from '../queue/pending-op';
import { jobOf } from './overlay';
import type { WorkParts } from './parts';

/** Each resolves once the change is on disk, and rejects if it could not be stored. */
export interface FieldActions {
  /** False when the step has already been taken, as by a double tap. */
  advance(visitId: string, step: FieldStep): Promise<boolean>;
  /** False when the visit has already ended. */
  cantComplete(visitId: string, failure: VisitFailure): Promise<boolean>;
  attachPosition(visitId: string, status: FieldStep | 'failed', position: Position): Promise<void>;
  markOpened(visitId: string): Promise<void>;
  requestAbsence(absence: Payload<'requestAbsence'>): Promise<void>;
}

export function createFieldActions({ store, queue, clock, about, queueUploads }: WorkParts): FieldActions {
  function readClock(): { at: string; clockOffsetMs: number } {
    return { at: toInstant(clock.now()), clockOffsetMs: store.clockOffsetMs };
  }

  return {
    advance(visitId, status) {
      const payload = { visitId, status, ...readClock() };
      return store.inTurn(async () => {
        const job = jobOf(store.state, visitId);
        if (job && !acceptsStep(job, status)) return false;
        await queue.add({ entity: 'postStatusEvent', payload, ...about(visitId) });
        return true;
      });
    },

    cantComplete(visitId, failure) {
      const payload = { visitId, failure, ...readClock() };
      return store.inTurn(async () => {
        const job = jobOf(store.state, visitId);
        if (job && endedByTechnician(job)) return false;
        await queueUploads(failure.photoId ? [failure.photoId] : [], about(visitId).subject);
        await queue.add({ entity: 'failVisit', payload, ...about(visitId) });
        return true;
      });
    },

    async attachPosition(visitId, status, position) {
      const payload = { visitId, status, position };
      await store.inTurn(() => queue.add({ entity: 'attachPosition', payload, ...about(visitId) }));
    },

    markOpened: (visitId) =>
      store.inTurn(async () => {
        const job = jobOf(store.state, visitId);
        if (!job?.mark) return;
        await queue.add({
          entity: 'markVisitOpened',
          payload: { visitId, briefTag: job.briefTag },
          ...about(visitId),
        });
      }),

    async requestAbsence(payload) {
      await store.inTurn(() =>
        queue.add({ entity: 'requestAbsence', payload, interventionIds: [], subject: '' }),
      );
    },
  };
}
