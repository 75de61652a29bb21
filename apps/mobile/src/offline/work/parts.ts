import type { DeviceClock } from '../ports';
import { isUpload } from '../queue/pending-op';
import type { Queue } from '../queue/queue';
import type { LocalStore } from '../storage/local-store';
import { rememberVisits, type AboutVisit } from './about-visit';

/** What a technician's actions are built from. */
export interface WorkParts {
  store: LocalStore;
  queue: Queue;
  clock: DeviceClock;
  about: AboutVisit;
  /** Call it before queueing whatever names the photos, so that a kill in between strands none. */
  queueUploads(photoIds: readonly string[], subject: string): Promise<void>;
}

export function createWorkParts(store: LocalStore, queue: Queue, clock: DeviceClock): WorkParts {
  async function queueUploads(photoIds: readonly string[], subject: string): Promise<void> {
    for (const id of photoIds) {
      const isQueued = Object.values(store.state.ops).some((op) => isUpload(op) && op.payload.id === id);
      if (!isQueued && id in store.state.photos)
        await queue.add({ entity: 'uploadPhoto', payload: { id }, interventionIds: [], subject });
    }
  }
  return { store, queue, clock, about: rememberVisits(store), queueUploads };
}
