import type { ReportContent, TemplateField } from '@roundbook/domain';
import type { UseFormReturn } from 'react-hook-form';
import type { View } from 'react-native';

/** What the fields need of the screen that shows them. It keeps one identity, or every field redraws. */
export interface ReportHost extends Pick<UseFormReturn<ReportContent>, 'control' | 'getValues'> {
  /** Brings into view the first field that blocks submission. */
  reveal?(field: View): void;
  beforePicking?(): Promise<void>;
  whileAdding?(photos: Promise<void>): Promise<void>;
  photoPurpose?(field: TemplateField): string;
}

export interface AnswerProps<Value> {
  host: ReportHost;
  field: TemplateField;
  value: Value;
  onChange(value: Value): void;
  invalid: boolean;
  disabled?: boolean;
}
