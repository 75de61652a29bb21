import { endedByTechnician } from '@roundbook/domain';
import type { LocalStore } from '../storage/local-store';
import type { StoredRecord } from '../storage/stored-formats';
import { jobOf } from './overlay';

export type FailureDraft = StoredRecord<'failureDrafts'>;

export const EMPTY_FAILURE_DRAFT: FailureDraft = { note: '', photoId: null };

/** The unsent "Can't complete" form of each visit. */
export interface FailureDrafts {
  get(visitId: string): FailureDraft | undefined;
  save(visitId: string, draft: FailureDraft): Promise<void>;
  remove(visitId: string): Promise<void>;
  /** Deletes the drafts of visits that the technician has ended, or that have left the snapshot. */
  removeObsolete(): Promise<void>;
}

export function createFailureDrafts(store: LocalStore): FailureDrafts {
  function isObsolete(visitId: string): boolean {
    const job = jobOf(store.state, visitId);
    return !job || endedByTechnician(job);
  }

  return {
    get: (visitId) => store.state.failureDrafts[visitId],
    save: (visitId, draft) => store.inTurn(() => store.save('failureDrafts', { [visitId]: draft })),
    remove: (visitId) => store.inTurn(() => store.remove('failureDrafts', [visitId])),
    removeObsolete: () =>
      store.inTurn(() =>
        store.remove('failureDrafts', Object.keys(store.state.failureDrafts).filter(isObsolete)),
      ),
  };
}
