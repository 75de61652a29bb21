import type { ApiRequest, RecordKind } from '@roundbook/contract';
import { useState, type ReactNode } from 'react';
import type { EditorProps } from '../records/use-record-form';
import { usePagedQuery, type PagedItem } from '@/api';
import { SearchPicker, type Option, type Picked, type SearchPickerProps } from '@/components/kit';

type ListName = `list${RecordKind | 'Technician'}s`;

export interface PickerProps<Name extends ListName, Value = string | null> extends Pick<
  SearchPickerProps<Name>,
  'label' | 'clearable' | 'placeholder' | 'invalid' | 'disabled'
> {
  value: Value | undefined;
  onChange(value: Value): void;
  /** Gets the record chosen just now, or nothing when the choice was cleared. */
  onPick?(record: PagedItem<Name> | undefined): void;
  /** For clients, sites and skills: offers to add one, and then picks it. */
  canAdd?: boolean;
}

interface RecordPickerProps<Name extends ListName> extends PickerProps<Name, string | null | string[]> {
  endpoint: Name;
  toOption(record: PagedItem<Name>): Option;
  clientId?: string | null;
  multiple?: boolean;
  adding?: { label: string; Editor(props: Omit<EditorProps<PagedItem<Name>>, 'record'>): ReactNode };
}

/** Holds ids, and asks the server for the names of those that were not picked here. */
export function RecordPicker<Name extends ListName>(props: RecordPickerProps<Name>): ReactNode {
  const { endpoint, toOption, clientId, value, onChange, onPick, canAdd, adding, ...picker } = props;
  const [picked, setPicked] = useState<Option[]>([]);
  const [newLabel, setNewLabel] = useState<string | null>(null);
  const ids = [value || []].flat();
  const request = (query: object): ApiRequest<Name> => ({ query }) as ApiRequest<Name>;
  const preset = usePagedQuery(endpoint, request({ ids }), {
    enabled: ids.some((id) => !picked.some((option) => option.value === id)),
  });
  const named = [...picked, ...(preset.data ?? []).map(toOption)];
  const selected = ids.map((id) => named.find((option) => option.value === id) ?? { value: id, label: '…' });

  function change(options: Picked<Name>[]): void {
    const chosen = options.map((option) => option.value);
    setPicked(options);
    onChange(picker.multiple ? chosen : (chosen.at(-1) ?? null));
    onPick?.(options.at(-1)?.item);
  }

  return (
    <>
      <SearchPicker
        {...picker}
        source={{
          endpoint,
          toOption,
          request: (search) => request({ search, clientId: clientId || undefined }),
        }}
        selected={selected}
        onChange={change}
        create={canAdd && adding ? { label: adding.label, onPress: setNewLabel } : undefined}
      />
      {adding && newLabel !== null && (
        <adding.Editor
          defaults={{ clientId, label: newLabel }}
          onClose={() => setNewLabel(null)}
          onSaved={(item) => change([...selected, { ...toOption(item), item }])}
        />
      )}
    </>
  );
}
