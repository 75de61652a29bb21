import { MINUTE_MS, reportPhotoIds } from '@roundbook/domain';
import type { OfflinePorts } from '../ports';
import { isReport, isUpload } from '../queue/pending-op';
import type { LocalStore, OfflineState } from '../storage/local-store';

// A form that is still open may hold a photo which nothing stored names yet.
const GRACE_MS = 24 * 60 * MINUTE_MS;

export interface PhotoShelf {
  /** Copies a photo out of the picker's cache, which the system may empty, and returns its id. */
  keep(sourceUri: string): Promise<string>;
  read(id: string): Promise<Uint8Array | null>;
  /** Downloads the photo if it was taken on another device. */
  uriOf(id: string): Promise<string | null>;
  /** Deletes the photos that no draft, operation or stored job names. */
  tidy(): Promise<void>;
}

function photosInUse({ drafts, failureDrafts, ops, snapshot }: OfflineState): Set<string> {
  const queued = Object.values(ops);
  const reports = [
    ...Object.values(drafts),
    ...queued.filter(isReport).map(({ payload }) => payload),
    ...(snapshot.latest?.work.jobs.flatMap(({ report }) => report ?? []) ?? []),
  ];
  return new Set([
    ...reports.flatMap(({ content }) => reportPhotoIds(content)),
    ...Object.values(failureDrafts).flatMap(({ photoId }) => photoId ?? []),
    ...queued.filter(isUpload).map(({ payload }) => payload.id),
  ]);
}

export function createPhotoShelf(
  store: LocalStore,
  { api, files, clock, newId }: OfflinePorts,
  userId: string,
): PhotoShelf {
  const nameOf = (id: string): string => `${userId}_${id}.jpg`;

  // The record comes before the file, so that no file is ever unaccounted for.
  const list = (id: string): Promise<void> =>
    store.inTurn(() => store.save('photos', { [id]: { keptAtMs: clock.now() } }));

  return {
    async keep(sourceUri) {
      const id = newId();
      await list(id);
      await files.copyIn(nameOf(id), sourceUri);
      return id;
    },

    read: (id) => files.read(nameOf(id)),

    async uriOf(id) {
      const kept = await files.uriOf(nameOf(id));
      if (kept) return kept;
      const { bytes } = await api.getFile({ params: { id } });
      await list(id);
      await files.write(nameOf(id), bytes);
      return files.uriOf(nameOf(id));
    },

    tidy: () =>
      store.inTurn(async () => {
        // There is no telling which photos an unreadable draft or operation names.
        if (store.state.unreadableCount > 0) return;
        const inUse = photosInUse(store.state);
        const unused = Object.entries(store.state.photos)
          .filter(([id, { keptAtMs }]) => !inUse.has(id) && clock.now() - keptAtMs > GRACE_MS)
          .map(([id]) => id);
        for (const id of unused) await files.remove(nameOf(id));
        await store.remove('photos', unused);
      }),
  };
}
