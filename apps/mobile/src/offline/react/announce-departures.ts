import type { OfflineState } from '../storage/local-store';
import { subjectOf } from '../work/about-visit';
import { toast } from '@/components/kit';
import { formatInterventionNumber, i18n } from '@/i18n';

/** Work that dispatch takes back before it is started leaves no card behind to say so. */
export function announceDepartures({ snapshot }: OfflineState, before: OfflineState): void {
  if (snapshot === before.snapshot || !snapshot.latest) return;
  const kept = new Set(snapshot.latest.work.jobs.map(({ interventionId }) => interventionId));
  const gone =
    before.snapshot.latest?.work.jobs.filter(
      ({ outcome, interventionId }) => !outcome && !kept.has(interventionId),
    ) ?? [];
  if (gone.length === 0) return;
  const names =
    gone.length === 1
      ? subjectOf(gone[0])
      : gone.map(({ number }) => formatInterventionNumber(number)).join(', ');
  toast.info(i18n.t('sync:toasts.left', { count: gone.length }), names);
}
