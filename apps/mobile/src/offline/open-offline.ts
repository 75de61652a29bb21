import type { Api, SessionUser } from '@roundbook/contract';
import { toInstant, type Instant } from '@roundbook/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { OfflinePorts } from './ports';
import { createDelivery } from './queue/delivery';
import { createDispatchActions, type DispatchActions } from './queue/dispatch-actions';
import type { PendingOp } from './queue/pending-op';
import { Queue } from './queue/queue';
import { singleFlight } from './single-flight';
import { LocalStore, type OfflineState } from './storage/local-store';
import { createFailureDrafts, type FailureDrafts } from './work/failure-drafts';
import { fetchSnapshot } from './work/fetch-snapshot';
import { createFieldActions, type FieldActions } from './work/field-actions';
import { createWorkParts } from './work/parts';
import { createPhotoShelf, type PhotoShelf } from './work/photo-shelf';
import { createReportActions, type ReportActions } from './work/report-actions';

/** All that one person keeps on this device. */
export interface Offline {
  mirror: StoreApi<OfflineState>;
  queue: Pick<Queue, 'send' | 'retry' | 'discard'>;
  field: FieldActions;
  reports: ReportActions;
  failureDrafts: FailureDrafts;
  photos: PhotoShelf;
  dispatch: DispatchActions;
  /** The server's time, as well as the device can tell it. */
  now(): Instant;
  /** Sends what waits and fetches the latest work. It never rejects: `refreshError` holds a failure. */
  sync(): Promise<void>;
  /** Takes in a stored key that another browser tab changed. */
  reload(key: string): Promise<void>;
  /** Nothing is sent afterwards, so the next person's session never carries this one's work. */
  close(): void;
  /** Deletes the stored jobs. The queue, drafts and their photos stay. */
  forgetJobs(): Promise<void>;
}

function untilClosed(api: Api, isClosed: () => boolean): Api {
  const refuse = (): Promise<never> => Promise.reject(new Error('The session has ended'));
  return new Proxy(api, { get: (calls, name: keyof Api) => (isClosed() ? refuse : calls[name]) });
}

/** Rejects if storage cannot be read, so that an unread queue is never taken for an empty one. */
export async function openOffline(
  user: Pick<SessionUser, 'id' | 'role'>,
  device: OfflinePorts,
  onAnswered?: (ops: PendingOp[]) => void,
): Promise<Offline> {
  const store = new LocalStore(device.storage, user.id);
  await store.load();

  let closed = false;
  const isClosed = (): boolean => closed;
  const ports = { ...device, api: untilClosed(device.api, isClosed) };
  const photos = createPhotoShelf(store, ports, user.id);
  const queue = new Queue(store, ports, createDelivery(ports, photos.read), (ops) => {
    void refresh();
    onAnswered?.(ops);
  });
  const parts = createWorkParts(store, queue, ports.clock);
  const reports = createReportActions(parts);
  const failureDrafts = createFailureDrafts(store);

  const refresh = singleFlight(async () => {
    if (closed || user.role !== 'technician') return;
    try {
      await fetchSnapshot(store, ports, isClosed);
      if (closed) return;
      await failureDrafts.removeObsolete();
      await photos.tidy();
      await reports.sendStrandedDrafts();
      store.mirror.setState({ refreshError: null });
    } catch (error) {
      store.mirror.setState({ refreshError: error as Error });
    }
  });

  return {
    mirror: store.mirror,
    queue,
    field: createFieldActions(parts),
    reports,
    failureDrafts,
    photos,
    dispatch: createDispatchActions(store, queue, ports.clock),
    now: () => toInstant(ports.clock.now() + store.clockOffsetMs),
    sync() {
      void queue.send();
      return refresh();
    },
    reload: (key) => store.reload(key),
    close() {
      closed = true;
      queue.stop();
    },
    async forgetJobs() {
      await store.inTurn(() => store.remove('snapshot', ['latest']));
      await photos.tidy();
    },
  };
}
