import type { BoardStop, InterventionSummary } from '@roundbook/contract';
import type { LocalDate } from '@roundbook/domain';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { createBoardDrag, type Carried, type DragState, type DropTarget } from './drag/board-drag';

export interface BoardActions {
  openStop(stop: BoardStop, date: LocalDate): void;
  assign(work: InterventionSummary): void;
  openRound(technicianId: string, date: LocalDate): void;
  openDay(date: LocalDate): void;
  cover(technicianId: string, date: LocalDate): void;
  drop(carried: Carried, target: DropTarget): Promise<void>;
}

/** Without them, a schedule is only for reading. */
export const ActionsContext = createContext<BoardActions | null>(null);

export const DragContext = createContext(createBoardDrag());

/** Work whose assignment waits in the queue. */
export const PendingContext = createContext<ReadonlySet<string>>(new Set());

/** When set, the other stops are greyed. */
export const HighlightContext = createContext<ReadonlySet<string> | undefined>(undefined);

export function useDragState<Value>(select: (state: DragState) => Value): Value {
  return useStore(use(DragContext).store, select);
}
