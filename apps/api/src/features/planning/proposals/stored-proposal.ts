import type { LeftOverWork, PlanProposal } from '@roundbook/contract';
import type { RoundOrder } from '../../dispatch/assignments/move';
import type { Diagnosis } from './diagnose';

export interface StoredProposal extends Omit<PlanProposal, 'leftOver'> {
  leftOver: (Omit<LeftOverWork, 'explanation'> & Diagnosis)[];
}

/** What applying a proposal needs, beyond what the dispatcher reads. */
export interface PlanChanges {
  /** Each round that changes, with the stops that it had. */
  rounds: (RoundOrder & { seenIds: string[] })[];
  /** Pinning raises no version, so a later pin is told from these. */
  pinnedIds: string[];
  /** Work that keeps a time chosen on the board. */
  heldToTimeIds: string[];
}
