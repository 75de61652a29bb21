import type { BoardDay, BoardTechnician } from '@roundbook/contract';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { WorkBrief } from '../../work/work-brief';
import type { Point } from '@/device/draggable-props';

export interface Slot {
  technician: BoardTechnician;
  day: BoardDay;
  /** Since midnight. Without it, the server finds the best place in the round. */
  minute?: number;
}

export type DropTarget = Slot | 'unassigned';

export interface Carried {
  work: WorkBrief;
  from?: Slot;
  grip: Point;
}

export interface DropZone {
  /** Called as a drag begins, to learn where the zone is in the window. */
  measure(): void;
  targetAt(point: Point, carried: Carried): DropTarget | undefined;
  /** Called on each frame of a drag. */
  hover(point: Point): void;
}

export interface DragState {
  carried?: Carried;
  /** Gone once the work is let go, while the rest stays until the server has answered. */
  point?: Point;
  target?: DropTarget;
}

export interface BoardDrag {
  store: StoreApi<DragState>;
  zones: Set<DropZone>;
  lift(carried: Carried, point: Point): void;
  move(point: Point): void;
  drop(save: (carried: Carried, target: DropTarget) => Promise<void>): Promise<void>;
  cancel(): void;
}

export function createBoardDrag(): BoardDrag {
  const store = createStore<DragState>(() => ({}));
  const zones = new Set<DropZone>();
  const cancel = (): void => store.setState({}, true);

  function move(point: Point): void {
    const { carried, target } = store.getState();
    if (!carried) return;
    const found = [...zones].map((zone) => zone.targetAt(point, carried)).find(Boolean);
    store.setState({ point, target: shallow(found, target) ? target : found });
  }

  function followEachFrame(): void {
    const { point } = store.getState();
    if (!point) return;
    for (const zone of zones) zone.hover(point);
    move(point);
    requestAnimationFrame(followEachFrame);
  }

  return {
    store,
    zones,
    move,
    cancel,
    lift(carried, point) {
      for (const zone of zones) zone.measure();
      store.setState({ carried, point }, true);
      requestAnimationFrame(followEachFrame);
    },
    async drop(save) {
      const { carried, target } = store.getState();
      store.setState({ point: undefined });
      try {
        if (carried && target) await save(carried, target);
      } finally {
        if (store.getState().carried === carried) cancel();
      }
    },
  };
}
