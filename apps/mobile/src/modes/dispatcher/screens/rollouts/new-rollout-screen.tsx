import { rolloutInput } from '@roundbook/contract';
import { addDays, startOfWeek } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SetupNeeded } from '../../components/editor/setup-needed';
import { BLANK_SITE_WORK, SiteWorkCard, WindowHoursFields } from '../../components/rollouts/site-work-fields';
import { useContractSites } from '../../hooks/use-contract-sites';
import { useLacksSetup } from '../../hooks/use-editor-data';
import { useRolloutAction } from '../../hooks/use-rollouts';
import { Columns, DateField, FormScreen, SectionCard, useAppForm } from '@/components/kit';
import { useToday } from '@/hooks';
import { useAppNavigation } from '@/navigation';

export function NewRolloutScreen(): ReactNode {
  const { t } = useTranslation(['rollouts', 'common']);
  const navigation = useAppNavigation();
  const create = useRolloutAction('create');
  const nextMonday = addDays(startOfWeek(useToday()), 7);
  const form = useAppForm({
    schema: rolloutInput,
    defaultValues: { ...BLANK_SITE_WORK, from: nextMonday, to: addDays(nextMonday, 4) },
    async onSubmit(body) {
      const { id } = await create.mutateAsync({ body });
      navigation.replace('Rollout', { id });
    },
  });
  const [contractId, allSites, siteIds] = useWatch({
    control: form.control,
    name: ['contractId', 'allSites', 'siteIds'],
  });
  const { siteCount } = useContractSites(contractId);
  const count = allSites ? siteCount : siteIds?.length;

  if (useLacksSetup()) return <SetupNeeded />;
  return (
    <FormScreen form={form} submitLabel={count ? t('confirm.title', { count }) : t('common:actions.create')}>
      <SiteWorkCard form={form} />
      <SectionCard icon="date-range" title={t('work.when')}>
        <Columns>
          <DateField form={form} name="from" label={t('work.firstDay')} />
          <DateField form={form} name="to" label={t('work.lastDay')} />
        </Columns>
        <WindowHoursFields form={form} />
      </SectionCard>
    </FormScreen>
  );
}
