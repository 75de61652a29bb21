import type { Service } from '@roundbook/contract';
import { MANAGERS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { ArchiveButtons } from '../records/archive-buttons';
import type { Collection } from '../records/collection';
import { SummaryLine } from '../records/summary-line';
import { QualifiedTechnicians } from '../skills/qualified-technicians';
import { ServiceFormSheet } from './service-form-sheet';
import { Tag } from '@/components/kit';
import { useFormat } from '@/hooks';

function ServiceSummary({ record }: { record: Service }): ReactNode {
  const format = useFormat();
  return (
    <SummaryLine facts={[format.duration(record.defaultDurationMin)]}>
      {record.requiredSkillNames.map((name, index) => (
        <Tag key={index} label={name} />
      ))}
    </SummaryLine>
  );
}

export const services: Collection<Service> = {
  kind: 'Service',
  name: 'services',
  icon: 'handyman',
  creators: MANAGERS,
  titleOf: ({ name }) => name,
  Summary: ServiceSummary,
  Details: ({ record }) => <QualifiedTechnicians skillIds={record.requiredSkillIds} />,
  Lifecycle: (props) => <ArchiveButtons kind="Service" name={props.record.name} {...props} />,
  Editor: ServiceFormSheet,
};
