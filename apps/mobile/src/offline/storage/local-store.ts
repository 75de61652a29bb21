import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../ports';
import { decodeRecord, encodeRecord, type RecordKind, type StoredRecord } from './stored-formats';

/** Operations and photos go by their ids, and drafts by their visit's. */
interface Records {
  ops: Record<string, StoredRecord<'ops'>>;
  drafts: Record<string, StoredRecord<'drafts'>>;
  failureDrafts: Record<string, StoredRecord<'failureDrafts'>>;
  photos: Record<string, StoredRecord<'photos'>>;
  snapshot: { latest?: StoredRecord<'snapshot'> };
  clock: { latest?: StoredRecord<'clock'> };
}

export interface OfflineState extends Records {
  /** Operations and drafts that are stored but cannot be read. They are left as they are. */
  unreadableCount: number;
  refreshError: Error | null;
}

/** One user's records, each under a key of its own, and their mirror in memory. */
export class LocalStore {
  readonly mirror = createStore<OfflineState>(() => ({
    ops: {},
    drafts: {},
    failureDrafts: {},
    photos: {},
    snapshot: {},
    clock: {},
    unreadableCount: 0,
    refreshError: null,
  }));

  private readonly storage: KeyValueStorage;
  private readonly prefix: string;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage;
    this.prefix = `offline/${userId}/`;
  }

  get state(): OfflineState {
    return this.mirror.getState();
  }

  /** The server's clock minus the device's, as last measured. */
  get clockOffsetMs(): number {
    return this.state.clock.latest?.offsetMs ?? 0;
  }

  /** Runs changes one at a time, so that each sees what the one before it saved. */
  inTurn<Result>(change: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(change);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  load(): Promise<void> {
    return this.inTurn(async () => {
      const snapshotKey = this.keyOf('snapshot', 'latest');
      const otherKeys = (await this.storage.getAllKeys()).filter((key) => key !== snapshotKey);
      this.mirror.setState({ unreadableCount: await this.read(otherKeys) });
      // Android cannot read back a value over 2 MB. The snapshot can be fetched again; the queue must open.
      await this.read([snapshotKey]).catch(() => undefined);
    });
  }

  /** Takes in a change that another browser tab made. */
  async reload(key: string): Promise<void> {
    await this.inTurn(() => this.read([key]));
  }

  /** For a person's work: it shows only once it is on disk, and the call rejects if it is not. */
  async save<Kind extends RecordKind>(kind: Kind, records: Records[Kind]): Promise<void> {
    await this.write(kind, records);
    this.show(kind, records);
  }

  /** For what can be learnt from the server again: full storage must not stop the queue from draining. */
  async note<Kind extends RecordKind>(kind: Kind, records: Records[Kind]): Promise<{ stored: boolean }> {
    this.show(kind, records);
    return this.write(kind, records).then(
      () => ({ stored: true }),
      () => ({ stored: false }),
    );
  }

  async remove(kind: RecordKind, ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.storage.multiRemove(ids.map((id) => this.keyOf(kind, id)));
    const kept = Object.entries(this.state[kind]).filter(([id]) => !ids.includes(id));
    this.mirror.setState({ [kind]: Object.fromEntries(kept) });
  }

  private keyOf(kind: RecordKind, id: string): string {
    return `${this.prefix}${kind}/${id}`;
  }

  private show(kind: RecordKind, records: object): void {
    this.mirror.setState({ [kind]: { ...this.state[kind], ...records } });
  }

  private write(kind: RecordKind, records: object): Promise<void> {
    return this.storage.multiSet(
      Object.entries(records).map(([id, record]) => [this.keyOf(kind, id), encodeRecord(record)]),
    );
  }

  /** Returns how many of the keys hold work that cannot be read. */
  private async read(keys: readonly string[]): Promise<number> {
    const own = keys.filter((key) => key.startsWith(this.prefix));
    if (own.length === 0) return 0;
    const changed: Record<string, Record<string, unknown>> = {};
    let unreadable = 0;
    for (const [key, text] of await this.storage.multiGet(own)) {
      const [kind, id] = key.slice(this.prefix.length).split('/') as [RecordKind, string];
      const records = (changed[kind] ??= { ...this.state[kind] });
      const record = text === null ? null : decodeRecord(kind, text);
      if (record) records[id] = record;
      else delete records[id];
      if (text !== null && !record && (kind === 'ops' || kind === 'drafts')) unreadable += 1;
    }
    this.mirror.setState(changed);
    return unreadable;
  }
}
