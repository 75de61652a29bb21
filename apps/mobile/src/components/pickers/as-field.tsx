import type { ComponentType, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field, useField, type BoundFieldProps } from '@/components/kit';

type PickerField<Props> = <Values extends FieldValues>(
  props: BoundFieldProps<Values> & Omit<Props, 'value' | 'onChange'>,
) => ReactNode;

/** The picker as a labelled field of a form. An optional one can be cleared. */
export function asField<Props extends object>(Picker: ComponentType<Props>): PickerField<Props> {
  return function BoundPicker(props) {
    const { frame, control } = useField(props);
    return (
      <Field {...frame}>
        <Picker clearable={props.optional} {...(props as Props)} {...control} />
      </Field>
    );
  };
}
