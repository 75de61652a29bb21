import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ClockInput } from '../dates/clock-input';
import { DateTimeInput } from '../dates/date-time-input';
import { Field } from './field';
import { useField, type BoundFieldProps } from './use-field';

export function DateField<Values extends FieldValues>(props: BoundFieldProps<Values>): ReactNode {
  const { frame, control } = useField(props);
  return (
    <Field {...frame}>
      <ClockInput mode="date" {...control} clearable={props.optional} />
    </Field>
  );
}

export function TimeField<Values extends FieldValues>(props: BoundFieldProps<Values>): ReactNode {
  const { frame, control } = useField(props);
  return (
    <Field {...frame}>
      <ClockInput mode="time" {...control} clearable={props.optional} />
    </Field>
  );
}

export function DateTimeField<Values extends FieldValues>(props: BoundFieldProps<Values>): ReactNode {
  const { frame, control } = useField(props);
  return (
    <Field {...frame}>
      <DateTimeInput {...control} clearable={props.optional} />
    </Field>
  );
}
