import { toInstant } from '@roundbook/domain';
import type { OfflinePorts } from '../ports';
import type { LocalStore } from '../storage/local-store';
import type { Deliver } from './delivery';
import { inQueueOrder, isUpload, keyedById, type NewOp, type PendingOp } from './pending-op';
import { SendLoop } from './send-loop';

// NUL and half an emoji, which the server would refuse for ever.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

function storable<Value>(value: Value): Value {
  return JSON.parse(
    JSON.stringify(value, (_, part) =>
      typeof part === 'string' ? part.replace(UNSTORABLE, '\ufffd') : part,
    ),
  );
}

export class Queue {
  private readonly store: LocalStore;
  private readonly ports: OfflinePorts;
  private readonly calls: SendLoop;
  private readonly uploads: SendLoop;

  constructor(
    store: LocalStore,
    ports: OfflinePorts,
    deliver: Deliver,
    onAnswered: (ops: PendingOp[]) => void,
  ) {
    const shared = { store, clock: ports.clock, deliver, onAnswered };
    this.store = store;
    this.ports = ports;
    // Photos travel apart, so that a slow upload never delays a status.
    this.calls = new SendLoop({ ...shared, carries: (op) => !isUpload(op) });
    this.uploads = new SendLoop({ ...shared, carries: isUpload });
  }

  /** Call it inside `store.inTurn`. Resolves with the operation's id once it is on disk. */
  async add(newOp: NewOp): Promise<string> {
    const op: PendingOp = {
      ...storable(newOp),
      id: this.ports.newId(),
      createdAt: toInstant(this.ports.clock.now() + this.store.clockOffsetMs),
      attempts: 0,
      sequence: (inQueueOrder(this.store.state.ops).at(-1)?.sequence ?? 0) + 1,
      state: 'waiting',
      refusal: null,
      reply: null,
    };
    await this.store.save('ops', keyedById([op]));
    void this.send();
    return op.id;
  }

  /** Resolves once everything that was waiting has had its try. */
  async send(): Promise<void> {
    await Promise.all([this.calls.run(), this.uploads.run()]);
  }

  /** Gives a refused operation another try, or all of them, and sends whatever waits. */
  async retry(id?: string): Promise<void> {
    await this.store.inTurn(async () => {
      const again = Object.values(this.store.state.ops)
        .filter((op) => op.state === 'refused' && (id ?? op.id) === op.id)
        .map((op): PendingOp => ({ ...op, state: 'waiting', refusal: null }));
      if (again.length > 0) await this.store.note('ops', keyedById(again));
    });
    await this.send();
  }

  /** At its owner's word only. Whatever it held back then goes ahead. */
  async discard(id: string): Promise<void> {
    await this.store.inTurn(() => this.store.remove('ops', [id]));
    void this.send();
  }

  stop(): void {
    this.calls.stop();
    this.uploads.stop();
  }
}
