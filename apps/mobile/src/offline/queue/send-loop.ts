import type { ApiError } from '@roundbook/contract';
import type { DeviceClock } from '../ports';
import { singleFlight } from '../single-flight';
import type { LocalStore } from '../storage/local-store';
import { nextLoad, type Deliver } from './delivery';
import { inQueueOrder, keyedById, sendable, type PendingOp } from './pending-op';
import { retryDelayMs, setbackOf } from './setback';

interface SendLoopOptions {
  store: LocalStore;
  clock: DeviceClock;
  deliver: Deliver;
  /** Which operations are this loop's. */
  carries(op: PendingOp): boolean;
  /** Told, after a pass, of the operations that it delivered or that were refused. */
  onAnswered(ops: PendingOp[]): void;
}

/** Sends its operations in order, one request at a time, and comes back for those that did not get through. */
export class SendLoop {
  /** Resolves once everything that was waiting has had its try. */
  readonly run = singleFlight(() => this.pass());

  private readonly options: SendLoopOptions;
  private stopped = false;
  private failures = 0;
  private cancelRetry?: () => void;

  constructor(options: SendLoopOptions) {
    this.options = options;
  }

  stop(): void {
    this.stopped = true;
    this.cancelRetry?.();
  }

  private async pass(): Promise<void> {
    const { store, clock, deliver, carries, onAnswered } = this.options;
    const answered: PendingOp[] = [];
    const postponed = new Set<string>();
    let oneByOne = false;
    this.cancelRetry?.();

    while (!this.stopped) {
      const ready = sendable(inQueueOrder(store.state.ops).filter(carries), postponed);
      const load: PendingOp[] = oneByOne ? ready.slice(0, 1) : nextLoad(ready);
      if (load.length === 0) break;
      try {
        const replies = await deliver(load);
        this.failures = 0;
        answered.push(
          ...(await this.record(load, (index) => ({ state: 'delivered', reply: replies[index] }))),
        );
      } catch (error) {
        const setback = setbackOf(error);
        if (setback === 'signedOut') return;
        if (setback !== 'unreachable' && load.length > 1) {
          // The server applied none of them. Sent singly, they show which one it objects to.
          oneByOne = true;
        } else if (setback === 'refused') {
          const { status, code, message, fields, details } = error as ApiError;
          const refusal = { status, code, message, fields, details };
          answered.push(...(await this.record(load, () => ({ state: 'refused', refusal }))));
        } else {
          postponed.add(load[0].id);
          await this.record(load.slice(0, 1), () => ({}));
          if (setback === 'unreachable') break;
        }
      }
    }

    if (this.stopped) return;
    if (postponed.size > 0) this.cancelRetry = clock.after(retryDelayMs(this.failures++), this.run);
    if (answered.length > 0) onAnswered(answered);
  }

  /** Counts an attempt. An operation that was discarded meanwhile stays gone. */
  private record(ops: PendingOp[], change: (index: number) => object): Promise<PendingOp[]> {
    const { store } = this.options;
    return store.inTurn(async () => {
      const tried = ops
        .map((op, index) => ({ ...op, ...change(index), attempts: op.attempts + 1 }))
        .filter(({ id }) => id in store.state.ops);
      if (tried.length > 0 && !this.stopped) await store.note('ops', keyedById(tried));
      return tried;
    });
  }
}
