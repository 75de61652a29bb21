import { unique } from '@roundbook/domain';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { TemplateForm } from './template-form';
import { Button, EmptyState, Sheet, Text } from '@/components/kit';
import { ReportFormPreview } from '@/components/report-form/report-form-preview';

function LiveForm({ form }: { form: TemplateForm }): ReactNode {
  const { t } = useTranslation('setup');
  const typed = useDeferredValue(useWatch({ control: form.control, name: 'fields' }));
  const fields = typed.map(({ key, type, label, required = false, options = [] }, index) => ({
    key,
    type,
    required,
    label: label.trim() || t('template.field', { number: index + 1 }),
    options: unique(options.map((option) => option.trim()).filter(Boolean)),
  }));
  if (fields.length === 0)
    return <EmptyState icon="phone-iphone" title={t('template.preview')} hint={t('template.previewEmpty')} />;
  return <ReportFormPreview fields={fields} />;
}

/** Stands beside the builder, in the shape of a phone. */
export function PreviewPane({ form }: { form: TemplateForm }): ReactNode {
  const { t } = useTranslation('setup');
  const title = t('template.previewTitle');
  return (
    <View
      role="region"
      aria-label={title}
      className="w-[438px] max-w-[46%] border-l border-line bg-muted p-6"
    >
      <View className="flex-1 overflow-hidden rounded-[28px] border-[6px] border-night bg-night shadow-floating">
        <Text variant="strong" role="heading" className="pb-3 pt-2 text-center text-white">
          {title}
        </Text>
        <ScrollView
          tabIndex={0}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          className="bg-page"
          contentContainerClassName="grow p-4"
        >
          <LiveForm form={form} />
        </ScrollView>
      </View>
    </View>
  );
}

/** Opens the preview where there is no room for it beside the builder. */
export function PreviewButton({ form }: { form: TemplateForm }): ReactNode {
  const { t } = useTranslation('setup');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="visibility"
        label={t('template.preview')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet tall title={t('template.previewTitle')} onClose={() => setOpen(false)}>
          <LiveForm form={form} />
        </Sheet>
      )}
    </>
  );
}
