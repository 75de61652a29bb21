import type { FieldJob } from '@roundbook/contract';
import { formatInterventionNumber } from '../../i18n';
import type { NewOp } from '../queue/pending-op';
import type { LocalStore, OfflineState } from '../storage/local-store';

export type AboutVisit = (visitId: string) => Pick<NewOp, 'interventionIds' | 'subject'>;

export function subjectOf({ number, site }: FieldJob): string {
  return `${formatInterventionNumber(number)} · ${site.label}`;
}

/** Remembers every job seen, since one can leave the snapshot while its screen is still open. */
export function rememberVisits(store: LocalStore): AboutVisit {
  const seen = new Map<string, ReturnType<AboutVisit>>();

  function remember({ snapshot }: OfflineState, previous?: OfflineState): void {
    if (snapshot === previous?.snapshot) return;
    for (const job of snapshot.latest?.work.jobs ?? [])
      seen.set(job.visitId, { interventionIds: [job.interventionId], subject: subjectOf(job) });
  }
  remember(store.state);
  store.mirror.subscribe(remember);

  return (visitId) => {
    const about = seen.get(visitId);
    if (!about) throw new Error(`Visit ${visitId} is not on this device`);
    return about;
  };
}
