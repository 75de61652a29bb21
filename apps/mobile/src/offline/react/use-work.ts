import { replaceEqualDeep } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import type { Offline } from '../open-offline';
import type { OfflineState } from '../storage/local-store';
import { workOf, type Job, type Work } from '../work/overlay';
import { useOffline } from './offline-provider';
import { useMirror } from './use-mirror';

const latest = new WeakMap<Offline, { sources: object; work: Work | null }>();

/** Worked out once for each change. Unchanged jobs keep their identity, so typing redraws only its own. */
function currentWork(offline: Offline, { snapshot, ops, drafts }: OfflineState): Work | null {
  const sources = { snapshot, ops, drafts };
  const known = latest.get(offline);
  if (known && shallow(known.sources, sources)) return known.work;
  const work = replaceEqualDeep(known?.work, workOf(sources));
  latest.set(offline, { sources, work });
  return work;
}

interface WorkView {
  /** Null until it has been fetched once on this device. */
  work: Work | null;
  error: Error | null;
  refresh(): Promise<void>;
}

export function useWork(): WorkView {
  const offline = useOffline();
  return {
    work: useMirror((state) => currentWork(offline, state)),
    error: useMirror(({ refreshError }) => refreshError),
    refresh: offline.sync,
  };
}

export function useJob(visitId: string): Job | undefined {
  const offline = useOffline();
  return useMirror((state) => currentWork(offline, state)?.jobs.find((job) => job.visitId === visitId));
}

export function useFindings(): Work['findings'] | undefined {
  const offline = useOffline();
  return useMirror((state) => currentWork(offline, state)?.findings);
}

export function useJobs(): Job[] | undefined {
  const offline = useOffline();
  return useMirror((state) => currentWork(offline, state)?.jobs);
}
