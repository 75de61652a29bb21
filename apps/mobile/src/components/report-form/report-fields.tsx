import { reportPartOf, type FieldType, type ReportContent, type TemplateField } from '@roundbook/domain';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useController, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AnswerProps, ReportHost } from './answer-props';
import { PhotoAnswer } from './photos/photo-answer';
import { SignatureInput } from './signature/signature-input';
import { ChoiceAnswer, NumberAnswer, TextAnswer, YesNoAnswer } from './value-answers';
import { Field } from '@/components/kit';

const ANSWERS: Record<FieldType, (props: AnswerProps<never>) => ReactNode> = {
  text: TextAnswer,
  number: NumberAnswer,
  bool: YesNoAnswer,
  choice: ChoiceAnswer,
  photo: PhotoAnswer,
  signature: SignatureInput,
};

interface ReportFieldProps {
  host: ReportHost;
  name: Path<ReportContent>;
  field: TemplateField;
  disabled?: boolean;
}

/** Each field listens to its own answer alone, so typing costs the same in a form of any length. */
const ReportField = memo(function ReportField({ name, ...props }: ReportFieldProps) {
  const { host, field, disabled } = props;
  const { field: answer, fieldState } = useController({ control: host.control, name });
  const { invalid, error } = fieldState;
  const Answer = ANSWERS[field.type];
  return (
    <View
      ref={(view) => answer.ref(view && { focus: () => host.reveal?.(view) })}
      testID={name}
      className={clsx(
        '-mx-2.5 rounded-card border px-[9px] py-2',
        invalid ? 'border-danger-edge bg-danger-faint' : 'border-transparent',
      )}
    >
      <Field label={field.label} optional={!field.required && !disabled} error={error?.message}>
        <Answer {...props} value={answer.value as never} onChange={answer.onChange} invalid={invalid} />
      </Field>
    </View>
  );
});

interface ReportFieldsProps extends Pick<ReportFieldProps, 'host' | 'disabled'> {
  fields: readonly TemplateField[];
}

/** A template's fields, then the notes that every report has. */
export function ReportFields({ fields, ...shared }: ReportFieldsProps): ReactNode {
  const { t } = useTranslation('technician');
  const notes = { key: 'notes', label: t('form.notes'), required: fields.length === 0, options: [] };
  return (
    <View className="gap-1.5">
      {fields.map((field) => {
        const name = `${reportPartOf(field)}.${field.key}` as const;
        return <ReportField key={name} name={name} field={field} {...shared} />;
      })}
      <ReportField name="notes" field={{ ...notes, type: 'text' }} {...shared} />
    </View>
  );
}
