export interface Option<Value = string> {
  value: Value;
  label: string;
  /** A second line, where the control has room for one. */
  detail?: string;
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
