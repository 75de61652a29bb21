import { recurringPlanInput, type RecurringPlan } from '@roundbook/contract';
import { firstMondayRhythm, USUAL_LEAD_DAYS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveRecurringPlan } from '../../hooks/use-recurring-plans';
import { BLANK_SITE_WORK, SiteWorkCard, WindowHoursFields } from '../rollouts/site-work-fields';
import { DatesPreview } from './dates-preview';
import { RemovePlanButton } from './remove-plan-button';
import { RhythmInput } from './rhythm-input';
import {
  Banner,
  Card,
  Columns,
  DateField,
  FormScreen,
  NumberField,
  SectionCard,
  toast,
  ToggleField,
  useAppForm,
} from '@/components/kit';
import { useToday } from '@/hooks';
import { ScreenHeader, useAppNavigation } from '@/navigation';

const VISIT_CHANGES = ['created', 'amended', 'withdrawn'] as const;

export function PlanForm({
  plan,
  contractId,
}: {
  plan: RecurringPlan | undefined;
  contractId: string | undefined;
}): ReactNode {
  const { t } = useTranslation('rollouts');
  const navigation = useAppNavigation();
  const today = useToday();
  const save = useSaveRecurringPlan(plan?.id);
  const form = useAppForm({
    schema: recurringPlanInput,
    version: plan?.version,
    defaultValues: plan ?? {
      ...BLANK_SITE_WORK,
      contractId,
      rhythm: firstMondayRhythm('monthly', today),
      startDate: today,
      endDate: null,
      windowDays: 1,
      leadDays: USUAL_LEAD_DAYS,
      active: true,
    },
    async onSubmit(values, { version }) {
      const { visits } = await save(values, version);
      const changes = VISIT_CHANGES.filter((change) => visits[change] > 0).map((change) =>
        t(`plan.visits.${change}`, { count: visits[change] }),
      );
      toast.success(t('plan.saved'), changes.join(' · '));
      navigation.popTo('RecurringPlans');
    },
  });
  const { field: rhythm } = useController({ control: form.control, name: 'rhythm' });
  const {
    startDate = '',
    endDate = null,
    endTime = '',
    windowDays,
    contractId: chosenContractId,
  } = useWatch({ control: form.control });

  return (
    <FormScreen form={form} submitLabel={plan ? undefined : t('plan.start')}>
      <ScreenHeader title={plan?.name ?? t('plans.new')} />
      {plan && (
        <Card className="gap-3">
          <ToggleField form={form} name="active" label={t('plan.active')} hint={t('plan.activeHint')} />
          <Banner message={t('plan.changesHint')} />
        </Card>
      )}
      <SiteWorkCard form={form} allSitesHint={t('plan.allSitesHint')} contractIsFixed={Boolean(plan)} />
      <SectionCard icon="event-repeat" title={t('plan.rhythm')}>
        <RhythmInput value={rhythm.value} onChange={rhythm.onChange} today={today} />
        <Columns>
          <DateField form={form} name="startDate" label={t('plan.startDate')} />
          <DateField optional form={form} name="endDate" label={t('plan.endDate')} />
        </Columns>
        <DatesPreview
          plan={{ rhythm: rhythm.value, startDate, endDate, endTime, windowDays: Number(windowDays) }}
          contractId={chosenContractId}
        />
      </SectionCard>
      <SectionCard icon="schedule" title={t('plan.eachVisit')}>
        <Columns minWidth={240}>
          <NumberField
            whole
            form={form}
            name="windowDays"
            label={t('plan.windowDays')}
            hint={t('plan.windowDaysHint')}
          />
          <NumberField
            whole
            form={form}
            name="leadDays"
            label={t('plan.leadDays')}
            hint={t('plan.leadDaysHint')}
          />
        </Columns>
        <WindowHoursFields form={form} />
      </SectionCard>
      {plan && <RemovePlanButton plan={plan} onRemoved={() => navigation.popTo('RecurringPlans')} />}
    </FormScreen>
  );
}
