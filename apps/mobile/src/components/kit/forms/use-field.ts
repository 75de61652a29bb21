import { useEffect, type Ref } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { View } from 'react-native';
import type { FieldProps } from './field';
import type { AppForm } from './use-app-form';
import { focusWithin } from '@/device/page';

export interface BoundFieldProps<Values extends FieldValues> extends FieldProps {
  form: Pick<AppForm<Values>, 'getValues' | 'submit' | 'shownFields'> & { control: object };
  name: NoInfer<Path<Values>>;
  disabled?: boolean;
}

interface BoundField<Values extends FieldValues> {
  field: ControllerRenderProps<Values>;
  /** For `Field`. */
  frame: FieldProps & { error?: string; ref: Ref<View> };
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
      // Lets the form bring its first invalid field into view.
      ref: (view) => field.ref(view && { focus: () => focusWithin(view) }),
      label,
      hint,
      optional,
      dark,
      error: fieldState.error?.message ?? fieldState.error?.root?.message,
    },
    control: { label, disabled, value: field.value, onChange: field.onChange, invalid: fieldState.invalid },
  };
}
