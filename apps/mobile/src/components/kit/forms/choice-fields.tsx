import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { ChipRow, FilterChip } from '../controls/filter-chip';
import { toggled, type Option } from '../controls/option';
import { Segmented } from '../controls/segmented';
import { Select } from '../controls/select';
import { Checkbox, Switch } from '../controls/toggles';
import { Field, FieldError } from './field';
import { useField, type BoundFieldProps } from './use-field';

type ChoiceFieldProps<Values extends FieldValues> = BoundFieldProps<Values> & {
  options: readonly Option<unknown>[];
};

export function SelectField<Values extends FieldValues>(
  props: ChoiceFieldProps<Values> & { placeholder?: string },
): ReactNode {
  const { frame, control } = useField(props);
  return (
    <Field {...frame}>
      <Select<unknown> {...control} options={props.options} placeholder={props.placeholder} />
    </Field>
  );
}

export function SegmentedField<Values extends FieldValues>(props: ChoiceFieldProps<Values>): ReactNode {
  const { frame, control } = useField(props);
  return (
    <Field {...frame}>
      <Segmented<unknown> {...control} options={props.options} />
    </Field>
  );
}

/** Any number of a few options, such as weekdays. */
export function ChipsField<Values extends FieldValues>(props: ChoiceFieldProps<Values>): ReactNode {
  const { frame, control } = useField(props);
  const chosen: unknown[] = control.value ?? [];
  return (
    <Field {...frame}>
      <ChipRow label={props.label}>
        {props.options.map(({ value, label }) => (
          <FilterChip
            key={String(value)}
            label={label}
            selected={chosen.includes(value)}
            disabled={props.disabled}
            onPress={() => control.onChange(toggled(chosen, value))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function ToggleField<Values extends FieldValues>(
  props: BoundFieldProps<Values> & { look?: 'switch' | 'checkbox' },
): ReactNode {
  const { frame, control } = useField(props);
  const Toggle = props.look === 'checkbox' ? Checkbox : Switch;
  return (
    <View>
      <Toggle {...control} hint={props.hint} value={Boolean(control.value)} />
      <FieldError error={frame.error} />
    </View>
  );
}
