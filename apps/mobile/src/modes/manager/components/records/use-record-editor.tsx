import { useState, type ReactNode } from 'react';
import type { Collection, Identified } from './collection';
import { useApiQuery } from '@/api';
import { useAppNavigation } from '@/navigation';
import { useIdentity } from '@/stores/session';

interface RecordEditor {
  canCreate: boolean;
  /** With no record, opens the form for a new one. */
  open(record?: Identified): void;
  sheet: ReactNode;
}

interface EditorOptions {
  /** The client of a new contract or site. A company that has only one needs not choose it. */
  clientId?: string | null;
  onCreated?(record: Identified): void;
}

export function useRecordEditor(
  { Editor, creators }: Collection,
  { clientId, onCreated }: EditorOptions = {},
): RecordEditor {
  const navigation = useAppNavigation();
  const { user } = useIdentity();
  const [editing, setEditing] = useState<{ record?: Identified } | null>(null);
  const clients = useApiQuery('listClients', { query: { limit: 2 } }).data?.items;
  const onlyClientId = clients?.length === 1 ? clients[0].id : null;

  return {
    canCreate: creators.includes(user.role),
    open: (record) =>
      Editor ? setEditing({ record }) : navigation.navigate('TemplateBuilder', record && { id: record.id }),
    sheet: Editor && editing && (
      <Editor
        record={editing.record}
        defaults={{ clientId: clientId ?? onlyClientId }}
        onClose={() => setEditing(null)}
        onSaved={editing.record ? undefined : onCreated}
      />
    ),
  };
}
