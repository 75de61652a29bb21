import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, type IconName } from '@/components/kit';
import { useFormat } from '@/hooks';
import type { PendingOp } from '@/offline';
import type { Tone } from '@/theme';

const ICONS: Record<PendingOp['entity'], IconName> = {
  postStatusEvent: 'schedule',
  failVisit: 'block',
  attachPosition: 'place',
  markVisitOpened: 'visibility',
  saveReportDraft: 'edit-note',
  submitReport: 'description',
  uploadPhoto: 'photo-camera',
  requestAbsence: 'event-busy',
  assignIntervention: 'person-add',
  deployInterventions: 'send',
};

const TONES: Record<PendingOp['state'], Tone> = { waiting: 'amber', refused: 'danger', delivered: 'success' };

export function QueueRow({
  op,
  actions,
  children,
}: {
  op: PendingOp;
  actions?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation('sync');
  const format = useFormat();

  function title(): string {
    if (op.entity === 'postStatusEvent') return t(`steps.${op.payload.status}`);
    if (op.entity === 'deployInterventions') return t('deployment', { count: op.payload.items.length });
    return t(`entities.${op.entity}`);
  }
  const subject =
    op.entity === 'requestAbsence' ? format.dateRange(op.payload.start, op.payload.end) : op.subject;

  return (
    <ListRow
      icon={ICONS[op.entity]}
      tone={TONES[op.state]}
      title={title()}
      subtitle={subject}
      actions={actions}
    >
      {children}
    </ListRow>
  );
}
