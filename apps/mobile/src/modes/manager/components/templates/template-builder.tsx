import { templateInput, type Template } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldList } from './field-list';
import { ScopeCard } from './scope-card';
import type { TemplateValues } from './template-form';
import { PreviewButton, PreviewPane } from './template-preview';
import { Card, FormScreen, Screen, TextField } from '@/components/kit';
import { useRecordForm } from '@/components/records/use-record-form';
import { useIsDesk } from '@/hooks';
import { useAppNavigation } from '@/navigation';

/** With a `record`, saving makes its next version. */
export function TemplateBuilder({
  record,
  initial,
}: {
  record?: Template;
  initial: TemplateValues;
}): ReactNode {
  const { t } = useTranslation('setup');
  const navigation = useAppNavigation();
  const isDesk = useIsDesk();
  const { form } = useRecordForm('Template', { record, onClose: navigation.goBack }, templateInput, initial);

  return (
    <FormScreen
      form={form}
      width="full"
      scroll={false}
      actions={!isDesk && <PreviewButton form={form} />}
      submitLabel={record && t('template.saveVersion', { version: record.version + 1 })}
    >
      <View className="flex-1 flex-row">
        <Screen>
          <Card>
            <TextField
              form={form}
              name="name"
              label={t('records.name')}
              placeholder={t('template.example')}
              hint={record && t('template.versionHint')}
            />
          </Card>
          <ScopeCard form={form} templateId={record?.id} />
          <FieldList form={form} />
        </Screen>
        {isDesk && <PreviewPane form={form} />}
      </View>
    </FormScreen>
  );
}
