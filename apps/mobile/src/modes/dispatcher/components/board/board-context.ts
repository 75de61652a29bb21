import type { BoardStop, InterventionSummary } from '@roundbook/contract';
import type { LocalDate } from '@roundbook/domain';
import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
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

export function createPendingStore(): StoreApi<ReadonlySet<string>> {
  return createStore<ReadonlySet<string>>(() => new Set());
}

/** Work whose assignment waits in the queue. A store, so that one drop redraws one block. */
export const PendingContext = createContext(createPendingStore());

export function useIsPending(id: string): boolean {
  return useStore(use(PendingContext), (ids) => ids.has(id));
}

/** When set, the other stops are greyed. */
export const HighlightContext = createContext<ReadonlySet<string> | undefined>(undefined);

export function useDragState<Value>(select: (state: DragState) => Value): Value {
  return useStore(use(DragContext).store, select);
}
