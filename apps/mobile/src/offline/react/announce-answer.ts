import type { PendingOp } from '../queue/pending-op';
import { toast } from '@/components/kit';
import { i18n } from '@/i18n';

/** Tells the person of an answer that they were no longer waiting for, unless it is simply "received". */
export function announceAnswer(op: PendingOp): void {
  const t = i18n.getFixedT(null, 'sync');
  if (op.refusal) toast.error(t('toasts.refused'));
  else if (op.reply && 'withdrawn' in op.reply && op.reply.withdrawn)
    toast.info(t(`toasts.${op.reply.withdrawn}`), t('toasts.kept', { subject: op.subject }));
  else if (op.entity === 'assignIntervention') toast.success(t('results.assigned'), op.subject);
  else if (op.entity === 'deployInterventions') toast.info(t('toasts.deployed'));
}
