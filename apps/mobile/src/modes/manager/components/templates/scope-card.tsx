import { templateLevel, type TemplateScope } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScopePickers } from './scope-pickers';
import type { TemplateForm } from './template-form';
import { useTemplateMatches } from './use-template-matches';
import { Banner, SectionCard, Tag, Text } from '@/components/kit';

const PARTS = ['clientId', 'contractId', 'serviceId'] as const;

export function ScopeCard({ form, templateId }: { form: TemplateForm; templateId?: string }): ReactNode {
  const { t } = useTranslation('setup');
  const [clientId = null, contractId = null, serviceId = null] = useWatch({
    control: form.control,
    name: PARTS,
  });
  const scope = { clientId, contractId, serviceId };
  const level = templateLevel(scope);
  const holder = useTemplateMatches(scope).data?.matches.find(
    (match) => templateLevel(match) === level && match.id !== templateId,
  );

  function change(chosen: TemplateScope): void {
    for (const part of PARTS) form.setValue(part, chosen[part], { shouldDirty: true });
  }

  return (
    <SectionCard
      icon="filter-alt"
      tone="violet"
      title={t('template.scope')}
      action={<Tag tone="violet" label={t(`template.levels.${level}`)} />}
    >
      <ScopePickers value={scope} onChange={change} />
      {holder ? (
        <Banner tone="amber" message={t('template.scopeTaken', { name: holder.name })} />
      ) : (
        <Text variant="secondary">{t('template.scopeHint')}</Text>
      )}
    </SectionCard>
  );
}
