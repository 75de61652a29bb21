import type { siteWork } from '@roundbook/contract';
import { USUAL_WINDOW_HOURS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useContractSites } from '../../hooks/use-contract-sites';
import { SitesField } from './sites-picker';
import {
  Columns,
  SectionCard,
  SegmentedField,
  TextField,
  TimeField,
  ToggleField,
  type AppForm,
} from '@/components/kit';
import { ContractField } from '@/components/pickers/contract-picker';
import { ServiceField } from '@/components/pickers/service-picker';

type SiteWorkValues = z.input<typeof siteWork>;

interface SiteWorkProps<Values extends SiteWorkValues, Output> {
  form: AppForm<Values, Output>;
}

/** react-hook-form's types cannot tell that a larger form has these fields too. */
function sharedPart(form: object): AppForm<SiteWorkValues> {
  return form as AppForm<SiteWorkValues>;
}

/** What is to be done and where: the start of both a rollout's form and a recurring plan's. */
export function SiteWorkCard<Values extends SiteWorkValues, Output>(
  props: SiteWorkProps<Values, Output> & { allSitesHint?: string; contractIsFixed?: boolean },
): ReactNode {
  const { t } = useTranslation('rollouts');
  const form = sharedPart(props.form);
  const [contractId, allSites] = useWatch({ control: form.control, name: ['contractId', 'allSites'] });
  const { siteCount } = useContractSites(contractId);

  return (
    <SectionCard icon="build" title={t('work.what')}>
      <TextField form={form} name="name" label={t('work.name')} />
      <Columns minWidth={240}>
        <ContractField
          form={form}
          name="contractId"
          label={t('work.contract')}
          disabled={props.contractIsFixed}
          onPick={(picked) => picked?.id !== contractId && form.setValue('siteIds', [])}
        />
        <ServiceField form={form} name="serviceId" label={t('work.service')} />
      </Columns>
      <SegmentedField
        form={form}
        name="allSites"
        label={t('work.sites')}
        hint={allSites ? props.allSitesHint : undefined}
        options={[
          {
            value: true,
            label:
              siteCount === undefined ? t('work.allSites') : t('work.allSitesCounted', { total: siteCount }),
          },
          { value: false, label: t('work.someSites') },
        ]}
      />
      {!allSites && (
        <SitesField form={form} name="siteIds" label={t('work.chosenSites')} contractId={contractId} />
      )}
      <TextField multiline optional form={form} name="instructions" label={t('work.instructions')} />
    </SectionCard>
  );
}

export function WindowHoursFields<Values extends SiteWorkValues, Output>(
  props: SiteWorkProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation('rollouts');
  const form = sharedPart(props.form);
  return (
    <>
      <Columns>
        <TimeField form={form} name="startTime" label={t('work.startTime')} />
        <TimeField form={form} name="endTime" label={t('work.endTime')} />
      </Columns>
      <ToggleField
        form={form}
        name="bookedAhead"
        look="checkbox"
        label={t('work.bookedAhead')}
        hint={t('work.bookedAheadHint')}
      />
    </>
  );
}

export const BLANK_SITE_WORK = {
  name: '',
  allSites: true,
  siteIds: [],
  instructions: '',
  bookedAhead: true,
  ...USUAL_WINDOW_HOURS,
};
