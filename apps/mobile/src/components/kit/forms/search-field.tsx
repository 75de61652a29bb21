import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Option } from '../controls/option';
import { SearchPicker, type SearchPickerProps } from '../controls/search-picker';
import type { Picked } from '../controls/search-sheet';
import { Field } from './field';
import { useField, type BoundFieldProps } from './use-field';
import type { PagedEndpoint, PagedItem } from '@/api';

export type SearchFieldProps<
  Values extends FieldValues,
  Name extends PagedEndpoint,
> = BoundFieldProps<Values> &
  Pick<SearchPickerProps<Name>, 'source' | 'multiple' | 'placeholder' | 'create'> & {
    /** Names for ids that were put in the form rather than picked here. */
    known?: readonly Option[];
    /** Gets the item chosen just now, or nothing when the field was cleared. */
    onPick?(item: PagedItem<Name> | undefined): void;
  };

/** Holds an id or null, or with `multiple` a list of ids. */
export function SearchField<Values extends FieldValues, Name extends PagedEndpoint>(
  props: SearchFieldProps<Values, Name>,
): ReactNode {
  const { source, multiple, placeholder, create, optional, known = [], onPick } = props;
  const {
    frame,
    control: { value, onChange, ...control },
  } = useField<Values>(props);
  const [picked, setPicked] = useState<Option[]>([]);
  const ids: string[] = [value || []].flat();
  const selected = ids.map(
    (id) => [...picked, ...known].find((option) => option.value === id) ?? { value: id, label: '…' },
  );

  function change(options: Picked<Name>[]): void {
    const chosenIds = options.map((option) => option.value);
    setPicked(options);
    onChange(multiple ? chosenIds : (chosenIds[0] ?? null));
    onPick?.(options.at(-1)?.item);
  }

  return (
    <Field {...frame}>
      <SearchPicker
        {...control}
        source={source}
        multiple={multiple}
        placeholder={placeholder}
        create={create}
        clearable={optional}
        selected={selected}
        onChange={change}
      />
    </Field>
  );
}
