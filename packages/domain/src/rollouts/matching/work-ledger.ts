import { groupBy } from '../../collections';
import type { LocalDate } from '../../company-time';
import { referenceKey } from '../cells/cell-text';
import type { WindowClock } from '../window-clock';
import type { StoredImportWork } from './import-plan';

/** What identifies an intervention that has no reference. */
export interface WorkSlot {
  siteId: string;
  serviceId: string;
  /** The day on which its window opens; for a row that gives only a deadline, closes. */
  edge: 'from' | 'to';
  date: LocalDate;
}

function slotKey({ siteId, serviceId, edge, date }: WorkSlot): string {
  return `${siteId} ${serviceId} ${edge} ${date}`;
}

/** Work that replaced a cancelled intervention is the one that a row means. */
function liveFirst(work: StoredImportWork[]): StoredImportWork[] {
  const live = work.filter(({ status }) => status !== 'cancelled');
  return live.length > 0 ? live : work.slice(0, 1);
}

/** A client's stored interventions, and which row of the sheet has claimed which. */
export class WorkLedger {
  private readonly contractId: string;
  private readonly byReference: Map<string, StoredImportWork[]>;
  private readonly bySlot: Map<string, StoredImportWork[]>;
  private readonly claims = new Map<string, number>();

  constructor(stored: readonly StoredImportWork[], contractId: string, clock: WindowClock) {
    this.contractId = contractId;
    this.byReference = groupBy(stored, ({ reference }) => referenceKey(reference));
    const onContract = stored.filter((work) => work.contractId === contractId);
    const byEdge = (edge: WorkSlot['edge']): Map<string, StoredImportWork[]> =>
      groupBy(onContract, (work) => slotKey({ ...work, edge, date: clock.toLocal(work)[edge] }));
    this.bySlot = new Map([...byEdge('from'), ...byEdge('to')]);
  }

  /** On the import's contract, or else on any of the client's. */
  withReference(reference: string): StoredImportWork[] {
    const work = this.byReference.get(referenceKey(reference)) ?? [];
    const onContract = work.filter(({ contractId }) => contractId === this.contractId);
    return onContract.length > 0
      ? liveFirst(onContract)
      : work.filter(({ status }) => status !== 'cancelled');
  }

  /** A row with a reference of its own can only be work that has none yet. */
  inSlot(slot: WorkSlot, hasReference: boolean): StoredImportWork[] {
    const work = this.bySlot.get(slotKey(slot)) ?? [];
    const unreferenced = work.filter(({ id, reference }) => !reference && !this.claims.has(id));
    return liveFirst(hasReference || unreferenced.length > 0 ? unreferenced : work);
  }

  claimedBy(subject: WorkSlot | StoredImportWork): number | undefined {
    return this.claims.get('id' in subject ? subject.id : slotKey(subject));
  }

  claim(row: number, slot: WorkSlot, stored?: StoredImportWork): void {
    if (!this.claimedBy(slot)) this.claims.set(slotKey(slot), row);
    if (stored) this.claims.set(stored.id, row);
  }
}
