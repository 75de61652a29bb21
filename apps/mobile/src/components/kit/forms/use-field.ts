import { useEffect } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { FieldProps } from './field';
import type { AppForm } from './use-app-form';

export interface BoundFieldProps<Values extends FieldValues> extends FieldProps {
  form: Pick<AppForm<Values>, 'getValues' | 'submit' | 'shownFields'> & { control: object };
  name: NoInfer<Path<Values>>;
  disabled?: boolean;
}

interface BoundField<Values extends FieldValues> {
  field: ControllerRenderProps<Values>;
  /** For `Field`. */
  frame: FieldProps & { error?: string };
  /** For the control inside it. */
  control: Pick<ControllerRenderProps<Values>, 'value' | 'onChange'> & {
    label: string;
    invalid: boolean;
    disabled?: boolean;
  };
}

export function useField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  optional,
  dark,
  disabled,
}: BoundFieldProps<Values>): BoundField<Values> {
  const { field, fieldState } = useController({ control: form.control as Control<Values>, name });
  const { shownFields } = form;

  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [name, shownFields]);

  return {
    field,
    frame: {
      label,
      hint,
      optional,
      dark,
      error: fieldState.error?.message ?? fieldState.error?.root?.message,
    },
    control: { label, disabled, value: field.value, onChange: field.onChange, invalid: fieldState.invalid },
  };
}
