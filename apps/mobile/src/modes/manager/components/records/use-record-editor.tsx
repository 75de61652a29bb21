import { useState, type ReactNode } from 'react';
import type { Collection, Identified } from './collection';
import { useApiQuery } from '@/api';
import { useAppNavigation } from '@/navigation';
import { useIdentity } from '@/stores/session';

interface EditorOptions {
  /** Without one, the form creates a record. */
  record?: Identified;
  /** The client of a new contract or site. A company that has only one need not choose it. */
  clientId?: string;
  onSaved?(record: Identified): void;
}

export function useRecordEditor(
  { Editor, creators }: Collection,
  { record, clientId, onSaved }: EditorOptions = {},
): { canCreate: boolean; open(): void; sheet: ReactNode } {
  const navigation = useAppNavigation();
  const { user } = useIdentity();
  const [isOpen, setOpen] = useState(false);
  const clients = useApiQuery('listClients', { query: { limit: 2 } }).data?.items;
  const defaults = { clientId: clientId ?? (clients?.length === 1 ? clients[0].id : null) };

  return {
    canCreate: creators.includes(user.role),
    open: () =>
      Editor ? setOpen(true) : navigation.navigate('TemplateBuilder', record && { id: record.id }),
    sheet: Editor && isOpen && (
      <Editor record={record} defaults={defaults} onClose={() => setOpen(false)} onSaved={onSaved} />
    ),
  };
}
