import type { FieldType } from '@roundbook/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FIELD_ICONS } from './field-icons';
import type { TemplateForm } from './template-form';
import { Card, Field, FieldError, IconButton, IconDisc, Input, Text, ToggleField } from '@/components/kit';
import { useIsNarrow } from '@/hooks';

function OptionsField({ form, index }: { form: TemplateForm; index: number }): ReactNode {
  const { t } = useTranslation('setup');
  const { field, fieldState } = useController({ control: form.control, name: `fields.${index}.options` });
  // The problem is the list's, or one line's.
  const error = [fieldState.error].flat().find(Boolean);
  return (
    <Field
      label={t('template.options')}
      hint={t('template.optionsHint')}
      error={error?.message ?? error?.root?.message}
    >
      <Input
        multiline
        label={t('template.options')}
        invalid={fieldState.invalid}
        value={field.value?.join('\n')}
        onChangeText={(lines) => field.onChange(lines.split('\n'))}
      />
    </Field>
  );
}

interface FieldCardProps {
  form: TemplateForm;
  index: number;
  type: FieldType;
  isLast: boolean;
  onMove(to: number): void;
  onDuplicate?(): void;
  onRemove(): void;
}

export function FieldCard({
  form,
  index,
  type,
  isLast,
  onMove,
  onDuplicate,
  onRemove,
}: FieldCardProps): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const isNarrow = useIsNarrow();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: `fields.${index}.label` });
  return (
    <View role="group" aria-label={t('template.field', { number: index + 1 })}>
      <Card flush className="gap-1.5 px-4 pb-3 pt-1.5">
        <View className="-mr-2.5 flex-row flex-wrap items-center justify-end">
          <View className={clsx('flex-row items-center gap-2', isNarrow ? 'w-full pt-2' : 'flex-1')}>
            <IconDisc name={FIELD_ICONS[type]} size={28} />
            <Text variant="overline" className="shrink">
              {t(`common:fieldTypes.${type}`)}
            </Text>
          </View>
          <IconButton
            icon="arrow-upward"
            label={t('template.moveUp')}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-downward"
            label={t('template.moveDown')}
            disabled={isLast}
            onPress={() => onMove(index + 1)}
          />
          {onDuplicate && (
            <IconButton icon="content-copy" label={t('template.duplicate')} onPress={onDuplicate} />
          )}
          <IconButton icon="delete-outline" label={t('common:actions.remove')} onPress={onRemove} />
        </View>
        <View className="flex-row flex-wrap items-start gap-x-4">
          <View className="shrink grow basis-56 gap-1.5">
            <Input
              ref={ref}
              label={t('template.label')}
              placeholder={t(`template.examples.${type}`)}
              invalid={fieldState.invalid}
              value={value}
              onChangeText={onChange}
            />
            <FieldError error={fieldState.error?.message} />
          </View>
          <ToggleField
            form={form}
            name={`fields.${index}.required`}
            label={t('template.required')}
            look="checkbox"
          />
        </View>
        {type === 'choice' && <OptionsField form={form} index={index} />}
      </Card>
    </View>
  );
}
