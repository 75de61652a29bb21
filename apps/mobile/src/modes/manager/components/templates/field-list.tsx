import { FIELD_TYPES, LIMITS } from '@roundbook/domain';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldCard } from './field-card';
import { FIELD_ICONS } from './field-icons';
import type { TemplateForm } from './template-form';
import { Button, FieldError, Text } from '@/components/kit';

/** Owes nothing to the label, so that labels can repeat and change. */
function newFieldKey(): string {
  return `f${randomUUID().slice(0, 8)}`;
}

export function FieldList({ form }: { form: TemplateForm }): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const { fields, append, insert, move, remove } = useFieldArray({ control: form.control, name: 'fields' });
  const hasRoom = fields.length < LIMITS.templateFields;
  const problem = form.formState.errors.fields;
  const duplicate = (index: number): void =>
    insert(index + 1, { ...form.getValues(`fields.${index}`), key: newFieldKey() });

  return (
    <View className="gap-2.5">
      <Text variant="overline" role="heading" className="px-1">
        {t('template.fields')}
      </Text>
      {fields.map(({ id, type }, index) => (
        <FieldCard
          key={id}
          form={form}
          index={index}
          type={type}
          isLast={index === fields.length - 1}
          onMove={(to) => move(index, to)}
          onDuplicate={hasRoom ? () => duplicate(index) : undefined}
          onRemove={() => remove(index)}
        />
      ))}
      <View className="gap-3 rounded-card border border-dashed border-ink-faint p-4">
        <Text variant="label">{t('template.addField')}</Text>
        <View className="flex-row flex-wrap gap-2">
          {FIELD_TYPES.map((type) => (
            <Button
              key={type}
              compact
              variant="secondary"
              className="grow basis-[120px] tablet:basis-[30%]"
              icon={FIELD_ICONS[type]}
              label={t(`common:fieldTypes.${type}`)}
              aria-label={t('template.addFieldOf', { type: t(`common:fieldTypes.${type}`) })}
              disabled={!hasRoom}
              onPress={() => append({ key: newFieldKey(), label: '', type, required: false, options: [] })}
            />
          ))}
        </View>
        <FieldError error={problem?.message ?? problem?.root?.message} />
      </View>
    </View>
  );
}
