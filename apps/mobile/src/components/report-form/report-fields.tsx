import { reportPartOf, type FieldType, type ReportContent, type TemplateField } from '@roundbook/domain';
import { clsx } from 'clsx';
import { memo, useDeferredValue, useImperativeHandle, useRef, type ReactNode, type RefObject } from 'react';
import { get, useController, useFormState, type FieldError, type Path } from 'react-hook-form';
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

/** Enough to fill a phone's screen. The others render after the first frame. */
const FIRST_FRAME_FIELD_COUNT = 7;

interface ReportFieldProps {
  host: ReportHost;
  name: Path<ReportContent>;
  field: TemplateField;
  disabled?: boolean;
}

/** It listens to its own answer alone, so a key redraws one input in a form of any length. */
function BoundAnswer({
  name,
  frame,
  ...props
}: ReportFieldProps & { frame: RefObject<View | null>; invalid: boolean }): ReactNode {
  const { host, field } = props;
  const { ref, value, onChange } = useController({ control: host.control, name }).field;
  useImperativeHandle(ref, () => ({ focus: () => frame.current && host.reveal?.(frame.current) }));
  const Answer = ANSWERS[field.type];
  return <Answer {...props} value={value as never} onChange={onChange} />;
}

function ReportField(props: ReportFieldProps): ReactNode {
  const { host, name, field, disabled } = props;
  const frame = useRef<View>(null);
  const error: FieldError | undefined = get(
    useFormState({ control: host.control, name, exact: true }).errors,
    name,
  );
  const invalid = error !== undefined;
  return (
    <View
      ref={frame}
      testID={name}
      className={clsx(
        '-mx-2.5 mb-1.5 rounded-card border px-[9px] py-2',
        invalid ? 'border-danger-edge bg-danger-faint' : 'border-transparent',
      )}
    >
      <Field label={field.label} optional={!field.required && !disabled} error={error?.message}>
        <BoundAnswer {...props} frame={frame} invalid={invalid} />
      </Field>
    </View>
  );
}

interface ReportFieldsProps extends Pick<ReportFieldProps, 'host' | 'disabled'> {
  fields: readonly TemplateField[];
}

/** A template's fields, then the notes that every report has. */
export const ReportFields = memo(function ReportFields({ fields, ...shared }: ReportFieldsProps): ReactNode {
  const { t } = useTranslation('technician');
  const notes = { key: 'notes', label: t('form.notes'), required: fields.length === 0, options: [] };
  const renderedCount = useDeferredValue(Infinity, FIRST_FRAME_FIELD_COUNT);
  return (
    // A browser measures every child of a flex column again on each key.
    <View className="web:block">
      {fields.slice(0, renderedCount).map((field) => {
        const name = `${reportPartOf(field)}.${field.key}` as const;
        return <ReportField key={name} name={name} field={field} {...shared} />;
      })}
      <ReportField name="notes" field={{ ...notes, type: 'text' }} {...shared} />
    </View>
  );
});
