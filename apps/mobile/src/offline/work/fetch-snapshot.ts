import { MAX_KNOWN_TAGS_LENGTH, mergeWork } from '@roundbook/contract';
import type { OfflinePorts } from '../ports';
import { isDispatchOp } from '../queue/pending-op';
import type { LocalStore } from '../storage/local-store';

// Any longer, and the app was probably asleep or its clock was changed meanwhile.
const LONGEST_ROUND_TRIP_MS = 30_000;

/** Stores the technician's work as the server has it, and measures the device's clock on the way. */
export async function fetchSnapshot(
  store: LocalStore,
  ports: OfflinePorts,
  isClosed: () => boolean,
): Promise<void> {
  const { api, clock } = ports;
  const known = store.state.snapshot.latest;
  const shown = Object.values(store.state.ops).filter((op) => op.state === 'delivered' && !isDispatchOp(op));
  const askedAt = clock.now();
  const query = { tag: known?.tag.slice(0, MAX_KNOWN_TAGS_LENGTH) };
  const { serverTime, tag, work: changes } = await api.getMyWork({ query });
  const roundTripMs = clock.now() - askedAt;

  const overtaken = await store.inTurn(async () => {
    if (isClosed()) return false;
    // Another tab stored a different snapshot meanwhile, and there is no telling which is the later.
    if (![known?.tag, tag].includes(store.state.snapshot.latest?.tag)) return true;

    if (roundTripMs >= 0 && roundTripMs <= LONGEST_ROUND_TRIP_MS) {
      const offsetMs = Math.round(Date.parse(serverTime) - askedAt - roundTripMs / 2);
      await store.note('clock', { latest: { offsetMs, measuredAt: serverTime } });
    }
    if (changes || shown.length > 0) {
      const latest = changes ? { tag, work: mergeWork(known?.work, changes) } : known;
      const { stored } = await store.note('snapshot', { latest });
      if (stored)
        await store.remove(
          'ops',
          shown.map(({ id }) => id),
        );
    }
    return false;
  });
  if (overtaken) await fetchSnapshot(store, ports, isClosed);
}
