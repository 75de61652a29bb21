import { use, useSyncExternalStore } from 'react';
import type { OfflineState } from '../storage/local-store';
import { useOffline } from './offline-provider';
import { InView } from '@/api/in-view';

const ignoreChanges = () => (): void => undefined;

/** A covered screen rests, so that it never holds up a tap or a key on the one above, and catches up on return. */
export function useMirror<Part>(select: (state: OfflineState) => Part): Part {
  const { subscribe, getState } = useOffline().mirror;
  return useSyncExternalStore(use(InView) ? subscribe : ignoreChanges, () => select(getState()));
}
