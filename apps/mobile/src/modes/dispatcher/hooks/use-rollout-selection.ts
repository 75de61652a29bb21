import type { RolloutSelection } from '@roundbook/contract';
import { useState } from 'react';
import type { RolloutFilter } from './use-rollouts';
import { toggled } from '@/components/kit';

export interface Selection {
  count: number;
  /** As the server takes it. "All" includes the rows that have not been scrolled to. */
  request: Partial<RolloutSelection>;
  has(id: string): boolean;
  toggle(id: string): void;
  setAll(all: boolean): void;
}

/** Changing the filter empties the selection, so that nothing out of sight is acted on. */
export function useRolloutSelection(filter: RolloutFilter, total: number): Selection {
  const empty = { filterKey: JSON.stringify(filter), all: false, toggledIds: [] as string[] };
  const [state, setState] = useState(empty);
  if (state.filterKey !== empty.filterKey) setState(empty);
  const { all, toggledIds } = state;

  return {
    count: all ? total - toggledIds.length : toggledIds.length,
    request: all ? { ...filter, exceptIds: toggledIds } : { interventionIds: toggledIds },
    has: (id) => toggledIds.includes(id) !== all,
    toggle: (id) => setState({ ...state, toggledIds: toggled(toggledIds, id) }),
    setAll: (chosen) => setState({ ...empty, all: chosen }),
  };
}
