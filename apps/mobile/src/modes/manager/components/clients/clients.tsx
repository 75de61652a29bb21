import type { ApiReply, Client } from '@roundbook/contract';
import { MANAGERS } from '@roundbook/domain';
import { contracts } from '../contracts/contracts';
import { ArchiveButtons } from '../records/archive-buttons';
import type { Collection } from '../records/collection';
import { CollectionRow } from '../records/collection-row';
import { SummaryLine } from '../records/summary-line';
import { sites } from '../sites/sites';
import { ListGroup } from '@/components/kit';
import { ClientFormSheet } from '@/components/records/client-form-sheet';

export const clients: Collection<Client, ApiReply<'getClient'>> = {
  kind: 'Client',
  name: 'clients',
  icon: 'business',
  creators: MANAGERS,
  titleOf: ({ name }) => name,
  Summary: ({ record }) => <SummaryLine facts={[record.billingRef]} />,
  Details: ({ record }) => (
    <ListGroup>
      <CollectionRow collection={contracts} count={record.contractCount} clientId={record.id} />
      <CollectionRow collection={sites} count={record.siteCount} clientId={record.id} />
    </ListGroup>
  ),
  Lifecycle: (props) => <ArchiveButtons kind="Client" name={props.record.name} {...props} />,
  Editor: ClientFormSheet,
};
