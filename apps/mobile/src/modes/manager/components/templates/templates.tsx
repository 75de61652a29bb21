import type { Template } from '@roundbook/contract';
import { MANAGERS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchiveButtons } from '../records/archive-buttons';
import type { Collection, LifecycleProps } from '../records/collection';
import { SummaryLine } from '../records/summary-line';
import { FIELD_ICONS } from './field-icons';
import { Button, ListGroup, ListRow, Tag } from '@/components/kit';
import { useAppNavigation } from '@/navigation';

function TemplateLine({ record }: { record: Template }): ReactNode {
  const { t } = useTranslation('setup');
  const { fields, version, clientName, contractName, serviceName } = record;
  return (
    <SummaryLine
      facts={[t('template.fieldCount', { count: fields.length }), t('template.version', { version })]}
    >
      {clientName && <Tag icon="business" label={clientName} />}
      {contractName && <Tag icon="handshake" label={contractName} />}
      {serviceName && <Tag icon="handyman" label={serviceName} />}
      {!clientName && !serviceName && <Tag tone="violet" label={t('template.levels.company')} />}
    </SummaryLine>
  );
}

function TemplateFields({ record }: { record: Template }): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  return (
    <ListGroup title={t('template.fields')}>
      {record.fields.map(({ key, label, type, required, options }) => (
        <ListRow
          key={key}
          icon={FIELD_ICONS[type]}
          tone="neutral"
          title={label}
          subtitle={options.join(' / ') || t(`common:fieldTypes.${type}`)}
          trailing={required && <Tag tone="info" label={t('template.required')} />}
        />
      ))}
    </ListGroup>
  );
}

function TemplateButtons(props: LifecycleProps<Template>): ReactNode {
  const { t } = useTranslation('setup');
  const navigation = useAppNavigation();
  const { id, name } = props.record;
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="content-copy"
        label={t('template.duplicate')}
        onPress={() => navigation.navigate('TemplateBuilder', { copyOf: id })}
      />
      <ArchiveButtons kind="Template" name={name} {...props} />
    </>
  );
}

export const templates: Collection<Template> = {
  kind: 'Template',
  name: 'templates',
  icon: 'assignment',
  creators: MANAGERS,
  titleOf: ({ name }) => name,
  Summary: TemplateLine,
  Details: TemplateFields,
  Lifecycle: TemplateButtons,
};
