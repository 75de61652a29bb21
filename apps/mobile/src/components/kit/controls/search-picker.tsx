import { useState, type ReactNode } from 'react';
import type { Option } from './option';
import { PickerButton } from './picker-button';
import { SearchSheet, type OptionSource, type Picked } from './search-sheet';
import type { PagedEndpoint } from '@/api';

export interface SearchPickerProps<Name extends PagedEndpoint> {
  label: string;
  source: OptionSource<Name>;
  selected: readonly Option[];
  /** An option chosen just now carries the `item` that it was made from. */
  onChange(selected: Picked<Name>[]): void;
  multiple?: boolean;
  clearable?: boolean;
  placeholder?: string;
  /** Offers to create what the search did not find. */
  create?: { label: string; onPress(search: string): void };
  invalid?: boolean;
  disabled?: boolean;
}

export function SearchPicker<Name extends PagedEndpoint>({
  clearable,
  placeholder,
  invalid,
  disabled,
  ...choice
}: SearchPickerProps<Name>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={choice.label}
        text={choice.selected.map((option) => option.label).join(', ')}
        icon="unfold-more"
        placeholder={placeholder}
        invalid={invalid}
        disabled={disabled}
        onPress={() => setOpen(true)}
        onClear={clearable ? () => choice.onChange([]) : undefined}
      />
      {open && <SearchSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
