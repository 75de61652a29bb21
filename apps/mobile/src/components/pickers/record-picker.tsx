import type { ApiRequest, RecordKind } from '@roundbook/contract';
import { useState, type ReactNode } from 'react';
import { usePagedQuery, type PagedItem } from '@/api';
import { SearchPicker, type Option, type Picked, type SearchPickerProps } from '@/components/kit';

type ListName = `list${RecordKind | 'Technician'}s`;

export interface PickerProps<Name extends ListName, Value = string | null> extends Pick<
  SearchPickerProps<Name>,
  'label' | 'clearable' | 'placeholder' | 'invalid' | 'disabled' | 'create'
> {
  value: Value | undefined;
  onChange(value: Value): void;
  /** Gets the record chosen just now, or nothing when the choice was cleared. */
  onPick?(record: PagedItem<Name> | undefined): void;
}

interface RecordPickerProps<Name extends ListName> extends PickerProps<Name, string | null | string[]> {
  endpoint: Name;
  filter?: ApiRequest<Name>['query'];
  toOption(record: PagedItem<Name>): Option;
  multiple?: boolean;
}

/** Holds ids, and asks the server for the names of those that were not picked here. */
export function RecordPicker<Name extends ListName>({
  endpoint,
  filter,
  toOption,
  value,
  onChange,
  onPick,
  ...picker
}: RecordPickerProps<Name>): ReactNode {
  const [picked, setPicked] = useState<Option[]>([]);
  const ids = [value || []].flat();
  const request = (query: object): ApiRequest<Name> => ({ query }) as ApiRequest<Name>;
  const preset = usePagedQuery(endpoint, request({ ids }), {
    enabled: ids.some((id) => !picked.some((option) => option.value === id)),
  });
  const named = [...picked, ...(preset.data ?? []).map(toOption)];

  function change(options: Picked<Name>[]): void {
    const chosen = options.map((option) => option.value);
    setPicked(options);
    onChange(picker.multiple ? chosen : (chosen[0] ?? null));
    onPick?.(options.at(-1)?.item);
  }

  return (
    <SearchPicker
      {...picker}
      source={{ endpoint, toOption, request: (search) => request({ ...filter, search }) }}
      selected={ids.map((id) => named.find((option) => option.value === id) ?? { value: id, label: '…' })}
      onChange={change}
    />
  );
}
