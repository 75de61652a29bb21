import type { Technician, TechnicianSummary } from '@roundbook/contract';
import { ADMINS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountButtons } from '../accounts/account-buttons';
import { NewAccountSheet } from '../accounts/new-account-sheet';
import type { Collection } from '../records/collection';
import { SummaryLine } from '../records/summary-line';
import { TechnicianDetails } from './technician-details';
import { TechnicianFormSheet } from './technician-form-sheet';
import { Tag } from '@/components/kit';

function TechnicianLine({ record }: { record: TechnicianSummary }): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  return (
    <SummaryLine facts={[t(`common:employments.${record.employment}`), record.firm]}>
      {!record.active && <Tag tone="amber" icon="block" label={t('account.deactivated')} />}
      {record.skillNames.map((name, index) => (
        <Tag key={index} label={name} />
      ))}
    </SummaryLine>
  );
}

export const technicians: Collection<TechnicianSummary, Technician> = {
  kind: 'Technician',
  name: 'technicians',
  icon: 'engineering',
  isPeople: true,
  creators: ADMINS,
  titleOf: ({ displayName }) => displayName,
  Summary: TechnicianLine,
  Details: TechnicianDetails,
  Lifecycle: AccountButtons,
  Editor: ({ record, onClose, onSaved }) =>
    record ? (
      <TechnicianFormSheet technician={record} onClose={onClose} />
    ) : (
      <NewAccountSheet forTechnician onClose={onClose} onCreated={onSaved} />
    ),
};
